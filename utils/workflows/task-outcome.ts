import { compact } from 'es-toolkit';

import type { TaskDefinition, TaskState, WorkflowTask } from '@/types/workflow';

import { formatCount, formatDuration, formatRelativeTime } from '../format';
import { describeVerdict } from './gates';
import { isTaskFailed } from './task-state';
import { describeRunOutcome } from '../runs/run-outcome';

const STATE_DESCRIPTIONS: Partial<Record<TaskState, string>> = {
  pending: 'Not started yet',
  queued: 'Waiting for a free slot',
  running: 'Running',
  waiting_approval: 'Waiting for a decision',
  succeeded: 'Succeeded',
  blocked: 'Not run, because an earlier task failed',
  unknown: 'Its state could not be read',
};

/** Failure reasons that only workflow tasks have. */
const REASON_DESCRIPTIONS: [RegExp, string][] = [
  [/^sensor timed out/, 'Gave up waiting for its condition'],
  [/^launch failed/, 'Its command could not be started'],
  [/^mapped fan-out/, 'Had too many items to run'],
  [/config reload/, 'The workflow was changed during the run'],
];

function describeFailure({ failure, exitCode, reason }: WorkflowTask): string {
  const knownReason = REASON_DESCRIPTIONS.find(([pattern]) => pattern.test(reason ?? ''));
  if (knownReason) return knownReason[1];
  if (failure === 'failed' && exitCode === null && reason) return `Failed: ${reason}`;
  return describeRunOutcome({ state: failure ?? 'unknown', exitCode, reason });
}

/** The text can quote the daemon's reason, so it is for screens and never for notifications. */
export function describeTaskOutcome(task: WorkflowTask, { kind }: TaskDefinition): string {
  if (task.verdict) return describeVerdict(task.verdict);
  if (task.state === 'running' && kind === 'sensor') return 'Waiting for its condition';
  if (task.state === 'skipped') return task.reason ? `Skipped: ${task.reason}` : 'Skipped';
  return STATE_DESCRIPTIONS[task.state] ?? describeFailure(task);
}

function describeNextAttempt({ state, nextAttemptAt }: WorkflowTask, now: number): string | null {
  if (nextAttemptAt === null || (state !== 'retrying' && state !== 'running')) return null;
  const time = formatRelativeTime(nextAttemptAt, now);
  return `${state === 'retrying' ? 'Retries' : 'Checks again'} ${time.startsWith('in ') ? time : 'shortly'}`;
}

/** For example `Attempt 2 of 3 · Retries in 30 s`. Empty for a task that has not started. */
export function describeTaskFacts(task: WorkflowTask, definition: TaskDefinition, now: number) {
  const { startedAt, endedAt, attemptCount, pokeCount } = task;
  const maxAttempts = Math.max(definition.maxAttempts, attemptCount);
  const elapsedSeconds = Math.max(1, Math.floor((now - (startedAt ?? now)) / 1000));
  const facts = [
    task.isReused && 'Result reused',
    startedAt !== null && formatDuration(endedAt ? endedAt - startedAt : elapsedSeconds * 1000),
    attemptCount > 0 && maxAttempts > 1 && `Attempt ${attemptCount} of ${maxAttempts}`,
    pokeCount > 0 && `Checked ${formatCount(pokeCount, 'time')}`,
    describeNextAttempt(task, now),
  ];
  return compact(facts).join(' · ');
}

/** For example `2 of 3 items succeeded, 1 failed`. */
export function describeInstances(instances: readonly WorkflowTask[]): string {
  if (instances.length === 0) return 'No items to run';
  const succeededCount = instances.filter(({ state }) => state === 'succeeded').length;
  const failedCount = instances.filter(({ state }) => isTaskFailed(state)).length;
  const progress = `${succeededCount.toLocaleString('en-US')} of ${formatCount(instances.length, 'item')} succeeded`;
  return failedCount > 0 ? `${progress}, ${failedCount.toLocaleString('en-US')} failed` : progress;
}
