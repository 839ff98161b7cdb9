import { attemptAsync } from 'es-toolkit';

import { MINUTE_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import { fetchAccess } from '@/services/daemon/access';
import type { DaemonClient } from '@/services/daemon/client';
import { fetchCluster } from '@/services/daemon/cluster';
import { fetchJobs } from '@/services/daemon/jobs';
import { getConnectionProblem } from '@/services/transport/request-error';
import { getAlertWatermarks, updateAlertWatermarks } from '@/store/alert-watermarks-store';
import { getCluster, setCluster } from '@/store/clusters-store';
import { getConnection, updateConnection } from '@/store/connections-store';
import { getServer, getServers } from '@/store/servers-store';
import type { Cluster } from '@/types/cluster';
import { mergeClusterJobs } from '@/utils/cluster/merge-jobs';
import { coalesceCalls } from '@/utils/serial-queue';

import { getDaemonClient } from '../daemon-clients';
import { updateConditionAlerts } from './condition-alerts';
import type { PollContext } from './poll-context';
import { scanFailures } from './scan-failures';
import { storeJobs } from './store-jobs';
import { syncNotifications } from '../notifications/sync-notifications';
import { addLocalBreaches } from '../sla/local-breaches';
import { pollWorkflows } from '../workflows/poll-workflows';

/** Token scopes and a standalone daemon's topology change only with its configuration. */
const CONFIGURATION_MAX_AGE_MS = 5 * MINUTE_MS;

const configurationFetchTimes = new WeakMap<DaemonClient, number>();
const pollFunctions = new Map<string, () => Promise<void>>();

/** If the request fails, the previous view is kept and marked as partial. */
async function refreshCluster({ server, client }: PollContext): Promise<Cluster | null> {
  const [, fetchedCluster] = await attemptAsync(() => fetchCluster(client));
  const storedCluster = getCluster(server.id);
  if (fetchedCluster || !storedCluster?.isClustered) return fetchedCluster ?? storedCluster;
  return { ...storedCluster, isPartialView: true };
}

async function pollJobs(context: PollContext): Promise<void> {
  const { server, client, startedAt } = context;
  const storedCluster = getCluster(server.id);
  const { access: storedAccess, failureCount } = getConnection(server.id);
  const configurationAgeMs = startedAt - (configurationFetchTimes.get(client) ?? 0);
  const isConfigurationDue = failureCount > 0 || configurationAgeMs > CONFIGURATION_MAX_AGE_MS;
  const isStandalone = storedCluster?.isClustered === false;

  const [ownJobs, cluster, access] = await Promise.all([
    fetchJobs(client),
    isStandalone && !isConfigurationDue ? storedCluster : refreshCluster(context),
    isConfigurationDue ? fetchAccess(client) : storedAccess,
  ]);
  if (isConfigurationDue) configurationFetchTimes.set(client, startedAt);
  updateConnection(server.id, { access, clockOffsetMs: client.getClockOffsetMs() });
  setCluster(server.id, cluster);

  await scanFailures(context, ownJobs, cluster?.isClustered ? cluster.selfName : null);
  storeJobs(server.id, await addLocalBreaches(context, mergeClusterJobs(ownJobs, cluster)));
  updateConditionAlerts(context, cluster);
}

async function runPoll(services: AppServices, serverId: string): Promise<void> {
  const server = getServer(serverId);
  if (!server) return;
  const client = getDaemonClient(services, server);
  const context = { services, server, client, startedAt: Date.now() };

  // Both halves must settle before the next poll starts, and one's failure must not stop the other.
  const results = await Promise.allSettled([pollJobs(context), pollWorkflows(context)]);
  const failure = results.find((result) => result.status === 'rejected');
  const now = Date.now();
  if (failure) {
    updateConnection(serverId, {
      lastAttemptAt: now,
      failureCount: getConnection(serverId).failureCount + 1,
      problem: getConnectionProblem(failure.reason),
    });
  } else {
    updateConnection(serverId, {
      lastAttemptAt: now,
      lastSeenAt: now,
      failureCount: 0,
      problem: null,
    });
  }

  if (results[0].status === 'fulfilled' && getAlertWatermarks(serverId).firstPollAt === null) {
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
