import {
  signAppStoreProof,
  signGooglePlayProof,
  TEST_CERTIFICATES,
  TEST_PURCHASE_SETTINGS,
} from '@/dev/purchases/test-proofs';
import { DAY_MS } from '@/relay/src/time';

import { setUpRelay } from '../support/relay/jest-relay';
import { registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

const relay = setUpRelay(TEST_PURCHASE_SETTINGS);

function signWithChain(certificateNames: string[], overrides = {}) {
  const x5c = certificateNames.map((name) => TEST_CERTIFICATES[name]);
  return signAppStoreProof(overrides, x5c);
}

/** Changes the header (index 0) or the payload (index 1) after signing. */
function alterAppStoreProof(partIndex: number, changes: object) {
  const parts = signAppStoreProof().signedTransaction.split('.');
  const fields = JSON.parse(Buffer.from(parts[partIndex], 'base64url').toString());
  parts[partIndex] = Buffer.from(JSON.stringify({ ...fields, ...changes })).toString('base64url');
  return { store: 'app-store', signedTransaction: parts.join('.') };
}

test.each([
  ['an App Store purchase', signAppStoreProof()],
  ['a current subscription', signAppStoreProof({ expiresDate: Date.now() + DAY_MS })],
  [
    'a transaction signed before its certificate expired',
    signWithChain(['leafExpiredIn2022', 'intermediate'], { signedDate: Date.UTC(2021, 0) }),
  ],
  ['a Google Play purchase', signGooglePlayProof()],
])('grants Pro for %s', async (_, proof) => {
  const { initialQuota } = await registerDevice(relay, { proof });

  expect(initialQuota).toMatchObject({ proStatus: 'active', limit: null });
});

test.each([
  ['a forged root', 'chain', signWithChain(['forgedLeaf', 'forgedIntermediate', 'forgedRoot'])],
  ['a forged intermediate', 'chain', signWithChain(['forgedLeaf', 'forgedIntermediate', 'root'])],
  ['a forged leaf', 'chain', signWithChain(['forgedLeaf', 'intermediate', 'root'])],
  ['an issuer that is no CA', 'chain', signWithChain(['leaf', 'intermediateWithoutCaFlag'])],
  ['an unmarked leaf', 'marker', signWithChain(['leafWithoutMarker', 'intermediate'])],
  ['an unmarked intermediate', 'marker', signWithChain(['leaf', 'intermediateWithoutMarker'])],
  ['an expired certificate', 'not valid', signWithChain(['leafExpiredIn2022', 'intermediate'])],
  ['no certificates', 'lacks a leaf', signWithChain([])],
  ['an altered payload', 'signature', alterAppStoreProof(1, { originalTransactionId: '1' })],
  ['the algorithm "none"', 'signature', alterAppStoreProof(0, { alg: 'none' })],
  ['a future date', 'future', signAppStoreProof({ signedDate: Date.now() + DAY_MS })],
  ["another app's bundle", 'bundleId', signAppStoreProof({ bundleId: 'com.example.other' })],
  ['another App Store product', 'productId', signAppStoreProof({ productId: 'other' })],
  ['the sandbox environment', 'environment', signAppStoreProof({ environment: 'Sandbox' })],
  ['text that is no JWS', 'malformed', { store: 'app-store', signedTransaction: 'pro' }],
  [
    'a forged Google Play signature',
    'signature',
    { ...signGooglePlayProof(), signature: signGooglePlayProof().signature },
  ],
  ["another app's package", 'packageName', signGooglePlayProof({ packageName: 'com.example' })],
  ['another Google Play product', 'productId', signGooglePlayProof({ productId: 'other' })],
  ['a pending payment', 'pending', signGooglePlayProof({ purchaseState: 4 })],
  ['a Google Play subscription', 'autoRenewing', signGooglePlayProof({ autoRenewing: true })],
])('rejects a proof with %s', async (_, expectedReason, proof) => {
  const logOffset = relay.getLog().length;

  const { initialQuota } = await registerDevice(relay, { proof });
  await waitUntil(() => relay.getLog().length > logOffset);

  expect(initialQuota).toMatchObject({ proStatus: 'rejected', limit: 500 });
  expect(relay.getLog().slice(logOffset)).toContain(expectedReason);
});

test.each([
  ['an expired subscription', 'expired', signAppStoreProof({ expiresDate: Date.now() - 1 })],
  ['a revoked transaction', 'rejected', signAppStoreProof({ revocationDate: Date.now() })],
  ['a refunded Google Play purchase', 'rejected', signGooglePlayProof({ purchaseState: 2 })],
])('reports %s as %s', async (_, proStatus, proof) => {
  const { initialQuota } = await registerDevice(relay, { proof });

  expect(initialQuota).toMatchObject({ proStatus, limit: 500 });
});

test("does not take a client's word", async () => {
  const { initialQuota } = await registerDevice(relay, { pro: true, proStatus: 'active' });

  expect(initialQuota).toMatchObject({ proStatus: 'none', limit: 500 });
});

test('nobody is Pro on a relay without roots and keys', async () => {
  const instance = await relay.addInstance({
    APP_STORE_ROOT_CERTIFICATES: '',
    GOOGLE_PLAY_PUBLIC_KEYS: '',
  });

  for (const proof of [signAppStoreProof(), signGooglePlayProof()]) {
    const { initialQuota } = await registerDevice(instance, { proof });
    expect(initialQuota).toMatchObject({ proStatus: 'rejected', limit: 500 });
  }
});

test("stores no part of a proof that identifies the buyer's purchase", async () => {
  await registerDevice(relay, { proof: signGooglePlayProof({ purchaseToken: 'store-token' }) });

  expect(await relay.dumpDatabase()).not.toContain('store-token');
});
