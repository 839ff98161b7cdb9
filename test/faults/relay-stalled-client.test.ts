import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';

import { readMetric, setUpRelay } from '../support/relay/jest-relay';
import { listCiphertexts, postAlert, runTasks } from '../support/relay/post-alerts';
import { openSocket, registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const relay = setUpRelay({ MONTHLY_ALERT_LIMIT: 'unlimited', ALERTS_PER_MINUTE: '100000' });
let device;

beforeEach(async () => {
  device = await registerDevice(relay);
});

function postLargestAlerts(count: number, instance = relay) {
  return runTasks(count, 32, () =>
    postAlert(instance, device.handle, { ciphertext: randomBytes(2850).toString('base64') }),
  );
}

async function openStalledSocket(instance = relay) {
  const socket = await openSocket(instance, device.credential, { isAcking: false });
  socket.webSocket.pause();
  return socket;
}

test('the relay buffers only 100 alerts for a client that never reads or acks', async () => {
  const stalledSocket = await openStalledSocket();
  await postLargestAlerts(500);

  stalledSocket.webSocket.resume();
  await stalledSocket.close();

  expect(stalledSocket.alerts).toHaveLength(100);
});

test('the next socket gets every alert that a stalled client was sent or owed', async () => {
  const stalledSocket = await openStalledSocket();
  const posts = await postLargestAlerts(500);
  stalledSocket.webSocket.terminate();

  const socket = await device.connect();
  await socket.waitForAlerts(500);

  expect(listCiphertexts(socket.alerts).sort()).toEqual(listCiphertexts(posts).sort());
});

test('the backlog of a stalled client stops at 2,000 alerts', async () => {
  const stalledSocket = await openStalledSocket();

  await runTasks(2100, 32, () => postAlert(relay, device.handle, { suite: 'stalled' }));
  stalledSocket.webSocket.terminate();

  const rows = await relay.queryDatabase(`SELECT FROM alerts WHERE suite = 'stalled'`);
  expect(rows).toHaveLength(2000);
});

test('a relay with a 48 MB heap accepts 57 MB of alerts for a stalled client', async () => {
  const instance = await relay.addInstance({ NODE_OPTIONS: '--max-old-space-size=48' });
  const stalledSocket = await openStalledSocket(instance);

  const posts = await postLargestAlerts(15_000, instance);
  stalledSocket.webSocket.terminate();

  expect(posts.filter(({ status }) => status !== 202)).toEqual([]);
}, 300_000);

test('a client that acks over HTTPS but never reads its socket is disconnected', async () => {
  const instance = await relay.addInstance();
  const stalledSocket = await openStalledSocket(instance);
  const countOpenSockets = () => readMetric(instance, 'nightjar_relay_open_sockets');

  // Each round sends 0.4 MB. The kernel's socket buffers take the first few MB.
  for (let round = 0; round < 100 && (await countOpenSockets()) > 0; round++) {
    await postLargestAlerts(100);
    await device.acknowledge(await device.fetchAlerts());
  }
  const openSocketCount = await countOpenSockets();
  stalledSocket.webSocket.terminate();

  expect(openSocketCount).toBe(0);
});

test('a client that never reads its backlog replies is refused until it drops them', async () => {
  await postLargestAlerts(2000);
  const options = { agent: false, headers: { authorization: `Bearer ${device.credential}` } };

  const responses = await runTasks(8, 8, async () => {
    const [response] = await once(get(`${relay.url}/v1/backlog`, options), 'response');
    return response;
  });
  for (const response of responses) response.destroy();

  expect(responses.map(({ statusCode }) => statusCode)).toContain(429);
  await waitUntil(async () => (await device.sendRequest('GET', '/v1/backlog')).status === 200);
});
