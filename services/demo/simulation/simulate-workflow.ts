import { simulateLog } from './run-output';
import { isInRange, type TaskScript, type WorkflowScript } from './scripts';
import { formatTimestamp } from '../api/wire';
import { findNextFire, listPastFires } from '../model/fires';
import { createHexId, getNoise, hashText } from '../model/noise';
import type {
  TaskDefinition,
  TaskOverride,
  WorkflowModel,
  WorkflowRunRecord,
} from '../model/workflow';

const RETAINED_RUN_COUNT = 10;
const DURATION_SPREAD = 0.2;

function simulateTask({ log, ...task }: TaskScript): TaskDefinition {
  if (!log) return task;
  return {
    ...task,
    createLog: ({ key, startedAt, finishedAt, exitCode }) =>
      simulateLog(
        log,
        { seed: hashText(key), startedAt, durationMs: finishedAt - startedAt },
        exitCode === 0 ? undefined : task.outage?.failure,
      ),
  };
}

/** Varies each task's duration, and fails the tasks that are in an outage. */
function simulateOverrides(script: WorkflowScript, origin: number, createdAt: number) {
  const overrides: Record<string, TaskOverride> = {};
  for (const { id, mapItems, durationMs, outage } of script.tasks) {
    for (const key of mapItems?.map((_, index) => `${id}#${index}`) ?? [id]) {
      const noise = getNoise(hashText(key), createdAt / 1000);
      overrides[key] = {
        durationMs: durationMs && durationMs * (1 + DURATION_SPREAD * noise),
        exitCode: outage && isInRange(outage, createdAt - origin) ? outage.failure.exitCode : 0,
      };
    }
  }
  return overrides;
}

function createManualRuns(script: WorkflowScript, origin: number): WorkflowRunRecord[] {
  return (script.manualRuns ?? []).map(({ offset, overrides }) => {
    const runId = createHexId(`${offset}${script.name}`);
    return {
      runKey: `manual-${runId.slice(0, 12)}`,
      runId,
      kind: 'manual',
      createdAt: origin + offset,
      overrides: { ...simulateOverrides(script, origin, origin + offset), ...overrides },
    };
  });
}

function createRunLister(script: WorkflowScript, origin: number): WorkflowModel['listRuns'] {
  const { cron } = script;
  const manualRuns = createManualRuns(script, origin);
  if (cron === undefined) return () => manualRuns;
  let cache = { from: 0, to: 0, runs: manualRuns };

  return (now) => {
    if (now < cache.from || now >= cache.to) {
      const runs = listPastFires({ cron }, now, RETAINED_RUN_COUNT).map((fire) => ({
        runKey: formatTimestamp(fire).replace('+', '_'),
        runId: createHexId(`${fire}${script.name}`),
        kind: 'scheduled' as const,
        createdAt: fire,
        overrides: simulateOverrides(script, origin, fire),
      }));
      cache = { from: now, to: findNextFire({ cron }, now), runs };
    }
    return cache.runs;
  };
}

export function simulateWorkflow(script: WorkflowScript, origin: number): WorkflowModel {
  return {
    name: script.name,
    cron: script.cron,
    tasks: script.tasks.map(simulateTask),
    listRuns: createRunLister(script, origin),
  };
}
