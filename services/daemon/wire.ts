import { z } from 'zod';

/** Parses an ISO 8601 time to epoch milliseconds. Microseconds stay, because they identify a run. */
function parseTimestamp(text: string): number {
  const fraction = /\.\d+/.exec(text)?.[0] ?? '';
  return Date.parse(text.replace(fraction, '')) + Number(fraction) * 1000;
}

export const timestampSchema = z.string().transform(parseTimestamp).pipe(z.number());

/** For a descriptive field: a missing or malformed value becomes null. */
export function orNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null).catch(null);
}
