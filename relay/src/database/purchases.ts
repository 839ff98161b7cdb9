import { invariant } from 'es-toolkit';

import type { Queryable } from './pool';
import type { ProStatus } from '../../../protocol/device-api';
import type { Purchase } from '../rules/purchase';

function listValues({ id, purchasedAt, signedAt, expiresAt, isRevoked }: Purchase): unknown[] {
  return [id, purchasedAt, signedAt, expiresAt, isRevoked];
}

/** Locks the purchase, inserting it if it is new, and returns the stored record. */
export async function lockPurchase(database: Queryable, purchase: Purchase): Promise<Purchase> {
  const { rows } = await database.query<Purchase>(
    `INSERT INTO purchases (id, purchased_at, signed_at, expires_at, is_revoked)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO UPDATE SET id = excluded.id
     RETURNING id, purchased_at AS "purchasedAt", signed_at AS "signedAt",
       expires_at AS "expiresAt", is_revoked AS "isRevoked"`,
    listValues(purchase),
  );
  invariant(rows[0], 'The purchase upsert returned no row');
  return rows[0];
}

/** Locks the claiming device and the purchase's holders, in the order of their ids. */
export async function lockHolders(
  database: Queryable,
  purchaseId: string,
  deviceId: number,
): Promise<void> {
  await database.query(
    `SELECT FROM devices
     WHERE id = ANY(ARRAY(SELECT id FROM devices WHERE purchase_id = $1) || $2::bigint)
     ORDER BY id FOR UPDATE`,
    [purchaseId, deviceId],
  );
}

export async function listHolderIds(database: Queryable, purchaseId: string): Promise<number[]> {
  const { rows } = await database.query<{ id: number }>(
    'SELECT id FROM devices WHERE purchase_id = $1',
    [purchaseId],
  );
  return rows.map(({ id }) => id);
}

export async function deleteSilentHolders(
  database: Queryable,
  purchaseId: string,
  silentSince: number,
): Promise<void> {
  await database.query('DELETE FROM devices WHERE purchase_id = $1 AND last_seen_at <= $2', [
    purchaseId,
    silentSince,
  ]);
}

/** Saves a renewal or a revocation, and applies it to every device that holds a slot. */
export async function updatePurchase(database: Queryable, purchase: Purchase): Promise<void> {
  await database.query(
    `WITH saved AS (
       UPDATE purchases SET purchased_at = $2, signed_at = $3, expires_at = $4, is_revoked = $5
       WHERE id = $1
     )
     UPDATE devices SET
       version = version + 1,
       pro_expires_at = $4,
       pro_status = CASE WHEN $5 THEN 'rejected' ELSE 'active' END,
       purchase_id = CASE WHEN $5 THEN NULL ELSE purchase_id END
     WHERE purchase_id = $1`,
    listValues(purchase),
  );
}

/** `heldPurchase` is the purchase on which the device holds a slot, if any. */
export async function setProStatus(
  database: Queryable,
  deviceId: number,
  proStatus: ProStatus,
  heldPurchase: Purchase | null,
): Promise<void> {
  await database.query(
    'UPDATE devices SET pro_status = $2, purchase_id = $3, pro_expires_at = $4 WHERE id = $1',
    [deviceId, proStatus, heldPurchase?.id, heldPurchase?.expiresAt],
  );
}
