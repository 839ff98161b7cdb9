// TODO(push): implement.
import type { Server } from '@/types/server';

export function ServerPushRow(_props: { server: Server }) {
  return null;
}
