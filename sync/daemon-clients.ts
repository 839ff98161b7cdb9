import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import { createDaemonClient } from '@/services/daemon/client-factory';
import { demoTransport } from '@/services/demo/demo-transport';
import { useServersStore } from '@/store/servers-store';
import type { Server } from '@/types/server';

import { createNetworkEpoch } from './network-epoch';
import { readEndpoint, readToken } from './server-secrets';

interface ClientPool extends ReturnType<typeof createNetworkEpoch> {
  clients: Map<string, DaemonClient>;
}

const pools = new WeakMap<AppServices, ClientPool>();

function getClientKey(server: Server): string {
  const { id, tokenRef, baseUrl, certFingerprint, headersRef, secondaryAddress } = server;
  return JSON.stringify([id, tokenRef, baseUrl, certFingerprint, headersRef, secondaryAddress]);
}

function createPool(services: AppServices): ClientPool {
  const clients = new Map<string, DaemonClient>();
  // A client holds its token and cached responses, so it must not outlive its server.
  useServersStore.subscribe(({ servers }) => {
    const currentKeys = servers.map(getClientKey);
    for (const key of clients.keys()) {
      if (!currentKeys.includes(key)) clients.delete(key);
    }
  });
  return { clients, ...createNetworkEpoch(services) };
}

function getPool(services: AppServices): ClientPool {
  const pool = pools.get(services) ?? createPool(services);
  pools.set(services, pool);
  return pool;
}

/** A rejection is not cached, because the secure store can be unavailable for a while. */
function cacheResolvedValue<Value>(loadValue: () => Promise<Value>): () => Promise<Value> {
  let pendingValue: Promise<Value> | null = null;
  return () => {
    pendingValue ??= loadValue().catch((error: unknown) => {
      pendingValue = null;
      throw error;
    });
    return pendingValue;
  };
}

function createServerClient(services: AppServices, server: Server): DaemonClient {
  const { secondaryAddress } = server;
  return createDaemonClient({
    transport: server.isDemo ? demoTransport : services.transport,
    loadToken: cacheResolvedValue(() => readToken(services, server)),
    loadEndpoints: cacheResolvedValue(() =>
      Promise.all([
        readEndpoint(services, server),
        secondaryAddress && readEndpoint(services, secondaryAddress),
      ]),
    ),
    getNetworkEpoch: getPool(services).getEpoch,
    isNetworkConnected: () => services.network.isConnected(),
  });
}

/** Returns the same client for as long as the server's addresses and secrets are unchanged. */
export function getDaemonClient(services: AppServices, server: Server): DaemonClient {
  const { clients } = getPool(services);
  const key = getClientKey(server);
  const client = clients.get(key) ?? createServerClient(services, server);
  clients.set(key, client);
  return client;
}

/** Makes every client start again from its first address, as it does after a wake. */
export function resetDaemonRoutes(services: AppServices): void {
  getPool(services).advanceEpoch();
}
