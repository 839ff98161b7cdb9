import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import {
  fetchJobActivity,
  fetchRunsEndedBetween,
  type JobActivity,
} from '@/services/daemon/job-activity';
import { requestStart } from '@/services/daemon/job-controls';
import { getConnectionProblem, hasHttpStatus } from '@/services/transport/request-error';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';

import { describeActionError, describeJobProblem, getNameDenial } from './action-errors';
import { getActionDenial } from '../action-permission';
import { getDaemonClient } from '../daemon-clients';
import { pollServer } from '../polling/poll-server';

export const DISABLED_JOB_MESSAGE = 'This job is disabled on the server, so it cannot be run.';

export interface StartResult {
  outcome: 'started' | 'queued' | 'not_started' | 'failed';
  message: string;
}

const ALREADY_RUNNING: StartResult = {
  outcome: 'not_started',
  message: 'Not started: it is already running.',
};

function describeRefusal(error: unknown): string {
  return `Not started. ${describeJobProblem(getConnectionProblem(error))}`;
}

async function hasNewRun(client: DaemonClient, jobName: string, before: JobActivity) {
  const after = await fetchJobActivity(client, jobName);
  if (after.instanceIds.some((id) => !before.instanceIds.includes(id))) return true;
  if (after.lastRun?.endedAt === before.lastRun?.endedAt) return false;

  // A short run can end before this check, but so can an instance that was already running.
  const endedRuns = await fetchRunsEndedBetween(client, jobName, before, after);
  const endedInstanceCount = before.instanceIds.length - after.instanceIds.length;
  return endedRuns === null || endedRuns.length > endedInstanceCount;
}

async function sendStart(client: DaemonClient, jobName: string): Promise<StartResult> {
  const [readError, before] = await attemptAsync(() => fetchJobActivity(client, jobName));
  if (!before) return { outcome: 'failed', message: describeRefusal(readError) };
  const wasRunning = before.instanceIds.length > 0;

  try {
    if ((await requestStart(client, jobName)) === 'queued') {
      return { outcome: 'queued', message: `Queued ${jobName}. It runs when its pool has room.` };
    }
    if (await hasNewRun(client, jobName, before)) {
      return { outcome: 'started', message: `Started ${jobName}` };
    }
    if (wasRunning) return ALREADY_RUNNING;
    return { outcome: 'not_started', message: 'Not started: the server began no new run.' };
  } catch (error) {
    if (!hasHttpStatus(error, 409)) return { outcome: 'failed', message: describeActionError(error) };
    if (wasRunning) return ALREADY_RUNNING;
    return { outcome: 'not_started', message: describeRefusal(error) };
  }
}

/** Never rejects. The outcome is `started` only if a new run was seen on the daemon. */
export async function startJob(
  services: AppServices,
  server: Server,
  job: Job,
): Promise<StartResult> {
  const denial = getActionDenial(server, 'control') ?? getNameDenial(job);
  if (denial) return { outcome: 'not_started', message: denial };
  if (!job.isEnabled) return { outcome: 'not_started', message: DISABLED_JOB_MESSAGE };

  const result = await sendStart(getDaemonClient(services, server), job.name);
  void pollServer(services, server.id);
  return result;
}
