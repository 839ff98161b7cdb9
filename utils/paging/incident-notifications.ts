import { groupBy, partition } from 'es-toolkit';

import type { ErrorLineReader, Incident, IncidentGroup } from '@/types/incident';
import type { AppNotification } from '@/types/notification';

import {
  ALERT_KINDS,
  type ContentContext,
  createGroupNotification,
  createSummaryNotification,
  getReminderId,
} from './notification-content';
import type { PagingDecision } from './paging-decision';
import type { PostRequest, SoundClass } from './sound-limit';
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

function getSoundClass(pages: Incident[], { isCritical }: IncidentContext): SoundClass {
  if (pages.some(isGateIncident)) return 'gate';
  if (pages.some(isCritical)) return 'critical';
  // A breach does not pass an iOS Focus, so its sound must not delay a failure's, which does.
  const isBreach = ({ latestAlert }: Incident) => ALERT_KINDS[latestAlert.type] === 'sla_breach';
  return pages.every(isBreach) ? 'breach' : 'failure';
}

/** The notifications that should be in the tray now. */
export function createLiveRequests(
  decisions: PagingDecision[],
  context: IncidentContext,
): PostRequest[] {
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

  function createRequest(notification: AppNotification, members: IncidentGroup[]): PostRequest {
    const pages = members.flatMap(listSoundingIncidents);
    return {
      notification: { ...notification, pageId: pages[0]?.state?.anchorAlertId ?? null },
      soundClass: getSoundClass(pages, context),
      pages,
    };
  }

  function createGroupRequest(group: IncidentGroup): PostRequest {
    return createRequest(createGroupNotification(group, context), [group]);
  }

  if (otherGroups.length < 2 || otherGroups.flat().length <= MAX_SEPARATE_INCIDENTS) {
    return groups.map(createGroupRequest);
  }
  const summary = createSummaryNotification(otherGroups, null, context);
  return [createRequest(summary, otherGroups), ...gateGroups.map(createGroupRequest)];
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
