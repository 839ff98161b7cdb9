import { useLocalSearchParams } from 'expo-router';

import { PlanComparison } from '@/components/pro/plan-comparison';
import { ProHeader } from '@/components/pro/pro-header';
import { PurchaseActions } from '@/components/pro/purchase-actions';
import { Banner } from '@/components/ui/banner';
import { BottomBar } from '@/components/ui/bottom-bar';
import { navigateBack, Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

export default function PaywallRoute() {
  const { reason } = useLocalSearchParams<{ reason?: 'server-limit' }>();
  return (
    <Screen title="Nightjar Pro" parentRoute="/">
      <ScrollBody>
        {reason === 'server-limit' ? (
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
        <PurchaseActions onUnlock={() => navigateBack('/')} />
      </BottomBar>
    </Screen>
  );
}
