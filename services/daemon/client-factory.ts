import QuickLRU from 'quick-lru';

import {
  getConnectionProblem,
  hasHttpStatus,
  RequestError,
} from '@/services/transport/request-error';
import { type JsonRequest, requestJson } from '@/services/transport/request-json';
import type { TransportTarget } from '@/services/transport/transport';
import type { ConnectionProblem } from '@/types/connection';
import { refineClockOffset } from '@/utils/network/clock-offset';
import {
  isAddressFailure,
  isNetworkFailure,
  isUnsentFailure,
} from '@/utils/network/connection-problem';

import type { BodyParser, DaemonClient } from './client';
import type { DaemonEndpoint } from './client-identity';
import { getSuccessBody } from './client-responses';
import { createRouter, type RouterOptions } from './client-router';
import { streamResponseText } from './client-stream';

const MAX_CACHED_PATH_COUNT = 200;

export interface DaemonClientOptions extends RouterOptions {
  /** Resolves to an empty string for a daemon that needs no token. */
  loadToken(): Promise<string>;
  isNetworkConnected(): Promise<boolean>;
}

interface DaemonRequest extends Pick<JsonRequest, 'method' | 'body'> {
  path: string;
  etag?: string;
}

export function createDaemonClient(options: DaemonClientOptions): DaemonClient {
  const { transport, loadToken, isNetworkConnected } = options;
  const router = createRouter(options);
  const cache = new QuickLRU<string, { etag: string; value: unknown }>({
    maxSize: MAX_CACHED_PATH_COUNT,
  });
  let clockOffsetMs = 0;

  async function buildTarget(endpoint: DaemonEndpoint, path: string): Promise<TransportTarget> {
    const token = await loadToken();
    return {
      url: endpoint.baseUrl + path,
      headers: { ...endpoint.headers, ...(token !== '' && { authorization: `Bearer ${token}` }) },
      pinnedFingerprint: endpoint.certFingerprint,
    };
  }

  async function runRequest<Result>(
    path: string,
    sendRequest: (target: TransportTarget) => Promise<Result>,
    canRepeat: (problem: ConnectionProblem) => boolean,
  ): Promise<Result> {
    try {
      return await router.routeRequest(
        async (endpoint) => sendRequest(await buildTarget(endpoint, path)),
        canRepeat,
      );
    } catch (error) {
      // Callers read `offline` as "not sent", so an action that may have arrived keeps its error.
      const problem = getConnectionProblem(error);
      const isOffline =
        isNetworkFailure(problem) && canRepeat(problem) && !(await isNetworkConnected());
      throw isOffline ? new RequestError({ kind: 'offline' }) : error;
    }
  }

  function exchangeJson({ path, method, body, etag }: DaemonRequest) {
    async function sendRequest(target: TransportTarget) {
      const sentAt = Date.now();
      const headers = { ...target.headers, ...(etag && { 'if-none-match': etag }) };
      const response = await requestJson(transport, { ...target, headers, method, body });
      const { receivedAt } = response;
      const isUnchanged = etag !== undefined && response.status === 304;
      const responseBody = isUnchanged ? null : getSuccessBody(response);
      clockOffsetMs = refineClockOffset(clockOffsetMs, response.headers.date, sentAt, receivedAt);
      return {
        isUnchanged,
        body: responseBody,
        etag: response.headers.etag,
        daemonTime: receivedAt + clockOffsetMs,
      };
    }
    return runRequest(path, sendRequest, (problem) => method === 'GET' || isUnsentFailure(problem));
  }

  return {
    async getJson(path, parseBody) {
      const { body, daemonTime } = await exchangeJson({ method: 'GET', path });
      return parseBody(body, daemonTime);
    },

    async getCachedJson<Value>(path: string, parseBody: BodyParser<Value>) {
      const cached = cache.get(path);
      const result = await exchangeJson({ method: 'GET', path, etag: cached?.etag });
      if (cached && result.isUnchanged) return cached.value as Value;
      const value = parseBody(result.body, result.daemonTime);
      if (result.etag) cache.set(path, { etag: result.etag, value });
      else cache.delete(path);
      return value;
    },

    sendJson: async (method, path, body) => (await exchangeJson({ method, path, body })).body,

    streamText(path, streamOptions) {
      let hasOpened = false;
      function onOpen(): void {
        hasOpened = true;
        streamOptions.onOpen?.();
      }
      return runRequest(
        path,
        (target) => streamResponseText(transport, target, { ...streamOptions, onOpen }),
        () => !hasOpened,
      );
    },

    async openSocket(path, listeners) {
      const { endpoint, discardRoute } = await router.getRoute();
      return transport.openSocket(await buildTarget(endpoint, path), {
        ...listeners,
        onClose(error) {
          if (error && isAddressFailure(getConnectionProblem(error))) discardRoute();
          const isTokenRejected = hasHttpStatus(error, 401);
          listeners.onClose(isTokenRejected ? new RequestError({ kind: 'token_rejected' }) : error);
        },
      });
    },

    getClockOffsetMs: () => clockOffsetMs,
  };
}
