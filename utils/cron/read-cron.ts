import QuickLRU from 'quick-lru';

import { parseDayOfMonth, parseDayOfWeek } from './day-items';
import {
  type FieldDefinition,
  FIELDS,
  FieldSyntaxError,
  getFieldLayout,
  MAX_FIELD_COUNT,
  MIN_FIELD_COUNT,
  splitFields,
} from './fields';
import { expandList } from './plain-items';
import type { CronError, CronResult, CronSchedule, FieldName } from './types';

export const MAX_EXPRESSION_LENGTH = 2000;

const NICKNAMES = new Map([
  ['@hourly', '0 * * * *'],
  ['@daily', '0 0 * * *'],
  ['@weekly', '0 0 * * 0'],
  ['@monthly', '0 0 1 * *'],
  ['@yearly', '0 0 1 1 *'],
  ['@annually', '0 0 1 1 *'],
]);

const matchNoDay = () => false;

const REBOOT_SCHEDULE: CronSchedule = {
  isReboot: true,
  fields: { second: '', minute: '', hour: '', dayOfMonth: '', month: '', dayOfWeek: '', year: '' },
  seconds: [],
  minutes: [],
  hours: [],
  months: [],
  years: [],
  matchesDayOfMonth: matchNoDay,
  matchesDayOfWeek: matchNoDay,
};

const resultCache = new QuickLRU<string, CronResult>({ maxSize: 8192 });

function createFailure(message: string): CronResult {
  return { ok: false, errors: [{ message }] };
}

function parseColumns(columns: string[]): CronResult {
  const layout = getFieldLayout(columns.length);
  const fields = { ...REBOOT_SCHEDULE.fields, second: '0', year: '*' };
  for (const [index, name] of layout.entries()) fields[name] = columns[index] ?? '';
  const errors: CronError[] = [];

  function parseField<Value>(
    name: FieldName,
    parse: (text: string, field: FieldDefinition) => Value,
  ): Value | null {
    try {
      return parse(fields[name], FIELDS[name]);
    } catch (error) {
      if (!(error instanceof FieldSyntaxError)) throw error;
      const message = `${FIELDS[name].label}: ${error.message}`;
      errors.push({ field: layout.indexOf(name), message });
      return null;
    }
  }

  const schedule: CronSchedule = {
    isReboot: false,
    fields,
    seconds: parseField('second', expandList) ?? [],
    minutes: parseField('minute', expandList) ?? [],
    hours: parseField('hour', expandList) ?? [],
    matchesDayOfMonth: parseField('dayOfMonth', parseDayOfMonth) ?? matchNoDay,
    months: parseField('month', expandList) ?? [],
    matchesDayOfWeek: parseField('dayOfWeek', parseDayOfWeek) ?? matchNoDay,
    years: parseField('year', expandList) ?? [],
  };
  return errors.length === 0 ? { ok: true, schedule } : { ok: false, errors };
}

function parseNickname(nickname: string): CronResult {
  // Unlike the other nicknames, the daemon compares this one case-sensitively.
  if (nickname === '@reboot') return { ok: true, schedule: REBOOT_SCHEDULE };
  if (nickname.toLowerCase() === '@reboot') return createFailure('Write @reboot in lower case.');
  const expression = NICKNAMES.get(nickname.toLowerCase());
  if (expression) return parseColumns(splitFields(expression));
  return createFailure(
    `The scheduler does not know “${nickname}”. Use @hourly, @daily, @weekly, @monthly, @yearly or @reboot.`,
  );
}

function parseExpression(text: string): CronResult {
  const columns = splitFields(text.toLowerCase());
  if (columns.length === 1 && columns[0]?.startsWith('@')) return parseNickname(text.trim());
  if (columns.length < MIN_FIELD_COUNT || columns.length > MAX_FIELD_COUNT) {
    return createFailure(
      `A schedule has 5 fields, 6 with a year, or 7 with seconds too. This has ${columns.length}.`,
    );
  }
  return parseColumns(columns);
}

/** Parses an expression in cronstable's dialect. The result is cached, so do not mutate it. */
export function readCron(text: string): CronResult {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    return createFailure(`A schedule can be at most ${MAX_EXPRESSION_LENGTH} characters long.`);
  }
  let result = resultCache.get(text);
  if (!result) {
    result = parseExpression(text);
    resultCache.set(text, result);
  }
  return result;
}
