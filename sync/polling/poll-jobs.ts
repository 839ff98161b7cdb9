import { attemptAsync } from 'es-toolkit';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { fetchAccess } from '@/services/daemon/access';
import type { DaemonClient } from '@/services/daemon/client';
import { fetchCluster } from '@/services/daemon/cluster';
import { fetchJobs } from '@/services/daemon/jobs';
import { getCluster, setCluster } from '@/store/clusters-store';
import { getConnection, updateConnection } from '@/store/connections-store';
import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';
import { waitWithTimeout } from '@/utils/async/timeout';
import { mergeClusterJobs } from '@/utils/cluster/merge-jobs';

import { updateConditionAlerts } from './condition-alerts';
import { markHiddenFailures } from './open-failures';
import type { PollContext } from './poll-context';
import { type PendingScan, scanJobList, scanRunLists } from './scan-failures';
import { storeJobs } from './store-jobs';
import { syncNotifications } from '../notifications/sync-notifications';
import { addLocalBreaches } from '../sla/local-breaches';

/** A poll waits this long for its slower requests before it shows and notifies what it has. */
export const PARTIAL_RESULT_DELAY_MS = SECOND_MS;
/** Token scopes and a standalone daemon's topology change only with its configuration. */
const CONFIGURATION_MAX_AGE_MS = 5 * MINUTE_MS;

const configurationFetchTimes = new WeakMap<DaemonClient, number>();

/** If the request fails, the previous view is kept and marked as partial. */
async function refreshCluster({ server, client }: PollContext): Promise<Cluster | null> {
  const [, fetchedCluster] = await attemptAsync(() => fetchCluster(client));
  const storedCluster = getCluster(server.id);
  if (fetchedCluster || !storedCluster?.isClustered) return fetchedCluster ?? storedCluster;
  return { ...storedCluster, isPartialView: true };
}

/** Returns the paired node's jobs, and stores its cluster and access. Rejects if `/jobs` fails. */
async function fetchServerState(context: PollContext): Promise<Job[]> {
  const { server, client, startedAt } = context;
  const storedCluster = getCluster(server.id);
  const { access: storedAccess, failureCount } = getConnection(server.id);
  const configurationAgeMs = Math.abs(startedAt - (configurationFetchTimes.get(client) ?? 0));
  const isConfigurationDue = failureCount > 0 || configurationAgeMs > CONFIGURATION_MAX_AGE_MS;
  const isStandalone = storedCluster?.isClustered === false;

  const [jobs, cluster, access] = await Promise.all([
    fetchJobs(client),
    isStandalone && !isConfigurationDue ? storedCluster : refreshCluster(context),
    isConfigurationDue ? fetchAccess(client).catch(() => null) : null,
  ]);
  if (access) configurationFetchTimes.set(client, startedAt);
  updateConnection(server.id, {
    access: access ?? storedAccess,
    clockOffsetMs: client.getClockOffsetMs(),
  });
  setCluster(server.id, cluster);
  return jobs;
}

/** A job whose run list is unread can hide a failure, so it must not read as healthy. */
function markUnscannedJobs(jobs: Job[], pendingScans: PendingScan[]): Job[] {
  if (pendingScans.length === 0) return jobs;
  const jobNames = new Set(pendingScans.map(({ job }) => job.name));
  return jobs.map((job) => (jobNames.has(job.name) ? { ...job, isUnreadable: true } : job));
}

/** Updates a server's jobs, and raises and resolves their alerts. */
export async function pollJobs(context: PollContext): Promise<void> {
  const { services, server } = context;
  const ownJobs = await fetchServerState(context);
  const jobs = await addLocalBreaches(context, mergeClusterJobs(ownJobs, getCluster(server.id)));

  function publishJobs(pendingScans: PendingScan[]): void {
    storeJobs(server.id, markHiddenFailures(server.id, markUnscannedJobs(jobs, pendingScans)));
    updateConditionAlerts(context);
  }

  const pendingScans = await scanJobList(context, ownJobs);
  const failedScans = scanRunLists(context, pendingScans);
  if (pendingScans.length > 0 && !(await waitWithTimeout(failedScans, PARTIAL_RESULT_DELAY_MS))) {
    publishJobs(pendingScans);
    await syncNotifications(services);
  }
  publishJobs(await failedScans);
}
