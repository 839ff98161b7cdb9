import { DEVICE_COLUMNS } from './devices';
import type { Queryable } from './pool';
import type { Delivery } from '../../../protocol/device-api';
import type { Device } from '../rules/device';

interface BacklogQuery {
  deviceId: number;
  now: number;
  /** Alerts that were sent already. Those that are still stored count towards `limit`. */
  sentIds: string[];
  limit: number;
}

export interface Backlog {
  device: Device;
  instanceId: string | null;
  /** Deliverable alerts that are not in `sentIds`, oldest first. */
  alerts: Delivery[];
  /** The members of `sentIds` that are still stored. */
  storedSentIds: string[];
  nextReleaseAt: number | null;
}

export interface Acknowledgement {
  deviceId: number;
  alertIds: string[];
}

const READ_BACKLOG_SQL = `
  WITH sent AS (SELECT id FROM alerts WHERE device_id = $1 AND id = ANY($3))
  SELECT
    (SELECT to_json(device) FROM (SELECT ${DEVICE_COLUMNS}) AS device) AS device,
    instance_id AS "instanceId",
    to_json(ARRAY(
      SELECT json_build_object(
        'id', id::text, 'handleId', handle_id, 'suite', suite, 'ciphertext', ciphertext,
        'acceptedAt', accepted_at
      )
      FROM alerts WHERE device_id = $1 AND release_at <= $2 AND id <> ALL($3)
      ORDER BY id LIMIT $4 - (SELECT count(*) FROM sent)
    )) AS alerts,
    ARRAY(SELECT id::text FROM sent) AS "storedSentIds",
    (SELECT min(release_at) FROM alerts WHERE device_id = $1 AND release_at > $2)
      AS "nextReleaseAt"
  FROM devices WHERE id = $1`;

/** Reads the device and its alerts from one snapshot. */
export async function readBacklog(
  database: Queryable,
  { deviceId, now, sentIds, limit }: BacklogQuery,
): Promise<Backlog | undefined> {
  const { rows } = await database.query<Backlog>({
    name: 'read-backlog',
    text: READ_BACKLOG_SQL,
    values: [deviceId, now, sentIds, limit],
  });
  return rows[0];
}

/** Returns the number of alerts deleted. */
export async function deleteAlerts(
  database: Queryable,
  acknowledgements: Acknowledgement[],
): Promise<number> {
  const { rowCount } = await database.query({
    name: 'delete-alerts',
    text: `
      DELETE FROM alerts WHERE ctid = ANY(ARRAY(
        SELECT (SELECT ctid FROM alerts WHERE device_id = ack.device_id AND id = ack.id)
        FROM unnest($1::bigint[], $2::bigint[]) AS ack (device_id, id)
      ))`,
    values: [
      acknowledgements.flatMap(({ deviceId, alertIds }) => alertIds.map(() => deviceId)),
      acknowledgements.flatMap(({ alertIds }) => alertIds),
    ],
  });
  return rowCount ?? 0;
}

/**
 * Shortens a backlog to `maxCount`, oldest first within each class: a flapping job's held alerts
 * go first, and events, which carry the gates, go last. Returns the number of alerts deleted.
 */
export async function trimBacklog(
  database: Queryable,
  deviceId: number,
  maxCount: number,
): Promise<number> {
  const { rowCount } = await database.query(
    `DELETE FROM alerts WHERE device_id = $1 AND id = ANY(ARRAY(
       SELECT id FROM alerts WHERE device_id = $1
       ORDER BY is_event DESC, release_at = 0 DESC, id DESC OFFSET $2
     ))`,
    [deviceId, maxCount],
  );
  return rowCount ?? 0;
}
