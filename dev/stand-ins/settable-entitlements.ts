import type { Entitlement, Entitlements, PurchaseProof } from '@/services/entitlements';

interface StoreState {
  pro: boolean;
  /** The account owns Pro, but only `restore` reveals it on this phone. */
  hasRestorablePurchase: boolean;
  isReachable: boolean;
  purchaseOutcome: 'purchased' | 'cancelled' | 'pending';
  proof: PurchaseProof | null;
}

interface SettableEntitlements extends Entitlements {
  setState(changes: Partial<StoreState>): void;
}

export function createSettableEntitlements(): SettableEntitlements {
  const state: StoreState = {
    pro: false,
    hasRestorablePurchase: false,
    isReachable: true,
    purchaseOutcome: 'purchased',
    proof: null,
  };

  function assertReachable(): void {
    if (!state.isReachable) throw new Error('Store request failed: isReachable is false');
  }

  function getEntitlement(): Entitlement {
    return { pro: state.pro, proof: state.pro ? state.proof : null };
  }

  return {
    setState(changes) {
      Object.assign(state, changes);
    },
    async current() {
      assertReachable();
      return getEntitlement();
    },
    async purchase() {
      assertReachable();
      if (state.purchaseOutcome !== 'purchased') return { outcome: state.purchaseOutcome };
      state.pro = true;
      return { outcome: 'purchased', entitlement: getEntitlement() };
    },
    async restore() {
      assertReachable();
      state.pro ||= state.hasRestorablePurchase;
      return getEntitlement();
    },
  };
}
