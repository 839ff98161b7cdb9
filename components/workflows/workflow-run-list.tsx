// TODO(workflows): implement.
import type { Server } from '@/types/server';

export function WorkflowRunList(_props: { server: Server }) {
  return null;
}
