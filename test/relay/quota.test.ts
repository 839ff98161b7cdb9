import { countBy, range } from 'es-toolkit';

import { MINUTE_MS } from '@/relay/src/time';

import { setUpRelay } from '../support/relay/jest-relay';
import {
  createHexId,
  listCiphertexts,
  postAlert,
  postAlerts,
  runTasks,
} from '../support/relay/post-alerts';
import { registerDevice } from '../support/relay/test-device';

const NOW = Date.parse('2041-03-10T00:00:00Z');
const flapId = createHexId();

const relay = setUpRelay();
let device;

beforeEach(async () => {
  await relay.setTime(NOW);
  device = await registerDevice(relay);
});

describe('monthly limit', () => {
  test('accepts exactly 500 of 600 concurrent posts', async () => {
    const posts = await runTasks(600, 64, () => postAlert(relay, device.handle));

    expect(countBy(posts, ({ status, body }) => `${status} ${body.outcome ?? body.error}`)).toEqual(
      { '202 counted': 500, '429 quota-exhausted': 100 },
    );
    expect(await device.fetchAlerts()).toHaveLength(500);
  });

  test("a device's handles share its quota", async () => {
    const { handles } = await device.register({ handleIds: ['first', 'second'] });
    await relay.setAlertCount(499);

    const posts = await Promise.all(handles.map(({ handle }) => postAlert(relay, handle)));

    expect(posts.map(({ status }) => status).sort()).toEqual([202, 429]);
  });

  test('the last alert tells the device that its quota is exhausted', async () => {
    await relay.setAlertCount(499);
    const socket = await device.connect();

    await postAlert(relay, device.handle);
    await socket.waitForAlerts(1);

    expect(socket.quota).toMatchObject({ count: 500, limit: 500 });
  });

  test("applies the operator's limit", async () => {
    const instance = await relay.addInstance({ MONTHLY_ALERT_LIMIT: '2' });
    await instance.setTime(NOW);

    const posts = await postAlerts(instance, device.handle, 3);
    await instance.stop();

    expect(posts.map(({ status }) => status)).toEqual([202, 202, 429]);
  });

  test('delivers every copy of a repeated collapseId and counts one', async () => {
    await runTasks(3, 3, () => postAlert(relay, device.handle, { collapseId: flapId }));

    const { alerts, quota } = await device.fetchBacklog();

    expect([alerts.length, quota.count]).toEqual([3, 1]);
  });
});

describe('flapping', () => {
  test('delivers the held alerts together after 5 minutes, uncounted', async () => {
    const socket = await device.connect();
    const posts = await postAlerts(relay, device.handle, 9, { flapId });

    await relay.setTime(NOW + 5 * MINUTE_MS);
    await socket.waitForAlerts(9);

    const { alerts, quota } = socket.messages.at(-1);
    expect(listCiphertexts(alerts)).toEqual(listCiphertexts(posts.slice(6)));
    expect(quota.count).toBe(6);
  });

  test('releases alerts that were held before the socket opened', async () => {
    await postAlerts(relay, device.handle, 7, { flapId });
    const socket = await device.connect();
    expect(socket.alerts).toHaveLength(6);

    await relay.setTime(NOW + 5 * MINUTE_MS);
    await socket.waitForAlerts(7);

    expect(socket.alerts).toHaveLength(7);
  });

  test.each([
    ["another job's alert", {}],
    ['a gate', { event: true, flapId: undefined }],
  ])('%s overtakes held alerts', async (_, overrides) => {
    const socket = await device.connect();
    await postAlerts(relay, device.handle, 9, { flapId });

    const { ciphertext } = await postAlert(relay, device.handle, overrides);
    await socket.waitForAlerts(7);

    expect(listCiphertexts(socket.alerts.slice(6))).toEqual([ciphertext]);
  });

  // The counts are the budget plus the 47 refills that fall within the day.
  test.each([
    ['with a flapId', 53, flapId],
    ['without a flapId', 107, undefined],
  ])(
    'a job that fails every minute for a day %s counts %i, and no alert waits over 5 minutes',
    async (_, expectedCount, jobFlapId) => {
      const socket = await device.connect();
      const posts = [];

      for (const minute of range(1445)) {
        await relay.setTime(NOW + minute * MINUTE_MS);
        if (minute < 1440) posts.push(await postAlert(relay, device.handle, { flapId: jobFlapId }));
        if (minute >= 5) await socket.waitForCiphertext(posts[minute - 5].ciphertext);
      }

      expect(socket.alerts).toHaveLength(1440);
      expect(socket.quota.count).toBe(expectedCount);
    },
    180_000,
  );
});
