import { verifyAppStoreTransaction } from './app-store';
import { verifyGooglePlayPurchase } from './google-play';
import { ProofError } from './proof-error';
import type { PurchaseProof } from '../../../protocol/device-api';
import type { RelayContext } from '../context';
import type { Purchase } from '../rules/purchase';

/** Returns what the store signed, or null if the proof is not authentic or not for this product. */
export async function verifyProof(
  { settings, logger, getTime }: RelayContext,
  proof: PurchaseProof,
): Promise<Purchase | null> {
  try {
    return proof.store === 'app-store'
      ? await verifyAppStoreTransaction(proof.signedTransaction, getTime(), settings)
      : verifyGooglePlayPurchase(proof, settings);
  } catch (error) {
    const reason = error instanceof ProofError ? error.message : 'proof is malformed';
    logger.info({ store: proof.store, reason }, 'Purchase proof rejected');
    return null;
  }
}
