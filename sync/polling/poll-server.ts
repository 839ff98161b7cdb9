import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { getConnectionProblem } from '@/services/transport/request-error';
import { getAlertWatermarks, updateAlertWatermarks } from '@/store/alert-watermarks-store';
import { getConnection, updateConnection } from '@/store/connections-store';
import { getServer, getServers } from '@/store/servers-store';
import { markOverviewIncomplete } from '@/store/workflow-overviews-store';
import { coalesceCalls } from '@/utils/async/serial-queue';
import { waitWithTimeout } from '@/utils/async/timeout';

import { getDaemonClient } from '../daemon-clients';
import { PARTIAL_RESULT_DELAY_MS, pollJobs } from './poll-jobs';
import { syncNotifications } from '../notifications/sync-notifications';
import { pollWorkflows } from '../workflows/poll-workflows';

const pollFunctions = new Map<string, () => Promise<void>>();

function recordAttempt(serverId: string, error: unknown): void {
  const now = Date.now();
  const { lastSeenAt, failureCount } = getConnection(serverId);
  updateConnection(serverId, {
    lastAttemptAt: now,
    lastSeenAt: error ? lastSeenAt : now,
    failureCount: error ? failureCount + 1 : 0,
    problem: error ? getConnectionProblem(error) : null,
  });
}

async function runPoll(services: AppServices, serverId: string): Promise<void> {
  const server = getServer(serverId);
  if (!server) return;
  const client = getDaemonClient(services, server);
  const context = { services, server, client, startedAt: Date.now() };

  const workflowPoll = attemptAsync(() => pollWorkflows(context));
  const [jobsError] = await attemptAsync(() => pollJobs(context));
  if (!(await waitWithTimeout(workflowPoll, PARTIAL_RESULT_DELAY_MS))) {
    await syncNotifications(services);
  }
  const [workflowsError] = await workflowPoll;

  // A server that lists its jobs is reachable, and a failed poll would disable their actions.
  if (workflowsError && !jobsError) markOverviewIncomplete(serverId);
  recordAttempt(serverId, jobsError);
  if (getAlertWatermarks(serverId).firstPollAt === null) {
    updateAlertWatermarks(serverId, { firstPollAt: context.startedAt + client.getClockOffsetMs() });
  }
  await syncNotifications(services);
}

/**
 * Resolves after a poll that started after this call. Polls of one server never overlap.
 * It does not reject: a failure is recorded in the server's connection.
 */
export function pollServer(services: AppServices, serverId: string): Promise<void> {
  const poll = pollFunctions.get(serverId) ?? coalesceCalls(() => runPoll(services, serverId));
  pollFunctions.set(serverId, poll);
  return poll();
}

export async function pollAllServers(services: AppServices): Promise<void> {
  await Promise.all(getServers().map((server) => pollServer(services, server.id)));
}
