import { addServer } from '@/store/servers-store';
import type { Server } from '@/types/server';

import { buildServer } from './builders';

/** Saves a paired server for `daemon`. Create `services` with `{ transport: nodeTransport }`. */
export async function addTestServer(
  services,
  daemon: { url: string; token: string },
  overrides: Partial<Server> = {},
) {
  const transport = daemon.url.startsWith('https:') ? 'https' : 'lan';
  const server = buildServer({ baseUrl: daemon.url, transport, ...overrides });
  await services.secureStore.setSecret(server.tokenRef, daemon.token);
  await addServer(server);
  return server;
}
