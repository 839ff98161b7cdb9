import type { Queryable } from './pool';
import { DEVICE_SILENCE_LIMIT_MS } from '../rules/device';
import { formatMonth } from '../rules/quota';

const DELETE_CHUNK_SIZE = 10_000;

/** Deletes in short statements that skip locked rows, so that no commit waits long for them. */
async function deleteInChunks(
  database: Queryable,
  table: string,
  condition: string,
  values: unknown[],
): Promise<number> {
  const text = `
    DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE ${condition}
      LIMIT ${DELETE_CHUNK_SIZE} FOR UPDATE SKIP LOCKED
    ))`;
  let totalCount = 0;
  let rowCount: number;
  do {
    rowCount = (await database.query(text, values)).rowCount ?? 0;
    totalCount += rowCount;
  } while (rowCount === DELETE_CHUNK_SIZE);
  return totalCount;
}

/** Returns the number of alerts deleted. */
export function deleteOldAlerts(database: Queryable, acceptedBefore: number): Promise<number> {
  return deleteInChunks(database, 'alerts', 'accepted_at < $1', [acceptedBefore]);
}

export async function deleteExpiredState(database: Queryable, now: number): Promise<void> {
  const month = formatMonth(now);
  await deleteInChunks(database, 'collapse_windows', 'expires_at < $1', [now]);
  await deleteInChunks(database, 'flap_budgets', 'full_at < $1 AND month < $2', [now, month]);
  await deleteInChunks(database, 'devices', 'last_seen_at <= $1', [now - DEVICE_SILENCE_LIMIT_MS]);
  // A revoked purchase stays, so that a proof from before the refund stays rejected.
  await deleteInChunks(
    database,
    'purchases',
    'NOT is_revoked AND NOT EXISTS (SELECT FROM devices WHERE purchase_id = purchases.id)',
    [],
  );
}
