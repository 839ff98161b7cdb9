import type { AppServices } from '@/services/app-services';
import { getConnectionProblem } from '@/services/transport/request-error';
import { useAlertQuotaStore } from '@/store/alert-quota-store';
import { flushRecords } from '@/store/persistence/records';
import { getPushServers, updatePushRegistration } from '@/store/push-registrations-store';
import { useRelaySettingsStore } from '@/store/relay-settings-store';
import { resetRelayStatus } from '@/store/relay-status-store';
import type { ConnectionProblem } from '@/types/connection';

import { createChannel } from './relay-access';

/** Resolves to null if a relay answers at `relayUrl`. */
export async function probeRelay(
  services: AppServices,
  relayUrl: string,
): Promise<ConnectionProblem | null> {
  const channel = await createChannel(services, relayUrl);
  return channel.checkHealth().then(() => null, getConnectionProblem);
}

/** Resolves to false if the setting was not stored. */
export function setRelayUrl(services: AppServices, relayUrl: string): Promise<boolean> {
  const customRelayUrl = relayUrl === services.configuredRelayUrl ? null : relayUrl;
  if (customRelayUrl !== useRelaySettingsStore.getState().customRelayUrl) {
    // Each daemon holds a handle of the previous relay until it is registered again.
    for (const { id } of getPushServers()) updatePushRegistration(id, { state: 'pending' });
    useAlertQuotaStore.setState({ quota: null, notifiedMonth: null });
    useRelaySettingsStore.setState({ customRelayUrl });
    resetRelayStatus();
  }
  return flushRecords();
}
