import { setUpRelay } from '../support/relay/jest-relay';
import { listCiphertexts, postAlert, postAlerts, runTasks } from '../support/relay/post-alerts';
import { HANDLE_ID, registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const NOW = Date.parse('2041-03-10T12:00:00Z');

const relay = setUpRelay();
let device;

beforeEach(async () => {
  await relay.setTime(NOW);
  device = await registerDevice(relay);
});

describe('over the socket', () => {
  test('sends the quota on connect', async () => {
    const socket = await device.connect();

    expect(socket.messages).toEqual([
      { type: 'quota', quota: { month: '2041-03', count: 0, limit: 500, proStatus: 'none' } },
    ]);
  });

  test('delivers an alert with its handle id, suite and acceptance time', async () => {
    const socket = await device.connect();

    const { ciphertext } = await postAlert(relay, device.handle, { suite: 'xwing' });
    await socket.waitForAlerts(1);

    expect(socket.alerts).toEqual([
      { id: expect.any(String), handleId: HANDLE_ID, suite: 'xwing', ciphertext, acceptedAt: NOW },
    ]);
  });

  test('deletes the ciphertext on the acknowledgement', async () => {
    const socket = await device.connect({ isAcking: false });
    const { ciphertext } = await postAlert(relay, device.handle);
    await socket.waitForAlerts(1);
    expect(await relay.dumpDatabase()).toContain(ciphertext);

    socket.sendMessage({ type: 'ack', ids: [socket.alerts[0].id] });

    await waitUntil(async () => (await device.fetchAlerts()).length === 0);
    expect(await relay.dumpDatabase()).not.toContain(ciphertext);
  });

  test('delivers an unacknowledged alert again on the next socket', async () => {
    const firstSocket = await device.connect({ isAcking: false });
    await postAlert(relay, device.handle);
    await firstSocket.waitForAlerts(1);
    await firstSocket.close();

    const secondSocket = await device.connect();

    expect(secondSocket.alerts).toEqual(firstSocket.alerts);
  });

  test('delivers a long backlog in order, before the alerts posted meanwhile', async () => {
    const backlog = await postAlerts(relay, device.handle, 250);

    const socket = await device.connect();
    const later = await postAlerts(relay, device.handle, 30);
    await socket.waitForAlerts(280);

    expect(listCiphertexts(socket.alerts)).toEqual(listCiphertexts([...backlog, ...later]));
  });

  test('delivers each of many concurrent alerts once', async () => {
    const socket = await device.connect();

    const posts = await runTasks(400, 40, () => postAlert(relay, device.handle));
    await waitUntil(async () => (await device.fetchAlerts()).length === 0);

    expect(listCiphertexts(socket.alerts).sort()).toEqual(listCiphertexts(posts).sort());
  });

  test('continues after an HTTPS acknowledgement frees a full window', async () => {
    await postAlerts(relay, device.handle, 105);
    const socket = await device.connect({ isAcking: false });
    expect(socket.alerts).toHaveLength(100);

    await device.acknowledge(socket.alerts);
    await socket.waitForAlerts(105);

    expect(socket.alerts).toHaveLength(105);
  });

  test('answers a ping message with a pong message', async () => {
    const socket = await device.connect();

    socket.sendMessage({ type: 'ping' });
    await waitUntil(() => socket.messages.length === 2);

    expect(socket.messages[1]).toEqual({ type: 'pong' });
  });

  test("closes a device's older socket and delivers on the newer", async () => {
    const olderSocket = await device.connect();
    const newerSocket = await device.connect();

    expect(await olderSocket.waitForClose()).toBe(4000);
    await postAlert(relay, device.handle);
    await newerSocket.waitForAlerts(1);
    expect(olderSocket.alerts).toEqual([]);
  });
});

describe('over HTTPS', () => {
  test('returns the whole backlog in order, with the quota', async () => {
    const posts = await postAlerts(relay, device.handle, 150);

    const { alerts, quota } = await device.fetchBacklog();

    expect(listCiphertexts(alerts)).toEqual(listCiphertexts(posts));
    expect(quota.count).toBe(150);
  });

  test('deletes only the acknowledged alerts', async () => {
    await postAlerts(relay, device.handle, 3);
    const [first, second, third] = await device.fetchAlerts();

    const response = await device.acknowledge([first, third]);

    expect(response.status).toBe(204);
    expect(await device.fetchAlerts()).toEqual([second]);
  });

  test('accepts a repeated acknowledgement', async () => {
    await postAlert(relay, device.handle);
    const alerts = await device.fetchAlerts();
    await device.acknowledge(alerts);

    expect((await device.acknowledge(alerts)).status).toBe(204);
  });

  test('forbids caching of a backlog', async () => {
    const { headers } = await device.sendRequest('GET', '/v1/backlog');

    expect(headers.get('cache-control')).toBe('no-store');
  });
});
