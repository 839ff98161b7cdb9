import type { Alert, AlertEvent } from '@/types/alert';

import { DERIVED_START_TOLERANCE_MS } from '../runs/run-identity';

type RunFailedEvent = Extract<AlertEvent, { type: 'run_failed' }>;

/** The daemon reports microseconds, so this covers only floating-point error. */
const EXACT_START_TOLERANCE_MS = 0.01;
/** A push carries its send time in whole seconds, slightly after the event. */
const PUSH_TIMESTAMP_TOLERANCE_MS = 5000;

/** Events with different subject keys are never the same event. */
export function getSubjectKey(event: AlertEvent): string {
  switch (event.type) {
    case 'workflow_failed':
      return JSON.stringify([event.type, event.workflowName, event.runKey]);
    case 'gate_pending':
      return JSON.stringify([event.type, event.workflowName, event.runKey, event.taskKey]);
    case 'server_notice':
      return `${event.type}:${event.notice}`;
    default:
      return `${event.type}:${event.jobName}`;
  }
}

/** Open alerts with the same key are one incident. */
export function getIncidentKey(event: AlertEvent): string {
  return event.type === 'workflow_failed'
    ? `${event.type}:${event.workflowName}`
    : getSubjectKey(event);
}

export function isFailureEvent({ type }: AlertEvent): boolean {
  return type === 'run_failed' || type === 'workflow_failed';
}

/** True for an event that each poll reports again until its condition ends. */
export function isOngoingCondition(event: AlertEvent): boolean {
  if (event.type === 'server_notice') {
    return event.notice === 'quorum_lost' || event.notice === 'server_silent';
  }
  return event.type.startsWith('sla_');
}

/** No failure that occurred before this time can be the same event as `event`. */
export function getEarliestMatchTime(event: AlertEvent): number {
  const startedAt = event.type === 'run_failed' ? event.run.startedAt : null;
  return (startedAt ?? event.occurredAt) - PUSH_TIMESTAMP_TOLERANCE_MS;
}

/** Unlike `isSameRun`, it compares reports from different nodes, and from pushes and polls. */
function isSameFailure(first: RunFailedEvent, second: RunFailedEvent): boolean {
  const isNodeCompatible =
    first.nodeName === second.nodeName || first.nodeName === null || second.nodeName === null;

  if (first.run.startedAt === null || second.run.startedAt === null) {
    // An interrupted run has an exact end time. A push trimmed to fit has only its send time.
    const toleranceMs =
      first.run.state === 'interrupted' ? EXACT_START_TOLERANCE_MS : PUSH_TIMESTAMP_TOLERANCE_MS;
    const hasSameEnd = Math.abs(first.occurredAt - second.occurredAt) <= toleranceMs;
    return isNodeCompatible && hasSameEnd && first.run.state === second.run.state;
  }

  const startDistanceMs = Math.abs(first.run.startedAt - second.run.startedAt);
  if (startDistanceMs <= EXACT_START_TOLERANCE_MS) {
    // Nodes that share a state store list each other's runs as their own.
    const hasSameDuration =
      first.run.durationMs !== null && first.run.durationMs === second.run.durationMs;
    return isNodeCompatible || hasSameDuration;
  }

  const isDerived = first.run.peerName !== null || second.run.peerName !== null;
  const isSameNode = first.nodeName === second.nodeName;
  return isDerived && isSameNode && startDistanceMs <= DERIVED_START_TOLERANCE_MS;
}

/** True if `event` is another report of `alert`. Both must have the same subject key. */
export function isSameEvent(alert: Alert, event: AlertEvent): boolean {
  if (alert.type === 'run_failed' && event.type === 'run_failed')
    return isSameFailure(alert, event);
  if (event.type === 'workflow_failed' || event.type === 'gate_pending') return true;
  if (!isOngoingCondition(event)) return alert.occurredAt === event.occurredAt;

  if (Math.abs(alert.occurredAt - event.occurredAt) <= PUSH_TIMESTAMP_TOLERANCE_MS) return true;
  // A runtime breach belongs to one run, so another start time means another breach.
  if (event.type === 'sla_long') return false;
  // A restarted daemon reports an old breach with a new time. Only a recovery ends a breach.
  if (alert.resolvedAt === null) return true;
  return event.occurredAt >= alert.occurredAt && event.occurredAt <= alert.resolvedAt;
}
