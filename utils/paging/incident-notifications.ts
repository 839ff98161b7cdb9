import { groupBy, partition } from 'es-toolkit';

import type { ErrorLineReader, Incident, IncidentGroup } from '@/types/incident';
import type { AppNotification } from '@/types/notification';

import {
  type ContentContext,
  createGroupNotification,
  createSummaryNotification,
  getReminderId,
} from './notification-content';
import type { PagingDecision } from './paging-decision';
import { isGateIncident } from '../incidents/collect-incidents';
import { groupIncidents } from '../incidents/group-incidents';

/** More incidents than this collapse into one summary. Gates never do. */
const MAX_SEPARATE_INCIDENTS = 3;

export interface IncidentContext extends ContentContext {
  readErrorLine: ErrorLineReader;
  isCritical: (incident: Incident) => boolean;
}

export interface Reminder {
  notification: AppNotification;
  deliverAt: number;
}

function selectIncidents(
  decisions: PagingDecision[],
  presentation: PagingDecision['presentation'],
): Incident[] {
  return decisions
    .filter((decision) => decision.presentation === presentation)
    .map(({ incident }) => incident);
}

/** The notifications that should be in the tray now. One that asks for a sound has a `pageId`. */
export function createLiveNotifications(
  decisions: PagingDecision[],
  context: IncidentContext,
): AppNotification[] {
  const newPages = new Set(selectIncidents(decisions, 'page'));
  const incidents = [...selectIncidents(decisions, 'show'), ...newPages];
  const groups = groupIncidents(incidents, context.readErrorLine);
  const [gateGroups, otherGroups] = partition(groups, ([incident]) => isGateIncident(incident));

  /** A job that joins a group that has already paged is a silent update, unless it is critical. */
  function listSoundingIncidents(group: IncidentGroup): Incident[] {
    const hasPaged = group.some(({ state }) => state?.phase === 'paged');
    return group.filter(
      (incident) => newPages.has(incident) && (!hasPaged || context.isCritical(incident)),
    );
  }

  function addPageId(notification: AppNotification, members: IncidentGroup[]): AppNotification {
    const pageId = members.flatMap(listSoundingIncidents)[0]?.state?.anchorAlertId ?? null;
    return { ...notification, pageId };
  }

  function createSeparateNotification(group: IncidentGroup): AppNotification {
    return addPageId(createGroupNotification(group, context), [group]);
  }

  if (otherGroups.length < 2 || otherGroups.flat().length <= MAX_SEPARATE_INCIDENTS) {
    return groups.map(createSeparateNotification);
  }
  const summary = addPageId(createSummaryNotification(otherGroups, null, context), otherGroups);
  return [summary, ...gateGroups.map(createSeparateNotification)];
}

/** One notification for each time at which held incidents are released. */
export function createReminders(decisions: PagingDecision[], context: IncidentContext): Reminder[] {
  const scheduled = decisions.filter(({ presentation }) => presentation === 'schedule');
  const decisionsByTime = groupBy(scheduled, ({ nextState }) => nextState?.reminderAt ?? 0);

  return Object.entries(decisionsByTime).map(([time, sameTimeDecisions]) => {
    const deliverAt = Number(time);
    const incidents = sameTimeDecisions.map(({ incident }) => incident);
    const groups = groupIncidents(incidents, context.readErrorLine);
    const content =
      groups[0] && groups.length === 1
        ? createGroupNotification(groups[0], context)
        : createSummaryNotification(groups, deliverAt, context);
    return {
      notification: { ...content, id: getReminderId(deliverAt), hasSound: true },
      deliverAt,
    };
  });
}
