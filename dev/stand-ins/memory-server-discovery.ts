// TODO(network): implement.
import type { ServerDiscovery } from '@/services/device/server-discovery';

export function createMemoryServerDiscovery(): ServerDiscovery {
  return {};
}
