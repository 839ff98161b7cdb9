import { clamp } from 'es-toolkit';

import type { TransportResponse } from '@/services/transport/transport';

import type { DaemonModel } from '../model/daemon';

export type Scope = 'view' | 'control' | 'approve';

export interface Credential {
  label: string;
  scopes: Scope[];
}

export interface DaemonRequest {
  daemon: DaemonModel;
  method: string;
  /** Percent-encoded, without the query. */
  path: string;
  query: URLSearchParams;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  credential: Credential;
  now: number;
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
}

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** Sent as JSON, unless `text` or `streamEvents` is set. */
  body?: unknown;
  text?: string;
  streamEvents?(write: (text: string) => void): Promise<void>;
}

export interface Route<Request = DaemonRequest, Result = Reply> {
  method: string;
  /** Each `:name` segment is decoded and passed to `handle`, in order. */
  pattern: string;
  handle(request: Request, ...parameters: string[]): Result;
}

export class HttpError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export function createErrorReply(error: unknown): Reply {
  if (!(error instanceof HttpError)) throw error;
  return { status: error.status, body: { error: error.message } };
}

export function defineGetRoute(pattern: string, handle: Route['handle']): Route {
  return { method: 'GET', pattern, handle };
}

/** Returns the decoded parameters, or null if `path` does not match. */
export function matchPattern(pattern: string, path: string): string[] | null {
  const expectedSegments = pattern.split('/');
  const segments = path.split('/');
  const isParameter = (index: number) => expectedSegments[index]?.startsWith(':');
  const isMatch =
    segments.length === expectedSegments.length &&
    segments.every((segment, index) => isParameter(index) || segment === expectedSegments[index]);
  return isMatch ? segments.filter((_, index) => isParameter(index)).map(decodeURIComponent) : null;
}

export function findRoute<Candidate extends Pick<Route, 'method' | 'pattern'>>(
  routes: Candidate[],
  { method, path }: Pick<DaemonRequest, 'method' | 'path'>,
): { route: Candidate; parameters: string[] } {
  let isKnownPath = false;
  for (const route of routes) {
    const parameters = matchPattern(route.pattern, path);
    if (parameters && route.method === method) return { route, parameters };
    isKnownPath ||= parameters !== null;
  }
  throw isKnownPath
    ? new HttpError(405, '405: Method Not Allowed')
    : new HttpError(404, '404: Not Found');
}

export function readLimit(request: DaemonRequest, fallback: number, max: number, name = 'limit') {
  const limit = Number.parseInt(request.query.get(name) ?? '', 10);
  return Number.isNaN(limit) ? fallback : clamp(limit, 0, max);
}

function getContentType(reply: Reply): string {
  if (reply.streamEvents) return 'text/event-stream';
  return `${reply.text === undefined ? 'application/json' : 'text/plain'}; charset=utf-8`;
}

export function encodeReply(
  reply: Reply,
  request: Pick<DaemonRequest, 'headers' | 'now'>,
): TransportResponse {
  const headers = { date: new Date(request.now).toUTCString(), ...reply.headers };
  if (reply.headers?.etag && reply.headers.etag === request.headers['if-none-match']) {
    return { status: 304, headers, readBody: async () => {} };
  }
  return {
    status: reply.status ?? 200,
    headers: { 'content-type': getContentType(reply), ...headers },
    readBody:
      reply.streamEvents ??
      (async (write) => write(reply.text ?? JSON.stringify(reply.body ?? null))),
  };
}
