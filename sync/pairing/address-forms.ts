import { compact } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { type DaemonEndpoint, verifyDaemonIdentity } from '@/services/daemon/client-identity';
import { RequestError } from '@/services/transport/request-error';
import type { PairingDraft } from '@/store/pairing-store';
import { useRelaySettingsStore } from '@/store/relay-settings-store';
import { getServer, getServers } from '@/store/servers-store';
import type { Server, ServerAddress } from '@/types/server';
import type { AddressFormInput, AddressFormValues, PairingFormInput } from '@/utils/pairing-forms';
import { hasSameOrigin } from '@/utils/server-address';

import { readEndpoint } from '../server-secrets';

export function findServerByAddress(baseUrl: string): Server | undefined {
  return getServers().find(
    (server) =>
      !server.isDemo && [server.baseUrl, server.secondaryAddress?.baseUrl].includes(baseUrl),
  );
}

export function findAddressByOrigin(server: Server, url: string): ServerAddress | undefined {
  return compact([server, server.secondaryAddress]).find(({ baseUrl }) =>
    hasSameOrigin(baseUrl, url),
  );
}

export async function loadAddressForm(
  services: AppServices,
  address: ServerAddress | null,
): Promise<AddressFormInput> {
  if (address === null) return { address: '', certFingerprint: null, headers: [] };
  const { baseUrl, certFingerprint, headers } = await readEndpoint(services, address);
  const headerRows = Object.entries(headers).map(([name, value]) => ({ name, value }));
  return { address: baseUrl, certFingerprint, headers: headerRows };
}

/** A re-pairing inherits headers and a pin only from an address with the same origin. */
export async function loadPairingForm(
  services: AppServices,
  draft: PairingDraft,
): Promise<PairingFormInput> {
  const server = draft.repairedServerId === null ? undefined : getServer(draft.repairedServerId);
  const savedAddress = server && findAddressByOrigin(server, draft.url);
  const { certFingerprint, headers } = await loadAddressForm(services, savedAddress ?? null);
  const relayUrl = useRelaySettingsStore.getState().customRelayUrl ?? services.configuredRelayUrl;
  return {
    address: draft.url,
    certFingerprint: draft.fingerprint ?? certFingerprint,
    headers,
    name: server?.name ?? draft.name,
    pushEnabled: server?.pushEnabled ?? relayUrl !== null,
  };
}

/** Resolves to the form's endpoint once a daemon has answered there, before any token is sent. */
export async function verifyAddressForm(
  services: AppServices,
  { address, certFingerprint, headers }: AddressFormValues,
): Promise<DaemonEndpoint> {
  const isEncrypted = address.transport === 'https';
  const endpoint = { ...address, headers, certFingerprint: isEncrypted ? certFingerprint : null };
  try {
    await verifyDaemonIdentity(services.transport, endpoint);
    return endpoint;
  } catch (error) {
    throw (await services.network.isConnected()) ? error : new RequestError({ kind: 'offline' });
  }
}
