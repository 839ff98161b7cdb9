// TODO(schedule): implement.
import type { Server } from '@/types/server';

export function ScheduleTools(_props: { server: Server }) {
  return null;
}
