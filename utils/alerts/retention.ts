import { DAY_MS } from '@/constants/time';
import type { Alert } from '@/types/alert';

import { getIncidentKey } from './identity';

const RESOLVED_ALERT_RETENTION_MS = 30 * DAY_MS;
const MAX_ALERTS_PER_SERVER = 10_000;

/** Repeats go first, so that one flapping job cannot displace the failures of the others. */
function selectExcessAlerts(alerts: readonly Alert[], excessCount: number): Alert[] {
  const oldestFirst = [...alerts].sort((first, second) => first.occurredAt - second.occurredAt);
  const latestByKey = new Map(oldestFirst.map((alert) => [getIncidentKey(alert), alert]));
  const latestAlerts = new Set(latestByKey.values());
  return [
    ...oldestFirst.filter((alert) => !latestAlerts.has(alert)),
    ...oldestFirst.filter((alert) => latestAlerts.has(alert) && alert.resolvedAt !== null),
  ].slice(0, excessCount);
}

/** Returns the alerts to delete: those resolved long ago, then the oldest above the limit. */
export function selectExpiredAlerts(alerts: readonly Alert[], now: number): Alert[] {
  const isExpired = ({ resolvedAt }: Alert) =>
    resolvedAt !== null && now - resolvedAt > RESOLVED_ALERT_RETENTION_MS;
  const expiredAlerts = alerts.filter(isExpired);
  const excessCount = alerts.length - expiredAlerts.length - MAX_ALERTS_PER_SERVER;
  if (excessCount <= 0) return expiredAlerts;

  const remainingAlerts = alerts.filter((alert) => !isExpired(alert));
  return [...expiredAlerts, ...selectExcessAlerts(remainingAlerts, excessCount)];
}
