import { range } from 'es-toolkit';

import { DAY_MS, HOUR_MS } from '@/relay/src/time';

import { readMetric, setUpRelay } from '../support/relay/jest-relay';
import {
  createHexId,
  listCiphertexts,
  postAlert,
  postAlerts,
  requestJson,
  runTasks,
} from '../support/relay/post-alerts';
import { createCredential, registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const listStatuses = (responses) => responses.map(({ status }) => status);

describe('per device', () => {
  const relay = setUpRelay({ BACKLOG_MAX_COUNT: '10', ALERTS_PER_MINUTE: '30' });
  let device;

  beforeEach(async () => {
    device = await registerDevice(relay);
  });

  test('a full backlog keeps the newest alerts', async () => {
    const posts = await postAlerts(relay, device.handle, 13);

    expect(listCiphertexts(await device.fetchAlerts())).toEqual(listCiphertexts(posts.slice(3)));
  });

  test('a full backlog keeps an older gate', async () => {
    const gate = await postAlert(relay, device.handle, { event: true });
    await postAlerts(relay, device.handle, 13);

    expect(listCiphertexts(await device.fetchAlerts())).toContain(gate.ciphertext);
  });

  test("a flapping job does not evict another job's older alert", async () => {
    const otherAlert = await postAlert(relay, device.handle);
    await postAlerts(relay, device.handle, 20, { flapId: createHexId() });

    expect(listCiphertexts(await device.fetchAlerts())).toContain(otherAlert.ciphertext);
  });

  test('acknowledged alerts leave room in the backlog', async () => {
    await postAlerts(relay, device.handle, 9);
    await device.acknowledge(await device.fetchAlerts());

    await postAlerts(relay, device.handle, 10);

    expect(await device.fetchAlerts()).toHaveLength(10);
  });

  test('a handle past its rate gets 429 with Retry-After', async () => {
    const posts = await postAlerts(relay, device.handle, 31);

    expect(listStatuses(posts.slice(-2))).toEqual([202, 429]);
    expect(Number(posts[30].headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test("a gate is accepted while the handle's job alerts are rate-limited", async () => {
    await postAlerts(relay, device.handle, 31);

    expect((await postAlert(relay, device.handle, { event: true })).status).toBe(202);
  });

  test('refused posts from an address do not affect its other handles', async () => {
    await postAlerts(relay, 'revoked-handle', 40);

    expect((await postAlert(relay, device.handle)).status).toBe(202);
  });

  test.each([
    ['an invalid message', 1008, ['{"type":"subscribe"}']],
    ['a message over 64 KiB', 1009, ['x'.repeat(65_537)]],
    ['too many pings', 1008, range(500).map(() => '{"type":"ping"}')],
  ])('a socket that sends %s is closed with %i', async (_, expectedCode, messages) => {
    const socket = await device.connect();

    for (const message of messages) socket.webSocket.send(message);

    expect(await socket.waitForClose()).toBe(expectedCode);
  });

  test('alerts older than 7 days are deleted', async () => {
    const now = Date.now();
    await postAlert(relay, device.handle);
    await relay.setTime(now + DAY_MS);
    const newerAlert = await postAlert(relay, device.handle);

    await relay.setTime(now + 7 * DAY_MS + HOUR_MS);
    await waitUntil(() => readMetric(relay, 'nightjar_relay_alerts_evicted_total{limit="age"}'));

    expect(listCiphertexts(await device.fetchAlerts())).toEqual([newerAlert.ciphertext]);
  });
});

describe('per address', () => {
  const relay = setUpRelay({
    NEW_DEVICES_PER_HOUR: '2',
    DEVICE_REQUESTS_PER_MINUTE: '5',
    TRUSTED_PROXIES: '127.0.0.1',
  });

  /** The address is only a header's value. The request goes to the relay on loopback. */
  function registerFrom(address, credential = createCredential(), relayUrl = relay.url) {
    const headers = { authorization: `Bearer ${credential}`, 'x-forwarded-for': address };
    return requestJson(`${relayUrl}/v1/device`, 'PUT', { handleIds: [] }, headers);
  }

  test('limits new devices for each address separately', async () => {
    const addresses = ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'];

    const responses = await runTasks(4, 1, (index) => registerFrom(addresses[index]));

    expect(listStatuses(responses)).toEqual([200, 200, 429, 200]);
  });

  test('a known device is limited only by the request rate', async () => {
    const credential = createCredential();

    const responses = await runTasks(6, 1, () => registerFrom('192.0.2.3', credential));

    expect(listStatuses(responses)).toEqual([200, 200, 200, 200, 200, 429]);
  });

  test('ignores X-Forwarded-For unless the peer is a trusted proxy', async () => {
    const { url } = await relay.addInstance({ TRUSTED_PROXIES: '' });

    const responses = await runTasks(3, 1, (index) =>
      registerFrom(`192.0.2.${index}`, createCredential(), url),
    );

    expect(listStatuses(responses)).toEqual([200, 200, 429]);
  });
});
