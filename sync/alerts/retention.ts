import { getAlertWatermarks, updateAlertWatermarks } from '@/store/alert-watermarks-store';
import { deleteAlerts, getAlerts } from '@/store/alerts-store';
import { getDaemonTime } from '@/store/connections-store';
import type { AlertEvent } from '@/types/alert';
import { getIncidentKey, isFailureEvent } from '@/utils/alerts/identity';
import { selectExpiredAlerts } from '@/utils/alerts/retention';

export function wasDeletedByRetention(serverId: string, event: AlertEvent): boolean {
  const deletedThrough = getAlertWatermarks(serverId).deletedThrough[getIncidentKey(event)];
  return deletedThrough !== undefined && event.occurredAt <= deletedThrough;
}

export function deleteExpiredAlerts(serverId: string): void {
  const now = getDaemonTime(serverId);
  const expiredAlerts = selectExpiredAlerts(getAlerts(serverId), now);
  if (expiredAlerts.length === 0) return;

  const deletedThrough = { ...getAlertWatermarks(serverId).deletedThrough };
  for (const alert of expiredAlerts) {
    // A time in the future comes from a wrong clock, and would block every failure before it.
    if (!isFailureEvent(alert) || alert.occurredAt > now) continue;
    const key = getIncidentKey(alert);
    deletedThrough[key] = Math.max(deletedThrough[key] ?? 0, alert.occurredAt);
  }
  updateAlertWatermarks(serverId, { deletedThrough });
  deleteAlerts(
    serverId,
    expiredAlerts.map((alert) => alert.id),
  );
}
