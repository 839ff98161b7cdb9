import { uniq } from 'es-toolkit';

import { setUpRelay } from '../support/relay/jest-relay';
import { createHexId, listCiphertexts, postAlert, runTasks } from '../support/relay/post-alerts';
import { startPostLoad } from '../support/relay/post-load';
import { openSocket, registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const relay = setUpRelay();
let instances;
let device;

beforeAll(async () => {
  instances = [relay, await relay.addInstance()];
});

beforeEach(async () => {
  device = await registerDevice(relay);
});

test('an alert posted to one instance reaches a socket on the other', async () => {
  const socket = await openSocket(instances[1], device.credential);

  const { ciphertext } = await postAlert(instances[0], device.handle);
  await socket.waitForAlerts(1);

  expect(listCiphertexts(socket.alerts)).toEqual([ciphertext]);
});

test('an instance closes the socket of a device that moved to the other', async () => {
  const abandonedSocket = await openSocket(instances[0], device.credential);

  await openSocket(instances[1], device.credential);

  expect(await abandonedSocket.waitForClose()).toBe(4000);
});

test('a socket gets the alerts of both instances once each and in order', async () => {
  const socket = await device.connect();

  await startPostLoad(instances, device.handle).finished;
  await waitUntil(async () => (await device.fetchAlerts()).length === 0);

  const ids = socket.alerts.map(({ id }) => id);
  expect(ids).toHaveLength(500);
  expect(ids).toEqual(uniq(ids).sort());
});

test('a device that moves under load gets exactly the 500 accepted alerts', async () => {
  const load = startPostLoad(instances, device.handle);
  const sockets = [];

  while (load.accepted.length < 500 && sockets.length < 1000) {
    sockets.push(await openSocket(instances[sockets.length % 2], device.credential));
  }
  await load.finished;
  await waitUntil(async () => (await device.fetchAlerts()).length === 0);

  const received = uniq(sockets.flatMap(({ alerts }) => listCiphertexts(alerts)));
  expect(sockets.length).toBeGreaterThan(1);
  expect(load.accepted).toHaveLength(500);
  expect(received.sort()).toEqual(load.accepted.sort());
});

test('the instances share a flap budget', async () => {
  const flapId = createHexId();

  await runTasks(20, 4, (index) => postAlert(instances[index % 2], device.handle, { flapId }));

  expect((await device.fetchQuota()).count).toBe(6);
});

test('batches for the same devices in opposite orders do not deadlock', async () => {
  const devices = await runTasks(20, 4, () => registerDevice(relay));
  const postInOrder = (instance, orderedDevices) =>
    runTasks(400, 20, (index) => postAlert(instance, orderedDevices[index % 20].handle));

  await Promise.all([
    postInOrder(instances[0], devices),
    postInOrder(instances[1], [...devices].reverse()),
  ]);

  for (const { fetchQuota } of devices) expect((await fetchQuota()).count).toBe(40);
  for (const { getLog } of instances) expect(getLog()).not.toContain('deadlock');
});
