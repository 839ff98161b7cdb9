// TODO(push): implement.

export type PushChannelFactory = () => object;
