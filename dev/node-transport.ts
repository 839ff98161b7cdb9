import { createBridgeTransport } from '@/services/transport/bridge-transport';

import { connectNodeBridge } from './proxy/node-bridge';

/** The transport for tests and benchmarks that run the app's code in Node. */
export const nodeTransport = createBridgeTransport(connectNodeBridge);
