// TODO(network): implement.

export type ServerDiscovery = object;
