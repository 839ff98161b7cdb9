import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useServer } from '@/store/servers-store';
import type { Server } from '@/types/server';

import { CachedDataProvider } from './cached-data-provider';

/** Resolves the route's `serverId` parameter. An old link can name a deleted server. */
export function ServerGuard({ children }: { children: (server: Server) => ReactNode }) {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const server = useServer(serverId);
  if (!server)
    return <NotFoundScreen icon="server-outline" title="This server is no longer paired" />;
  return <CachedDataProvider server={server}>{children(server)}</CachedDataProvider>;
}
