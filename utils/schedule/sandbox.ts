import { readCron } from '../cron';
import {
  createNeverFiresNote,
  listScheduleNotes,
  listSecondsFirstNotes,
  type SandboxNote,
} from './sandbox-notes';
import { describeSchedule } from '../cron/describe';
import { WEEKDAY_NAMES } from '../cron/describe-days';
import {
  FIELDS,
  FieldSyntaxError,
  getFieldLayout,
  MAX_FIELD_COUNT,
  MIN_FIELD_COUNT,
  splitFields,
} from '../cron/fields';
import { listFireTimes } from '../cron/fires';
import { hasHashedItem, resolveHashedItems } from '../cron/hashed-items';
import { MAX_EXPRESSION_LENGTH } from '../cron/read-cron';
import type { CronError } from '../cron/types';

const FIRE_COUNT = 10;
const EXAMPLE_JOB_NAME = 'example';

const WRAPPER_PATTERN = /^(?:schedule:\s*)?["'`“‘]?|["'`”’]$/g;
const VALUE_NAMES = [WEEKDAY_NAMES, FIELDS.dayOfWeek.aliases, FIELDS.month.aliases].flat();
const VALUE_NAME_PATTERN = new RegExp(VALUE_NAMES.join('|'), 'gi');

export interface SandboxAnalysis {
  /** Empty for a nickname. A field that is not typed yet has an empty `text`. */
  fields: { label: string; text: string; isInvalid: boolean }[];
  errors: CronError[];
  reading: string | null;
  fires: number[];
  notes: SandboxNote[];
  usesHash: boolean;
}

function isFieldLike(column: string): boolean {
  return (
    /^[\d*?]/.test(column) || /^[\d*,/#()lwh-]*$/i.test(column.replace(VALUE_NAME_PATTERN, ''))
  );
}

/** Returns the number of words before a crontab line's command, or null if there is no command. */
function countScheduleWords(words: string[]): number | null {
  if (words[0]?.startsWith('@')) return words.length > 1 ? 1 : null;
  const commandIndex = words.findIndex((word) => !isFieldLike(word));
  if (commandIndex < MIN_FIELD_COUNT) return null;
  const isValidCount = (count: number) => readCron(words.slice(0, count).join(' ')).ok;
  return [MAX_FIELD_COUNT, MAX_FIELD_COUNT - 1].find(isValidCount) ?? MIN_FIELD_COUNT;
}

/** Extracts the schedule from a bare expression, a quoted one, or a crontab or YAML line. */
function extractSchedule(text: string): { columns: string[]; notes: SandboxNote[] } {
  const words = splitFields(text.trim().replace(WRAPPER_PATTERN, ''));
  const scheduleWordCount = countScheduleWords(words);
  if (scheduleWordCount === null) return { columns: words, notes: [] };

  const columns = words.slice(0, scheduleWordCount);
  const title = 'This is a whole crontab line';
  const message = 'Only its schedule is read. The command is ignored.';
  return { columns, notes: [{ tone: 'info', title, message, suggestion: columns.join(' ') }] };
}

function resolveColumns(columns: string[], jobName: string) {
  const layout = getFieldLayout(columns.length);
  const errors: CronError[] = [];
  let usesHash = false;
  const resolvedColumns = columns.map((column, index) => {
    const field = FIELDS[layout[index] ?? 'year'];
    usesHash ||= hasHashedItem(column, field);
    try {
      return resolveHashedItems(column, field, jobName);
    } catch (error) {
      if (!(error instanceof FieldSyntaxError)) throw error;
      errors.push({ field: index, message: `${field.label}: ${error.message}` });
      return '*';
    }
  });
  return { expression: resolvedColumns.join(' '), errors, usesHash };
}

function createHashNote(jobName: string, expression: string): SandboxNote {
  const message = jobName
    ? `For “${jobName}” it becomes ${expression}`
    : 'The scheduler turns it into a fixed value for each job. Enter the name to see the times.';
  return { tone: 'info', title: 'H depends on the job’s name', message };
}

/** Everything that the sandbox shows for `text`. `zone` must be supported. */
export function analyzeExpression(
  text: string,
  { zone, now, jobName = '' }: { zone: string; now: number; jobName?: string },
): SandboxAnalysis {
  const { columns, notes } = extractSchedule(text.slice(0, 2 * MAX_EXPRESSION_LENGTH));
  const resolved = resolveColumns(columns, jobName || EXAMPLE_JOB_NAME);
  const result = readCron(resolved.expression);
  const errors = [...resolved.errors, ...(result.ok || columns.length === 0 ? [] : result.errors)];
  const layout = columns[0]?.startsWith('@') ? [] : getFieldLayout(columns.length);
  const fields = layout.map((name, index) => ({
    label: FIELDS[name].label,
    text: columns[index] ?? '',
    isInvalid: errors.some((error) => error.field === index),
  }));
  notes.push(...listSecondsFirstNotes(columns));

  const analysis = { fields, errors, notes, usesHash: resolved.usesHash, reading: null, fires: [] };
  if (!result.ok || errors.length > 0) return analysis;
  if (resolved.usesHash) notes.push(createHashNote(jobName, resolved.expression));
  if (resolved.usesHash && !jobName) return analysis;

  const { schedule } = result;
  const fires = listFireTimes(schedule, zone, { after: now, limit: FIRE_COUNT });
  if (!schedule.isReboot) {
    if (fires.length === 0) notes.push(createNeverFiresNote(schedule));
    notes.push(...listScheduleNotes(schedule, zone, now));
  }
  return { ...analysis, reading: describeSchedule(schedule), fires };
}
