import { verify } from 'node:crypto';

import { z } from 'zod';

import { ProofError } from './proof-error';
import type { Purchase } from '../rules/purchase';
import { digestSecret } from '../secrets';
import type { Settings } from '../settings';

// The values in the signed JSON, which differ from the Billing Library's PurchaseState constants.
const PURCHASED_STATE = 0;
const CANCELLED_OR_REFUNDED_STATES = [1, 2];

const purchaseDataSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseToken: z.string().min(1),
  purchaseTime: z.int(),
  purchaseState: z.int(),
  autoRenewing: z.boolean().optional(),
});

/** Verifies a Google Play purchase's original JSON and its SHA1withRSA signature offline. */
export function verifyGooglePlayPurchase(
  proof: { purchaseData: string; signature: string },
  settings: Settings,
): Purchase {
  const signedBytes = Buffer.from(proof.purchaseData);
  const signature = Buffer.from(proof.signature, 'base64');
  if (!settings.googlePlayKeys.some((key) => verify('sha1', signedBytes, key, signature))) {
    throw new ProofError('signature does not match GOOGLE_PLAY_PUBLIC_KEYS');
  }

  const data = purchaseDataSchema.parse(JSON.parse(proof.purchaseData));
  const isRevoked = CANCELLED_OR_REFUNDED_STATES.includes(data.purchaseState);
  if (data.packageName !== settings.bundleId) {
    throw new ProofError('packageName is not APP_BUNDLE_ID');
  }
  if (!settings.productIds.includes(data.productId)) {
    throw new ProofError('productId is not in PRO_PRODUCT_IDS');
  }
  if (data.purchaseState !== PURCHASED_STATE && !isRevoked) {
    throw new ProofError('purchaseState is pending');
  }
  // Accepting it would turn one paid period into Pro for ever.
  if (data.autoRenewing) throw new ProofError('autoRenewing purchase has no signed expiry');

  return {
    id: digestSecret(`google-play:${data.purchaseToken}`),
    purchasedAt: data.purchaseTime,
    signedAt: data.purchaseTime,
    expiresAt: null,
    isRevoked,
  };
}
