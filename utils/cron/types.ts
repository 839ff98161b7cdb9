export type FieldName =
  'second' | 'minute' | 'hour' | 'dayOfMonth' | 'month' | 'dayOfWeek' | 'year';

export interface CivilDate {
  dayOfMonth: number;
  /** 0 is Sunday. */
  weekday: number;
  monthLength: number;
}

export type DayPredicate = (day: CivilDate) => boolean;

/** A parsed expression. Each list is sorted and has no duplicate. */
export interface CronSchedule {
  /** True for `@reboot`, which matches no time. */
  isReboot: boolean;
  /** The lowercase text of each field, with the defaults of omitted fields. */
  fields: Record<FieldName, string>;
  seconds: readonly number[];
  minutes: readonly number[];
  hours: readonly number[];
  /** 1 is January. */
  months: readonly number[];
  years: readonly number[];
  matchesDayOfMonth: DayPredicate;
  matchesDayOfWeek: DayPredicate;
}

export interface CronError {
  /** 0-based position of the field. Absent if the error concerns the whole expression. */
  field?: number;
  message: string;
}

export type CronResult = { ok: true; schedule: CronSchedule } | { ok: false; errors: CronError[] };
