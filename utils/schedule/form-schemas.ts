import { z } from 'zod';

import { MINUTE_MS } from '@/constants/time';

import { parseTimeOfDay } from '../paging/quiet-hours-form';

export const RUNTIME_UNITS = [
  { value: 1, label: 'Seconds' },
  { value: 60, label: 'Minutes' },
  { value: 3600, label: 'Hours' },
];

/** Gives a wall time. `day` is the wall time of its midnight. */
export const wallTimeFormSchema = z
  .object({
    day: z.number(),
    time: z.string().transform(parseTimeOfDay).pipe(z.number('Enter a time such as 09:30.')),
  })
  .transform(({ day, time }) => ({ wallTime: day + time * MINUTE_MS }));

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
