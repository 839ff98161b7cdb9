import { router } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useServices } from '@/contexts/services-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useReadiness } from '@/hooks/use-readiness';
import { refreshPushState } from '@/sync/push/refresh-push-state';

import { ReadinessReport } from './readiness-report';

export function ReadinessScreen() {
  const services = useServices();
  const readiness = useReadiness();
  const refresh = useAsyncAction(refreshPushState);
  useEffect(() => void refreshPushState(services), [services]);

  return (
    <Screen
      title="Will I be woken?"
      parentRoute="/settings"
      actions={
        <IconOnlyButton
          icon="refresh"
          label="Check again"
          isDisabled={refresh.isPending}
          onPress={() => refresh.run(services)}
        />
      }
    >
      <ScrollBody onRefresh={() => refreshPushState(services)}>
        {!readiness && <LoadingState label="Checking this phone…" />}
        {readiness?.servers.length === 0 && (
          <EmptyState
            icon="notifications-outline"
            title="Nothing to wake you yet"
            message="Pair a server, and Nightjar checks each step between it and this phone."
            action={{ label: 'Pair a server', onPress: () => router.push('/pair/scan') }}
          />
        )}
        {readiness && readiness.servers.length > 0 && <ReadinessReport readiness={readiness} />}
      </ScrollBody>
    </Screen>
  );
}
