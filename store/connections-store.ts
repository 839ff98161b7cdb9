import type { Connection } from '@/types/connection';

import { createServerRecordStore } from './persistence/create-server-store';

const store = createServerRecordStore<Connection>('connection', {
  lastSeenAt: null,
  lastAttemptAt: null,
  failureCount: 0,
  problem: null,
  clockOffsetMs: 0,
  access: null,
});

export const {
  useStore: useConnectionsStore,
  useValue: useConnection,
  getValue: getConnection,
} = store;

export function updateConnection(serverId: string, changes: Partial<Connection>): void {
  store.setValue(serverId, { ...getConnection(serverId), ...changes });
}

/** The current time on the server's clock, in epoch milliseconds. */
export function getDaemonTime(serverId: string): number {
  return Date.now() + getConnection(serverId).clockOffsetMs;
}
