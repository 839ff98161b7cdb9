import { type IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

import { noop } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { type WebSocket, WebSocketServer } from 'ws';

import { HttpError } from './errors';

const WEB_SOCKET_OPTIONS = {
  noServer: true,
  clientTracking: false,
  maxPayload: 64 * 1024,
  closeTimeout: 2000,
};

/**
 * Sends upgrade requests through Fastify's routes, so that they meet the same limits and errors
 * as other requests. No request or reply object stays referenced from an open socket.
 */
export function routeUpgrades(server: FastifyInstance) {
  const webSocketServer = new WebSocketServer(WEB_SOCKET_OPTIONS);
  const upgradeHeads = new WeakMap<IncomingMessage, Buffer>();

  server.server.on('upgrade', (request: IncomingMessage, socket: Socket, head: Buffer) => {
    // Node removes its own error listener from an upgraded socket.
    socket.on('error', noop);
    upgradeHeads.set(request, head);
    const response = new ServerResponse(request);
    response.shouldKeepAlive = false;
    response.on('finish', () => socket.destroySoon());
    try {
      response.assignSocket(socket);
    } catch {
      // The client pipelined the upgrade behind a request that is still being answered.
      socket.destroy();
      return;
    }
    server.routing(request, response);
  });

  /** Returns the bytes that arrived after the request's headers. */
  function requireUpgrade(request: FastifyRequest): Buffer {
    const head = upgradeHeads.get(request.raw);
    if (head) return head;
    const message = 'This route needs a WebSocket. A proxy must forward the Upgrade header.';
    throw new HttpError(426, 'upgrade-required', message, { upgrade: 'websocket' });
  }

  function completeUpgrade(reply: FastifyReply, onOpen: (webSocket: WebSocket) => void): void {
    const { raw: request, socket } = reply.request;
    reply.hijack();
    reply.raw.detachSocket(socket);
    webSocketServer.handleUpgrade(request, socket, requireUpgrade(reply.request), onOpen);
  }

  return { requireUpgrade, completeUpgrade };
}
