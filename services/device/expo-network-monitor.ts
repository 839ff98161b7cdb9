import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from './network-monitor';

export const expoNetworkMonitor: NetworkMonitor = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  addChangeListener(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
