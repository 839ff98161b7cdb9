import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import {
  type PauseRequest,
  requestCancel,
  requestPause,
  requestResume,
} from '@/services/daemon/job-controls';
import { hasHttpStatus } from '@/services/transport/request-error';
import { getDaemonTime } from '@/store/connections-store';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { describePause } from '@/utils/jobs/job-texts';

import { describeActionError, getNameDenial } from './action-errors';
import { getActionDenial } from '../action-permission';
import { getDaemonClient } from '../daemon-clients';
import { pollServer } from '../polling/poll-server';

export interface ControlResult {
  outcome: 'done' | 'unchanged' | 'failed';
  message: string;
}

/** Never rejects. After a success, it resolves once the stored job shows the change. */
async function controlJob(
  services: AppServices,
  server: Server,
  job: Job,
  sendRequest: (client: DaemonClient) => Promise<ControlResult>,
): Promise<ControlResult> {
  const denial = getActionDenial(server, 'control') ?? getNameDenial(job);
  if (denial) return { outcome: 'failed', message: denial };
  try {
    const result = await sendRequest(getDaemonClient(services, server));
    await pollServer(services, server.id);
    return result;
  } catch (error) {
    void pollServer(services, server.id);
    return { outcome: 'failed', message: describeActionError(error) };
  }
}

export function cancelJob(services: AppServices, server: Server, job: Job) {
  return controlJob(services, server, job, async (client) => {
    try {
      await requestCancel(client, job.name);
      return { outcome: 'done', message: `Cancelled ${job.name}` };
    } catch (error) {
      if (!hasHttpStatus(error, 409)) throw error;
      return {
        outcome: 'unchanged',
        message: 'Nothing to cancel: it is not running on this server.',
      };
    }
  });
}

export function pauseJob(services: AppServices, server: Server, job: Job, request: PauseRequest) {
  return controlJob(services, server, job, async (client) => {
    const until = await requestPause(client, job.name, request);
    return { outcome: 'done', message: describePause(until, getDaemonTime(server.id)) };
  });
}

export function resumeJob(services: AppServices, server: Server, job: Job) {
  return controlJob(services, server, job, async (client) => {
    await requestResume(client, job.name);
    return { outcome: 'done', message: `Resumed ${job.name}` };
  });
}
