import { z } from 'zod';

import type { ScheduleMatch } from '@/types/trigger';

import type { DaemonClient } from './client';
import { orNull, timestampSchema } from './wire';

/** Months and weekdays have names. The other fields' values need the field's name before them. */
const VALUE_PREFIXES = new Map([
  ['minute', 'minute '],
  ['hour', 'hour '],
  ['day-of-month', 'day '],
]);

const responseSchema = z.object({
  at_in_zone: timestampSchema,
  matches: z.boolean(),
  checks: z.array(z.object({ field: z.string(), label: z.string(), matched: z.boolean() })),
  previous_fire: orNull(timestampSchema),
  next_fire: orNull(timestampSchema),
});

function parseMatch(body: unknown): ScheduleMatch {
  const response = responseSchema.parse(body);
  return {
    time: response.at_in_zone,
    previousFire: response.matches ? response.at_in_zone : response.previous_fire,
    nextFire: response.next_fire,
    excludedValues: response.checks
      .filter(({ field, matched }) => !matched && field !== 'second')
      .map(({ field, label }) => (VALUE_PREFIXES.get(field) ?? '') + label),
  };
}

/**
 * Asks the daemon about a timed job that the phone cannot predict. An `isoTime` without an offset
 * is read in the job's zone.
 */
export function fetchScheduleMatch(
  client: DaemonClient,
  jobName: string,
  isoTime: string,
): Promise<ScheduleMatch> {
  const query = `job=${encodeURIComponent(jobName)}&at=${encodeURIComponent(isoTime)}`;
  return client.getJson(`/schedule/why?${query}`, parseMatch);
}
