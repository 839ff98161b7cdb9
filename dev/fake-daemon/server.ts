import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse, STATUS_CODES } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { text as readText } from 'node:stream/consumers';

import { acceptLogSocket } from '@/services/demo/api/log-routes';
import { encodeReply, HttpError, type Reply } from '@/services/demo/api/router';
import { WebSocketServer } from 'ws';

import { admitRequest, convertError, dispatchRequest, parseRequest } from './dispatch';
import type { FakeState } from './state';
import type { ReceivedRequest, Traffic } from './traffic';

const HTML_REPLY: Reply = {
  headers: { 'content-type': 'text/html; charset=utf-8' },
  text: '<!doctype html><html><title>Welcome</title><body><h1>It works</h1></body></html>',
};

function createCloseSignal(connection: ServerResponse | Duplex): AbortSignal {
  const controller = new AbortController();
  connection.once('close', () => controller.abort());
  return controller.signal;
}

function createStatusError(status: number): HttpError {
  return new HttpError(status, `${status}: ${STATUS_CODES[status]}`);
}

/** Returns a wrapper for a connection's writes. After one meets a `hang`, all are discarded. */
function createWriteFilter(traffic: Traffic, path: string) {
  let isStalled = false;
  return (write: () => void): void => {
    isStalled ||= traffic.findFault(path) === 'hang';
    if (!isStalled) write();
  };
}

function createHttpHandler(state: FakeState, traffic: Traffic) {
  async function createReply(received: ReceivedRequest, signal: AbortSignal): Promise<Reply> {
    const fault = traffic.findFault(received.path);
    if (fault === 'html') return HTML_REPLY;
    if (typeof fault === 'number') throw createStatusError(fault);
    return dispatchRequest(traffic, admitRequest(state, traffic, received, signal));
  }

  return async (message: IncomingMessage, response: ServerResponse): Promise<void> => {
    const signal = createCloseSignal(response);
    const received = parseRequest(message, await readText(message));
    traffic.recordRequest(received);
    const fault = traffic.findFault(received.path);
    if (fault === 'hang') return;
    if (fault === 'reset') return void response.destroy();

    const now = state.getTime();
    const reply = await createReply(received, signal).catch(convertError);
    const { status, headers, readBody } = encodeReply(reply, { headers: received.headers, now });
    received.status = status;
    response.writeHead(status, headers).flushHeaders();
    if (fault === 'truncate') {
      return readBody((text) =>
        response.write(text.slice(0, text.length / 2), () => response.destroy()),
      );
    }
    const filterWrite = createWriteFilter(traffic, received.path);
    await readBody((text) => filterWrite(() => response.write(text)));
    filterWrite(() => response.end());
  };
}

function createUpgradeHandler(state: FakeState, traffic: Traffic) {
  const socketServer = new WebSocketServer({ noServer: true });

  return (message: IncomingMessage, connection: Duplex, head: Buffer): void => {
    connection.on('error', () => connection.destroy());
    const received = parseRequest(message);
    traffic.recordRequest(received);
    const fault = traffic.findFault(received.path);
    if (fault === 'hang') return;
    if (typeof fault === 'string') return void connection.destroy();

    try {
      if (fault !== null) throw createStatusError(fault);
      const request = admitRequest(state, traffic, received, createCloseSignal(connection));
      const serveLog = acceptLogSocket(request);
      received.status = 101;
      socketServer.handleUpgrade(message, connection, head, async (socket) => {
        socket.on('error', () => socket.terminate());
        const filterWrite = createWriteFilter(traffic, received.path);
        await serveLog((text) => filterWrite(() => socket.send(text)));
        filterWrite(() => socket.close(1000));
      });
    } catch (error) {
      const { status = 500 } = convertError(error);
      received.status = status;
      connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Length: 0\r\n\r\n`);
    }
  };
}

/** Listens on loopback. A `requestedPort` of 0 selects an ephemeral port. */
export async function startServer(state: FakeState, traffic: Traffic, requestedPort: number) {
  const connections = new Set<Duplex>();
  const handleHttp = createHttpHandler(state, traffic);
  const server = createServer((message, response) => {
    handleHttp(message, response).catch(() => response.destroy());
  });
  server.on('upgrade', createUpgradeHandler(state, traffic));
  server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  await once(server.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  /** Cuts every request, stream and socket, and keeps listening. */
  function dropConnections(): void {
    connections.forEach((connection) => connection.destroy());
  }

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    dropConnections,

    /** Stops listening, and keeps the state for `start`. */
    async stop(): Promise<void> {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      dropConnections();
      await closed;
    },

    async start(): Promise<void> {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
