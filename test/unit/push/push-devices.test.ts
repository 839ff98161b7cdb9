import recordedKey from '@/dev/recorded-device-key.json';
import {
  deletePushDevice,
  fetchPushDevices,
  registerPushDevice,
  requestTestAlert,
} from '@/services/daemon/push-devices';
import { createRecordedClient } from '@/test/support/recordings';

const REVOKED_DEVICE_ID = '742c01f55a34a3f2';
const { publicKey, fingerprint, pushToken: handle } = recordedKey;
const DEVICE = {
  id: 'dad4c0effa9a403d',
  publicKey,
  fingerprint,
  suite: 'x25519',
  handleSuffix: 'e-0001',
};
const REQUEST = { name: 'test-phone', platform: 'ios', publicKey, suite: 'x25519', handle };

test('lists the devices of a release that reports no suite', async () => {
  expect(await fetchPushDevices(createRecordedClient('push-devices'))).toContainEqual(DEVICE);
  expect(await fetchPushDevices(createRecordedClient('push-devices-empty'))).toEqual([]);
});

test.each(['push-pair-201', 'push-pair-200-again'])('reads the device from %s', async (name) => {
  expect(await registerPushDevice(createRecordedClient(name), REQUEST)).toEqual(DEVICE);
});

test.each([
  ['push-pair-400-key', 400],
  ['push-pair-400-no-token', 400],
  ['push-pair-403-approve', 403],
  ['push-pair-403-view', 403],
  ['minimal-push-pair', 404],
])('registration rejects for %s', async (name, status) => {
  await expect(registerPushDevice(createRecordedClient(name), REQUEST)).rejects.toMatchObject({
    problem: { status },
  });
});

test.each(['push-delete-200', 'push-delete-404'])('deletion succeeds for %s', async (name) => {
  await expect(
    deletePushDevice(createRecordedClient(name), REVOKED_DEVICE_ID),
  ).resolves.toBeUndefined();
});

test('a test alert that the relay accepted resolves', async () => {
  await expect(
    requestTestAlert(createRecordedClient('push-test-200'), DEVICE.id),
  ).resolves.toBeUndefined();
});

test.each([
  ['push-test-404', 404],
  ['push-test-502-relay-429', 502],
])('a test alert rejects for %s', async (name, status) => {
  await expect(
    requestTestAlert(createRecordedClient(name), REVOKED_DEVICE_ID),
  ).rejects.toMatchObject({
    problem: { status },
  });
});
