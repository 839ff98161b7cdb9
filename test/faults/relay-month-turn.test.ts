import { countBy } from 'es-toolkit';

import { setUpRelay } from '../support/relay/jest-relay';
import { listCiphertexts, postAlert } from '../support/relay/post-alerts';
import { startPostLoad } from '../support/relay/post-load';
import { registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const NEW_YEAR = Date.parse('2041-01-01T00:00:00Z');

// The relay's own time zone enters the new year 14 hours before UTC does.
const relay = setUpRelay({ TZ: 'Pacific/Kiritimati' });
let device;

beforeEach(async () => {
  await relay.setTime(NEW_YEAR - 1);
  device = await registerDevice(relay);
});

test('an exhausted device is accepted again from 00:00 UTC', async () => {
  await relay.setAlertCount(500);
  expect((await postAlert(relay, device.handle)).status).toBe(429);

  await relay.setTime(NEW_YEAR);

  expect((await postAlert(relay, device.handle)).status).toBe(202);
});

test("an idle socket gets the new month's quota", async () => {
  await relay.setAlertCount(500);
  const socket = await device.connect();

  await relay.setTime(NEW_YEAR);
  await waitUntil(() => socket.quota.month !== '2040-12');

  expect(socket.quota).toMatchObject({ month: '2041-01', count: 0 });
});

test('a turn under load loses no alert and gives the new month exactly 500', async () => {
  const load = startPostLoad([relay], device.handle);

  await load.waitForMore(100);
  await relay.setTime(NEW_YEAR);
  await load.finished;

  const alerts = await device.fetchAlerts();
  expect(listCiphertexts(alerts).sort()).toEqual(load.accepted.sort());
  expect(countBy(alerts, ({ acceptedAt }) => acceptedAt)[NEW_YEAR]).toBe(500);
});

test('instances whose clocks disagree about the month share one exact quota', async () => {
  const fastInstance = await relay.addInstance();
  await fastInstance.setTime(NEW_YEAR);
  await postAlert(fastInstance, device.handle);

  const load = startPostLoad([relay, fastInstance], device.handle);
  await load.finished;

  expect(load.accepted).toHaveLength(499);
});
