import type { RunResources } from '@/types/resources';

import { isSameRun } from './run-identity';

/** A null `endedAt` means a running instance. */
export type RunTimes = Pick<RunResources, 'startedAt' | 'endedAt'>;

export function hasSameStart(first: RunTimes, second: RunTimes): boolean {
  return isSameRun({ ...first, peerName: null }, { ...second, peerName: null });
}

/** The start time of a running instance can be unknown or inexact, so any live one stands for it. */
export function findRunResources(runs: RunResources[], run: RunTimes): RunResources | undefined {
  const sameRun = runs.find((candidate) => hasSameStart(candidate, run));
  if (sameRun || run.endedAt !== null) return sameRun;
  return runs.find((candidate) => candidate.endedAt === null);
}
