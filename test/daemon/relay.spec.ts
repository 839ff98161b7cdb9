import { test as baseTest, expect } from '@playwright/test';
import sodium from 'libsodium-wrappers';

import deviceKey from '@/dev/recorded-device-key.json';

import { requestDaemon } from '../support/daemon-request';
import { startRealDaemon } from '../support/real-daemon';
import { type RealRelay, startRelay } from '../support/real-relay';
import { registerDevice } from '../support/relay/test-device';

const JOB_NAME = 'export-invoices';

interface Fixtures {
  relay: RealRelay;
  daemon: Awaited<ReturnType<typeof startRealDaemon>>;
}

const test = baseTest.extend<Fixtures>({
  relay: async ({}, provide) => {
    const relay = await startRelay({ LOG_LEVEL: 'debug' });
    await provide(relay);
    await relay.close();
  },
  daemon: async ({ relay }, provide) => {
    const config = { push: { relay: { url: relay.alertsUrl } } };
    const daemon = await startRealDaemon({ configName: 'relay', config });
    await provide(daemon);
    await daemon.close();
  },
});

async function pairDevice({ relay, daemon }: Fixtures) {
  const device = await registerDevice(relay);
  const reply = await requestDaemon(daemon, 'POST', '/push/devices', {
    name: 'phone',
    platform: 'android',
    publicKey: deviceKey.publicKey,
    pushToken: device.handle,
  });
  return { ...device, testAlertPath: `/push/devices/${reply.device.id}/test` };
}

async function openSealedBox(ciphertext: string) {
  await sodium.ready;
  const [box, publicKey, privateKey] = [ciphertext, deviceKey.publicKey, deviceKey.privateKey].map(
    (text) => Buffer.from(text, 'base64'),
  );
  return JSON.parse(sodium.crypto_box_seal_open(box, publicKey, privateKey, 'text'));
}

const startJob = (daemon) => requestDaemon(daemon, 'POST', `/jobs/${JOB_NAME}/start`);

test("relay: a stock daemon's failure is readable on the device only", async ({
  relay,
  daemon,
}) => {
  const device = await pairDevice({ relay, daemon });
  const socket = await device.connect({ isAcking: false });

  await startJob(daemon);
  await socket.waitForAlerts(1);

  const [{ ciphertext }] = socket.alerts;
  expect(await openSealedBox(ciphertext)).toMatchObject({ name: JOB_NAME, exit_code: 3 });
  expect(relay.getLog()).not.toContain(ciphertext);
  const relayData = (await relay.dumpDatabase()) + relay.getLog();
  expect(relayData).toContain(ciphertext);
  for (const secret of [JOB_NAME, 'ledger', daemon.url, device.handle, deviceKey.publicKey]) {
    expect(relayData).not.toContain(secret);
  }
});

test("relay: a stock daemon's seventh failure of one job is held", async ({ relay, daemon }) => {
  const device = await pairDevice({ relay, daemon });

  for (let runCount = 1; runCount <= 7; runCount++) {
    await startJob(daemon);
    await expect.poll(() => relay.queryDatabase('SELECT FROM alerts')).toHaveLength(runCount);
  }

  const { alerts, quota } = await device.fetchBacklog();
  expect([alerts.length, quota.count]).toEqual([6, 6]);
});

test('relay: a stock daemon reports an exhausted quota', async ({ relay, daemon }) => {
  const { testAlertPath } = await pairDevice({ relay, daemon });
  await relay.setAlertCount(499);
  await requestDaemon(daemon, 'POST', testAlertPath);

  await expect(requestDaemon(daemon, 'POST', testAlertPath)).rejects.toThrow('quota-exhausted');
});
