// TODO(network): implement.
import type { ServerDiscovery } from '@/services/device/server-discovery';

export const nativeServerDiscovery: ServerDiscovery = {};
