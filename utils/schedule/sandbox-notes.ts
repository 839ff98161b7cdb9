import { DAY_MS } from '@/constants/time';

import { type CronSchedule, readCron } from '../cron';
import { FIELDS } from '../cron/fields';
import { listFireTimes } from '../cron/fires';
import { expandItem } from '../cron/plain-items';
import { formatWallClock, formatWallDate } from '../cron/wall-time';
import { listZoneTransitions, type ZoneTransition } from '../cron/zone-offsets';
import { formatCount } from '../format';

const DST_LOOKAHEAD_MS = 366 * DAY_MS;

const FIELD_CYCLES = [
  { name: 'second', length: 60, unit: 'second', parent: 'minute' },
  { name: 'minute', length: 60, unit: 'minute', parent: 'hour' },
  { name: 'hour', length: 24, unit: 'hour', parent: 'day' },
  { name: 'dayOfMonth', length: null, unit: 'day', parent: 'month' },
  { name: 'month', length: 12, unit: 'month', parent: 'year' },
  { name: 'dayOfWeek', length: 7, unit: 'day', parent: 'week' },
] as const;

export interface SandboxNote {
  tone: 'info' | 'warning';
  title: string;
  message: string;
  /** An expression to offer in place of the typed one. */
  suggestion?: string;
}

/** Six fields look seconds-first if they read that way and name no year. */
export function listSecondsFirstNotes(columns: readonly string[]): SandboxNote[] {
  const suggestion = `${columns.join(' ')} *`;
  if (columns.length !== 6 || !readCron(suggestion).ok) return [];
  const message = 'This scheduler reads a sixth field as the year. Seconds need seven fields.';
  return [{ tone: 'warning', title: 'Did you mean seconds first?', message, suggestion }];
}

function listDayFieldNotes({ fields }: CronSchedule): SandboxNote[] {
  if ([fields.dayOfMonth, fields.dayOfWeek].some((text) => text === '*' || text === '?')) return [];
  const message =
    'It runs only when the day and the weekday both match. Classic cron runs on either.';
  return [{ tone: 'warning', title: 'Both day fields are set', message }];
}

function listUnevenStepNotes({ fields }: CronSchedule): SandboxNote[] {
  return FIELD_CYCLES.flatMap(({ name, length, unit, parent }): SandboxNote[] => {
    const field = FIELDS[name];
    const openStepPattern = new RegExp(`^(?:[^,-]+|${field.min}-${field.max})/(\\d+)$`);
    const step = Number(openStepPattern.exec(fields[name])?.[1] ?? 1);
    if (step === 1) return [];

    const values = expandItem(fields[name], field);
    const gap = length && length - Math.max(...values) + Math.min(...values);
    if (gap === step) return [];
    const gapText = gap
      ? `is ${formatCount(gap, unit)}, not ${step}`
      : `is not always ${step} days`;
    const message = `The count restarts with each ${parent}, so the gap there ${gapText}.`;
    return [{ tone: 'warning', title: `Uneven ${field.label.toLowerCase()} step`, message }];
  });
}

function listTransitionNotes(schedule: CronSchedule, transition: ZoneTransition): SandboxNote[] {
  const { time, offsetBefore, offsetAfter } = transition;
  const [wallTime] = listFireTimes(schedule, 'UTC', {
    after: time + Math.min(offsetBefore, offsetAfter) - 1,
    until: time + Math.max(offsetBefore, offsetAfter) - 1,
    limit: 1,
  });
  if (wallTime === undefined) return [];

  const date = formatWallDate(wallTime);
  const clock = formatWallClock(wallTime);
  if (offsetAfter < offsetBefore) {
    const message = `${clock} comes twice on ${date}. It runs the first time only.`;
    return [{ tone: 'info', title: 'The clocks repeat a time', message }];
  }
  const shiftedClock = formatWallClock(wallTime + offsetAfter - offsetBefore);
  const message = `There is no ${clock} on ${date}. That run moves to ${shiftedClock}.`;
  return [{ tone: 'info', title: 'The clocks skip a time', message }];
}

export function createNeverFiresNote(schedule: CronSchedule): SandboxNote {
  const hasFiredBefore = listFireTimes(schedule, 'UTC', { after: -1, limit: 1 }).length > 0;
  const message = hasFiredBefore
    ? 'All of its times are in the past.'
    : 'No date matches every field.';
  return { tone: 'warning', title: 'It never runs', message };
}

/** Lists what surprises people about a valid, timed schedule. */
export function listScheduleNotes(
  schedule: CronSchedule,
  zone: string,
  now: number,
): SandboxNote[] {
  return [
    ...listDayFieldNotes(schedule),
    ...listUnevenStepNotes(schedule),
    ...listZoneTransitions(zone, now, now + DST_LOOKAHEAD_MS).flatMap((transition) =>
      listTransitionNotes(schedule, transition),
    ),
  ];
}
