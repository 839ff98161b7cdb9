import type { Queryable } from './pool';
import type { DeviceCommit } from '../rules/device-commit';

const WRITE_COMMITS_SQL = `
  WITH updated AS (
    UPDATE devices SET
      version = next.version, month = next.month, metered_count = "meteredCount",
      unmetered_count = "unmeteredCount", held_until = "heldUntil", last_alert_id = "lastAlertId"
    FROM json_to_recordset($2) AS next (
      id bigint, version bigint, month text, "meteredCount" integer, "unmeteredCount" bigint,
      "heldUntil" bigint, "lastAlertId" bigint
    )
    WHERE devices.id = ANY($6) AND devices.id = next.id AND devices.version = next.version - 1
    RETURNING devices.id, instance_id
  ), inserted_alerts AS (
    INSERT INTO alerts
      (device_id, id, accepted_at, release_at, is_event, handle_id, suite, ciphertext)
    SELECT * FROM json_to_recordset($3) AS alert (
      "deviceId" bigint, id bigint, "acceptedAt" bigint, "releaseAt" bigint, "isEvent" boolean,
      "handleId" text, suite text, ciphertext text
    )
    WHERE "deviceId" = ANY(ARRAY(SELECT id FROM updated))
  ), saved_windows AS (
    INSERT INTO collapse_windows (device_id, collapse_id, expires_at, is_held)
    SELECT * FROM json_to_recordset($4)
      AS collapse_window ("deviceId" bigint, key text, "expiresAt" bigint, "isHeld" boolean)
    WHERE "deviceId" = ANY(ARRAY(SELECT id FROM updated))
    ON CONFLICT (device_id, collapse_id) DO UPDATE
      SET expires_at = excluded.expires_at, is_held = excluded.is_held
  ), saved_budgets AS (
    INSERT INTO flap_budgets (device_id, key, full_at, month, spent_count)
    SELECT * FROM json_to_recordset($5)
      AS budget ("deviceId" bigint, key text, "fullAt" bigint, month text, "spentCount" integer)
    WHERE "deviceId" = ANY(ARRAY(SELECT id FROM updated))
    ON CONFLICT (device_id, key) DO UPDATE
      SET full_at = excluded.full_at, month = excluded.month, spent_count = excluded.spent_count
  )
  SELECT id, CASE WHEN instance_id <> $1 THEN pg_notify(instance_id, id::text) END FROM updated`;

/** Each field is named, because object spreads are slower and this runs for every alert. */
function listRows(commits: DeviceCommit[]) {
  const alertRows: object[] = [];
  const windowRows: object[] = [];
  const budgetRows: object[] = [];
  for (const { device, alerts, collapseWindows, flapBudgets } of commits) {
    const deviceId = device.id;
    for (const { id, acceptedAt, releaseAt, isEvent, handleId, suite, ciphertext } of alerts) {
      alertRows.push({ deviceId, id, acceptedAt, releaseAt, isEvent, handleId, suite, ciphertext });
    }
    for (const [key, { expiresAt, isHeld }] of collapseWindows) {
      windowRows.push({ deviceId, key, expiresAt, isHeld });
    }
    for (const [key, { fullAt, month, spentCount }] of flapBudgets) {
      budgetRows.push({ deviceId, key, fullAt, month, spentCount });
    }
  }
  return { alertRows, windowRows, budgetRows };
}

/**
 * Writes all commits in one statement, and notifies the other instances that hold their sockets.
 * A commit is skipped whole if its device changed since it was planned. Returns the written ones.
 */
export async function writeCommits(
  database: Queryable,
  commits: DeviceCommit[],
  instanceId: string,
): Promise<DeviceCommit[]> {
  if (commits.length === 0) return [];
  const devices = commits.map(({ device }) => device).sort((left, right) => left.id - right.id);
  const { alertRows, windowRows, budgetRows } = listRows(commits);

  const { rows } = await database.query<{ id: number }>({
    name: 'write-commits',
    text: WRITE_COMMITS_SQL,
    values: [
      instanceId,
      JSON.stringify(devices),
      JSON.stringify(alertRows),
      JSON.stringify(windowRows),
      JSON.stringify(budgetRows),
      devices.map(({ id }) => id),
    ],
  });
  const writtenIds = new Set(rows.map(({ id }) => id));
  return commits.filter(({ device }) => writtenIds.has(device.id));
}
