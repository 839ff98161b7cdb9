// TODO(jobs): implement.
import type { Server } from '@/types/server';

export function JobsBoard(_props: { server: Server }) {
  return null;
}
