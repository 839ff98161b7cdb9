import { uniq } from 'es-toolkit';

import { DAY_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import { calendarTagsStore, useCalendarProgressStore } from '@/store/calendar-store';
import { getDaemonTime } from '@/store/connections-store';
import { getJobs } from '@/store/jobs-store';
import { isDemoOpen } from '@/store/servers-store';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { createSerialQueue } from '@/utils/async/serial-queue';
import { diffEvents } from '@/utils/calendar/event-changes';
import {
  CALENDAR_WINDOW_MS,
  MAX_CALENDAR_EVENTS,
  planCalendarEvents,
} from '@/utils/calendar/event-drafts';
import { createTag, type EventScope, isInScope } from '@/utils/calendar/markers';

/** iOS searches at most four years at a time. */
const REMOVAL_LOOKBACK_MS = 3 * 365 * DAY_MS;
const SEARCH_MARGIN_MS = 2 * CALENDAR_WINDOW_MS;

/** One job's events, or all of a server's if `jobName` is absent. */
export interface CalendarSubject {
  server: Server;
  jobName?: string;
}

export interface CalendarWriteResult {
  writeCount: number;
  isStopped: boolean;
}

/** Each write reads the calendar first, so overlapping writes would double events. */
const enqueueWrite = createSerialQueue();

/** The tag derives from the address, so a server that is paired again finds its earlier events. */
function getServerTag(server: Server): string {
  return calendarTagsStore.getValue(server.id) ?? createTag(server.baseUrl);
}

function getScope(subject: CalendarSubject | null): EventScope {
  if (!subject) return {};
  const jobTag = subject.jobName === undefined ? undefined : createTag(subject.jobName);
  return { serverTag: getServerTag(subject.server), jobTag };
}

export function planSubjectEvents(
  { server, jobName }: CalendarSubject,
  jobs: Iterable<Job>,
  now: number,
) {
  const subjectJobs = [...jobs].filter((job) => (jobName ?? job.name) === job.name);
  return planCalendarEvents(subjectJobs, {
    serverName: server.name,
    serverTag: getServerTag(server),
    now,
  });
}

/** Searches every calendar, because the chosen one can have changed. A null `subject` means all. */
export async function listOwnEvents(
  { calendar }: AppServices,
  subject: CalendarSubject | null,
  lookbackMs = SEARCH_MARGIN_MS,
) {
  const calendarIds = (await calendar.listWritableCalendars()).map(({ id }) => id);
  if (calendarIds.length === 0) return [];
  const now = subject ? getDaemonTime(subject.server.id) : Date.now();
  const scope = getScope(subject);
  const events = await calendar.listEvents(calendarIds, now - lookbackMs, now + SEARCH_MARGIN_MS);
  return events.filter((event) => isInScope(event.notes, scope));
}

async function runWrites(writes: (() => Promise<void>)[]): Promise<CalendarWriteResult> {
  if (isDemoOpen()) throw new Error('Calendar writes are not allowed while the demo is open');
  const result = { writeCount: 0, isStopped: false };
  const stopWriting = () => void (result.isStopped = true);
  try {
    for (const write of writes) {
      if (result.isStopped) break;
      const progress = {
        doneCount: result.writeCount,
        totalCount: writes.length,
        stop: stopWriting,
      };
      useCalendarProgressStore.setState({ progress });
      await write();
      result.writeCount++;
    }
  } finally {
    useCalendarProgressStore.setState({ progress: null });
  }
  return result;
}

/** Makes the calendar hold the subject's next 30 days. Repeating it completes an interrupted write. */
export function addToCalendar(
  services: AppServices,
  subject: CalendarSubject,
  calendarId: string,
): Promise<CalendarWriteResult> {
  return enqueueWrite(async () => {
    const { server } = subject;
    const now = getDaemonTime(server.id);
    const plan = planSubjectEvents(subject, getJobs(server.id).values(), now);
    if (plan.eventCount > MAX_CALENDAR_EVENTS) {
      throw new RangeError(`eventCount exceeds MAX_CALENDAR_EVENTS=${MAX_CALENDAR_EVENTS}`);
    }
    calendarTagsStore.setValue(server.id, getServerTag(server));

    const existingEvents = await listOwnEvents(services, subject);
    const changes = diffEvents(existingEvents, plan.createDrafts(), { calendarId, now });
    return runWrites([
      ...uniq(changes.obsoleteEventIds).map((id) => () => services.calendar.deleteEvent(id)),
      ...changes.missingDrafts.map(
        (draft) => () => services.calendar.createEvent(calendarId, draft),
      ),
    ]);
  });
}

/** Deletes the subject's events, past ones too. A null `subject` means every event of the app. */
export function removeFromCalendar(
  services: AppServices,
  subject: CalendarSubject | null,
): Promise<CalendarWriteResult> {
  return enqueueWrite(async () => {
    const events = await listOwnEvents(services, subject, REMOVAL_LOOKBACK_MS);
    const eventIds = uniq(events.map((event) => event.id));
    return runWrites(eventIds.map((id) => () => services.calendar.deleteEvent(id)));
  });
}
