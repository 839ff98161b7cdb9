/** The next run is derived from a countdown and a `Date` header in whole seconds. */
const NEXT_RUN_JITTER_MS = 2000;

/** True if two polls report the same next run of a job. */
export function isSameNextRun(firstTime: number | null, secondTime: number | null): boolean {
  return Math.abs((firstTime ?? 0) - (secondTime ?? 0)) <= NEXT_RUN_JITTER_MS;
}
