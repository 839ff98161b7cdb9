import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { BridgeCommand } from '@/services/transport/network-bridge';
import { type WebSocket, WebSocketServer } from 'ws';

import { connectNodeBridge } from './node-bridge';

const LOOPBACK_HOST = '127.0.0.1';

/** Each message is the JSON array `[callId, command]` inbound and `[callId, event]` outbound. */
function serveTunnel(tunnel: WebSocket): void {
  const openCallIds = new Set<number>();
  const sendCommand = connectNodeBridge((callId, event) => {
    if (event.type !== 'response' && event.type !== 'text') openCallIds.delete(callId);
    tunnel.send(JSON.stringify([callId, event]));
  });

  tunnel.on('message', (data) => {
    try {
      const [callId, command]: [number, BridgeCommand] = JSON.parse(String(data));
      if (command.type === 'request' || command.type === 'socket') openCallIds.add(callId);
      sendCommand(callId, command);
    } catch {
      tunnel.close(1007, 'Expected [callId, command]');
    }
  });
  tunnel.on('error', () => tunnel.terminate());
  tunnel.on('close', () => {
    for (const callId of openCallIds) sendCommand(callId, { type: 'cancel' });
  });
}

/**
 * Makes requests for the dev app, which as a web page can neither pin a certificate nor pass the
 * daemon's origin check. They share one WebSocket, so the browser's per-host limit does not apply.
 */
export async function startProxy({ port, allowedOrigin }: { port: number; allowedOrigin: string }) {
  const server = new WebSocketServer({
    host: LOOPBACK_HOST,
    port,
    verifyClient: ({ origin }: { origin: string }) => origin === allowedOrigin,
  });
  server.on('connection', serveTunnel);
  await once(server, 'listening');

  return {
    url: `ws://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      for (const tunnel of server.clients) tunnel.terminate();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
