import { type FakeDaemon, startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { getAlerts } from '@/store/alerts-store';
import { getServerState } from '@/store/server-state';
import { pollServer } from '@/sync/polling/poll-server';
import { getHealth } from '@/utils/health';

import { addTestServer } from '../../support/test-server';
import { createTestServices } from '../../support/test-services';

const openDaemons: FakeDaemon[] = [];

afterEach(() => Promise.all(openDaemons.splice(0).map((daemon) => daemon.close())));

/** Pairs with a fake daemon that has the gated workflow `deploy` and the one-task workflow `etl`. */
export async function pairWithFakeDaemon() {
  const daemon = await startFakeDaemon({ jobs: [] });
  openDaemons.push(daemon);
  daemon.addWorkflow({ name: 'etl', tasks: [{ id: 'load', durationMs: Infinity }] });
  const transport = { ...nodeTransport };
  const services = await createTestServices({ transport });
  const server = await addTestServer(services, daemon);

  function finishEtlRun(exitCode: number, runKey = daemon.triggerWorkflow('etl')) {
    daemon.finishTask({ workflowName: 'etl', runKey, taskKey: 'load' }, exitCode);
    return runKey;
  }

  /** `handlePost` receives a function that sends the request, and replaces the transport for it. */
  function interceptPosts(handlePost) {
    transport.sendRequest = (request) => {
      const sendRequest = () => nodeTransport.sendRequest(request);
      return request.method === 'POST' ? handlePost(sendRequest) : sendRequest();
    };
  }

  return {
    daemon,
    services,
    server,
    finishEtlRun,
    interceptPosts,
    runPoll: () => pollServer(services, server.id),
    listAlerts: () =>
      getAlerts(server.id).sort((first, second) => first.occurredAt - second.occurredAt),
    getServerHealth: () => getHealth(getServerState(server), Date.now()),
  };
}
