import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { CLOCK_TOLERANCE_MS, verifyCertificateChain } from './certificate-chain';
import { ProofError } from './proof-error';
import type { Purchase } from '../rules/purchase';
import { digestSecret } from '../secrets';
import type { Settings } from '../settings';

const timestampSchema = z.number().transform(Math.floor).pipe(z.int());

const transactionSchema = z.object({
  originalTransactionId: z.string().min(1),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string().toLowerCase(),
  purchaseDate: timestampSchema,
  signedDate: timestampSchema,
  expiresDate: timestampSchema.optional(),
  revocationDate: timestampSchema.optional(),
});

/** Verifies a StoreKit 2 signed transaction offline. */
export async function verifyAppStoreTransaction(
  signedTransaction: string,
  now: number,
  settings: Settings,
): Promise<Purchase> {
  const transaction = transactionSchema.parse(decodeJwt(signedTransaction));
  const { x5c = [] } = decodeProtectedHeader(signedTransaction);
  const signerKey = verifyCertificateChain(x5c, settings.appStoreRoots, transaction.signedDate);
  await compactVerify(signedTransaction, signerKey, { algorithms: ['ES256'] }).catch(() => {
    throw new ProofError('signature does not match the x5c leaf');
  });

  if (transaction.signedDate > now + CLOCK_TOLERANCE_MS) {
    throw new ProofError('signedDate is in the future');
  }
  if (transaction.bundleId !== settings.bundleId) {
    throw new ProofError('bundleId is not APP_BUNDLE_ID');
  }
  if (!settings.productIds.includes(transaction.productId)) {
    throw new ProofError('productId is not in PRO_PRODUCT_IDS');
  }
  if (!settings.appStoreEnvironments.includes(transaction.environment)) {
    throw new ProofError('environment is not in APP_STORE_ENVIRONMENTS');
  }
  return {
    id: digestSecret(`app-store:${transaction.environment}:${transaction.originalTransactionId}`),
    purchasedAt: transaction.purchaseDate,
    signedAt: transaction.signedDate,
    expiresAt: transaction.expiresDate ?? null,
    isRevoked: transaction.revocationDate !== undefined,
  };
}
