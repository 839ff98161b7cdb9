import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useServer } from '@/store/servers-store';
import type { Server } from '@/types/server';

/** Resolves the route's `serverId` parameter. An old link can name a deleted server. */
export function ServerGuard({ children }: { children: (server: Server) => ReactNode }) {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const server = useServer(serverId);
  if (server) return children(server);

  return (
    <Screen title="Server" parentRoute="/">
      <EmptyState
        icon="server-outline"
        title="This server is no longer paired"
        action={{ label: 'Go to Fleet', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
