import { chunk } from 'es-toolkit';

import type { RelayContext } from './context';
import { recordContact } from './database/devices';
import { deleteExpiredState, deleteOldAlerts } from './database/expiry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

const MAINTENANCE_INTERVAL_MS = 10 * MINUTE_MS;

/** Deletes expired rows periodically. Any number of instances can do so at once. */
export function startMaintenance(context: RelayContext, listConnectedDeviceIds: () => number[]) {
  const { pool, settings, logger, metrics, getTime } = context;
  let lastRunAt = 0;
  let activeRun: Promise<void> | null = null;

  async function runMaintenance(now: number): Promise<void> {
    // A device with an open socket is not silent.
    for (const deviceIds of chunk(listConnectedDeviceIds(), 1000)) {
      await recordContact(pool, deviceIds, now, HOUR_MS);
    }
    const evictedCount = await deleteOldAlerts(pool, now - settings.backlogMaxAgeMs);
    metrics.evictedAlerts.inc({ limit: 'age' }, evictedCount);
    await deleteExpiredState(pool, now);
  }

  // Retention is in wall-clock time, which timers do not follow across a suspend or a correction.
  const timer = setInterval(() => {
    const now = getTime();
    if (activeRun || Math.abs(now - lastRunAt) < MAINTENANCE_INTERVAL_MS) return;
    lastRunAt = now;
    activeRun = runMaintenance(now)
      .catch((error) => logger.warn({ err: error }, 'Maintenance failed'))
      .finally(() => (activeRun = null));
  }, SECOND_MS);

  return {
    async stop(): Promise<void> {
      clearInterval(timer);
      await activeRun;
    },
  };
}
