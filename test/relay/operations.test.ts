import { once } from 'node:events';
import { connect } from 'node:net';

import { readMetric, setUpRelay } from '../support/relay/jest-relay';
import { listCiphertexts, postAlert, requestJson } from '../support/relay/post-alerts';
import { lockDevices } from '../support/relay/test-database';
import { registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const relay = setUpRelay();

test('reports its health', async () => {
  const { status, body } = await requestJson(`${relay.url}/healthz`);

  expect([status, body]).toEqual([200, { status: 'ok', service: 'nightjar-relay' }]);
});

test('counts an alert from acceptance to acknowledgement', async () => {
  const instance = await relay.addInstance();
  const device = await registerDevice(instance);
  await device.connect();

  await postAlert(instance, device.handle);
  await waitUntil(() => readMetric(instance, 'nightjar_relay_alerts_acknowledged_total'));

  for (const series of [
    'alerts_accepted_total{outcome="counted"}',
    'alerts_delivered_total',
    'open_sockets',
  ]) {
    expect(await readMetric(instance, `nightjar_relay_${series}`)).toBe(1);
  }
});

test('METRICS_TOKEN protects the metrics', async () => {
  const { url } = await relay.addInstance({ METRICS_TOKEN: 'scraper' });
  const fetchStatus = async (token) =>
    (await fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${token}` } })).status;

  expect([await fetchStatus('other'), await fetchStatus('scraper')]).toEqual([401, 200]);
});

test('neither answers nor delivers a post before its commit', async () => {
  const device = await registerDevice(relay);
  const socket = await device.connect();
  const lock = await lockDevices(relay.databaseUrl);

  const post = postAlert(relay, device.handle);
  await lock.waitForBlockedQuery();
  const resultWhileBlocked = await Promise.race([post, 'pending']);
  const alertsWhileBlocked = [...socket.alerts];
  await lock.release();

  expect([resultWhileBlocked, alertsWhileBlocked]).toEqual(['pending', []]);
  expect((await post).status).toBe(202);
});

test.each([
  ['SIGTERM', ['SIGTERM']],
  ['SIGINT, which npm sends a second time', ['SIGINT', 'SIGINT']],
])('on %s, closes the sockets, commits the post in flight and exits with 0', async (_, signals) => {
  const device = await registerDevice(relay);
  const socket = await device.connect();
  const lock = await lockDevices(relay.databaseUrl);
  const post = postAlert(relay, device.handle);
  await lock.waitForBlockedQuery();

  let exitCode;
  for (const signal of signals) {
    exitCode = relay.stop(signal as NodeJS.Signals);
    expect(await socket.waitForClose()).toBe(1001);
  }
  await lock.release();

  expect([(await post).status, await exitCode]).toEqual([202, 0]);
  await relay.start();
  expect(listCiphertexts(await device.fetchAlerts())).toEqual([(await post).ciphertext]);
});

test('a connection with an unfinished request does not prevent a clean exit', async () => {
  const instance = await relay.addInstance();
  const socket = connect(Number(new URL(instance.url).port), '127.0.0.1');
  socket.write('GET /healthz HTTP/1.1\r\nHost: relay\r\n\r\nPOST /v1/alerts HTTP/1.1\r\n');
  await once(socket, 'data');

  expect(await instance.stop()).toBe(0);
});
