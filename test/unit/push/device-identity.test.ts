import { createPublicKey, verify } from 'node:crypto';

import { credentialSchema } from '@/protocol/device-api';
import { getDeviceIdentity, signWithDeviceKey } from '@/sync/device-identity';
import { createTestServices } from '@/test/support/test-services';

/** The identity is cached for each secure store object, so a copy reads it as a new launch does. */
function restartApp(services) {
  return { ...services, secureStore: { ...services.secureStore } };
}

test('concurrent first calls create one identity, which survives a restart', async () => {
  const services = await createTestServices();
  const [first, second] = await Promise.all([
    getDeviceIdentity(services),
    getDeviceIdentity(services),
  ]);
  const reloaded = await getDeviceIdentity(restartApp(services));

  expect([second.deviceId, reloaded.deviceId]).toEqual([first.deviceId, first.deviceId]);
  expect(reloaded.getSealingKey('xwing').publicKey).toEqual(first.getSealingKey('xwing').publicKey);
});

test('an unavailable secure store does not replace the identity', async () => {
  const services = await createTestServices();
  const { deviceId } = await getDeviceIdentity(services);
  const relaunched = restartApp(services);
  jest.spyOn(relaunched.secureStore, 'getSecret').mockRejectedValueOnce(new Error('locked'));

  await expect(getDeviceIdentity(relaunched)).rejects.toThrow('locked');
  expect((await getDeviceIdentity(relaunched)).deviceId).toBe(deviceId);
});

test('OpenSSL verifies a signature', async () => {
  const services = await createTestServices();
  const message = new TextEncoder().encode('approve');
  const { signingPublicKey } = await getDeviceIdentity(services);
  const jwk = {
    kty: 'OKP',
    crv: 'Ed25519',
    x: Buffer.from(signingPublicKey).toString('base64url'),
  };
  const signature = await signWithDeviceKey(services, message);

  expect(verify(null, message, createPublicKey({ key: jwk, format: 'jwk' }), signature)).toBe(true);
});

test('each relay gets its own credential', async () => {
  const identity = await getDeviceIdentity(await createTestServices());
  const credential = credentialSchema.parse(identity.getRelayCredential('https://first.invalid'));
  expect(identity.getRelayCredential('https://second.invalid')).not.toBe(credential);
});

test('keys work without Web Crypto, as on Hermes', async () => {
  const services = await createTestServices();
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto') as PropertyDescriptor;
  Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
  jest.resetModules();
  try {
    const identity = await jest.requireActual('@/sync/device-identity').getDeviceIdentity(services);
    expect(identity.getSealingKey('xwing').publicKey).toHaveLength(1216);
    expect(identity.x25519PublicKey).toHaveLength(32);
    expect(identity.signMessage(Uint8Array.of(1))).toHaveLength(64);
  } finally {
    Object.defineProperty(globalThis, 'crypto', descriptor);
  }
});
