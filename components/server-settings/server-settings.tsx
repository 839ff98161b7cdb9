import { router } from 'expo-router';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { ServerAlertRows } from '@/components/mute/server-alert-rows';
import { ServerPushRow } from '@/components/push/server-push-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { useServerDeletion } from '@/hooks/use-server-deletion';
import type { Server } from '@/types/server';

import { ConnectionSection } from './connection-section';
import { DeleteServerDialog } from './delete-server-dialog';
import { PollIntervalCard } from './poll-interval-card';
import { RenameForm } from './rename-form';

export function ServerSettings({ server }: { server: Server }) {
  const deletion = useServerDeletion(server, () => router.dismissTo('/'));
  return (
    <Screen title="Server settings" subtitle={server.name} parentRoute="/settings">
      <ScrollBody>
        <ConnectionBanner server={server} />
        {server.isDemo ? (
          <Banner
            tone="info"
            title="This is a demo server"
            message="Pair your own to set its name, addresses and headers."
            action={{ label: 'Pair a server', onPress: () => router.push('/pair/scan') }}
          />
        ) : (
          <RenameForm server={server} />
        )}
        <PollIntervalCard server={server} />
        <Section title="Alerts">
          <RowGroup>
            <ServerPushRow server={server} />
            <ServerAlertRows server={server} />
          </RowGroup>
        </Section>
        <ConnectionSection server={server} />
        {!server.isDemo && (
          <Button
            label="Delete server"
            variant="destructive"
            icon="trash-outline"
            isLoading={deletion.isPending}
            onPress={deletion.openDialog}
          />
        )}
      </ScrollBody>
      <DeleteServerDialog deletion={deletion} />
    </Screen>
  );
}
