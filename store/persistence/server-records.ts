import { getServer, useServersStore } from '../servers-store';
import { useStorageStatusStore } from '../storage-status-store';
import { getRecord, getRecordKeys, setRecord } from './records';

const SERVER_PREFIX = 'server/';

function getServerRecordKey(serverId: string, recordName: string): string {
  return `${SERVER_PREFIX}${serverId}/${recordName}`;
}

export function getServerRecord(serverId: string, recordName: string): unknown {
  return getRecord(getServerRecordKey(serverId, recordName));
}

/** Persists a server's record. A demo server's records are never written. */
export function setServerRecord(serverId: string, recordName: string, value: unknown): void {
  if (getServer(serverId)?.isDemo === false) {
    setRecord(getServerRecordKey(serverId, recordName), value);
  }
}

/** Deletes the records of every server that is no longer paired. */
export function deleteOrphanedRecords(): void {
  for (const key of getRecordKeys().filter((recordKey) => recordKey.startsWith(SERVER_PREFIX))) {
    const [, serverId = ''] = key.split('/');
    if (!getServer(serverId)) setRecord(key, undefined);
  }
}

useServersStore.subscribe(() => {
  if (useStorageStatusStore.getState().loadState === 'loaded') deleteOrphanedRecords();
});
