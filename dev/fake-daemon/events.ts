import type { JobModel, RunRecord } from '@/services/demo/model/job';
import {
  getRunState,
  isAwaitingApproval,
  resolveTasks,
  type WorkflowModel,
  type WorkflowRunRecord,
} from '@/services/demo/model/workflow';
import type { SlaCheck } from '@/types/job';

export type DaemonEvent =
  | { type: 'run_failed'; job: JobModel; run: RunRecord }
  | { type: 'breach'; job: JobModel; check: SlaCheck }
  | { type: 'gate_waiting'; workflow: WorkflowModel; run: WorkflowRunRecord; taskKey: string }
  | { type: 'workflow_failed'; workflow: WorkflowModel; run: WorkflowRunRecord }
  | { type: 'device_paired'; deviceId: string };

export type EventHub = ReturnType<typeof createEventHub>;

/** Runs end by the clock as well as by a call, so their events come from watching them. */
export function createEventHub(getTime: () => number) {
  const listeners = new Set<(event: DaemonEvent) => void>();
  /** Each watcher returns its due events, and removes itself when its run has ended. */
  const watchers = new Set<(now: number) => DaemonEvent[]>();

  function emitEvent(event: DaemonEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function emitDueEvents(): void {
    const now = getTime();
    [...watchers].flatMap((watcher) => watcher(now)).forEach(emitEvent);
  }

  function watchRun(job: JobModel, run: RunRecord): void {
    watchers.add(function collectEvents(now) {
      if (run.endedAt > now) return [];
      watchers.delete(collectEvents);
      return run.outcome === 'failure' ? [{ type: 'run_failed', job, run }] : [];
    });
  }

  function watchWorkflowRun(workflow: WorkflowModel, run: WorkflowRunRecord): void {
    const announcedKeys = new Set<string>();
    watchers.add(function collectEvents(now) {
      const tasks = resolveTasks(workflow, run);
      const state = getRunState(tasks, now);
      if (state !== 'running') watchers.delete(collectEvents);
      if (state === 'failed') return [{ type: 'workflow_failed', workflow, run }];

      const newGateKeys = tasks
        .filter((task) => isAwaitingApproval(task, now) && !announcedKeys.has(task.key))
        .map((task) => task.key);
      newGateKeys.forEach((key) => announcedKeys.add(key));
      return newGateKeys.map((taskKey) => ({ type: 'gate_waiting', workflow, run, taskKey }));
    });
  }

  function onEvent(listener: (event: DaemonEvent) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { emitEvent, emitDueEvents, watchRun, watchWorkflowRun, onEvent };
}
