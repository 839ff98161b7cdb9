// TODO(push): implement.
import type { PushChannelFactory } from '@/services/push/push-channel';

export function createMemoryRelay(): { createPushChannel: PushChannelFactory } {
  return { createPushChannel: () => ({}) };
}
