// TODO(network): implement.
import type { Transport } from '@/services/transport/transport';

export const nativeTransport = {} as Transport;
