// TODO(push): implement.

export type KeepAliveService = object;
