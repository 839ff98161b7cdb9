import type { FieldName } from './types';

export interface FieldDefinition {
  name: FieldName;
  label: string;
  min: number;
  max: number;
  /** The end of `*` and of `a/step`, if it is not `max`. */
  implicitMax?: number;
  /** Value names, starting at `min`. */
  aliases?: readonly string[];
}

export const FIELDS: Record<FieldName, FieldDefinition> = {
  second: { name: 'second', label: 'Second', min: 0, max: 59 },
  minute: { name: 'minute', label: 'Minute', min: 0, max: 59 },
  hour: { name: 'hour', label: 'Hour', min: 0, max: 23 },
  dayOfMonth: { name: 'dayOfMonth', label: 'Day', min: 1, max: 31 },
  month: {
    name: 'month',
    label: 'Month',
    min: 1,
    max: 12,
    aliases: ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'],
  },
  dayOfWeek: {
    name: 'dayOfWeek',
    label: 'Weekday',
    min: 0,
    max: 7,
    implicitMax: 6,
    aliases: ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'],
  },
  year: { name: 'year', label: 'Year', min: 1970, max: 2099 },
};

export const MIN_FIELD_COUNT = 5;
export const MAX_FIELD_COUNT = 7;

const BASE_LAYOUT: readonly FieldName[] = ['minute', 'hour', 'dayOfMonth', 'month', 'dayOfWeek'];

/** Returns the meaning of each position. Six fields end in the year; seven start with seconds. */
export function getFieldLayout(fieldCount: number): readonly FieldName[] {
  if (fieldCount >= MAX_FIELD_COUNT) return ['second', ...BASE_LAYOUT, 'year'];
  return fieldCount > MIN_FIELD_COUNT ? [...BASE_LAYOUT, 'year'] : BASE_LAYOUT;
}

/** Splits on any Unicode whitespace, which includes tabs and no-break spaces. */
export function splitFields(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** An invalid field. `message` is shown to the user. */
export class FieldSyntaxError extends Error {}
