import type { AppServices } from '@/services/app-services';

import { saveQuota } from './quota';
import { syncPushRegistrations } from './registrations';
import { getActiveRelayUrl, requestRelay } from './relay-access';

async function refreshQuota(services: AppServices): Promise<void> {
  const relayUrl = getActiveRelayUrl(services);
  if (relayUrl === null) return;
  const quota = await requestRelay(services, relayUrl, (channel) => channel.quotaStatus());
  await saveQuota(services, quota);
}

/** Asks the relay and every daemon for their current state. Failures are recorded in the stores. */
export async function refreshPushState(services: AppServices): Promise<void> {
  await Promise.allSettled([refreshQuota(services), syncPushRegistrations(services)]);
}
