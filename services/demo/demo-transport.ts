// TODO(demo): implement.
import type { Transport } from '@/services/transport/transport';

export const demoTransport = {} as Transport;
