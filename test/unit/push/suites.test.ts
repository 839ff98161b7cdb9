import { randomBytes } from 'node:crypto';

import { ml_kem768_x25519 } from '@noble/post-quantum/hybrid.js';
import { base64 } from '@scure/base';

import { sealText } from '@/dev/fake-daemon/push-sealing';
import recordedKey from '@/dev/recorded-device-key.json';
import { readRecordedAlert, RECORDED_ALERT_NAMES } from '@/test/support/recorded-alerts';
import { getKeyFingerprint } from '@/utils/crypto/fingerprint';
import { createSealedBoxKey } from '@/utils/crypto/sealed-box';
import { createSealingKey, selectSuite, SUITES } from '@/utils/crypto/suites';

function createSeeds() {
  return {
    x25519Seed: new Uint8Array(randomBytes(32)),
    xwingSeed: new Uint8Array(randomBytes(32)),
  };
}

async function createSealedMessage(suite, text = 'backup failed') {
  const key = createSealingKey(suite, createSeeds());
  return { key, sealed: base64.decode(await sealText(suite, key.publicKey, text)) };
}

describe.each(SUITES)('%s', (suite) => {
  test('opens a message from an independent sealer', async () => {
    const { key, sealed } = await createSealedMessage(suite, 'Sicherung über Nacht ✗');
    expect(Buffer.from(key.openMessage(sealed)).toString()).toBe('Sicherung über Nacht ✗');
  });

  test('rejects a message for another key', async () => {
    const { sealed } = await createSealedMessage(suite);
    expect(() => createSealingKey(suite, createSeeds()).openMessage(sealed)).toThrow();
  });

  test.each([0, -20, -1])('rejects a flipped bit in byte %i', async (index) => {
    const { key, sealed } = await createSealedMessage(suite);
    sealed[(sealed.length + index) % sealed.length] ^= 1;
    expect(() => key.openMessage(sealed)).toThrow();
  });

  test.each([0, 31, 40])('rejects a message truncated to %i bytes', async (byteCount) => {
    const { key, sealed } = await createSealedMessage(suite);
    expect(() => key.openMessage(sealed.subarray(0, byteCount))).toThrow();
  });
});

test('the X-Wing public key equals that of the reference expansion', () => {
  const seeds = createSeeds();
  expect(createSealingKey('xwing', seeds).publicKey).toEqual(
    ml_kem768_x25519.getPublicKey(seeds.xwingSeed),
  );
});

test.each(RECORDED_ALERT_NAMES)('opens the recorded alert %s', (name) => {
  const { request, plaintextRaw } = readRecordedAlert(name);
  const key = createSealedBoxKey(base64.decode(recordedKey.privateKey));
  const plaintext = key.openMessage(base64.decode(request.body.ciphertext));
  expect(Buffer.from(plaintext).toString()).toBe(plaintextRaw);
});

test('the fingerprint equals the one that the daemon reported', () => {
  expect(getKeyFingerprint(base64.decode(recordedKey.publicKey))).toBe(recordedKey.fingerprint);
});

test.each([
  [['x25519', 'xwing'], 'xwing'],
  [['x25519', 'hpke-x25519'], 'hpke-x25519'],
  [['future-suite'], 'x25519'],
])('selects from %j the suite %s', (sealableSuites, expectedSuite) => {
  expect(selectSuite(sealableSuites)).toBe(expectedSuite);
});
