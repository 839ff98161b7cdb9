import cronstrue from 'cronstrue';

import { describeDays, formatRanges, joinWords } from './describe-days';
import { readCron } from './read-cron';
import type { CronSchedule } from './types';
import { formatWallDate } from './wall-time';

/** A progression with more values than this reads better as a step than as a list. */
const MAX_LISTED_VALUES = 6;

/** Rewrites a time field in the plain syntax that cronstrue reads as the daemon does. */
function formatTimeField(values: readonly number[], cycleLength: number): string {
  if (values.length === cycleLength) return '*';
  const [first = 0, second = first] = values;
  const step = second - first;
  const last = first + step * (values.length - 1);
  if (step > 1 && values.every((value, index) => value === first + index * step)) {
    const spansCycle = values.length > 2 ? last + step >= cycleLength : last + step === cycleLength;
    if (first === 0 && spansCycle) return `*/${step}`;
    if (values.length > MAX_LISTED_VALUES) return `${first}-${last}/${step}`;
  }
  return formatRanges(values, '-').join(',');
}

function formatMonth(month: number): string {
  return formatWallDate(Date.UTC(2000, month - 1), 'MMMM');
}

/** For example `Every 15 minutes, between 09:00 and 17:59, on Monday through Friday`. */
export function describeSchedule(schedule: CronSchedule): string {
  if (schedule.isReboot) return 'Once, when the scheduler starts';
  const { fields, seconds, minutes, hours, months, years } = schedule;
  const timeFields = [
    formatTimeField(seconds, 60),
    formatTimeField(minutes, 60),
    formatTimeField(hours, 24),
  ];
  const phrases = [
    cronstrue.toString(`${timeFields.join(' ')} * * * *`, { use24HourTimeFormat: true }),
    describeDays(fields.dayOfMonth, fields.dayOfWeek),
    months.length < 12 && `in ${joinWords(formatRanges(months, ' through ', formatMonth))}`,
    fields.year !== '*' && `in ${joinWords(formatRanges(years, ' through '))}`,
  ];
  return phrases.filter(Boolean).join(', ');
}

/** Returns the reading of `expression`, or the expression itself if it cannot be parsed. */
export function describeExpression(expression: string): string {
  const result = readCron(expression);
  return result.ok ? describeSchedule(result.schedule) : expression;
}
