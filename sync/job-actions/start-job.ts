import { attemptAsync, delay } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import {
  fetchJobActivity,
  fetchRunsEndedBetween,
  type JobActivity,
  RUN_RECORDING_DELAY_MS,
} from '@/services/daemon/job-activity';
import { requestStart } from '@/services/daemon/job-controls';
import { getConnectionProblem, hasHttpStatus } from '@/services/transport/request-error';
import { getDaemonTime } from '@/store/connections-store';
import { recordManualStart } from '@/store/manual-starts-store';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { describeActionFailure } from '@/utils/actions/action-failure';

import { describeActionError, getNameDenial, UNCONFIRMED_MESSAGE } from './action-errors';
import { getActionDenial } from '../action-permission';
import { getDaemonClient } from '../daemon-clients';
import { pollServer } from '../polling/poll-server';

export const DISABLED_JOB_MESSAGE = 'This job is disabled on the server, so it cannot be run.';
const ALREADY_RUNNING_MESSAGE = 'Not started: it is already running.';
const NO_NEW_RUN_MESSAGE = 'Not started: the server shows no new run.';

export interface StartResult {
  outcome: 'started' | 'queued' | 'not_started' | 'failed';
  message: string;
}

function describeRefusal(error: unknown): string {
  return `Not started. ${describeActionFailure(getConnectionProblem(error), 'control')}`;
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

async function verifyStart(
  client: DaemonClient,
  jobName: string,
  before: JobActivity,
): Promise<StartResult> {
  const [error, hasStarted] = await attemptAsync(async () => {
    if (await hasNewRun(client, jobName, before)) return true;
    await delay(RUN_RECORDING_DELAY_MS);
    return hasNewRun(client, jobName, before);
  });
  if (error) return { outcome: 'failed', message: UNCONFIRMED_MESSAGE };
  if (hasStarted) return { outcome: 'started', message: `Started ${jobName}` };
  const message = before.instanceIds.length > 0 ? ALREADY_RUNNING_MESSAGE : NO_NEW_RUN_MESSAGE;
  return { outcome: 'not_started', message };
}

async function sendStart(client: DaemonClient, jobName: string): Promise<StartResult> {
  const [readError, before] = await attemptAsync(() => fetchJobActivity(client, jobName));
  if (!before) return { outcome: 'failed', message: describeRefusal(readError) };

  const [error, response] = await attemptAsync(() => requestStart(client, jobName));
  if (response === 'accepted') return verifyStart(client, jobName, before);
  if (response === 'queued') {
    return { outcome: 'queued', message: `Queued ${jobName}. It runs when its pool has room.` };
  }
  if (!hasHttpStatus(error, 409)) return { outcome: 'failed', message: describeActionError(error) };
  const message = before.instanceIds.length > 0 ? ALREADY_RUNNING_MESSAGE : describeRefusal(error);
  return { outcome: 'not_started', message };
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

  const requestedAt = getDaemonTime(server.id);
  const result = await sendStart(getDaemonClient(services, server), job.name);
  if (result.outcome === 'started' || result.outcome === 'queued') {
    recordManualStart(server.id, { jobName: job.name }, requestedAt);
  }
  void pollServer(services, server.id);
  return result;
}
