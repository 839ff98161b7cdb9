import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { QuietHours } from '@/types/paging';

export const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

/** Monday first. `value` is the result of `Date.getDay`. */
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  label,
  value: (index + 1) % DAYS_PER_WEEK,
}));

export const DEFAULT_QUIET_HOURS: QuietHours = {
  isEnabled: false,
  startMinute: 22 * MINUTES_PER_HOUR,
  endMinute: 7 * MINUTES_PER_HOUR,
  weekdays: WEEKDAYS.map(({ value }) => value),
};

/** Sets the wall clock, so the result is right on the day of a daylight saving change. */
function getTimeOnDay(day: Date, minuteOfDay: number): number {
  const hours = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minutes = minuteOfDay % MINUTES_PER_HOUR;
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

function findPeriodEnd(quietHours: QuietHours, time: number): number | null {
  const { startMinute, endMinute, weekdays } = quietHours;
  for (const startDay of [addDays(time, -1), new Date(time)]) {
    const endsAt = getTimeOnDay(addDays(startDay, endMinute > startMinute ? 0 : 1), endMinute);
    const isInPeriod = getTimeOnDay(startDay, startMinute) <= time && time < endsAt;
    if (isInPeriod && weekdays.includes(startDay.getDay())) return endsAt;
  }
  return null;
}

/** The first time from `time` on that is not quiet. Infinity if the periods cover the week. */
export function skipQuietHours(quietHours: QuietHours | null, time: number): number {
  if (!quietHours?.isEnabled) return time;
  let candidateTime = time;
  for (let periodCount = 0; periodCount <= DAYS_PER_WEEK; periodCount++) {
    const periodEnd = findPeriodEnd(quietHours, candidateTime);
    if (periodEnd === null) return candidateTime;
    candidateTime = periodEnd;
  }
  return Infinity;
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** For example `22:00 to 07:00, every day`. */
export function describeQuietHours(quietHours: QuietHours): string {
  const { isEnabled, startMinute, endMinute, weekdays } = quietHours;
  if (!isEnabled) return 'Off';
  const period =
    startMinute === endMinute
      ? `24 hours from ${formatMinuteOfDay(startMinute)}`
      : `${formatMinuteOfDay(startMinute)} to ${formatMinuteOfDay(endMinute)}`;
  const labels = WEEKDAYS.filter(({ value }) => weekdays.includes(value)).map(({ label }) => label);
  return `${period}, ${labels.length === DAYS_PER_WEEK ? 'every day' : labels.join(' ')}`;
}
