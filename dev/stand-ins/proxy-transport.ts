import { createBridgeTransport } from '@/services/transport/bridge-transport';
import type { BridgeEvent, NetworkFailureKind } from '@/services/transport/network-bridge';
import type { Transport } from '@/services/transport/transport';

/** Sends every call through the dev proxy, over one WebSocket that it reopens on demand. */
export function createProxyTransport(proxyUrl: string): Transport {
  return createBridgeTransport((onEvent) => {
    const openCallIds = new Set<number>();
    const queuedMessages: string[] = [];
    let tunnel: WebSocket | null = null;

    function closeTunnel(kind: NetworkFailureKind): void {
      if (tunnel) tunnel.onclose = null;
      tunnel?.close();
      tunnel = null;
      queuedMessages.length = 0;
      const failedCallIds = [...openCallIds];
      openCallIds.clear();
      for (const callId of failedCallIds) onEvent(callId, { type: 'failure', kind });
    }

    function openTunnel(): WebSocket {
      const socket = new WebSocket(proxyUrl);
      socket.onopen = () => queuedMessages.splice(0).forEach((message) => socket.send(message));
      socket.onclose = () => closeTunnel('connection_lost');
      socket.onmessage = ({ data }) => {
        const [callId, event]: [number, BridgeEvent] = JSON.parse(data);
        if (event.type !== 'response' && event.type !== 'text') openCallIds.delete(callId);
        onEvent(callId, event);
      };
      return socket;
    }

    // The browser's offline mode then behaves like a phone that has lost its network.
    addEventListener('offline', () => closeTunnel('connection_lost'));

    return (callId, command) => {
      if (!navigator.onLine) {
        queueMicrotask(() => onEvent(callId, { type: 'failure', kind: 'offline' }));
        return;
      }
      if (command.type === 'request' || command.type === 'socket') openCallIds.add(callId);
      tunnel ??= openTunnel();
      const message = JSON.stringify([callId, command]);
      if (tunnel.readyState === WebSocket.OPEN) tunnel.send(message);
      else queuedMessages.push(message);
    };
  });
}
