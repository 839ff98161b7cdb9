import type { Queryable } from './pool';
import type { Device } from '../rules/device';
import { formatMonth } from '../rules/quota';

/** Selects a `Device` from `devices`. */
export const DEVICE_COLUMNS = `
  id, version, month, metered_count AS "meteredCount", unmetered_count AS "unmeteredCount",
  held_until AS "heldUntil", last_alert_id AS "lastAlertId", pro_status AS "proStatus",
  pro_expires_at AS "proExpiresAt"`;

/** Returns the id of the device with this credential, if any, and records the contact. */
export async function authenticateDevice(
  database: Queryable,
  credentialDigest: string,
  now: number,
): Promise<number | null> {
  const { rows } = await database.query<{ id: number }>({
    name: 'authenticate-device',
    text: 'UPDATE devices SET last_seen_at = $2 WHERE credential_digest = $1 RETURNING id',
    values: [credentialDigest, now],
  });
  return rows[0]?.id ?? null;
}

export async function insertDevice(
  database: Queryable,
  credentialDigest: string,
  now: number,
): Promise<void> {
  await database.query(
    `INSERT INTO devices (credential_digest, month, last_seen_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [credentialDigest, formatMonth(now), now],
  );
}

/** Locks the device's row and invalidates every instance's cached copy of it. */
export async function incrementVersion(
  database: Queryable,
  deviceId: number,
): Promise<Device | undefined> {
  const { rows } = await database.query<Device>(
    `UPDATE devices SET version = version + 1 WHERE id = $1 RETURNING ${DEVICE_COLUMNS}`,
    [deviceId],
  );
  return rows[0];
}

export async function replaceHandles(
  database: Queryable,
  deviceId: number,
  handles: { digest: string; handleId: string }[],
): Promise<void> {
  await database.query(
    `WITH inserted AS (
       INSERT INTO handles (device_id, digest, handle_id)
       SELECT $1, * FROM unnest($2::text[], $3::text[]) ON CONFLICT DO NOTHING
     ), revoked AS (
       DELETE FROM handles WHERE device_id = $1 AND digest <> ALL($2) RETURNING handle_id
     )
     DELETE FROM alerts WHERE device_id = $1 AND handle_id IN (SELECT handle_id FROM revoked)`,
    [deviceId, handles.map(({ digest }) => digest), handles.map(({ handleId }) => handleId)],
  );
}

/** Routes the device's notifications to `instanceId`, and tells the instance that had them. */
export async function assignInstance(
  database: Queryable,
  deviceId: number,
  instanceId: string,
): Promise<void> {
  await database.query({
    name: 'assign-instance',
    text: `
      WITH previous AS (SELECT id, instance_id FROM devices WHERE id = $1 FOR UPDATE),
      moved AS (
        UPDATE devices SET instance_id = $2 FROM previous
        WHERE devices.id = $1 AND previous.instance_id IS DISTINCT FROM $2
        RETURNING previous.instance_id
      )
      SELECT pg_notify(instance_id, $1::text) FROM moved WHERE instance_id IS NOT NULL`,
    values: [deviceId, instanceId],
  });
}

/** Tells the instances that hold these devices' sockets to read them again. */
export async function notifyDevices(database: Queryable, deviceIds: number[]): Promise<void> {
  await database.query(
    `SELECT pg_notify(instance_id, id::text) FROM devices
     WHERE id = ANY($1) AND instance_id IS NOT NULL`,
    [deviceIds],
  );
}

export async function recordContact(
  database: Queryable,
  deviceIds: number[],
  now: number,
  intervalMs: number,
): Promise<void> {
  await database.query(
    `UPDATE devices SET last_seen_at = $2 WHERE id = ANY(ARRAY(
       SELECT id FROM devices WHERE id = ANY($1) AND last_seen_at < $3 FOR UPDATE SKIP LOCKED
     ))`,
    [deviceIds, now, now - intervalMs],
  );
}
