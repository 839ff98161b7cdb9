import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { startProxy } from '@/dev/proxy/proxy-server';

/** Serves the exported dev entry and its proxy on ephemeral loopback ports. */
export async function startAppServer() {
  const server = createServer(sirv('dev/dist', { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const proxy = await startProxy({ port: 0, allowedOrigin: url });

  return {
    url,
    proxyUrl: proxy.url,
    async close() {
      server.closeAllConnections();
      server.close();
      await proxy.close();
    },
  };
}
