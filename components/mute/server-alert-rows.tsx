// TODO(oncall): implement.
import type { Server } from '@/types/server';

export function ServerAlertRows(_props: { server: Server }) {
  return null;
}
