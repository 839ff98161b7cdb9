import { countBy } from 'es-toolkit';

import { signAppStoreProof, TEST_PURCHASE_SETTINGS } from '@/dev/purchases/test-proofs';
import { digestSecret } from '@/relay/src/secrets';
import { DAY_MS } from '@/relay/src/time';

import { setUpRelay } from '../support/relay/jest-relay';
import { createHexId, postAlert, postAlerts, runTasks } from '../support/relay/post-alerts';
import { registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const relay = setUpRelay(TEST_PURCHASE_SETTINGS);
let now = Date.now();
let originalTransactionId: string;
let proof;

function advanceTime(durationMs: number) {
  now += durationMs;
  return relay.setTime(now);
}

/** Signs another record of the current test's purchase. */
function signRecord(overrides = {}) {
  const dates = { purchaseDate: now, signedDate: now };
  return signAppStoreProof({ originalTransactionId, ...dates, ...overrides });
}

const registerDevices = (count: number) =>
  runTasks(count, 1, () => registerDevice(relay, { proof }));

const claimOnNewDevice = async () =>
  (await registerDevice(relay, { proof })).initialQuota.proStatus;

beforeEach(async () => {
  await advanceTime(0);
  originalTransactionId = createHexId();
  proof = signRecord();
});

describe('quota', () => {
  test('buying Pro lets alert 501 through', async () => {
    const device = await registerDevice(relay);
    await runTasks(500, 32, () => postAlert(relay, device.handle));
    expect((await postAlert(relay, device.handle)).status).toBe(429);

    await device.register({ proof });

    expect((await postAlert(relay, device.handle)).status).toBe(202);
    expect(await device.fetchQuota()).toMatchObject({ count: 501, limit: null });
  });

  test('alerts received under Pro do not count after a lapse', async () => {
    const device = await registerDevice(relay, { proof });
    await postAlerts(relay, device.handle, 3);

    const { quota } = await device.register({ proof: null });

    expect(quota).toMatchObject({ proStatus: 'none', count: 0, limit: 500 });
  });

  test('a registration without the proof field keeps Pro', async () => {
    const device = await registerDevice(relay, { proof });

    expect((await device.register()).quota.proStatus).toBe('active');
  });

  test('an open socket learns that the subscription expired', async () => {
    const device = await registerDevice(relay, { proof: signRecord({ expiresDate: now + 1000 }) });
    const socket = await device.connect();

    await advanceTime(1000);
    await waitUntil(() => socket.quota.proStatus !== 'active');

    expect(socket.quota).toMatchObject({ proStatus: 'expired', limit: 500 });
  });
});

describe('slots', () => {
  test('the sixth device gets the device limit and stays on the base quota', async () => {
    const sixthDevice = (await registerDevices(6))[5];

    expect((await postAlert(relay, sixthDevice.handle)).status).toBe(202);
    expect(await sixthDevice.fetchQuota()).toMatchObject({ proStatus: 'device-limit', limit: 500 });
  });

  test('exactly 5 of 30 concurrent claims on two instances succeed', async () => {
    const instances = [relay, await relay.addInstance()];
    await instances[1].setTime(now);

    const devices = await runTasks(30, 30, (index) =>
      registerDevice(instances[index % 2], { proof }),
    );
    await instances[1].stop();

    const statusCounts = countBy(devices, ({ initialQuota }) => initialQuota.proStatus);
    expect(statusCounts).toEqual({ active: 5, 'device-limit': 25 });
  });

  test('a device that restores its purchase keeps its own slot', async () => {
    const [device] = await registerDevices(5);

    const { quota } = await device.register({ proof: signRecord({ signedDate: now + 1 }) });

    expect(quota.proStatus).toBe('active');
  });

  test('a device that gives Pro up frees its slot', async () => {
    const [device] = await registerDevices(5);

    await device.register({ proof: null });

    expect(await claimOnNewDevice()).toBe('active');
  });

  test('a slot lapses after 60 silent days', async () => {
    const [silentDevice, ...activeDevices] = await registerDevices(5);
    await advanceTime(60 * DAY_MS - 1);
    for (const device of activeDevices) await device.fetchBacklog();
    expect(await claimOnNewDevice()).toBe('device-limit');

    await advanceTime(1);

    expect(await claimOnNewDevice()).toBe('active');
    expect((await silentDevice.register({ proof })).quota.proStatus).toBe('device-limit');
  });

  test('a device with an open socket is not silent', async () => {
    const [connectedDevice, silentDevice] = await registerDevices(2);
    await connectedDevice.connect();

    await advanceTime(61 * DAY_MS);
    await waitUntil(async () => {
      const handles = await relay.queryDatabase('SELECT digest FROM handles');
      return !handles.some(({ digest }) => digest === digestSecret(silentDevice.handle));
    });

    expect((await connectedDevice.fetchQuota()).proStatus).toBe('active');
  });
});

describe('later records of a purchase', () => {
  const signRefund = () => signRecord({ signedDate: now + 1, revocationDate: now });

  test('a renewal on one device extends Pro on the others', async () => {
    proof = signRecord({ expiresDate: now + DAY_MS });
    const [renewingDevice, otherDevice] = await registerDevices(2);
    await advanceTime(DAY_MS);

    await renewingDevice.register({ proof: signRecord({ expiresDate: now + DAY_MS }) });

    expect((await otherDevice.fetchQuota()).proStatus).toBe('active');
  });

  test('a refund seen by one device ends Pro on the others', async () => {
    const [refundedDevice, otherDevice] = await registerDevices(2);
    const socket = await otherDevice.connect();

    await refundedDevice.register({ proof: signRefund() });
    await waitUntil(() => socket.quota.proStatus !== 'active');

    expect(socket.quota).toMatchObject({ proStatus: 'rejected', limit: 500 });
  });

  test('a proof from before a refund is rejected', async () => {
    await registerDevice(relay, { proof: signRefund() });

    expect(await claimOnNewDevice()).toBe('rejected');
  });

  test('a reversed refund grants Pro again', async () => {
    await registerDevice(relay, { proof: signRefund() });
    proof = signRecord({ signedDate: now + 2 });

    expect(await claimOnNewDevice()).toBe('active');
  });
});
