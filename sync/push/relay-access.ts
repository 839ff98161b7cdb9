import type { AppServices } from '@/services/app-services';
import type { PushChannel } from '@/services/push/push-channel';
import { getConnectionProblem } from '@/services/transport/request-error';
import { getPushServers } from '@/store/push-registrations-store';
import { useRelaySettingsStore } from '@/store/relay-settings-store';
import { recordRelayFailure, recordRelaySuccess } from '@/store/relay-status-store';

import { getDeviceIdentity } from '../device-identity';

/** The relay to contact. Null if there is none, or if no server has push on. */
export function getActiveRelayUrl(services: AppServices): string | null {
  if (getPushServers().length === 0) return null;
  return useRelaySettingsStore.getState().customRelayUrl ?? services.configuredRelayUrl;
}

export async function createChannel(services: AppServices, relayUrl: string): Promise<PushChannel> {
  const credential = (await getDeviceIdentity(services)).getRelayCredential(relayUrl);
  return services.createPushChannel({ transport: services.transport, relayUrl, credential });
}

/** Sends a request, and records its outcome in the relay status if that relay is still active. */
export async function requestRelay<Reply>(
  services: AppServices,
  relayUrl: string,
  sendRequest: (channel: PushChannel) => Promise<Reply>,
): Promise<Reply> {
  const channel = await createChannel(services, relayUrl);
  try {
    const reply = await sendRequest(channel);
    if (getActiveRelayUrl(services) === relayUrl) recordRelaySuccess();
    return reply;
  } catch (error) {
    if (getActiveRelayUrl(services) === relayUrl) recordRelayFailure(getConnectionProblem(error));
    throw error;
  }
}
