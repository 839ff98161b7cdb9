import { z } from 'zod';

import type { QuietHours } from '@/types/paging';

import { formatMinuteOfDay, MINUTES_PER_HOUR } from './quiet-hours';

const TIME_PATTERN = /^(\d{1,2})(?:[:.,h]?(\d{2})|h)?(?:([ap])\.?m?\.?)?$/;

/** Reads `7`, `07:30`, `7.30`, `0730`, `22h` or `7:30 pm` as minutes after midnight. */
export function parseTimeOfDay(text: string): number | null {
  const match = TIME_PATTERN.exec(text.replace(/\s/g, '').toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = '0', meridiem] = match;
  const [hour, minute] = [Number(hourText), Number(minuteText)];

  const isHourValid = meridiem
    ? hour >= 1 && hour <= 12
    : hour < 24 || (hour === 24 && minute === 0);
  if (!isHourValid || minute >= MINUTES_PER_HOUR) return null;
  const afternoonOffset = meridiem === 'p' ? 12 : 0;
  return ((hour % (meridiem ? 12 : 24)) + afternoonOffset) * MINUTES_PER_HOUR + minute;
}

export const quietHoursFormSchema = z
  .object({
    mode: z.enum(['inherited', 'off', 'on']),
    start: z.string(),
    end: z.string(),
    weekdays: z.array(z.number()),
  })
  .superRefine((values, context) => {
    if (values.mode !== 'on') return;
    for (const field of ['start', 'end'] as const) {
      if (parseTimeOfDay(values[field]) !== null) continue;
      context.addIssue({
        code: 'custom',
        path: [field],
        message: 'Enter a time such as 22:00 or 7 am.',
      });
    }
    if (values.weekdays.length === 0) {
      context.addIssue({ code: 'custom', path: ['weekdays'], message: 'Choose at least one day.' });
    }
  });

export type QuietHoursFormValues = z.infer<typeof quietHoursFormSchema>;

/** A null `quietHours` is inherited, and `inherited` then fills the fields. */
export function createFormValues(
  quietHours: QuietHours | null,
  inherited: QuietHours,
): QuietHoursFormValues {
  const { isEnabled, startMinute, endMinute, weekdays } = quietHours ?? inherited;
  const ownMode = isEnabled ? 'on' : 'off';
  return {
    mode: quietHours === null ? 'inherited' : ownMode,
    start: formatMinuteOfDay(startMinute),
    end: formatMinuteOfDay(endMinute),
    weekdays,
  };
}

/** The times are not validated while the mode is `off`, so `fallback` replaces an invalid one. */
export function parseFormValues(
  values: QuietHoursFormValues,
  fallback: QuietHours,
): QuietHours | null {
  if (values.mode === 'inherited') return null;
  return {
    isEnabled: values.mode === 'on',
    startMinute: parseTimeOfDay(values.start) ?? fallback.startMinute,
    endMinute: parseTimeOfDay(values.end) ?? fallback.endMinute,
    weekdays: values.weekdays,
  };
}
