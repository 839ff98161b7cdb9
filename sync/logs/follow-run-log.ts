import { attemptAsync } from 'es-toolkit';

import { fetchJobActivity, type JobActivity } from '@/services/daemon/job-activity';
import { fetchRunningSince } from '@/services/daemon/running-since';
import { keepRunLog } from '@/store/kept-logs-store';
import type { Run } from '@/types/run';

import type { LogSession } from './log-session';
import { isLogAddressable, readFinishedLog, readJobLog, readSocketLog } from './read-log';
import { trackInstance } from './running-instance';

const REATTACH_DELAY_MS = 500;
const MAX_REATTACH_DELAY_MS = 5000;

const UNREPORTED_RUNNING_RUN: Run = {
  state: 'running',
  startedAt: null,
  endedAt: null,
  durationMs: null,
  exitCode: null,
  reason: null,
  peerName: null,
  reportedTrigger: null,
  logSocketPath: null,
};

async function publishRunningRun(session: LogSession, jobName: string, activity: JobActivity) {
  session.publish({ run: activity.currentRun ?? UNREPORTED_RUNNING_RUN });
  // With several instances, the reported start can belong to any of them.
  if (activity.currentRun || activity.instanceIds.length > 1) return;
  const [, startedAt] = await attemptAsync(() => fetchRunningSince(session.client, jobName));
  session.publish({ run: { ...UNREPORTED_RUNNING_RUN, startedAt } });
}

/** A stream can end while its run continues, for example when the daemon reloads its config. */
async function followInstance(session: LogSession, jobName: string, initial: JobActivity) {
  const instance = trackInstance(session.client, jobName, initial);
  const socketPath = initial.currentRun?.logSocketPath;
  for (let attemptCount = 1; ; attemptCount++) {
    const ending = await session.runWithRetry((connection) =>
      socketPath
        ? readSocketLog(connection, socketPath)
        : readJobLog(connection, jobName, instance.isServed),
    );
    const activity = await session.runWithRetry(({ client }) => fetchJobActivity(client, jobName));
    if (!instance.isRunning(activity)) {
      return {
        ending,
        run: await session.runWithRetry(() => instance.waitForFinishedRun(activity)),
      };
    }
    session.publish({ status: ending === 'replaced' ? 'replaced' : 'idle' });
    await session.sleep(Math.min(attemptCount * REATTACH_DELAY_MS, MAX_REATTACH_DELAY_MS));
  }
}

async function followFinishedRun(session: LogSession, jobName: string, run: Run | null) {
  session.publish({ run });
  const ending = run
    ? await session.runWithRetry((connection) => readFinishedLog(connection, jobName, run))
    : 'complete';
  return { ending, run };
}

async function followLatestRun(session: LogSession, jobName: string) {
  const activity = await session.runWithRetry(({ client }) => fetchJobActivity(client, jobName));
  if (activity.instanceIds.length === 0)
    return followFinishedRun(session, jobName, activity.lastRun);

  const [result] = await Promise.all([
    followInstance(session, jobName, activity),
    publishRunningRun(session, jobName, activity),
  ]);
  return result;
}

/** Reads a run's log to its end and keeps its tail. A null `finishedRun` selects the latest run. */
export async function followRunLog(
  session: LogSession,
  serverId: string,
  jobName: string,
  finishedRun: Run | null,
): Promise<void> {
  if (!isLogAddressable(jobName, finishedRun)) return session.publish({ status: 'complete' });

  const { ending, run } = finishedRun
    ? await followFinishedRun(session, jobName, finishedRun)
    : await followLatestRun(session, jobName);
  if (run && ending === 'complete') keepRunLog(serverId, jobName, run, session.buffer.getWindow());
  session.publish({ status: ending, problem: null, run });
}
