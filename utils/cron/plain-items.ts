import { CronExpressionParser } from 'cron-parser';
import { range, uniq } from 'es-toolkit';
import QuickLRU from 'quick-lru';

import { type FieldDefinition, FieldSyntaxError } from './fields';
import type { FieldName } from './types';

const ITEM_PATTERN = /^(?:\*|([^-/*]+)(?:-([^-/*]+))?)(?:\/([^/]+))?$/;
/** The daemon reads numbers as Python integer literals, which allow `+` and `_`. */
const INTEGER_PATTERN = /^\+?\d+(?:_\d+)*$/;
const PARSER_LAYOUT = ['second', 'minute', 'hour', 'dayOfMonth', 'month', 'dayOfWeek'] as const;

const rangeCache = new QuickLRU<string, number[]>({ maxSize: 1024 });

function parseInteger(token: string): number {
  return INTEGER_PATTERN.test(token) ? Number(token.replaceAll('_', '')) : NaN;
}

export function parseValue(token: string, { min, max, aliases }: FieldDefinition): number {
  const value = aliases?.includes(token) ? min + aliases.indexOf(token) : parseInteger(token);
  if (value >= min && value <= max) return value;
  const aliasHint = aliases ? `, or ${aliases[0]} to ${aliases[aliases.length - 1]}` : '';
  throw new FieldSyntaxError(`“${token}” is not allowed. Use ${min} to ${max}${aliasHint}.`);
}

function parseRangeEnd(token: string | undefined, field: FieldDefinition): number {
  if (token === undefined) return field.implicitMax ?? field.max;
  const value = parseValue(token, field);
  return field.name === 'dayOfWeek' && value === 0 ? 7 : value;
}

function parseStep(token: string | undefined, start: number, field: FieldDefinition): number {
  if (token === undefined) return 1;
  const step = parseInteger(token);
  if (!(step >= 1)) throw new FieldSyntaxError('A step must be a whole number, 1 or more.');
  if (start + step > field.max) {
    throw new FieldSyntaxError(`A step of ${token} from ${start} goes past ${field.max}.`);
  }
  return step;
}

/** cron-parser rejects overlapping list items and has no year, so it expands one range at a time. */
function expandRange(name: FieldName, start: number, end: number, step: number): number[] {
  if (name === 'year') return range(start, end + 1, step);
  const columns = PARSER_LAYOUT.map((column) =>
    column === name ? `${start}-${end}/${step}` : '1',
  );
  const expression = columns.join(' ');
  const values =
    rangeCache.get(expression) ??
    CronExpressionParser.parse(expression).fields[name].values.map(Number);
  rangeCache.set(expression, values);
  return values;
}

/** Expands `*`, `a` or `a-b`, each with an optional `/step`. Throws `FieldSyntaxError`. */
export function expandItem(item: string, field: FieldDefinition): number[] {
  if (item === '') throw new FieldSyntaxError('A comma needs a value on each side.');
  if (item === '?') throw new FieldSyntaxError('“?” works only alone, as the day or the weekday.');
  if (/^h\b/.test(item) && field.name !== 'year') {
    throw new FieldSyntaxError('“H” needs the job’s name, from which the scheduler picks a value.');
  }
  const match = ITEM_PATTERN.exec(item);
  if (!match) throw new FieldSyntaxError(`“${item}” is not a value, a range or a step.`);

  const [, startToken, endToken, stepToken] = match as (string | undefined)[];
  const start = startToken === undefined ? field.min : parseValue(startToken, field);
  if (item === startToken) return [start];

  const end = parseRangeEnd(endToken, field);
  if (start > end) {
    throw new FieldSyntaxError(`“${item}” runs backwards. Split it into two, joined by a comma.`);
  }
  return expandRange(field.name, start, end, parseStep(stepToken, start, field));
}

export function expandList(text: string, field: FieldDefinition): number[] {
  const items = text.split(',');
  if (items.length === 1) return expandItem(text, field);
  return uniq(items.flatMap((item) => expandItem(item, field))).sort((a, b) => a - b);
}
