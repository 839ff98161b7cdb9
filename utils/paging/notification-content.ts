import { uniq } from 'es-toolkit';

import type { Alert, AlertType } from '@/types/alert';
import type { IncidentGroup } from '@/types/incident';
import type { AppNotification, NotificationCategory, NotificationKind } from '@/types/notification';

import { formatCount } from '../format';
import { describeDelay, describeGroup, formatShortList } from '../incidents/incident-text';

/** Marks the notifications that exist only while the plan contains them. */
const PLANNED_ID_PREFIX = 'planned/';

export const ALERT_KINDS: Record<AlertType, NotificationKind> = {
  run_failed: 'run_failed',
  workflow_failed: 'workflow_failed',
  gate_pending: 'gate_pending',
  server_notice: 'server_notice',
  sla_late: 'sla_breach',
  sla_stale: 'sla_breach',
  sla_long: 'sla_breach',
};

/** A summary takes the first of these kinds that it contains. */
const URGENT_KINDS: NotificationKind[] = [
  'run_failed',
  'workflow_failed',
  'server_notice',
  'gate_pending',
];

const OUTAGE_TEXTS = {
  phone: {
    title: 'This phone is offline',
    body: 'No alert can reach you until it is connected again.',
  },
  relay: {
    title: 'Relay out of contact',
    body: 'Push alerts cannot reach you. Nightjar keeps polling your servers.',
  },
};

export type AppOutage = keyof typeof OUTAGE_TEXTS;

export interface ContentContext {
  /** Returns null for a deleted server. */
  getServerName: (serverId: string) => string | null;
  gateCategory: NotificationCategory;
}

const SILENT = { hasSound: false, pageId: null };

export function isPlannedId(notificationId: string): boolean {
  return notificationId.startsWith(PLANNED_ID_PREFIX);
}

export function getReminderId(reminderAt: number): string {
  return `${PLANNED_ID_PREFIX}reminder/${reminderAt}`;
}

function appendDelay(body: string, alerts: Alert[]): string {
  const [firstAlert] = alerts;
  const isDelayed = firstAlert !== undefined && alerts.every((alert) => alert.isDelayed);
  return isDelayed ? `${body}\n${describeDelay(firstAlert)}` : body;
}

export function createAlertNotification(
  id: string,
  alert: Alert,
  { getServerName }: ContentContext,
): AppNotification {
  return {
    ...SILENT,
    id,
    kind: ALERT_KINDS[alert.type],
    title: alert.title,
    subtitle: getServerName(alert.serverId),
    body: appendDelay(alert.body, [alert]),
    category: null,
    target: { type: 'alert', serverId: alert.serverId, alertId: alert.id },
  };
}

export function createGroupNotification(
  group: IncidentGroup,
  context: ContentContext,
): AppNotification {
  const { serverId, key, latestAlert } = group[0];
  const { title, body } = describeGroup(group);
  const latestAlerts = group.map((incident) => incident.latestAlert);
  return {
    ...createAlertNotification(`${PLANNED_ID_PREFIX}${serverId}/${key}`, latestAlert, context),
    title,
    body: appendDelay(body, latestAlerts),
    category: latestAlert.type === 'gate_pending' ? context.gateCategory : 'incident',
  };
}

export function createSummaryNotification(
  groups: IncidentGroup[],
  reminderAt: number | null,
  { getServerName }: ContentContext,
): AppNotification {
  const alerts = groups.flat().map((incident) => incident.latestAlert);
  const kinds = new Set(alerts.map((alert) => ALERT_KINDS[alert.type]));
  const serverIds = uniq(alerts.map((alert) => alert.serverId));
  const newestFirstTitles = groups.map((group) => describeGroup(group).title).reverse();
  return {
    ...SILENT,
    id: `${PLANNED_ID_PREFIX}summary`,
    kind: URGENT_KINDS.find((kind) => kinds.has(kind)) ?? 'sla_breach',
    title: `${formatCount(alerts.length, 'problem')} need attention`,
    subtitle: formatShortList(serverIds.flatMap((serverId) => getServerName(serverId) ?? [])),
    body: appendDelay(formatShortList(newestFirstTitles), alerts),
    category: alerts.every(({ type }) => type === 'gate_pending') ? null : 'incident',
    target: { type: 'summary', reminderAt },
  };
}

export function createOutageNotification(outage: AppOutage): AppNotification {
  return {
    ...SILENT,
    ...OUTAGE_TEXTS[outage],
    id: `${PLANNED_ID_PREFIX}outage/${outage}`,
    kind: 'server_notice',
    subtitle: null,
    category: null,
    target: { type: 'readiness' },
  };
}

/** Equal signatures mean that the notification need not be posted again. */
export function getContentSignature(notification: AppNotification): string {
  const { title, subtitle, body, category, target } = notification;
  return JSON.stringify([title, subtitle, body, category, target]);
}
