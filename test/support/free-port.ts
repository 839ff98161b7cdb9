import { findPort } from '@/dev/scripts/find-port';

const returnedPorts = new Set<number>();

/** The OS can offer a port again before its user has bound it, so no port is returned twice. */
export async function findFreePort() {
  const port = await findPort(0);
  if (returnedPorts.has(port)) return findFreePort();
  returnedPorts.add(port);
  return port;
}
