import type { IncomingMessage } from 'node:http';

import {
  createErrorReply,
  findRoute,
  HttpError,
  matchPattern,
  type Reply,
} from '@/services/demo/api/router';
import { attempt, mapValues, omit } from 'es-toolkit';
import { z } from 'zod';

import { authorizeRequest } from './access';
import type { FakeRequest, FakeState } from './state';
import type { ReceivedRequest, Traffic } from './traffic';

/** A body that is not JSON stays text, which the routes' schemas refuse. */
export function parseRequest(message: IncomingMessage, bodyText = ''): ReceivedRequest {
  const [path = '/', queryText] = (message.url ?? '/').split(/\?(.*)/);
  const [, body] = attempt((): unknown => JSON.parse(bodyText || '{}'));
  return {
    method: message.method ?? 'GET',
    path,
    query: Object.fromEntries(new URLSearchParams(queryText)),
    headers: mapValues(message.headers, String),
    body: body ?? bodyText,
    status: null,
  };
}

/** Throws `HttpError` if the request's token does not permit it. */
export function admitRequest(
  daemon: FakeState,
  { routes }: Traffic,
  received: ReceivedRequest,
  signal: AbortSignal,
): FakeRequest {
  const route = routes.find(
    ({ method, pattern }) => method === received.method && matchPattern(pattern, received.path),
  );
  const credential = authorizeRequest(daemon, received.headers, route?.scope);
  const query = new URLSearchParams(received.query);
  return { ...received, daemon, credential, query, signal, now: daemon.getTime() };
}

export function convertError(error: unknown): Reply {
  if (error instanceof HttpError) return createErrorReply(error);
  if (error instanceof z.ZodError) return { status: 400, body: { error: z.prettifyError(error) } };
  if (error instanceof URIError) return { status: 400, body: { error: error.message } };
  console.error(error);
  return { status: 500, body: { error: String(error) } };
}

async function runRoute({ routes }: Traffic, request: FakeRequest): Promise<Reply> {
  try {
    const { route, parameters } = findRoute(routes, request);
    return await route.handle(request, ...parameters);
  } catch (error) {
    return convertError(error);
  }
}

export async function dispatchRequest(traffic: Traffic, request: FakeRequest): Promise<Reply> {
  const override = traffic.findOverride(request.method, request.path);
  if (typeof override === 'object') return override;
  const reply = await runRoute(traffic, request);
  // The original ETag would turn an edited body into a 304.
  return override ? override(omit(reply, ['headers']), request) : reply;
}
