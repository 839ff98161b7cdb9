import { BASE_SERVER_LIMIT } from '@/constants/limits';
import type { Entitlement } from '@/services/entitlements';
import type { Server } from '@/types/server';

import { createRecordStore } from './persistence/create-record-store';
import { getServers } from './servers-store';

/** The store's latest answer. An unreachable store leaves it unchanged. */
export const useEntitlementStore = createRecordStore<Entitlement>('entitlement', {
  pro: false,
  proof: null,
});

function getPairedServers(servers: Server[]): Server[] {
  return servers.filter((server) => !server.isDemo);
}

export function canAddServer(): boolean {
  const { pro } = useEntitlementStore.getState();
  return pro || getPairedServers(getServers()).length < BASE_SERVER_LIMIT;
}

/** Without Pro, every server after the first is monitored but takes no action. */
export function isOverServerLimit(serverId: string, servers: Server[], isPro: boolean): boolean {
  const index = getPairedServers(servers).findIndex((server) => server.id === serverId);
  return !isPro && index >= BASE_SERVER_LIMIT;
}
