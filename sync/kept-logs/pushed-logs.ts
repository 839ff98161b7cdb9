import { getDaemonTime } from '@/store/connections-store';
import { getTaskSubject, keepLog, keepRunLog } from '@/store/kept-logs-store';
import type { LogWindow } from '@/types/log';
import type { Run } from '@/types/run';
import { createLogLine } from '@/utils/logs/log-line';

interface PushedTaskAttempt {
  /** `workflow.task`, without the index of a mapped instance. */
  qualifiedTaskName: string;
  /** The workflow run's ID. */
  runId: string | null;
  startedAt: number | null;
}

function createPushedLog(lines: readonly string[]): LogWindow {
  return { firstIndex: 0, lines: lines.map((line) => createLogLine('unknown', line)) };
}

export function keepPushedRunLog(
  serverId: string,
  jobName: string,
  run: Run,
  lines: readonly string[],
): void {
  if (lines.length > 0) keepRunLog(serverId, jobName, run, createPushedLog(lines), 'push');
}

/** Without `runId`, the lines cannot be attributed to a workflow run and are not kept. */
export function keepPushedTaskLog(
  serverId: string,
  { qualifiedTaskName, runId, startedAt }: PushedTaskAttempt,
  lines: readonly string[],
): void {
  if (lines.length === 0 || runId === null) return;
  keepLog(serverId, {
    ...createPushedLog(lines),
    subject: getTaskSubject(qualifiedTaskName, runId),
    run: null,
    occurredAt: startedAt ?? getDaemonTime(serverId),
    source: 'push',
  });
}
