/** The store's signed record of a purchase, which the relay verifies. */
export type PurchaseProof =
  | { store: 'app-store'; signedTransaction: string }
  | { store: 'google-play'; purchaseData: string; signature: string };

export interface Entitlement {
  pro: boolean;
  proof: PurchaseProof | null;
}

type PurchaseResult =
  { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' | 'pending' };

/** App Store and Google Play billing. Each method rejects if the store fails or is unreachable. */
export interface Entitlements {
  current(): Promise<Entitlement>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
}
