import { router } from 'expo-router';

import { CHECK_APPEARANCES, VERDICTS } from '@/components/readiness/check-appearances';
import { Banner } from '@/components/ui/banner';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useRelayUrl } from '@/hooks/use-push-state';
import { useReadiness } from '@/hooks/use-readiness';

import { AlertUsageRow } from './alert-usage-row';

export function PushSettingsSection() {
  const relayUrl = useRelayUrl();
  const readiness = useReadiness();
  const status = readiness?.servers.length ? readiness.status : undefined;
  const proRefusal = readiness?.phoneChecks.find((check) => check.id === 'pro');

  return (
    <Section title="Push alerts">
      {proRefusal && <Banner tone="warning" title={proRefusal.title} message={proRefusal.detail} />}
      <RowGroup>
        <ListRow
          icon={status ? CHECK_APPEARANCES[status].icon : 'notifications-outline'}
          iconColor={status && CHECK_APPEARANCES[status].tone}
          title="Will I be woken?"
          subtitle={status && VERDICTS[status].title}
          onPress={() => router.push('/settings/readiness')}
        />
        <AlertUsageRow />
        <ListRow
          icon="git-network-outline"
          title="Relay"
          subtitle={relayUrl ?? 'Not set'}
          onPress={() => router.push('/settings/relay')}
        />
      </RowGroup>
    </Section>
  );
}
