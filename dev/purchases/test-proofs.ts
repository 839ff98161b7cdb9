// Signs purchases as the two stores do, with keys that no production relay trusts. Node only.
import { createPrivateKey, createPublicKey, randomUUID, sign } from 'node:crypto';

import testKeys from './test-keys.json';

const BUNDLE_ID = 'app.nightjar.oncall';
const PRODUCT_ID = 'nightjar.pro';

/**
 * Base64 DER, valid from 2020 to 2099. Every leaf certifies the same key. The forged chain has the
 * names and extensions of the genuine one, under another root key.
 */
export const TEST_CERTIFICATES = testKeys.certificates;

function decodePrivateKey(encoded: string) {
  return createPrivateKey({ key: Buffer.from(encoded, 'base64'), format: 'der', type: 'pkcs8' });
}

const appStoreKey = decodePrivateKey(testKeys.appStoreSignerKey);
const googlePlayKey = decodePrivateKey(testKeys.googlePlayKey);

/** The relay settings that trust the test keys. */
export const TEST_PURCHASE_SETTINGS = {
  APP_STORE_ROOT_CERTIFICATES: TEST_CERTIFICATES.root,
  GOOGLE_PLAY_PUBLIC_KEYS: createPublicKey(googlePlayKey)
    .export({ format: 'der', type: 'spki' })
    .toString('base64'),
};

/** Signs a new purchase of Pro. `overrides` replaces fields of the transaction. */
export function signAppStoreProof(
  overrides: object = {},
  x5c = [TEST_CERTIFICATES.leaf, TEST_CERTIFICATES.intermediate, TEST_CERTIFICATES.root],
) {
  const transaction = {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    purchaseDate: Date.now(),
    signedDate: Date.now(),
    ...overrides,
  };
  const signingInput = [{ alg: 'ES256', x5c }, transaction]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signingInput), {
    key: appStoreKey,
    dsaEncoding: 'ieee-p1363',
  });
  return {
    store: 'app-store' as const,
    signedTransaction: `${signingInput}.${signature.toString('base64url')}`,
  };
}

/** Signs a new purchase of Pro. `overrides` replaces fields of the purchase data. */
export function signGooglePlayProof(overrides: object = {}) {
  const purchaseData = JSON.stringify({
    packageName: BUNDLE_ID,
    productId: PRODUCT_ID,
    purchaseTime: Date.now(),
    purchaseState: 0,
    purchaseToken: randomUUID(),
    ...overrides,
  });
  const signature = sign('sha1', Buffer.from(purchaseData), googlePlayKey).toString('base64');
  return { store: 'google-play' as const, purchaseData, signature };
}
