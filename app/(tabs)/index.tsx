import { router } from 'expo-router';

import { ServerCard } from '@/components/fleet/server-card';
import { NeedsAttention } from '@/components/incidents/needs-attention';
import { MuteBanner } from '@/components/mute/mute-banner';
import { PushBanners } from '@/components/push/push-banners';
import { StorageBanner } from '@/components/shell/storage-banner';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { WelcomeContent } from '@/components/welcome/welcome-content';
import { useServices } from '@/contexts/services-context';
import { useServers } from '@/store/servers-store';
import { pollAllServers } from '@/sync/polling/poll-server';

export default function FleetRoute() {
  const services = useServices();
  const servers = useServers();
  if (servers.length === 0) return <WelcomeContent />;

  return (
    <Screen
      title="Fleet"
      actions={
        <IconOnlyButton
          icon="add"
          label="Pair a server"
          onPress={() => router.push('/pair/scan')}
        />
      }
    >
      <ScrollBody onRefresh={() => pollAllServers(services)}>
        <StorageBanner />
        <NeedsAttention />
        <PushBanners />
        <MuteBanner />
        <Section title="Servers">
          {servers.map((server) => (
            <ServerCard key={server.id} server={server} />
          ))}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
