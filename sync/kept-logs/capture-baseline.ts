import type { AppServices } from '@/services/app-services';
import { fetchRuns } from '@/services/daemon/runs';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import { getRunTimestamp } from '@/utils/runs/run-identity';
import { isFailedState } from '@/utils/runs/run-state';

import { captureRunLog } from './capture-logs';
import { getDaemonClient } from '../daemon-clients';

/** Keeps the log of the last success before a failed run. Only a log socket serves earlier runs. */
export async function captureBaselineLog(
  services: AppServices,
  server: Server,
  jobName: string,
  run: Run,
): Promise<void> {
  if (!isFailedState(run.state) || run.logSocketPath === null) return;
  const runs = await fetchRuns(getDaemonClient(services, server), jobName);
  const baseline = runs.findLast(
    (candidate) =>
      candidate.state === 'succeeded' && getRunTimestamp(candidate) < getRunTimestamp(run),
  );
  if (baseline) await captureRunLog(services, { serverId: server.id, jobName, run: baseline });
}
