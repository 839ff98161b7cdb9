import { DEVICE_COLUMNS } from './devices';
import type { Queryable } from './pool';
import type { CollapseWindow } from '../rules/admission';
import type { Device } from '../rules/device';
import type { IntakeState } from '../rules/device-commit';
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
