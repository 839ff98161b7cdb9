import type { ServiceAdvertisement } from '@/utils/network/nearby-servers';

export interface ServerDiscovery {
  /** Reports the current `_cronstable._tcp` services after each change. Returns its stop function. */
  startBrowsing(onChange: (advertisements: ServiceAdvertisement[]) => void): () => void;
}
