// TODO(push): implement.
import type { PushChannelFactory } from '@/services/push/push-channel';

export const createRelayChannel: PushChannelFactory = () => ({});
