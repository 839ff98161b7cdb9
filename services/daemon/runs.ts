import { z } from 'zod';

import type { Run, RunState } from '@/types/run';

import type { DaemonClient } from './client';
import { buildPath, isAddressableName } from './paths';
import { fetchStateRecords } from './state-records';
import { orNull, timestampSchema } from './wire';

const TIMEOUT_EXIT_CODE = -100;

export const RUN_LIST_LIMIT = 50;
const RUN_LEDGER_LIMIT = 500;

export function mapRunState(outcome: string, exitCode: number | null): RunState {
  switch (outcome) {
    case 'success':
      return 'succeeded';
    case 'failure':
      return exitCode === TIMEOUT_EXIT_CODE ? 'timed_out' : 'failed';
    case 'unknown':
      return 'interrupted';
    case 'cancelled':
    case 'skipped':
      return outcome;
    default:
      return 'unknown';
  }
}

export function mapDuration(seconds: number | null): number | null {
  return seconds === null ? null : Math.round(seconds * 1e6) / 1000;
}

export const runSchema = z
  .object({
    outcome: z.string().catch(''),
    exit_code: orNull(z.number()),
    started_at: orNull(timestampSchema),
    finished_at: orNull(timestampSchema),
    duration: orNull(z.number()),
    fail_reason: orNull(z.string()),
    skip_reason: orNull(z.string()),
    trigger: orNull(z.string()),
    trigger_detail: orNull(z.string()),
    log_socket: orNull(z.string().regex(/^\/runs\/[\w~-][\w.~-]*\/log$/)),
  })
  .transform((run): Run => ({
    state: mapRunState(run.outcome, run.exit_code),
    durationMs: mapDuration(run.duration),
    startedAt: run.started_at,
    endedAt: run.finished_at,
    exitCode: run.exit_code,
    reason: run.fail_reason ?? run.skip_reason,
    peerName: null,
    reportedTrigger: run.trigger ? { kind: run.trigger, detail: run.trigger_detail ?? '' } : null,
    logSocketPath: run.log_socket,
  }));

const runsResponseSchema = z.object({ runs: z.array(orNull(runSchema)) });

/** The daemon lists runs in the order it recorded them, which is not always by end time. */
function sortByEndTime(runs: Run[]): Run[] {
  return runs.sort((first, second) => (first.endedAt ?? 0) - (second.endedAt ?? 0));
}

/** Returns up to 500 runs, oldest first, or none if the daemon has no state store. */
export async function fetchRunLedger(
  client: DaemonClient,
  jobName: string,
  limit = RUN_LEDGER_LIMIT,
): Promise<Run[]> {
  return sortByEndTime(await fetchStateRecords(client, `runs/${jobName}`, limit, runSchema));
}

/** Returns the job's latest 50 runs, oldest first. */
export function fetchRuns(client: DaemonClient, jobName: string): Promise<Run[]> {
  // The ledger takes the name as a query parameter, so it can address any job.
  if (!isAddressableName(jobName)) return fetchRunLedger(client, jobName, RUN_LIST_LIMIT);
  return client.getJson(buildPath('jobs', jobName, 'runs'), (body) =>
    sortByEndTime(runsResponseSchema.parse(body).runs.filter((run) => run !== null)),
  );
}
