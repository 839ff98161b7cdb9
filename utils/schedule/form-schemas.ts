import { z } from 'zod';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

const TIME_PATTERN = /^(\d{1,2})(?:[:.h ]?(\d{2}))?\s*([ap])?(?:\.?m\.?)?$/i;

export const RUNTIME_UNITS = [
  { value: 1, label: 'Seconds' },
  { value: 60, label: 'Minutes' },
  { value: 3600, label: 'Hours' },
];

/** Reads `9`, `09:30`, `0930`, `9.30` or `9:30 pm` as milliseconds since midnight, or NaN. */
function parseTimeOfDay(text: string): number {
  const [, hourText, minuteText = '0', period] = TIME_PATTERN.exec(text.trim()) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (hour > (period ? 12 : 23) || minute > 59) return NaN;
  const periodOffset = period?.toLowerCase() === 'p' ? 12 : 0;
  return (period ? (hour % 12) + periodOffset : hour) * HOUR_MS + minute * MINUTE_MS;
}

/** Gives a wall time. `day` is the wall time of its midnight. */
export const wallTimeFormSchema = z
  .object({
    day: z.number(),
    time: z.string().transform(parseTimeOfDay).pipe(z.number('Enter a time such as 09:30.')),
  })
  .transform(({ day, time }) => ({ wallTime: day + time }));

export const maxRuntimeFormSchema = z
  .object({
    // Three digits after a separator could be thousands or decimals, so they are refused.
    amount: z
      .string()
      .trim()
      .regex(/^\d{1,6}([.,]\d{1,2})?$/, 'Enter a number such as 30 or 1.5.')
      .transform((text) => Number(text.replace(',', '.')))
      .pipe(z.number().positive('Enter a number above zero.')),
    unitSeconds: z.number(),
  })
  .transform(({ amount, unitSeconds }) => ({
    seconds: Math.max(1, Math.round(amount * unitSeconds)),
  }));
