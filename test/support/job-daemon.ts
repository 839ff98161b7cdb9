import { startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { getJobs } from '@/store/jobs-store';
import { getDaemonClient } from '@/sync/daemon-clients';
import { pollServer } from '@/sync/polling/poll-server';

import { addTestServer } from './test-server';
import { createTestServices } from './test-services';

/** Starts a fake daemon and saves it as a server. The caller closes `daemon`. */
export async function startPairedDaemon(options = {}) {
  const daemon = await startFakeDaemon(options);
  const services = await createTestServices({ transport: nodeTransport });
  const server = await addTestServer(services, daemon);
  await pollServer(services, server.id);

  async function pollJob(jobName: string) {
    await pollServer(services, server.id);
    return getJobs(server.id).get(jobName);
  }

  return { daemon, services, server, client: getDaemonClient(services, server), pollJob };
}
