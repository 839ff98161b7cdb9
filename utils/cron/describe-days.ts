import { enUS } from 'date-fns/locale/en-US';
import { range, uniq } from 'es-toolkit';

import { FIELDS } from './fields';
import { expandItem, parseValue } from './plain-items';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function joinWords(words: readonly string[], conjunction = 'and'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words[words.length - 1]}`;
}

/** Sorts `values` and formats each run of three or more consecutive ones as a range. */
export function formatRanges(
  values: readonly number[],
  separator: string,
  formatValue: (value: number) => string = String,
): string[] {
  const sortedValues = uniq(values).sort((a, b) => a - b);
  return sortedValues
    .filter((value) => !sortedValues.includes(value - 1))
    .flatMap((start) => {
      let end = start;
      while (sortedValues.includes(end + 1)) end++;
      if (end - start < 2) return range(start, end + 1).map(formatValue);
      return formatValue(start) + separator + formatValue(end);
    });
}

function formatOrdinal(value: number): string {
  return enUS.localize.ordinalNumber(value);
}

function formatWeekday(value: number): string {
  return WEEKDAY_NAMES[value % 7] ?? '';
}

function describeSpecialDay(item: string): string {
  if (item === 'l') return 'last day';
  if (item === 'lw') return 'last weekday';
  if (item.startsWith('l-')) return `${formatOrdinal(Number(item.slice(2)) + 1)}-to-last day`;
  return `weekday nearest the ${formatOrdinal(Number(item.slice(0, -1)))}`;
}

function describeDaysOfMonth(text: string): string | null {
  if (text === '?') return null;
  const items = text.split(',');
  const specialItems = items.filter((item) => /[lw]/.test(item));
  const days = items.flatMap((item) =>
    /[lw]/.test(item) ? [] : expandItem(item, FIELDS.dayOfMonth),
  );
  if (uniq(days).length === FIELDS.dayOfMonth.max) return null;
  const phrases = [
    ...formatRanges(days, ' through ', formatOrdinal),
    ...specialItems.map(describeSpecialDay),
  ];
  return `the ${joinWords(uniq(phrases))} of the month`;
}

function describeSpecialWeekday(item: string): string[] {
  if (item.startsWith('l')) {
    const [start = 0, end = start] = item.slice(1).split('-').map(Number);
    return range(start, end + 1).map((weekday) => `the month’s last ${formatWeekday(weekday)}`);
  }
  const [weekdayToken = '', ordinal] = item.split('#');
  const weekday = formatWeekday(parseValue(weekdayToken, FIELDS.dayOfWeek));
  return [`the month’s ${formatOrdinal(Number(ordinal))} ${weekday}`];
}

function describeWeekdays(text: string, conjunction: string): string | null {
  if (text === '?') return null;
  const items = text.split(',');
  const weekdays = items
    .flatMap((item) => (/^l|#/.test(item) ? [] : expandItem(item, FIELDS.dayOfWeek)))
    .map((weekday) => weekday || 7);
  if (uniq(weekdays).length === WEEKDAY_NAMES.length) return null;
  const phrases = [
    ...formatRanges(weekdays, ' through ', formatWeekday),
    ...items.filter((item) => /^l|#/.test(item)).flatMap(describeSpecialWeekday),
  ];
  return joinWords(uniq(phrases), conjunction) || 'no day';
}

/** Describes two valid day fields. cronstrue misreads `L5`, `6-0`, `1/2` and lists with `L` or `W`. */
export function describeDays(dayOfMonthText: string, dayOfWeekText: string): string {
  const days = describeDaysOfMonth(dayOfMonthText);
  const weekdays = describeWeekdays(dayOfWeekText, days ? 'or' : 'and');
  if (days && weekdays) return `on ${days}, only if it is ${weekdays}`;
  return days || weekdays ? `on ${days ?? weekdays}` : 'every day';
}
