import { once } from 'node:events';

import { WebSocket } from 'ws';

import { startProxy } from '@/dev/proxy/proxy-server';

import { startStubServer, stopStubServers } from '../../support/stub-server';
import { waitUntil } from '../../support/wait-until';

const allowedOrigin = 'http://localhost:8081';
let proxy;

beforeEach(async () => {
  proxy = await startProxy({ port: 0, allowedOrigin });
});

afterEach(async () => {
  await proxy.close();
  await stopStubServers();
});

async function requestThroughTunnel(url) {
  const tunnel = new WebSocket(proxy.url, { origin: allowedOrigin });
  const events = [];
  tunnel.on('message', (data) => events.push(JSON.parse(String(data))[1]));
  await once(tunnel, 'open');
  const request = { url, method: 'GET', headers: {}, pinnedFingerprint: null };
  tunnel.send(JSON.stringify([1, { type: 'request', request }]));
  return { tunnel, events };
}

test.each([['http://localhost:9999'], [undefined]])('refuses the origin %s', async (origin) => {
  await expect(once(new WebSocket(proxy.url, { origin }), 'open')).rejects.toThrow('401');
});

test('relays a response, and sends no Origin header upstream', async () => {
  const stub = await startStubServer();

  const { events } = await requestThroughTunnel(`${stub.url}/jobs`);
  await waitUntil(() => events.length === 3);

  expect(events).toMatchObject([{ status: 401 }, { type: 'text' }, { type: 'end' }]);
  expect(stub.requests[0].headers).not.toHaveProperty('origin');
});

test('closes an upstream stream when the page goes away', async () => {
  const onClose = jest.fn();
  const stub = await startStubServer({
    handleRequest: (_, response) => response.on('close', onClose).write('data: 1\n\n'),
  });
  const { tunnel, events } = await requestThroughTunnel(`${stub.url}/logs`);
  await waitUntil(() => events.length === 2);

  tunnel.terminate();
  await waitUntil(() => onClose.mock.calls.length > 0);

  expect(onClose).toHaveBeenCalledTimes(1);
});
