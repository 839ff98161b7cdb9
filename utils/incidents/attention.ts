import { sortBy } from 'es-toolkit';

import type { AlertType } from '@/types/alert';
import type { Incident, IncidentGroup } from '@/types/incident';

/** Most urgent first. */
const STATUS_ORDER = ['open', 'snoozed', 'acknowledged'] as const;
const TYPE_ORDER: AlertType[] = [
  'server_notice',
  'run_failed',
  'workflow_failed',
  'sla_stale',
  'sla_late',
  'sla_long',
];

export type IncidentStatus = (typeof STATUS_ORDER)[number];

function getIncidentStatus({ state }: Incident, now: number): IncidentStatus {
  if (state?.phase === 'acknowledged') return 'acknowledged';
  return (state?.snoozedUntil ?? 0) > now ? 'snoozed' : 'open';
}

/** The status of the group's most urgent member. */
export function getGroupStatus(group: IncidentGroup, now: number): IncidentStatus {
  const statuses = new Set(group.map((incident) => getIncidentStatus(incident, now)));
  return STATUS_ORDER.find((status) => statuses.has(status)) ?? 'open';
}

export function getEarliestSnoozeEnd(group: IncidentGroup): number {
  return group.reduce(
    (earliest, { state }) => Math.min(earliest, state?.snoozedUntil ?? Infinity),
    Infinity,
  );
}

/** Unhandled before handled, failures before breaches, and then the newest first. */
export function sortByUrgency(groups: IncidentGroup[], now: number): IncidentGroup[] {
  const rankedGroups = groups.map((group) => ({
    group,
    statusRank: STATUS_ORDER.indexOf(getGroupStatus(group, now)),
    typeRank: TYPE_ORDER.indexOf(group[0].latestAlert.type),
    ageMs: now - group[0].firstAlert.occurredAt,
  }));
  return sortBy(rankedGroups, ['statusRank', 'typeRank', 'ageMs']).map(({ group }) => group);
}
