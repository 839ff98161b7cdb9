import { limitAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { getJobs } from '@/store/jobs-store';
import type { Server } from '@/types/server';

import { startJob, type StartResult } from '../job-actions/start-job';

const MAX_CONCURRENT_STARTS = 4;

export interface RerunResult extends StartResult {
  jobName: string;
}

function createSkippedResult(reason: string): StartResult {
  return { outcome: 'not_started', message: `Not started: ${reason}.` };
}

/** A start that needs a confirmation of its own is skipped, because one answer cannot cover it. */
async function rerunJob(
  services: AppServices,
  server: Server,
  jobName: string,
): Promise<StartResult> {
  const job = getJobs(server.id).get(jobName);
  if (!job) return createSkippedResult('the server no longer has this job');
  if (job.isRunning) return createSkippedResult('it is already running');
  if (job.ownerPeerName !== null) {
    return createSkippedResult(`${job.ownerPeerName} owns it. Open the job to run it on this node`);
  }
  return startJob(services, server, job);
}

/** Starts each job once. Returns a result for each, in the order of `jobNames`. Never rejects. */
export function rerunJobs(
  services: AppServices,
  server: Server,
  jobNames: readonly string[],
): Promise<RerunResult[]> {
  const rerunWithinLimit = limitAsync(
    async (jobName: string) => ({ ...(await rerunJob(services, server, jobName)), jobName }),
    MAX_CONCURRENT_STARTS,
  );
  return Promise.all(jobNames.map((jobName) => rerunWithinLimit(jobName)));
}
