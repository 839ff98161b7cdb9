import { memoize } from 'es-toolkit';

import { FIELDS, FieldSyntaxError } from './fields';
import { expandItem, parseValue } from './plain-items';
import type { CivilDate, DayPredicate } from './types';

const SUNDAY = 0;
const SATURDAY = 6;
const MAX_LAST_DAY_OFFSET = 30;
const MAX_WEEKDAY_ORDINAL = 5;

/** Returns the Monday to Friday nearest to `targetDay`, within the month of `day`. */
function getNearestWorkday(targetDay: number, day: CivilDate): number | null {
  if (targetDay > day.monthLength) return null;
  const weekday = (day.weekday + targetDay - day.dayOfMonth + 35) % 7;
  if (weekday === SATURDAY) return targetDay === 1 ? 3 : targetDay - 1;
  if (weekday === SUNDAY) return targetDay === day.monthLength ? targetDay - 2 : targetDay + 1;
  return targetDay;
}

function parseLastDayItem(item: string): DayPredicate {
  if (item === 'l') return (day) => day.dayOfMonth === day.monthLength;
  if (item === 'lw') return (day) => day.dayOfMonth === getNearestWorkday(day.monthLength, day);
  const offset = Number(/^l-(\d+)$/.exec(item)?.[1]);
  if (offset >= 1 && offset <= MAX_LAST_DAY_OFFSET) {
    return (day) => day.dayOfMonth === day.monthLength - offset;
  }
  throw new FieldSyntaxError('For the end of the month use L, LW, or L-1 to L-30.');
}

function parseDayOfMonthItem(item: string): DayPredicate {
  if (item.startsWith('l')) return parseLastDayItem(item);
  if (/^\d+w$/.test(item)) {
    const targetDay = parseValue(item.slice(0, -1), FIELDS.dayOfMonth);
    return (day) => day.dayOfMonth === getNearestWorkday(targetDay, day);
  }
  const values = expandItem(item, FIELDS.dayOfMonth);
  return (day) => values.includes(day.dayOfMonth);
}

/** Parses `L5` or `L1-5`. The daemon accepts a reversed range, which matches nothing. */
function parseLastWeekdayItem(item: string): DayPredicate {
  const [, startToken, endToken] = /^l(\d+)(?:-(\d+))?$/.exec(item) ?? [];
  if (startToken === undefined) {
    throw new FieldSyntaxError('“L” needs a day number here: L5 is the last Friday.');
  }
  const start = parseValue(startToken, FIELDS.dayOfWeek);
  const end = parseValue(endToken ?? startToken, FIELDS.dayOfWeek);
  return ({ dayOfMonth, weekday, monthLength }) =>
    dayOfMonth > monthLength - 7 &&
    [weekday, weekday + 7].some((value) => value >= start && value <= end);
}

function parseNthWeekdayItem(item: string): DayPredicate {
  const [, weekdayToken = '', ordinalToken] = /^([^#-]+)#(\d+)$/.exec(item) ?? [];
  const ordinal = Number(ordinalToken);
  if (!(ordinal >= 1 && ordinal <= MAX_WEEKDAY_ORDINAL)) {
    throw new FieldSyntaxError('“#” takes one weekday and 1 to 5: 5#3 is the third Friday.');
  }
  const weekday = parseValue(weekdayToken, FIELDS.dayOfWeek) % 7;
  return (day) => day.weekday === weekday && Math.ceil(day.dayOfMonth / 7) === ordinal;
}

function parseDayOfWeekItem(item: string): DayPredicate {
  if (item.startsWith('l')) return parseLastWeekdayItem(item);
  if (item.includes('#')) return parseNthWeekdayItem(item);
  if (/^\dl$/.test(item)) throw new FieldSyntaxError(`Put the L first: L${item[0]}.`);
  const weekdays = expandItem(item, FIELDS.dayOfWeek).map((value) => value % 7);
  return (day) => weekdays.includes(day.weekday);
}

function parseDayField(text: string, parseItem: (item: string) => DayPredicate): DayPredicate {
  if (text === '*' || text === '?') return () => true;
  const predicates = text.split(',').map(parseItem);
  // A search can test 26,000 dates against a long list, but only 826 kinds of day exist.
  return memoize((day: CivilDate) => predicates.some((predicate) => predicate(day)), {
    getCacheKey: (day) => (day.monthLength * 32 + day.dayOfMonth) * 7 + day.weekday,
  });
}

export function parseDayOfMonth(text: string): DayPredicate {
  return parseDayField(text, parseDayOfMonthItem);
}

export function parseDayOfWeek(text: string): DayPredicate {
  return parseDayField(text, parseDayOfWeekItem);
}
