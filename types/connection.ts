import type { DaemonAccess } from './server';

/** The cause of a failed request. It never contains a token or a header value. */
export type ConnectionProblem =
  | { kind: 'offline' }
  | { kind: 'dns_failure' }
  | { kind: 'connection_refused' }
  | { kind: 'connection_lost' }
  | { kind: 'timeout' }
  | { kind: 'tls_failure' }
  | { kind: 'certificate_untrusted'; presentedFingerprint: string }
  | { kind: 'certificate_changed'; presentedFingerprint: string; pinnedFingerprint: string }
  | { kind: 'proxy_login' }
  | { kind: 'not_a_daemon' }
  | { kind: 'invalid_response' }
  | { kind: 'response_too_large' }
  | { kind: 'token_rejected' }
  | { kind: 'scope_missing' }
  | { kind: 'http_error'; status: number; detail: string | null };

/** The result of polling one server. Timestamps are epoch milliseconds on the phone's clock. */
export interface Connection {
  lastSeenAt: number | null;
  lastAttemptAt: number | null;
  /** Consecutive failed polls. */
  failureCount: number;
  /** The cause of the latest poll's failure, or null if it succeeded. */
  problem: ConnectionProblem | null;
  /** The daemon's clock minus the phone's clock. */
  clockOffsetMs: number;
  access: DaemonAccess | null;
}

/**
 * `partial`: no visible fault, but part of the server's state cannot be read.
 * `blocked`: the token or certificate was refused. `unknown`: there is no recent poll.
 */
export type Health = 'ok' | 'partial' | 'degraded' | 'down' | 'unreachable' | 'blocked' | 'unknown';
