import { attemptAsync } from 'es-toolkit';

import type { DaemonClient } from '@/services/daemon/client';
import { fetchWorkflowRun } from '@/services/daemon/workflow-run';
import {
  DEFAULT_WORKFLOW_RUN_LIMIT,
  fetchWorkflowRuns,
  MAX_WORKFLOW_RUN_LIMIT,
  type WorkflowListing,
} from '@/services/daemon/workflows';
import type { Workflow, WorkflowRunSummary, WorkflowSnapshot } from '@/types/workflow';
import { isRunFinished } from '@/utils/workflows/runs';

type RunScan = Pick<WorkflowSnapshot, 'runs' | 'hasUnreadRuns'>;

/** False only if `listing` proves that no run changed after `stored` was scanned. */
export function mayHaveRunChanges(listing: WorkflowListing, stored: WorkflowSnapshot): boolean {
  // The daemon omits the totals while its state store is failing.
  const areTotalsMissing = listing.runCount === 0 && stored.runs.length > 0;
  return (
    listing.revision !== stored.scannedRevision ||
    listing.hasOlderUnfinishedRuns ||
    listing.workflow.isUnreadable ||
    areTotalsMissing
  );
}

function selectUnfinishedRuns(runs: (WorkflowRunSummary | null)[]): WorkflowRunSummary[] {
  return runs.filter((run) => run !== null).filter((run) => !isRunFinished(run));
}

/** Runs that started before this time had all finished at the last complete scan. */
function getScanStartTime({ runs, scannedRevision }: WorkflowSnapshot): number {
  if (scannedRevision === null) return 0;
  return (selectUnfinishedRuns(runs).at(-1) ?? runs[0])?.startedAt ?? 0;
}

/** Reads the long list only if the default one does not reach back to the last scan. */
async function fetchRunsSinceScan(client: DaemonClient, stored: WorkflowSnapshot) {
  const runs = await fetchWorkflowRuns(client, stored.workflow.name);
  const oldestStartedAt = runs.at(-1)?.startedAt ?? Infinity;
  return runs.length < DEFAULT_WORKFLOW_RUN_LIMIT || oldestStartedAt <= getScanStartTime(stored)
    ? runs
    : fetchWorkflowRuns(client, stored.workflow.name, MAX_WORKFLOW_RUN_LIMIT);
}

function mayHaveGates({ tasks, isUnreadable }: Workflow): boolean {
  return isUnreadable || tasks.some(({ kind }) => kind === 'gate' || kind === 'unknown');
}

/** Keeps `knownRun` if the request fails. */
async function scanRunDocument(
  client: DaemonClient,
  knownRun: WorkflowRunSummary,
): Promise<RunScan> {
  const [error, run] = await attemptAsync(() => fetchWorkflowRun(client, knownRun));
  if (error) return { runs: [knownRun], hasUnreadRuns: true };
  return { runs: run ? [run.summary] : [], hasUnreadRuns: false };
}

/** Reads a workflow's runs with their pending gates. What cannot be read stays as in `stored`. */
export async function scanRuns(
  client: DaemonClient,
  listing: WorkflowListing,
  stored: WorkflowSnapshot,
): Promise<RunScan> {
  const [, entries] = await attemptAsync(() => fetchRunsSinceScan(client, stored));
  if (!entries) return { runs: stored.runs, hasUnreadRuns: true };

  const storedRuns = new Map(stored.runs.map((run) => [run.runKey, run]));
  function scanListedRun(run: WorkflowRunSummary): RunScan | Promise<RunScan> {
    const storedRun = storedRuns.get(run.runKey);
    const canAwaitApproval =
      mayHaveGates(listing.workflow) || storedRun?.state === 'waiting_approval';
    if (isRunFinished(run) || !canAwaitApproval) return { runs: [run], hasUnreadRuns: false };
    if (stored.scannedRevision !== null && storedRun?.updatedAt === run.updatedAt) {
      return { runs: [storedRun], hasUnreadRuns: false };
    }
    return scanRunDocument(client, storedRun ?? run);
  }

  const listedRuns = entries.filter((run) => run !== null);
  const listedKeys = new Set(listedRuns.map((run) => run.runKey));
  // A gate can wait until its run is older than the longest list.
  const unlistedRuns = selectUnfinishedRuns(stored.runs).filter(
    (run) => !listedKeys.has(run.runKey),
  );
  const scans = await Promise.all([
    ...listedRuns.map(scanListedRun),
    ...unlistedRuns.map((run) => scanRunDocument(client, run)),
  ]);

  const hasHiddenRuns =
    entries.length >= MAX_WORKFLOW_RUN_LIMIT &&
    selectUnfinishedRuns(entries).length + unlistedRuns.length < listing.unfinishedRunCount;
  return {
    runs: scans.flatMap((scan) => scan.runs),
    hasUnreadRuns:
      hasHiddenRuns || entries.includes(null) || scans.some((scan) => scan.hasUnreadRuns),
  };
}
