import { router } from 'expo-router';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwipeRow } from '@/components/ui/swipe-row';
import { useIsOverServerLimit } from '@/hooks/use-action-denial';
import { useServerDeletion } from '@/hooks/use-server-deletion';
import { useServers } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { getServerSettingsRoute } from '@/utils/routes';

import { DeleteServerDialog } from './delete-server-dialog';

function describeSettings({ pollSeconds, pushEnabled }: Server, isReadOnly: boolean): string {
  const summary = `Every ${pollSeconds} s · Push ${pushEnabled ? 'on' : 'off'}`;
  return isReadOnly ? `${summary} · Read-only` : summary;
}

function ServerRow({ server }: { server: Server }) {
  const deletion = useServerDeletion(server);
  const isReadOnly = useIsOverServerLimit(server.id);
  const row = (
    <ListRow
      testID="server-row"
      icon="server-outline"
      title={server.name}
      subtitle={deletion.isPending ? 'Deleting…' : describeSettings(server, isReadOnly)}
      isDisabled={deletion.isPending}
      onPress={() => router.push(getServerSettingsRoute(server.id))}
    />
  );
  if (server.isDemo) return row;

  return (
    <>
      <SwipeRow
        action={{ label: 'Delete', icon: 'trash', tone: 'danger', onPress: deletion.openDialog }}
      >
        {row}
      </SwipeRow>
      <DeleteServerDialog deletion={deletion} />
    </>
  );
}

export function ServersSection() {
  const servers = useServers();
  return (
    <Section title="Servers">
      <RowGroup>
        {servers.map((server) => (
          <ServerRow key={server.id} server={server} />
        ))}
        <ListRow
          icon="add"
          iconColor="link"
          title="Pair a server"
          onPress={() => router.push('/pair/scan')}
        />
      </RowGroup>
    </Section>
  );
}
