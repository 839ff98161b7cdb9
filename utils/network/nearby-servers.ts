import { sortBy, uniqBy } from 'es-toolkit';

import { suggestServerName } from '../pairing-text';
import { readServerAddress } from '../server-address';

const MAX_NEARBY_SERVER_COUNT = 20;

/** A resolved DNS-SD service. Any device on the network can publish one. */
export interface ServiceAdvertisement {
  name: string;
  hostName: string | null;
  addresses: string[];
  port: number;
  txt: Record<string, string>;
}

export interface NearbyServer {
  name: string;
  url: string;
}

function readAdvertisement({ name, hostName, addresses, port, txt }: ServiceAdvertisement) {
  // Older Android releases cannot resolve a `.local` name, so an IPv4 address is preferred.
  const host = addresses.find((address) => !address.includes(':')) ?? hostName;
  if (!host) return [];
  const address = readServerAddress(
    `${txt.scheme === 'https' ? 'https' : 'http'}://${host}:${port}`,
  );
  return address.ok ? [{ name: suggestServerName(name, address.url), url: address.url }] : [];
}

export function listNearbyServers(advertisements: ServiceAdvertisement[]): NearbyServer[] {
  const servers = uniqBy(advertisements.flatMap(readAdvertisement), ({ url }) => url);
  return sortBy(servers, ['name']).slice(0, MAX_NEARBY_SERVER_COUNT);
}
