import { notifyDevices } from '../database/devices';
import type { Queryable } from '../database/pool';
import {
  deleteSilentHolders,
  listHolderIds,
  lockHolders,
  lockPurchase,
  setProStatus,
  updatePurchase,
} from '../database/purchases';
import { DEVICE_SILENCE_LIMIT_MS } from '../rules/device';
import { decideClaim, type Purchase, selectLatestRecord } from '../rules/purchase';

/** Call it in a transaction. The lock on the purchase's row serializes concurrent claims. */
export async function claimSlot(
  client: Queryable,
  deviceId: number,
  presented: Purchase,
  now: number,
): Promise<void> {
  const stored = await lockPurchase(client, presented);
  await lockHolders(client, stored.id, deviceId);
  await deleteSilentHolders(client, stored.id, now - DEVICE_SILENCE_LIMIT_MS);
  const otherHolderIds = (await listHolderIds(client, stored.id)).filter((id) => id !== deviceId);

  const purchase = selectLatestRecord(stored, presented);
  if (purchase !== stored) {
    await updatePurchase(client, purchase);
    await notifyDevices(client, otherHolderIds);
  }
  const proStatus = decideClaim(purchase, otherHolderIds.length, now);
  await setProStatus(client, deviceId, proStatus, proStatus === 'active' ? purchase : null);
}
