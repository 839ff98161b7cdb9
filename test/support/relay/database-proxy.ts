import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { noop } from 'es-toolkit';

/** A loopback TCP proxy in front of a test database, whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;
  let isDiscardingReplies = false;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isAvailable) return void client.destroy();
    const upstream = connect({ ...target, noDelay: true });
    client.pipe(upstream);
    upstream.on('data', (chunk) => isDiscardingReplies || client.write(chunk));
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', noop);
      socket.on('close', () => {
        sockets.delete(socket);
        client.destroy();
        upstream.destroy();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Destroys every connection, and refuses new ones until `restoreConnections`. */
  function cutConnections() {
    isAvailable = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    cutConnections,
    restoreConnections() {
      isAvailable = true;
      isDiscardingReplies = false;
    },
    /** Statements still run, but the client never learns their result. */
    discardReplies() {
      isDiscardingReplies = true;
    },
    close() {
      cutConnections();
      server.close();
    },
  };
}
