import type { AlertEvent, ServerNotice } from '@/types/alert';
import type { SlaBreach } from '@/types/job';
import type { Run } from '@/types/run';
import type { GateReference } from '@/types/workflow';

import { formatDuration } from '../format';
import { describeRunOutcome } from '../runs/run-outcome';

const NOTICE_TEXTS: Record<ServerNotice, { title: string; body: string }> = {
  quorum_lost: {
    title: 'Cluster lost its quorum',
    body: 'Too few nodes are in contact. Jobs that need a leader will not run.',
  },
  test: { title: 'Test alert', body: 'Push alerts from this server reach this phone.' },
  undecryptable: {
    title: 'New alert, open to view',
    body: 'It could not be decrypted, so Nightjar checks the server directly.',
  },
  server_silent: {
    title: 'Server out of contact',
    body: 'Nightjar cannot check its jobs until it answers again.',
  },
};

/** `nodeName` is null for a standalone daemon, and when the node is unknown. */
export function createRunFailedEvent(
  jobName: string,
  run: Run,
  nodeName: string | null,
): AlertEvent {
  const outcome = describeRunOutcome(run);
  return {
    type: 'run_failed',
    jobName,
    nodeName,
    run,
    title: `${jobName} failed`,
    body: nodeName === null ? outcome : `${outcome} on ${nodeName}`,
    occurredAt: run.endedAt ?? run.startedAt ?? 0,
  };
}

export function describeSlaBreach({ check, thresholdSeconds }: SlaBreach): string {
  const limit = thresholdSeconds === null ? null : formatDuration(thresholdSeconds * 1000);
  switch (check) {
    case 'late':
      return limit ? `Not started within ${limit} of its scheduled time` : 'Not started on time';
    case 'stale':
      return limit ? `No successful run in ${limit}` : 'No success at its last two scheduled times';
    case 'long':
      return limit ? `Running for more than ${limit}` : 'Running for longer than allowed';
  }
}

export function createSlaEvent(jobName: string, breach: SlaBreach): AlertEvent {
  return {
    type: `sla_${breach.check}`,
    jobName,
    title: `${jobName} is ${breach.check === 'long' ? 'running long' : breach.check}`,
    body: describeSlaBreach(breach),
    occurredAt: breach.since,
  };
}

export function createWorkflowFailedEvent(
  { workflowName, runKey }: Omit<GateReference, 'taskKey'>,
  occurredAt: number,
): AlertEvent {
  return {
    type: 'workflow_failed',
    workflowName,
    runKey,
    title: `Workflow ${workflowName} failed`,
    body: 'Open the run to see which task failed.',
    occurredAt,
  };
}

export function createGateEvent(
  { workflowName, runKey, taskKey }: GateReference,
  occurredAt: number,
): AlertEvent {
  return {
    type: 'gate_pending',
    workflowName,
    runKey,
    taskKey,
    title: `${workflowName} needs approval`,
    body: `Waiting at ${taskKey}`,
    occurredAt,
  };
}

export function createNoticeEvent(notice: ServerNotice, occurredAt: number): AlertEvent {
  return { type: 'server_notice', notice, occurredAt, ...NOTICE_TEXTS[notice] };
}
