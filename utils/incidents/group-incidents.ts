import { MINUTE_MS } from '@/constants/time';
import type { Alert } from '@/types/alert';
import type { ErrorLineReader, Incident, IncidentGroup } from '@/types/incident';

import { describeRunOutcome } from '../runs/run-outcome';

/** How long after a group's first failure another job can join it. */
const ERROR_LINE_WINDOW_MS = 15 * MINUTE_MS;
/** Shorter, because an equal exit code is weak evidence of a common cause. */
const OUTCOME_WINDOW_MS = 2 * MINUTE_MS;
/** The latest failure's log may still be on its way, so the ones before it are read too. */
const SEARCHED_ALERT_COUNT = 3;

/** Removes what differs between jobs that hit one error: the job's name, times and IDs. */
function normalizeErrorLine(line: string, jobName: string): string {
  return line
    .split(/[\s[\]():,'"]+/)
    .filter((word) => word !== '' && word !== jobName)
    .join(' ')
    .replace(/\b(?=[a-f]*\d)[\da-f]{4,}\b|\d+/gi, '#')
    .toLowerCase();
}

function findErrorLine(alerts: Alert[], readErrorLine: ErrorLineReader): string | null {
  for (const alert of alerts.slice(-SEARCHED_ALERT_COUNT).reverse()) {
    const line = readErrorLine(alert);
    if (line !== null) return line;
  }
  return null;
}

/** Groups jobs of one server that began to fail together with the same error. Oldest group first. */
export function groupIncidents(
  incidents: readonly Incident[],
  readErrorLine: ErrorLineReader,
): IncidentGroup[] {
  const groups: IncidentGroup[] = [];
  const latestGroups = new Map<string, IncidentGroup>();
  // The key breaks ties, because a group's first incident names its notification.
  const oldestFirst = [...incidents].sort(
    (first, second) =>
      first.firstAlert.occurredAt - second.firstAlert.occurredAt ||
      (first.key < second.key ? -1 : 1),
  );

  for (const incident of oldestFirst) {
    const { serverId, alerts, firstAlert, latestAlert } = incident;
    if (latestAlert.type !== 'run_failed') {
      groups.push([incident]);
      continue;
    }
    const errorLine = findErrorLine(alerts, readErrorLine);
    const errorText = errorLine && normalizeErrorLine(errorLine, latestAlert.jobName);
    const signature = `${serverId}\n${describeRunOutcome(latestAlert.run)}\n${errorText}`;
    const windowMs = errorLine === null ? OUTCOME_WINDOW_MS : ERROR_LINE_WINDOW_MS;

    const group = latestGroups.get(signature);
    if (group && firstAlert.occurredAt - group[0].firstAlert.occurredAt <= windowMs) {
      group.push(incident);
    } else {
      const newGroup: IncidentGroup = [incident];
      latestGroups.set(signature, newGroup);
      groups.push(newGroup);
    }
  }
  return groups;
}

export function findAlertGroup(
  groups: IncidentGroup[],
  alertId: string,
): IncidentGroup | undefined {
  return groups.find((group) =>
    group.some(({ alerts }) => alerts.some(({ id }) => id === alertId)),
  );
}
