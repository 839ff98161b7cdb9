import { SLA_CHECKS_BY_WIRE_NAME } from '@/services/daemon/jobs';
import { formatExitReason } from '@/services/demo/api/run-wire';
import { formatTimestamp } from '@/services/demo/api/wire';

import type { DaemonEvent } from './events';
import type { FakeState } from './state';

const LOG_TAIL_LINE_COUNT = 10;
const MAX_LINE_LENGTH = 120;

export type PlaintextFields = { kind: string; name: string } & Record<string, unknown>;

/** Adds the fields that every alert has. The daemon's send time is in whole seconds. */
export function createPlaintext(state: FakeState, fields: PlaintextFields) {
  return {
    v: 1,
    success: fields.kind === 'success' || fields.kind === 'test',
    host: state.nodeName,
    ts: formatTimestamp(Math.floor(state.getTime() / 1000) * 1000),
    ...fields,
  };
}

export function createEventPlaintext(event: DaemonEvent): PlaintextFields | null {
  switch (event.type) {
    case 'run_failed':
      return {
        kind: 'failure',
        name: event.job.name,
        schedule: event.job.cron,
        started_at: formatTimestamp(event.run.startedAt),
        exit_code: event.run.exitCode,
        fail_reason: event.run.failReason ?? formatExitReason(event.run.exitCode),
        log_tail: event.run
          .getLog()
          .slice(-LOG_TAIL_LINE_COUNT)
          .map(({ line }) => line.slice(0, MAX_LINE_LENGTH)),
      };
    case 'breach':
      return {
        kind: 'sla',
        name: event.job.name,
        sla_check: [...SLA_CHECKS_BY_WIRE_NAME].find(([, check]) => check === event.check)?.[0],
        threshold_seconds: event.job.slaThresholds?.[event.check],
      };
    case 'gate_waiting':
    case 'workflow_failed':
      return {
        kind: 'event',
        name: event.workflow.name,
        dag: event.workflow.name,
        run_key: event.run.runKey,
        ...(event.type === 'gate_waiting'
          ? { event: 'approval_waiting', taskkey: event.taskKey }
          : { event: 'dag_failure' }),
      };
    case 'device_paired':
      return null;
  }
}
