import { clamp } from 'es-toolkit';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Job } from '@/types/job';
import type { CalendarEventDraft } from '@/types/schedule';

import { createMarker } from './markers';
import { describeSchedule } from '../cron/describe';
import { findPreviousFire } from '../cron/fires';
import { formatWallDate, toWallTime } from '../cron/wall-time';
import { formatCount } from '../format';
import { groupBySchedule, listActiveFires, type ScheduleGroup } from '../schedule/prediction';
import { getLongestRunMs } from '../sla/longest-run';

export const CALENDAR_WINDOW_MS = 30 * DAY_MS;
export const MAX_CALENDAR_EVENTS = 5000;
const MAX_TIMED_FIRES_PER_DAY = 24;
const EVENT_LENGTH_STEP_MS = 15 * MINUTE_MS;
const MAX_EVENT_LENGTH_MS = 12 * HOUR_MS;

interface DraftContext {
  serverName: string;
  serverTag: string;
  now: number;
}

interface GroupEvents extends ScheduleGroup {
  /** For a summary, only the first fire. */
  fires: number[];
  firesPerDay: number;
}

function listGroupEvents(groups: ScheduleGroup[], now: number): GroupEvents[] {
  let eventCount = 0;
  return groups.map((group) => {
    const { hours, minutes, seconds } = group.prediction.schedule;
    const firesPerDay = hours.length * minutes.length * seconds.length;
    if (eventCount > MAX_CALENDAR_EVENTS) return { ...group, fires: [], firesPerDay };

    const limit = firesPerDay > MAX_TIMED_FIRES_PER_DAY ? 1 : Infinity;
    const fires = listActiveFires(group.prediction, {
      after: now,
      until: now + CALENDAR_WINDOW_MS,
      limit,
    });
    eventCount += fires.length * group.jobs.length;
    return { ...group, fires, firesPerDay };
  });
}

function getEventLength(job: Job): number {
  const stepCount = Math.ceil(getLongestRunMs(job, 'succeeded') / EVENT_LENGTH_STEP_MS);
  return clamp(stepCount * EVENT_LENGTH_STEP_MS, EVENT_LENGTH_STEP_MS, MAX_EVENT_LENGTH_MS);
}

/** Events carry no command, because a calendar is often synced and shared. */
function createJobDrafts(
  job: Job,
  group: GroupEvents,
  context: DraftContext,
): CalendarEventDraft[] {
  const { schedule, zone } = group.prediction;
  const marker = createMarker(context.serverTag, job.name);
  const description = `Scheduled on ${context.serverName}.\n${describeSchedule(schedule)} (${zone}).`;

  if (group.firesPerDay <= MAX_TIMED_FIRES_PER_DAY) {
    const event = { title: job.name, notes: `${description}\n${marker}`, isAllDay: false };
    const lengthMs = getEventLength(job);
    return group.fires.map((startsAt) => ({ ...event, startsAt, endsAt: startsAt + lengthMs }));
  }
  return group.fires.map((startsAt) => {
    const endsAt = findPreviousFire(schedule, zone, context.now + CALENDAR_WINDOW_MS) ?? startsAt;
    const dates = [startsAt, endsAt].map((time) => formatWallDate(toWallTime(time, zone)));
    const title = `${job.name}: ${formatCount(group.firesPerDay, 'run')} a day`;
    const notes = `${description}\n${dates.join(' to ')}.\n${marker}`;
    return { title, notes, isAllDay: true, startsAt, endsAt };
  });
}

/** Plans 30 days of events. `eventCount` is exact only up to `MAX_CALENDAR_EVENTS`. */
export function planCalendarEvents(jobs: Iterable<Job>, context: DraftContext) {
  const { groups, unpredictableJobs } = groupBySchedule(jobs);
  const groupEvents = listGroupEvents(groups, context.now).filter(({ fires }) => fires.length > 0);
  return {
    eventCount: groupEvents.reduce(
      (count, group) => count + group.fires.length * group.jobs.length,
      0,
    ),
    unpredictableJobs,
    createDrafts: () =>
      groupEvents.flatMap((group) =>
        group.jobs.flatMap((job) => createJobDrafts(job, group, context)),
      ),
  };
}
