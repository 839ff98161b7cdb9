import { format } from 'date-fns/format';

import type { Alert } from '@/types/alert';
import type { IncidentGroup } from '@/types/incident';

import { formatCount } from '../format';
import { getAlertJobName } from './collect-incidents';
import { describeRunOutcome } from '../runs/run-outcome';

const LISTED_ITEM_COUNT = 3;

/** For example `a, b, c and 47 more`. */
export function formatShortList(items: readonly string[]): string {
  const listedItems = items.slice(0, LISTED_ITEM_COUNT).join(', ');
  const otherCount = items.length - LISTED_ITEM_COUNT;
  return otherCount > 0
    ? `${listedItems} and ${formatCount(otherCount, 'more', 'more')}`
    : listedItems;
}

export function describeDelay(alert: Alert): string {
  return `Arrived late: it happened ${format(alert.occurredAt, "EEE d MMM 'at' HH:mm")}`;
}

export function listJobNames(group: IncidentGroup): string[] {
  return group.flatMap((incident) => getAlertJobName(incident.latestAlert) ?? []);
}

/** Safe for a notification: it names the shared outcome, never the shared log line. */
export function describeGroup(group: IncidentGroup): { title: string; body: string } {
  const { alerts, latestAlert } = group[0];
  if (group.length === 1 || latestAlert.type !== 'run_failed') {
    const repeats = alerts.length > 1 ? ` · ${formatCount(alerts.length, 'time')}` : '';
    return { title: latestAlert.title, body: latestAlert.body + repeats };
  }
  return {
    title: `${formatCount(group.length, 'job')} failed`,
    body: `${describeRunOutcome(latestAlert.run)}: ${formatShortList(listJobNames(group))}`,
  };
}
