// TODO(network): implement.
import type { Transport } from '@/services/transport/transport';

export function createProxyTransport(_proxyUrl: string): Transport {
  return {} as Transport;
}
