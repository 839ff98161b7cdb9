import { create } from 'zustand';

import type { ServerStorage } from '@/services/storage/server-storage';
import type { Server } from '@/types/server';
import { createSerialQueue } from '@/utils/async/serial-queue';

export const useServersStore = create<{ servers: Server[] }>(() => ({ servers: [] }));

let serverStorage: ServerStorage | null = null;
const enqueueWrite = createSerialQueue();

function getServerStorage(): ServerStorage {
  if (serverStorage === null) throw new Error('serverStorage is null: call loadStores first');
  return serverStorage;
}

export function loadServers(storage: ServerStorage): void {
  serverStorage = storage;
  useServersStore.setState({ servers: storage.loadedServers });
}

export function getServers(): Server[] {
  return useServersStore.getState().servers;
}

export function getServer(serverId: string): Server | undefined {
  return getServers().find((server) => server.id === serverId);
}

export function useServers(): Server[] {
  return useServersStore((state) => state.servers);
}

export function useServer(serverId: string): Server | undefined {
  return useServersStore((state) => state.servers.find((server) => server.id === serverId));
}

export function isDemoOpen(state = useServersStore.getState()): boolean {
  return state.servers.some((server) => server.isDemo);
}

export function useIsDemo(): boolean {
  return useServersStore(isDemoOpen);
}

/** Rejects, with the state unchanged, if the write fails. So do the two functions below. */
export function addServer(server: Server): Promise<void> {
  return enqueueWrite(async () => {
    if (!server.isDemo) await getServerStorage().writeServer(server);
    useServersStore.setState({ servers: [...getServers(), server] });
  });
}

export function updateServer(
  serverId: string,
  changes: Partial<Omit<Server, 'id' | 'isDemo'>>,
): Promise<void> {
  return enqueueWrite(async () => {
    const currentServer = getServer(serverId);
    if (!currentServer) return;
    const updatedServer = { ...currentServer, ...changes };
    if (!updatedServer.isDemo) await getServerStorage().writeServer(updatedServer);
    useServersStore.setState({
      servers: getServers().map((server) => (server.id === serverId ? updatedServer : server)),
    });
  });
}

export function removeServer(serverId: string): Promise<void> {
  return enqueueWrite(async () => {
    await getServerStorage().deleteServer(serverId);
    useServersStore.setState({ servers: getServers().filter((server) => server.id !== serverId) });
  });
}
