import { isEqual } from 'es-toolkit';

import {
  DEFAULT_WORKFLOW_RUN_LIMIT,
  fetchWorkflows,
  type WorkflowListing,
} from '@/services/daemon/workflows';
import { getAlertWatermarks } from '@/store/alert-watermarks-store';
import { flushRecords } from '@/store/persistence/records';
import {
  deleteWorkflowSnapshots,
  getWorkflowSnapshots,
  putWorkflowSnapshots,
  refreshWorkflowOverview,
} from '@/store/workflows-store';
import type { WorkflowRunSummary, WorkflowSnapshot } from '@/types/workflow';
import { findCurrentFailure, isRunFinished } from '@/utils/workflows/runs';

import { raiseWorkflowAlerts } from './raise-alerts';
import { resolveFailureAlerts, resolveOpenAlerts } from './resolve-alerts';
import { mayHaveRunChanges, scanRuns } from './scan-runs';
import type { PollContext } from '../polling/poll-context';
import { createThrottledClient } from '../polling/throttled-client';

const UNSCANNED_STATE = { runs: [], baselineAt: null, scannedRevision: null, hasUnreadRuns: true };

/** At pairing, a workflow starts from its last finished run. One read later starts from the pairing. */
function getBaselineTime(serverId: string, runs: WorkflowRunSummary[]): number {
  const endTimes = runs.filter(isRunFinished).map((run) => run.updatedAt);
  return getAlertWatermarks(serverId).firstPollAt ?? Math.max(0, ...endTimes);
}

/** Keeps the latest runs, and the older ones that still need attention. */
function trimSnapshot(snapshot: WorkflowSnapshot): WorkflowSnapshot {
  const currentFailure = findCurrentFailure(snapshot.runs);
  const runs = snapshot.runs.filter(
    (run, index) =>
      index < DEFAULT_WORKFLOW_RUN_LIMIT || !isRunFinished(run) || run === currentFailure,
  );
  return { ...snapshot, runs };
}

/** Resolves to the untrimmed new snapshot, or to null if the stored one is current. */
async function scanWorkflow(
  { server, client }: PollContext,
  listing: WorkflowListing,
): Promise<WorkflowSnapshot | null> {
  const { workflow, revision } = listing;
  const stored = getWorkflowSnapshots(server.id).get(workflow.name);
  if (stored && !mayHaveRunChanges(listing, stored)) {
    return isEqual(workflow, stored.workflow) ? null : { ...stored, workflow };
  }

  const scan = await scanRuns(client, listing, stored ?? { ...UNSCANNED_STATE, workflow });
  const isListUnread = scan.hasUnreadRuns && scan.runs.length === 0;
  const snapshot = {
    ...scan,
    workflow:
      workflow.isUnreadable && stored ? { ...stored.workflow, isUnreadable: true } : workflow,
    baselineAt: stored?.baselineAt ?? (isListUnread ? null : getBaselineTime(server.id, scan.runs)),
    scannedRevision: scan.hasUnreadRuns ? null : revision,
  };
  const isCurrent = !scan.hasUnreadRuns && isEqual(trimSnapshot(snapshot), stored);
  return isCurrent ? null : snapshot;
}

function storeSnapshots(serverId: string, snapshots: WorkflowSnapshot[]): void {
  const storedSnapshots = getWorkflowSnapshots(serverId);
  const entries = snapshots
    .map((snapshot) => [snapshot.workflow.name, trimSnapshot(snapshot)] as const)
    .filter(([name, snapshot]) => !isEqual(snapshot, storedSnapshots.get(name)));
  putWorkflowSnapshots(serverId, entries);
}

function deleteRemovedWorkflows(serverId: string, listings: WorkflowListing[]): void {
  // An unreadable record may have lost its name, so it can be any of the missing workflows.
  if (listings.some(({ workflow }) => workflow.isUnreadable)) return;
  const listedNames = new Set(listings.map(({ workflow }) => workflow.name));
  const storedNames = [...getWorkflowSnapshots(serverId).keys()];
  deleteWorkflowSnapshots(
    serverId,
    storedNames.filter((name) => !listedNames.has(name)),
  );
}

/** Updates a server's workflows, and raises and resolves their alerts. */
export async function pollWorkflows(pollContext: PollContext): Promise<void> {
  const context = { ...pollContext, client: createThrottledClient(pollContext.client) };
  const serverId = context.server.id;
  const listings = await fetchWorkflows(context.client);
  const scans = await Promise.all(listings.map((listing) => scanWorkflow(context, listing)));
  const snapshots = scans.filter((snapshot) => snapshot !== null);
  const alertCount = raiseWorkflowAlerts(context, snapshots);
  resolveFailureAlerts(serverId, snapshots);

  const areAlertsSaved = alertCount === 0 || (await flushRecords());
  storeSnapshots(
    serverId,
    areAlertsSaved
      ? snapshots
      : snapshots.map((snapshot) => ({ ...snapshot, scannedRevision: null })),
  );
  deleteRemovedWorkflows(serverId, listings);
  refreshWorkflowOverview(serverId);
  await resolveOpenAlerts(context);
}
