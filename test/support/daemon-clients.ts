import { type FakeDaemon, type FakeDaemonOptions, startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { createDaemonClient } from '@/services/daemon/client-factory';
import { demoTransport } from '@/services/demo/demo-transport';

function createClient(transport, baseUrl: string, token: string) {
  const endpoint = { baseUrl, transport: 'lan' as const, certFingerprint: null, headers: {} };
  return createDaemonClient({
    transport,
    loadToken: async () => token,
    loadEndpoints: async () => [endpoint, null],
    getNetworkEpoch: () => 0,
    isNetworkConnected: async () => true,
  });
}

export function createDemoClient(baseUrl: string) {
  return createClient(demoTransport, baseUrl, '');
}

export function createLoopbackClient({ url, token }: { url: string; token: string }) {
  return createClient(nodeTransport, url, token);
}

/** For Jest: returns a function that starts fake daemons, which are closed after each test. */
export function setUpFakeDaemons() {
  const daemons: FakeDaemon[] = [];
  afterEach(() => Promise.all(daemons.splice(0).map((daemon) => daemon.close())));

  return async (options?: FakeDaemonOptions) => {
    const daemon = await startFakeDaemon(options);
    daemons.push(daemon);
    return { daemon, client: createLoopbackClient(daemon) };
  };
}
