import { isEqual } from 'es-toolkit';

import type { PushRegistration } from '@/types/push';
import type { Server } from '@/types/server';

import { createServerRecordStore } from './persistence/create-server-store';
import { getServers } from './servers-store';

export const INITIAL_PUSH_REGISTRATION: PushRegistration = {
  state: 'pending',
  device: null,
  checkProblem: null,
  pushExpectedSince: 0,
  lastTest: null,
};

const store = createServerRecordStore('push-registration', INITIAL_PUSH_REGISTRATION);

export const {
  useStore: usePushRegistrationsStore,
  useValue: usePushRegistration,
  getValue: getPushRegistration,
} = store;

export function updatePushRegistration(serverId: string, changes: Partial<PushRegistration>): void {
  const registration = { ...getPushRegistration(serverId), ...changes };
  if (!isEqual(registration, getPushRegistration(serverId))) store.setValue(serverId, registration);
}

/** The paired servers that have push on. */
export function getPushServers(): Server[] {
  return getServers().filter((server) => server.pushEnabled && !server.isDemo);
}

/**
 * The other servers with push on that use the same entry of a shared device registry. That entry
 * holds the handle of only one of them, and carries the alerts of all.
 */
export function getRegistryPeers(serverId: string): Server[] {
  const { device } = getPushRegistration(serverId);
  if (!device) return [];
  return getPushServers().filter(
    ({ id }) => id !== serverId && getPushRegistration(id).device?.id === device.id,
  );
}
