import {
  addEventListener,
  startSearch,
  stopSearch,
} from '@inthepocket/react-native-service-discovery';
import { noop } from 'es-toolkit';

import type { ServiceAdvertisement } from '@/utils/network/nearby-servers';

import type { ServerDiscovery } from './server-discovery';

/** The library expands it to `_cronstable._tcp.`. */
const SERVICE_TYPE = 'cronstable';

export const nativeServerDiscovery: ServerDiscovery = {
  startBrowsing(onChange) {
    const advertisements = new Map<string, ServiceAdvertisement>();
    const subscriptions = [
      addEventListener('serviceFound', (service) => {
        advertisements.set(service.name, service);
        onChange([...advertisements.values()]);
      }),
      addEventListener('serviceLost', (service) => {
        advertisements.delete(service.name);
        onChange([...advertisements.values()]);
      }),
    ];
    // If the search fails, the list stays empty and the user types the address.
    startSearch(SERVICE_TYPE).catch(noop);

    return () => {
      for (const subscription of subscriptions) subscription.remove();
      stopSearch(SERVICE_TYPE).catch(noop);
    };
  },
};
