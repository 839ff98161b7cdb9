import { DEVICE_COLUMNS } from './devices';
import type { Queryable } from './pool';
import type { CollapseWindow } from '../rules/admission';
import type { Device } from '../rules/device';
import type { DeviceCommit, IntakeState } from '../rules/device-commit';
import type { FlapBudget } from '../rules/flap-budget';

interface IntakeStateRow extends Device {
  handleIds: [string, string][];
  collapseWindows: [string, CollapseWindow][];
  flapBudgets: [string, FlapBudget][];
  backlogCount: number;
}

// Every transaction that locks several devices locks them in the order of their ids.
const LOCK_DEVICES_SQL = `
  SELECT id FROM devices
  WHERE id = ANY(ARRAY(SELECT device_id FROM handles WHERE digest = ANY($1)))
  ORDER BY id FOR UPDATE`;

const READ_STATES_SQL = `
  SELECT ${DEVICE_COLUMNS},
    to_json(ARRAY(
      SELECT json_build_array(digest, handle_id) FROM handles WHERE device_id = devices.id
    )) AS "handleIds",
    to_json(ARRAY(
      SELECT json_build_array(
        collapse_id, json_build_object('expiresAt', expires_at, 'isHeld', is_held)
      )
      FROM collapse_windows WHERE device_id = devices.id AND expires_at >= $2
    )) AS "collapseWindows",
    to_json(ARRAY(
      SELECT json_build_array(
        key, json_build_object('fullAt', full_at, 'month', month, 'spentCount', spent_count)
      )
      FROM flap_budgets WHERE device_id = devices.id
    )) AS "flapBudgets",
    (SELECT count(*) FROM alerts WHERE device_id = devices.id) AS "backlogCount"
  FROM devices WHERE id = ANY($1)`;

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

/** Locks and reads the devices that own these handles. Call it in a transaction. */
export async function lockIntakeStates(
  database: Queryable,
  handleDigests: string[],
  now: number,
): Promise<IntakeState[]> {
  const locked = await database.query<{ id: number }>({
    name: 'lock-devices',
    text: LOCK_DEVICES_SQL,
    values: [handleDigests],
  });
  // A second statement, so that its snapshot includes what the previous lock holder committed.
  const { rows } = await database.query<IntakeStateRow>({
    name: 'read-intake-states',
    text: READ_STATES_SQL,
    values: [locked.rows.map(({ id }) => id), now],
  });
  return rows.map(({ handleIds, collapseWindows, flapBudgets, backlogCount, ...device }) => ({
    device,
    handleIds: new Map(handleIds),
    collapseWindows: new Map(collapseWindows),
    flapBudgets: new Map(flapBudgets),
    backlogUpperBound: backlogCount,
  }));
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
  const serializeRows = (getRows: (commit: DeviceCommit) => object[]) =>
    JSON.stringify(
      commits.flatMap((commit) =>
        getRows(commit).map((row) => ({ deviceId: commit.device.id, ...row })),
      ),
    );
  const listEntries = (map: Map<string, object>) =>
    Array.from(map, ([key, value]) => ({ key, ...value }));

  const { rows } = await database.query<{ id: number }>({
    name: 'write-commits',
    text: WRITE_COMMITS_SQL,
    values: [
      instanceId,
      JSON.stringify(devices),
      serializeRows(({ alerts }) => alerts),
      serializeRows(({ collapseWindows }) => listEntries(collapseWindows)),
      serializeRows(({ flapBudgets }) => listEntries(flapBudgets)),
      devices.map(({ id }) => id),
    ],
  });
  const writtenIds = new Set(rows.map(({ id }) => id));
  return commits.filter(({ device }) => writtenIds.has(device.id));
}
