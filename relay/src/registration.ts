import { invariant, uniq } from 'es-toolkit';

import type { RelayContext } from './context';
import { incrementVersion, notifyDevices, replaceHandles } from './database/devices';
import { runTransaction } from './database/pool';
import { setProStatus } from './database/purchases';
import { claimSlot } from './purchases/claim-slot';
import { verifyProof } from './purchases/verify-proof';
import { getQuota } from './rules/quota';
import { deriveHandle, digestSecret } from './secrets';
import type { RegistrationReply, RegistrationRequest } from '../../protocol/device-api';

/** Makes the device's handles and Pro status match the request, in one transaction. */
export async function updateRegistration(
  context: RelayContext,
  { deviceId, credential }: { deviceId: number; credential: string },
  { handleIds, proof }: RegistrationRequest,
): Promise<RegistrationReply> {
  const now = context.getTime();
  const purchase = proof ? await verifyProof(context, proof) : null;
  const handles = uniq(handleIds).map((handleId) => ({
    handleId,
    handle: deriveHandle(credential, handleId),
  }));
  const digests = handles.map(({ handleId, handle }) => ({
    handleId,
    digest: digestSecret(handle),
  }));

  return runTransaction(context.pool, async (client) => {
    if (purchase) await claimSlot(client, deviceId, purchase, now);
    else if (proof) await setProStatus(client, deviceId, 'rejected', null);
    else if (proof === null) await setProStatus(client, deviceId, 'none', null);

    const device = await incrementVersion(client, deviceId);
    invariant(device, `deviceId=${deviceId} was deleted during its registration`);
    await replaceHandles(client, deviceId, digests);
    await notifyDevices(client, [deviceId]);
    return { handles, quota: getQuota(device, now, context.settings) };
  });
}
