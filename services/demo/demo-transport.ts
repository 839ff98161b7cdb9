import { RequestError } from '@/services/transport/request-error';
import type { SocketListeners, Transport, TransportRequest } from '@/services/transport/transport';

import { acceptLogSocket } from './api/log-routes';
import { READ_ROUTES } from './api/read-routes';
import { RECOVERY_PREVIEW_ROUTE } from './api/recovery-plan';
import {
  createErrorReply,
  type DaemonRequest,
  defineGetRoute,
  encodeReply,
  findRoute,
  HttpError,
  type Reply,
} from './api/router';
import { findDemoDaemon } from './demo-fleet';

const ROUTES = [
  ...READ_ROUTES,
  RECOVERY_PREVIEW_ROUTE,
  defineGetRoute('/push/devices', () => ({ body: { devices: [] } })),
];

function parseRequest({ url, method, headers, signal }: TransportRequest): DaemonRequest {
  const { origin, pathname: path, searchParams: query } = new URL(url);
  const daemon = findDemoDaemon(origin.replace(/^ws/, 'http'));
  if (!daemon) throw new RequestError({ kind: 'dns_failure' });
  const credential = { label: 'demo', scopes: ['view' as const] };
  return { daemon, method, path, query, headers, credential, signal, now: daemon.getTime() };
}

function isReadOnly({ method, body }: TransportRequest): boolean {
  return method === 'GET' || (body !== undefined && JSON.parse(body).dryRun === true);
}

function handleRequest(request: DaemonRequest, isAllowed: boolean): Reply {
  try {
    if (!isAllowed) throw new HttpError(403, 'the demo has only the view scope');
    const { route, parameters } = findRoute(ROUTES, request);
    return route.handle(request, ...parameters);
  } catch (error) {
    return createErrorReply(error);
  }
}

async function serveSocket(request: TransportRequest, listeners: SocketListeners): Promise<void> {
  let closeError: Error | null = null;
  try {
    const serveLog = acceptLogSocket(parseRequest(request));
    if (!request.signal.aborted) listeners.onOpen();
    await serveLog((text) => listeners.onMessage(text));
  } catch (error) {
    const status = error instanceof HttpError ? error.status : 500;
    closeError = new RequestError({ kind: 'http_error', status, detail: null });
  }
  if (!request.signal.aborted) listeners.onClose(closeError);
}

/** Answers for the demo servers in process, and refuses every write. */
export const demoTransport: Transport = {
  async sendRequest(transportRequest) {
    const request = parseRequest(transportRequest);
    return encodeReply(handleRequest(request, isReadOnly(transportRequest)), request);
  },

  openSocket(target, listeners) {
    const controller = new AbortController();
    const request = { ...target, method: 'GET' as const, signal: controller.signal };
    // As with a network socket, no listener runs before the caller has the socket.
    queueMicrotask(() => void serveSocket(request, listeners));
    return { sendText() {}, close: () => controller.abort() };
  },
};
