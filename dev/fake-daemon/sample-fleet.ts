import { RUN_LEDGER_LIMIT } from '@/services/demo/api/lookup';
import { WORKFLOW_RUN_LIMIT } from '@/services/demo/api/workflow-wire';
import { ANALYTICS } from '@/services/demo/fleet/analytics';
import { PRODUCTION } from '@/services/demo/fleet/production';
import { getActivePause } from '@/services/demo/model/job';
import type { JobScript, WorkflowScript } from '@/services/demo/simulation/scripts';
import {
  createSkippedRun,
  simulateJob,
  simulateRun,
} from '@/services/demo/simulation/simulate-job';
import { simulateWorkflow } from '@/services/demo/simulation/simulate-workflow';

import type { FakeDaemon } from './index';
import { insertRun } from './runs';
import { beginWorkflowRun } from './workflow-runs';

const TICK_INTERVAL_MS = 250;

/** Copies the simulated runs that start in `(after, now]` into the daemon. */
type RunCopier = (after: number, now: number) => void;

function addSampleJob(daemon: FakeDaemon, script: JobScript, origin: number): RunCopier {
  const job = daemon.addJob({
    ...simulateJob(script, origin),
    forbidsConcurrency: true,
    simulateRun: (startedAt) => simulateRun(script, origin, startedAt),
  });
  // The daemon's own pause, which the app can change, decides which fires are skipped.
  const simulation = simulateJob({ ...script, pause: undefined }, origin);

  return (after, now) => {
    for (const run of simulation.listRuns(now, RUN_LEDGER_LIMIT)) {
      if (run.startedAt <= after) continue;
      const copy = getActivePause(job, run.startedAt)
        ? createSkippedRun(run.startedAt)
        : { ...run };
      insertRun(job, copy);
      if (copy.endedAt > origin) daemon.state.events.watchRun(job, copy);
    }
    job.runs = job.runs.slice(-RUN_LEDGER_LIMIT);
  };
}

function addSampleWorkflow(daemon: FakeDaemon, script: WorkflowScript, origin: number): RunCopier {
  const simulation = simulateWorkflow(script, origin);
  const workflow = daemon.addWorkflow(simulation);

  return (after, now) => {
    for (const run of simulation.listRuns(now)) {
      if (run.createdAt > after) beginWorkflowRun(daemon.state, workflow, structuredClone(run));
    }
    workflow.runs = workflow.runs.slice(-WORKFLOW_RUN_LIMIT);
  };
}

/** Runs a writable copy of the demo's jobs and workflows on `daemon`. Returns the stop function. */
export function startSampleFleet(daemon: FakeDaemon): () => void {
  const origin = daemon.getTime();
  const copiers = [PRODUCTION, ANALYTICS].flatMap(({ jobs, workflows }) => [
    ...jobs.map((script) => addSampleJob(daemon, script, origin)),
    ...workflows.map((script) => addSampleWorkflow(daemon, script, origin)),
  ]);
  daemon.setCluster({ peerNames: ['node-b', 'node-c'] });

  let copiedUntil = 0;
  function copyNewRuns(): void {
    const now = daemon.getTime();
    copiers.forEach((copyRuns) => copyRuns(copiedUntil, now));
    copiedUntil = now;
  }

  copyNewRuns();
  const timer = setInterval(copyNewRuns, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
