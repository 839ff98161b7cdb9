// TODO(network): implement.
import type { Server } from '@/types/server';

export function ConnectionBanner(_props: { server: Server }) {
  return null;
}
