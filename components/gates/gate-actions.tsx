// TODO(workflows): implement.
import type { Server } from '@/types/server';
import type { GateReference } from '@/types/workflow';

export function GateActions(_props: { server: Server; gate: GateReference }) {
  return null;
}
