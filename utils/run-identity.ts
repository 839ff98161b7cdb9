import type { Run } from '@/types/run';

export type RunReference = Pick<Run, 'startedAt' | 'endedAt' | 'peerName'>;

/** A start time that came through a peer is derived from the end time and the duration. */
const TIMESTAMP_TOLERANCE_MS = 5;

/** A push reports the exact start but a rounded end. Skipped and interrupted runs have no start. */
export function getRunTimestamp(run: Pick<Run, 'startedAt' | 'endedAt'>): number {
  return run.startedAt ?? run.endedAt ?? 0;
}

/** Both runs must belong to the same job and server. */
export function isSameRun(first: RunReference | null, second: RunReference | null): boolean {
  if (first === null || second === null || first.peerName !== second.peerName) return false;
  if ((first.startedAt === null) !== (second.startedAt === null)) return false;
  return Math.abs(getRunTimestamp(first) - getRunTimestamp(second)) <= TIMESTAMP_TOLERANCE_MS;
}
