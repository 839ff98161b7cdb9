import type { IconName } from '@/components/ui/icon';
import { STALL_TIMEOUT_MS } from '@/constants/log-limits';
import { getNameDenial } from '@/sync/job-actions/action-errors';
import type { LogSnapshot } from '@/sync/logs/log-session';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import { describeActionFailure } from '@/utils/actions/action-failure';
import { formatDuration } from '@/utils/format';

export interface MissingLogExplanation {
  icon: IconName;
  title: string;
  message: string;
}

type LogState = Pick<LogSnapshot, 'status' | 'problem'>;

/** Explains a log that has no lines because of its connection. Returns null if it is sound. */
export function explainConnection({ status, problem }: LogState): MissingLogExplanation | null {
  if (status === 'stalled') {
    return {
      icon: 'warning-outline',
      title: 'Stalled',
      message: `Nothing arrived for ${formatDuration(STALL_TIMEOUT_MS)}. Reconnecting… A proxy that buffers responses can cause this.`,
    };
  }
  if (problem === null) return null;
  return {
    icon: 'cloud-offline-outline',
    title: 'Could not load the log',
    message: describeActionFailure(problem, 'view'),
  };
}

function describeEmptyLog(job: Job | undefined, isRunning: boolean): string {
  if (job && !job.capturesStdout && !job.capturesStderr) {
    return 'This job’s output is not recorded. Set captureStdout and captureStderr to true for it on the server.';
  }
  const cause = isRunning
    ? 'New lines appear here as they are written.'
    : 'The run wrote nothing, or the scheduler has restarted since and lost the log.';
  if (!job || job.capturesStdout) return cause;
  return `${cause} Only stderr is recorded for this job: set captureStdout to true on the server to see the rest.`;
}

/** Explains why a run of the paired node has no lines to show. */
export function explainMissingLog(
  job: Job | undefined,
  run: Run | null,
  state: LogState,
): MissingLogExplanation {
  const icon = 'document-text-outline';
  if (run?.state === 'skipped') {
    return { icon, title: 'No log', message: 'This run was skipped, so it never started.' };
  }
  if (run?.state === 'interrupted') {
    return { icon, title: 'The log is gone', message: 'It was lost when the scheduler stopped.' };
  }
  const nameDenial = job && getNameDenial(job);
  if (nameDenial) return { icon, title: 'The log cannot be read', message: nameDenial };
  if (state.status === 'replaced') {
    return {
      icon,
      title: 'The log is gone',
      message:
        'The scheduler holds only a job’s latest log, until the next run, skipped run or restart. This phone has no copy of this one.',
    };
  }
  const isRunning = run?.state === 'running';
  const title = isRunning ? 'No output yet' : 'No output';
  return explainConnection(state) ?? { icon, title, message: describeEmptyLog(job, isRunning) };
}
