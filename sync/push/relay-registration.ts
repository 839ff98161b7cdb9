import { attemptAsync, memoize, omit } from 'es-toolkit';

import { DAY_MS } from '@/constants/time';
import type { RegistrationRequest } from '@/protocol/device-api';
import type { AppServices } from '@/services/app-services';
import { useEntitlementStore } from '@/store/entitlement-store';
import { getPushServers } from '@/store/push-registrations-store';
import { useRelaySettingsStore } from '@/store/relay-settings-store';
import { coalesceCalls } from '@/utils/async/serial-queue';

import { saveQuota } from './quota';
import { getActiveRelayUrl, requestRelay } from './relay-access';

/** After this long without a registration, an unreachable former relay is left alone. */
const REVOCATION_RETRY_PERIOD_MS = 30 * DAY_MS;

/** Relay handles by server ID. */
export type PushHandles = ReadonlyMap<string, string>;

/** A proof is a bearer credential, so only the relay in the app's own config receives it. */
function selectProof(services: AppServices, relayUrl: string): RegistrationRequest['proof'] {
  if (relayUrl !== services.configuredRelayUrl) return undefined;
  const { pro, proof } = useEntitlementStore.getState();
  return pro ? (proof ?? undefined) : null;
}

function deleteRegistrationTime(relayUrl: string): void {
  useRelaySettingsStore.setState(({ registrationTimes }) => ({
    registrationTimes: omit(registrationTimes, [relayUrl]),
  }));
}

async function registerHandles(services: AppServices, relayUrl: string): Promise<PushHandles> {
  // Recorded first, because the relay may apply a request whose response is lost.
  useRelaySettingsStore.setState(({ registrationTimes }) => ({
    registrationTimes: { ...registrationTimes, [relayUrl]: Date.now() },
  }));
  // A server's ID is random, and it survives the loss of the cached records.
  const handleIds = getPushServers().map((server) => server.id);
  const { handles, quota } = await requestRelay(services, relayUrl, (channel) =>
    channel.register({ handleIds, proof: selectProof(services, relayUrl) }),
  );
  if (getActiveRelayUrl(services) === relayUrl) await saveQuota(services, quota);
  return new Map(handles.map(({ handleId, handle }) => [handleId, handle]));
}

async function syncHandles(services: AppServices, relayUrl: string): Promise<PushHandles> {
  if (getActiveRelayUrl(services) === relayUrl) return registerHandles(services, relayUrl);
  await requestRelay(services, relayUrl, (channel) => channel.unregister());
  deleteRegistrationTime(relayUrl);
  return new Map();
}

// Each request replaces the whole set of handles, so requests to one relay must not overlap.
const getHandleSyncs = memoize((services: AppServices) =>
  memoize((relayUrl: string) => coalesceCalls(() => syncHandles(services, relayUrl))),
);

/** Gives the relay one handle for each server with push on, or none if it is not the active relay. */
export function syncRelayHandles(services: AppServices, relayUrl: string): Promise<PushHandles> {
  return getHandleSyncs(services)(relayUrl)();
}

/** Revokes the handles at every relay that is no longer in use. Resolves to false if one remains. */
export async function unregisterInactiveRelays(services: AppServices): Promise<boolean> {
  const inactiveRelays = Object.entries(useRelaySettingsStore.getState().registrationTimes).filter(
    ([relayUrl]) => relayUrl !== getActiveRelayUrl(services),
  );
  const results = await Promise.all(
    inactiveRelays.map(async ([relayUrl, registeredAt]) => {
      const [error] = await attemptAsync(() => syncRelayHandles(services, relayUrl));
      if (error && Date.now() - registeredAt > REVOCATION_RETRY_PERIOD_MS) {
        deleteRegistrationTime(relayUrl);
      }
      return !error;
    }),
  );
  return results.every(Boolean);
}
