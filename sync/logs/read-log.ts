import { isEqual, noop } from 'es-toolkit';

import type { DaemonClient } from '@/services/daemon/client';
import { fetchJobActivity, type JobActivity } from '@/services/daemon/job-activity';
import { streamLogEvents } from '@/services/daemon/log-events';
import { streamLogSocket } from '@/services/daemon/log-socket';
import { buildPath, isAddressableName } from '@/services/daemon/paths';
import { RequestError } from '@/services/transport/request-error';
import type { LogLine } from '@/types/log';
import type { Run } from '@/types/run';
import type { LogBuffer } from '@/utils/logs/log-buffer';
import { getEndIndex } from '@/utils/logs/log-window';
import { createReplayFilter } from '@/utils/logs/replay';
import { isSameRun } from '@/utils/runs/run-identity';

import { withChildController } from './child-controller';

const MAX_VERIFICATION_ATTEMPTS = 3;

/** `replaced`: the daemon now serves the log of another run. */
export type LogEnding = 'complete' | 'replaced';

/** One attempt to read a log into `buffer`, which can hold lines from earlier attempts. */
export interface LogConnection {
  client: DaemonClient;
  buffer: LogBuffer;
  signal: AbortSignal;
  onOpen?: () => void;
  onData?: () => void;
}

export function isLogAddressable(jobName: string, run: Run | null): boolean {
  return isAddressableName(jobName) || Boolean(run?.logSocketPath);
}

export async function readSocketLog(
  { client, buffer, ...options }: LogConnection,
  socketPath: string,
): Promise<LogEnding> {
  const endIndex = getEndIndex(buffer.getWindow());
  await streamLogSocket(client, socketPath, endIndex === 0 ? null : endIndex - 1, {
    ...options,
    onLines: buffer.appendIndexedLines,
  });
  return 'complete';
}

/**
 * A job's stream does not name its run. Its lines are held back until the job is seen to be
 * unchanged after the stream opened. Returns false, with nothing appended, if it changed.
 */
function streamVerifiedLog(
  { client, buffer, signal, onOpen, onData }: LogConnection,
  jobName: string,
  expected: JobActivity,
): Promise<boolean> {
  const removeReplay = createReplayFilter(buffer.getWindow().lines);
  const heldBatches: LogLine[][] = [];
  let isVerified = false;
  let verification: Promise<boolean> | undefined;

  function handleLines(lines: LogLine[]): void {
    if (isVerified) buffer.appendLines(removeReplay(lines));
    else heldBatches.push(lines);
  }

  async function verifyActivity(): Promise<boolean> {
    const { instanceIds, lastRun } = await fetchJobActivity(client, jobName);
    isVerified = isEqual(instanceIds, expected.instanceIds) && isEqual(lastRun, expected.lastRun);
    if (isVerified) heldBatches.splice(0).forEach(handleLines);
    return isVerified;
  }

  return withChildController(signal, async (controller) => {
    const stream = streamLogEvents(client, buildPath('jobs', jobName, 'logs'), {
      signal: controller.signal,
      onData,
      onLines: handleLines,
      onOpen() {
        onOpen?.();
        verification = verifyActivity();
        void verification.catch(noop).then(() => isVerified || controller.abort());
      },
    });
    // A failed verification aborts the stream, so its result takes precedence over that error.
    await stream.catch(noop);
    if ((await verification) === false) return false;
    await stream;
    return true;
  });
}

/** Reads the job's log stream if `isServingRun` confirms that it belongs to the expected run. */
export async function readJobLog(
  connection: LogConnection,
  jobName: string,
  isServingRun: (activity: JobActivity) => boolean | Promise<boolean>,
): Promise<LogEnding> {
  for (let attempt = 0; attempt < MAX_VERIFICATION_ATTEMPTS; attempt++) {
    const activity = await fetchJobActivity(connection.client, jobName);
    if (!(await isServingRun(activity))) return 'replaced';
    if (await streamVerifiedLog(connection, jobName, activity)) return 'complete';
  }
  throw new RequestError({ kind: 'connection_lost' });
}

export function readFinishedLog(
  connection: LogConnection,
  jobName: string,
  run: Run,
): Promise<LogEnding> {
  if (run.logSocketPath) return readSocketLog(connection, run.logSocketPath);
  return readJobLog(
    connection,
    jobName,
    ({ instanceIds, lastRun }) => instanceIds.length === 0 && isSameRun(lastRun, run),
  );
}
