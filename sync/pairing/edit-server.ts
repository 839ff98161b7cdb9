import type { AppServices } from '@/services/app-services';
import { flushRecords } from '@/store/persistence/records';
import { deleteOrphanedRecords } from '@/store/persistence/server-records';
import { removeServer, updateServer } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { type AddressSlot, getSlotAddress } from '@/utils/network/address-slot';
import type { AddressFormValues } from '@/utils/pairing-forms';

import { moveAlertsToPeer } from '../alerts/cluster-alerts';
import { revokePush } from '../push/revoke-push';
import { changeServerSecrets, readToken } from '../server-secrets';
import { findServerByAddress, verifyAddressForm } from './address-forms';
import { testToken } from './connection-test';
import { PairingError } from './pairing-error';

/** Stores an address once the daemon has accepted the server's token there. */
export async function saveServerAddress(
  services: AppServices,
  server: Server,
  slot: AddressSlot,
  values: AddressFormValues,
): Promise<void> {
  const { baseUrl, transport } = values.address;
  const isNewUrl = baseUrl !== getSlotAddress(server, slot)?.baseUrl;
  if (isNewUrl && findServerByAddress(baseUrl)) throw new PairingError('duplicate_address');
  if (slot === 'secondary' && transport === 'lan') throw new PairingError('plain_secondary');

  const endpoint = await verifyAddressForm(services, values);
  await testToken(services, endpoint, await readToken(services, server));
  await changeServerSecrets(services, server.id, async ({ writeAddress }) => {
    const address = await writeAddress(endpoint);
    await updateServer(server.id, slot === 'primary' ? address : { secondaryAddress: address });
  });
}

export function removeSecondaryAddress(services: AppServices, serverId: string): Promise<void> {
  return changeServerSecrets(services, serverId, () =>
    updateServer(serverId, { secondaryAddress: null }),
  );
}

/** Removes the server with its push registration, secrets and cached records. */
export async function deleteServer(services: AppServices, server: Server): Promise<void> {
  await revokePush(services, server);
  moveAlertsToPeer(server.id);
  await changeServerSecrets(services, server.id, () => removeServer(server.id));
  deleteOrphanedRecords();
  await flushRecords();
}
