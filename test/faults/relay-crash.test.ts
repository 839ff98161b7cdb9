import { difference, uniq } from 'es-toolkit';

import { MINUTE_MS } from '@/relay/src/time';

import { setUpRelay } from '../support/relay/jest-relay';
import { createHexId, listCiphertexts, postAlert, postAlerts } from '../support/relay/post-alerts';
import { startPostLoad } from '../support/relay/post-load';
import { registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const relay = setUpRelay();

async function killAndRestart() {
  await relay.stop('SIGKILL');
  await relay.start();
}

test('kill -9 under load loses no accepted alert and keeps the quota exact', async () => {
  const device = await registerDevice(relay);
  const sockets = [await device.connect()];
  const load = startPostLoad([relay], device.handle);

  // The device is connected during the first crash and away during the others.
  for (let crashCount = 0; crashCount < 3; crashCount++) {
    await load.waitForMore(50);
    await killAndRestart();
  }
  sockets.push(await device.connect());
  await load.finished;
  await waitUntil(async () => (await device.fetchAlerts()).length === 0);

  const received = uniq(sockets.flatMap(({ alerts }) => listCiphertexts(alerts)));
  expect(difference(load.accepted, received)).toEqual([]);
  expect(received).toHaveLength(500);
  expect((await device.fetchQuota()).count).toBe(500);
});

test('a flap budget stays empty across a crash', async () => {
  const { handle } = await registerDevice(relay);
  const flapId = createHexId();
  await postAlerts(relay, handle, 6, { flapId });

  await killAndRestart();

  expect((await postAlert(relay, handle, { flapId })).body.outcome).toBe('held');
});

test('alerts that were held at a crash are released afterwards', async () => {
  const device = await registerDevice(relay);
  const posts = await postAlerts(relay, device.handle, 8, { flapId: createHexId() });

  await killAndRestart();
  await relay.setTime(Date.now() + 5 * MINUTE_MS);

  expect(listCiphertexts(await device.fetchAlerts())).toEqual(listCiphertexts(posts));
});
