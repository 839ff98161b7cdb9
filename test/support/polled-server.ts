import { getAlerts } from '@/store/alerts-store';
import { getJobs } from '@/store/jobs-store';
import { getServerState } from '@/store/server-state';
import { pollServer } from '@/sync/polling/poll-server';
import { getHealth } from '@/utils/health';

import { addTestServer } from './test-server';

/** Saves a server for a fake or real daemon, and reads what its polls have stored. */
export async function addPolledServer(services, daemon: { url: string; token: string }) {
  const server = await addTestServer(services, daemon);
  return {
    server,
    pollDaemon: () => pollServer(services, server.id),
    getHealth: () => getHealth(getServerState(server), Date.now()),
    getJobStatus: (jobName: string) => getJobs(server.id).get(jobName)?.status,
    listAlerts: () =>
      getAlerts(server.id).sort((first, second) => first.occurredAt - second.occurredAt),
  };
}
