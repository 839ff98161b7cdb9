import type { TaskState } from '@/types/workflow';

/** False for `blocked`, where the fault is in another task. */
export function isTaskFailed(state: TaskState): boolean {
  return state === 'failed' || state === 'timed_out' || state === 'interrupted';
}

export function isTaskFinished(state: TaskState): boolean {
  return isTaskFailed(state) || state === 'succeeded' || state === 'skipped' || state === 'blocked';
}
