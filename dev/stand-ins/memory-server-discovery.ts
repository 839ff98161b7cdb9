import type { ServerDiscovery } from '@/services/device/server-discovery';
import type { ServiceAdvertisement } from '@/utils/network/nearby-servers';
import { createStore } from 'zustand';

interface MemoryServerDiscovery extends ServerDiscovery {
  setAdvertisements(advertisements: ServiceAdvertisement[]): void;
}

export function createMemoryServerDiscovery(): MemoryServerDiscovery {
  const store = createStore<ServiceAdvertisement[]>(() => []);
  return {
    setAdvertisements: (advertisements) => store.setState(advertisements, true),
    startBrowsing(onChange) {
      onChange(store.getState());
      return store.subscribe((advertisements) => onChange(advertisements));
    },
  };
}
