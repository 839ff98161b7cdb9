// TODO(insights): implement.
import type { Server } from '@/types/server';

export function NodeList(_props: { server: Server }) {
  return null;
}
