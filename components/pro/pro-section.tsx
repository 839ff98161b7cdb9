import { router } from 'expo-router';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { Entitlements } from '@/services/entitlements';
import { isOverServerLimit, useEntitlementStore } from '@/store/entitlement-store';
import { useServers } from '@/store/servers-store';
import { postToast } from '@/store/toast-store';
import { restorePro } from '@/sync/entitlement';

import { STORE_OUTCOME_MESSAGES } from './store-outcomes';

async function restoreWithToast(entitlements: Entitlements): Promise<void> {
  const { text, tone } = STORE_OUTCOME_MESSAGES[await restorePro(entitlements)];
  postToast(text, tone);
}

export function ProSection() {
  const { entitlements } = useServices();
  const hasPro = useEntitlementStore((state) => state.pro);
  const servers = useServers();
  const hasLapsed = servers.some((server) => isOverServerLimit(server.id, servers, hasPro));
  const restore = useAsyncAction(restoreWithToast);

  return (
    <Section
      title="Plan"
      footer={
        hasLapsed
          ? 'Pro has ended. Your extra servers stay, read-only, until you renew or keep just one.'
          : undefined
      }
    >
      <RowGroup>
        <ListRow
          icon="star-outline"
          title="Nightjar Pro"
          value={hasPro ? 'Active' : 'Not active'}
          onPress={() => router.push('/paywall')}
        />
        {entitlements && (
          <ListRow
            icon="refresh"
            title="Restore purchase"
            isDisabled={restore.isPending}
            onPress={() => restore.run(entitlements)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
