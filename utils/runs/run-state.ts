import type { RunState, RunSummary } from '@/types/run';

export function isFailedState(state: RunState | undefined): boolean {
  return state === 'failed' || state === 'timed_out' || state === 'interrupted';
}

/** A cancelled or skipped run says nothing about whether the job works. */
export function hasVerdict(run: RunSummary): boolean {
  return run.state !== 'cancelled' && run.state !== 'skipped';
}
