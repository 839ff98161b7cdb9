import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

const returnedPorts = new Set<number>();

/** The OS can offer a port again before its user has bound it, so no port is returned twice. */
export async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  if (returnedPorts.has(port)) return findFreePort();
  returnedPorts.add(port);
  return port;
}
