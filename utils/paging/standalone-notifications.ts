import { groupBy, uniq, uniqBy } from 'es-toolkit';

import type { Alert } from '@/types/alert';
import type { AppNotification } from '@/types/notification';

import { isFailureEvent } from '../alerts/identity';
import { formatCount } from '../format';
import { type ContentContext, createAlertNotification } from './notification-content';
import { isStandaloneNotice } from '../incidents/collect-incidents';
import { formatShortList } from '../incidents/incident-text';

interface StandaloneContext extends ContentContext {
  isSuppressed: (alert: Alert) => boolean;
  /** True if an incident of the same job or workflow is open, or was until now. */
  hasIncident: (alert: Alert) => boolean;
}

function createNoticeNotifications(alerts: Alert[], context: StandaloneContext): AppNotification[] {
  const notifications = alerts.flatMap((alert) => {
    if (alert.type !== 'server_notice' || !isStandaloneNotice(alert)) return [];
    // The user asked for a test, so it breaks through. An unreadable alert may be a gate, so it shows.
    const isSilent = alert.notice === 'test' ? alert.isDelayed : context.isSuppressed(alert);
    const id = `${alert.notice}/${alert.serverId}`;
    return { ...createAlertNotification(id, alert, context), pageId: isSilent ? null : alert.id };
  });
  return uniqBy(notifications.reverse(), ({ id }) => id);
}

/** A failure that ended before the phone saw it needs no action, but it must not go unnoticed. */
function createRecoveryNotifications(
  alerts: Alert[],
  context: StandaloneContext,
): AppNotification[] {
  const recoveredAlerts = alerts
    .filter(isFailureEvent)
    .filter((alert) => alert.resolvedAt !== null)
    .filter((alert) => !context.hasIncident(alert) && !context.isSuppressed(alert));

  return Object.values(groupBy(recoveredAlerts, ({ serverId }) => serverId)).flatMap((failures) => {
    const alert = failures.at(-1);
    if (!alert) return [];
    const notification = createAlertNotification(`recovered/${alert.serverId}`, alert, context);
    const titles = uniq(failures.map(({ title }) => title));
    if (titles.length === 1) return { ...notification, title: `${alert.title}, then recovered` };
    const title = `${formatCount(titles.length, 'failure')} recovered by themselves`;
    return { ...notification, title, body: formatShortList(titles) };
  });
}

/** Notifications for the pending alerts that belong to no open incident. They are posted once. */
export function createStandaloneNotifications(
  pendingAlerts: Alert[],
  context: StandaloneContext,
): AppNotification[] {
  return [
    ...createNoticeNotifications(pendingAlerts, context),
    ...createRecoveryNotifications(pendingAlerts, context),
  ];
}
