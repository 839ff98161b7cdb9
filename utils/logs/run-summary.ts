import { compact } from 'es-toolkit';

import type { LogLine } from '@/types/log';
import type { Run } from '@/types/run';

import { findFirstErrorIndex } from './error-lines';
import { formatLogText, getPlainText } from './log-line';
import { formatDuration } from '../format';
import { describeRunOutcome } from '../runs/run-outcome';
import { isFailedState } from '../runs/run-state';

const SHARED_LINE_COUNT = 20;

interface RunSummaryInput {
  serverName: string;
  jobName: string;
  run: Run;
  lines: LogLine[];
}

/** Times are in UTC for a reader in another zone. The command is omitted: it can hold a secret. */
export function formatRunSummary({ serverName, jobName, run, lines }: RunSummaryInput): string {
  const errorLine = isFailedState(run.state) && lines[findFirstErrorIndex(lines)];
  return compact([
    `${jobName} on ${serverName}: ${describeRunOutcome(run)}`,
    run.peerName !== null && `Node: ${run.peerName}`,
    run.startedAt !== null && `Started: ${new Date(run.startedAt).toUTCString()}`,
    run.endedAt !== null && `Ended: ${new Date(run.endedAt).toUTCString()}`,
    run.durationMs !== null && `Duration: ${formatDuration(run.durationMs)}`,
    run.exitCode !== null && `Exit code: ${run.exitCode}`,
    errorLine && `First error: ${getPlainText(errorLine)}`,
    lines.length > 0 && `\nEnd of the log:\n${formatLogText(lines.slice(-SHARED_LINE_COUNT))}`,
  ]).join('\n');
}
