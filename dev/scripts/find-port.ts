import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

async function probePort(port: number, host: string): Promise<number> {
  const server = createServer();
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Returns `preferredPort` if it is free on the loopback `host`, or else an ephemeral port. */
export function findPort(preferredPort: number, host = '127.0.0.1'): Promise<number> {
  return probePort(preferredPort, host).catch(() => probePort(0, host));
}
