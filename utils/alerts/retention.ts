import { DAY_MS } from '@/constants/time';
import type { Alert } from '@/types/alert';

const RESOLVED_ALERT_RETENTION_MS = 30 * DAY_MS;
const MAX_ALERTS_PER_SERVER = 10_000;

/** Returns the alerts to delete: those resolved long ago, then the oldest above the limit. */
export function selectExpiredAlerts(alerts: readonly Alert[], now: number): Alert[] {
  const isExpired = ({ resolvedAt }: Alert) =>
    resolvedAt !== null && now - resolvedAt > RESOLVED_ALERT_RETENTION_MS;
  const expiredAlerts = alerts.filter(isExpired);
  const excessCount = alerts.length - expiredAlerts.length - MAX_ALERTS_PER_SERVER;
  if (excessCount <= 0) return expiredAlerts;

  // An open gate or breach is exempt, because each poll would add it again.
  const oldestAlerts = alerts
    .filter((alert) => !isExpired(alert))
    .filter((alert) => alert.resolvedAt !== null || alert.type === 'run_failed')
    .sort((first, second) => first.occurredAt - second.occurredAt);
  return [...expiredAlerts, ...oldestAlerts.slice(0, excessCount)];
}
