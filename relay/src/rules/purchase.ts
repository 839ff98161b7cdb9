import { MAX_DEVICES_PER_PURCHASE } from '../../../protocol/constants';
import type { ProStatus } from '../../../protocol/device-api';

/** What a store has signed about a purchase. Times are epoch milliseconds. */
export interface Purchase {
  /** A digest of the store's id, which is the same across renewals and restores. */
  id: string;
  purchasedAt: number;
  signedAt: number;
  expiresAt: number | null;
  isRevoked: boolean;
}

/** The store's latest record wins, so replaying a proof from before a refund grants nothing. */
export function selectLatestRecord(stored: Purchase, presented: Purchase): Purchase {
  const difference =
    presented.purchasedAt - stored.purchasedAt || presented.signedAt - stored.signedAt;
  return difference > 0 || (difference === 0 && presented.isRevoked) ? presented : stored;
}

export function decideClaim(purchase: Purchase, otherHolderCount: number, now: number): ProStatus {
  if (purchase.isRevoked) return 'rejected';
  if ((purchase.expiresAt ?? Infinity) <= now) return 'expired';
  return otherHolderCount < MAX_DEVICES_PER_PURCHASE ? 'active' : 'device-limit';
}
