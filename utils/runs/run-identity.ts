import type { Run } from '@/types/run';

export type RunReference = Pick<Run, 'startedAt' | 'endedAt' | 'peerName'>;

/** A start time that came through a peer is derived from the end time and the duration. */
export const DERIVED_START_TOLERANCE_MS = 5;

/** A push reports the exact start but a rounded end. Skipped and interrupted runs have no start. */
export function getRunTimestamp(run: Pick<Run, 'startedAt' | 'endedAt'>): number {
  return run.startedAt ?? run.endedAt ?? 0;
}

/** A pushed run's end time is cut to seconds, so it can be earlier than its start time. */
export function getRunEndTime(run: Pick<Run, 'startedAt' | 'endedAt'>): number {
  return Math.max(run.startedAt ?? 0, run.endedAt ?? 0);
}

/** Both runs must belong to the same job and server. */
export function isSameRun(first: RunReference | null, second: RunReference | null): boolean {
  if (first === null || second === null || first.peerName !== second.peerName) return false;
  if ((first.startedAt === null) !== (second.startedAt === null)) return false;
  return Math.abs(getRunTimestamp(first) - getRunTimestamp(second)) <= DERIVED_START_TOLERANCE_MS;
}
