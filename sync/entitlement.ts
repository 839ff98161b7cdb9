import { attemptAsync, isEqual } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import type { Entitlement, Entitlements } from '@/services/entitlements';
import { useEntitlementStore } from '@/store/entitlement-store';

const PRO_PRODUCT_ID = 'nightjar.pro';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';
export type RestoreOutcome = 'restored' | 'not_found' | 'failed';

function saveEntitlement(entitlement: Entitlement): void {
  if (!isEqual(entitlement, useEntitlementStore.getState())) {
    useEntitlementStore.setState(entitlement);
  }
}

async function refreshEntitlement(entitlements: Entitlements): Promise<void> {
  // An unreachable store is not a lapse, so a failure keeps the stored entitlement.
  const [, entitlement] = await attemptAsync(() => entitlements.current());
  if (entitlement) saveEntitlement(entitlement);
}

export function startEntitlementRefresh({ entitlements, lifecycle }: AppServices): void {
  if (entitlements === null) return;
  lifecycle.addForegroundListener((isForeground) => {
    if (isForeground) void refreshEntitlement(entitlements);
  });
  void refreshEntitlement(entitlements);
}

export async function purchasePro(entitlements: Entitlements): Promise<PurchaseOutcome> {
  const [, result] = await attemptAsync(() => entitlements.purchase(PRO_PRODUCT_ID));
  if (result?.outcome === 'purchased') saveEntitlement(result.entitlement);
  return result?.outcome ?? 'failed';
}

export async function restorePro(entitlements: Entitlements): Promise<RestoreOutcome> {
  const [, entitlement] = await attemptAsync(() => entitlements.restore());
  if (!entitlement) return 'failed';
  saveEntitlement(entitlement);
  return entitlement.pro ? 'restored' : 'not_found';
}
