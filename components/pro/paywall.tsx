import { Banner } from '@/components/ui/banner';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

import { PlanComparison } from './plan-comparison';
import { ProHeader } from './pro-header';
import { PurchaseActions } from './purchase-actions';

interface PaywallProps {
  /** True if the server limit stopped a pairing. */
  isPairing: boolean;
  onUnlock: () => void;
}

export function Paywall({ isPairing, onUnlock }: PaywallProps) {
  return (
    <Screen title="Nightjar Pro" parentRoute="/">
      <ScrollBody>
        {isPairing ? (
          <Banner
            tone="info"
            title="A second server needs Pro"
            message="Nothing is saved yet. Pairing carries on as soon as you have Pro."
          />
        ) : (
          <ProHeader />
        )}
        <PlanComparison />
      </ScrollBody>
      <BottomBar>
        <PurchaseActions onUnlock={onUnlock} />
      </BottomBar>
    </Screen>
  );
}
