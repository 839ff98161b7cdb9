import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { TEST_TOKENS } from '@/dev/cronstable/test-tokens';

import { readRecording } from './recordings';

const RECORDING_NAMES = {
  '/whoami': 'whoami-phone',
  '/jobs': 'jobs-at-boot',
  '/cluster': 'cluster-disabled',
  '/fleet': 'fleet-disabled',
  '/dags': 'minimal-dags',
};

const openServers = new Set<() => Promise<void>>();

export function sendJson(response, status: number, body: unknown, headers = {}) {
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

export function sendHtml(response, status: number, html: string) {
  response.writeHead(status, { 'content-type': 'text/html' }).end(html);
}

/** Answers with an idle daemon's recorded responses. */
export function answerAsDaemon(request, response) {
  const isAuthorized = request.headers.authorization === `Bearer ${TEST_TOKENS.full}`;
  const authorizedName = RECORDING_NAMES[request.url] ?? 'error-404-route';
  const { status, body } = readRecording(
    isAuthorized ? authorizedName : 'error-401-no-token',
  ).response;
  sendJson(response, status, body);
}

/** A loopback server that logs its requests. Assign `handleRequest` to change its responses. */
export async function startStubServer({
  handleRequest = answerAsDaemon,
  certificate = null,
  port: requestedPort = 0,
} = {}) {
  const httpServer = certificate ? createHttpsServer(certificate) : createHttpServer();
  await once(httpServer.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = httpServer.address() as AddressInfo;

  const stub = {
    url: `${certificate ? 'https' : 'http'}://127.0.0.1:${port}`,
    token: TEST_TOKENS.full,
    httpServer,
    handleRequest,
    requests: [],
    start: () => once(httpServer.listen(port, '127.0.0.1'), 'listening'),
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
  httpServer.on('request', async (request, response) => {
    const { method, url, headers } = request;
    const loggedRequest = { method, url, headers, body: await text(request).catch(() => '') };
    stub.requests.push(loggedRequest);
    stub.handleRequest(loggedRequest, response);
  });
  openServers.add(stub.stop);
  return stub;
}

export async function stopStubServers() {
  for (const stopServer of openServers) await stopServer();
  openServers.clear();
}
