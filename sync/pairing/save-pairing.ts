import { DEFAULT_POLL_SECONDS } from '@/constants/limits';
import type { AppServices } from '@/services/app-services';
import { updateConnection } from '@/store/connections-store';
import { canAddServer } from '@/store/entitlement-store';
import type { PairingDraft } from '@/store/pairing-store';
import { addServer, getServer, updateServer } from '@/store/servers-store';
import type { Server, ServerAddress } from '@/types/server';
import { createSerialQueue } from '@/utils/async/serial-queue';
import type { PairingFormValues } from '@/utils/pairing-forms';

import { leaveDemo } from '../demo';
import { changeServerSecrets } from '../server-secrets';
import { findServerByAddress, verifyAddressForm } from './address-forms';
import { obtainToken } from './obtain-token';
import { PairingError } from './pairing-error';

/** Keeps the duplicate and limit checks valid until the server is stored. */
const enqueuePairing = createSerialQueue();

/** Replaces the second address if `address` has its URL, and otherwise the first. */
function getAddressChanges(server: Server, address: ServerAddress): Partial<Server> {
  const { secondaryAddress, certFingerprint } = server;
  if (secondaryAddress?.baseUrl === address.baseUrl) return { secondaryAddress: address };
  if (certFingerprint === null || secondaryAddress?.certFingerprint !== certFingerprint) {
    return address;
  }
  // Both addresses pinned one certificate, so its replacement applies to both.
  const sharedFingerprint = address.certFingerprint ?? certFingerprint;
  return {
    ...address,
    secondaryAddress: { ...secondaryAddress, certFingerprint: sharedFingerprint },
  };
}

async function runPairing(services: AppServices, draft: PairingDraft, values: PairingFormValues) {
  const repairedServer =
    draft.repairedServerId === null ? undefined : getServer(draft.repairedServerId);
  const addressOwner = findServerByAddress(values.address.baseUrl);
  if (addressOwner && addressOwner !== repairedServer) throw new PairingError('duplicate_address');
  if (!repairedServer && !canAddServer()) throw new PairingError('server_limit');

  const endpoint = await verifyAddressForm(services, values);
  const token = await obtainToken(services, endpoint, draft);
  const serverId = repairedServer?.id ?? services.random.createUuid();

  await changeServerSecrets(services, serverId, async ({ writeToken, writeAddress }) => {
    const address = await writeAddress(endpoint);
    const { name, pushEnabled } = values;
    const settings = { name, pushEnabled, tokenRef: await writeToken(token) };
    if (repairedServer) {
      await updateServer(serverId, { ...settings, ...getAddressChanges(repairedServer, address) });
      updateConnection(serverId, { problem: null });
      return;
    }
    await leaveDemo();
    await addServer({
      id: serverId,
      ...settings,
      ...address,
      secondaryAddress: null,
      pollSeconds: DEFAULT_POLL_SECONDS,
      isDemo: false,
    });
  });
}

/** Tests the connection, and then stores the server and its secrets, or nothing at all. */
export function savePairing(
  services: AppServices,
  draft: PairingDraft,
  values: PairingFormValues,
): Promise<void> {
  return enqueuePairing(() => runPairing(services, draft, values));
}
