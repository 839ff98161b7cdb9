import type { SocketListeners, TransportSocket } from '@/services/transport/transport';

/** Validates a JSON body and maps it to app types. `daemonTime` is the time of the response. */
export type BodyParser<Value> = (body: unknown, daemonTime: number) => Value;

/**
 * Authenticated access to one daemon. `path` starts with a slash and is already percent-encoded.
 * Every method rejects with `RequestError` for a network failure or a non-2xx status.
 */
export interface DaemonClient {
  getJson<Value>(path: string, parseBody: BodyParser<Value>): Promise<Value>;
  /** Like `getJson`, with an ETag. A 304 returns the previous value with the same identity. */
  getCachedJson<Value>(path: string, parseBody: BodyParser<Value>): Promise<Value>;
  /** Sends the request at most once, and returns the unvalidated response body. */
  sendJson(method: 'POST' | 'DELETE', path: string, body?: object): Promise<unknown>;
  /** Resolves when the stream ends or `signal` aborts. `onOpen` follows a 2xx status. */
  streamText(
    path: string,
    options: { signal: AbortSignal; onOpen?: () => void; onText: (text: string) => void },
  ): Promise<void>;
  openSocket(path: string, listeners: SocketListeners): Promise<TransportSocket>;
  /** The daemon's clock minus the phone's clock, from the latest `Date` header. */
  getClockOffsetMs(): number;
}
