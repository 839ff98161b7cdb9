import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { connect as connectTcp, isIP, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';

import type { BridgeEvent, NetworkFailureKind } from '@/services/transport/network-bridge';
import type { TransportTarget } from '@/services/transport/transport';

const FAILURE_KINDS: Record<string, NetworkFailureKind> = {
  ENOTFOUND: 'dns_failure',
  EAI_AGAIN: 'dns_failure',
  ECONNREFUSED: 'connection_refused',
  ETIMEDOUT: 'timeout',
  EHOSTUNREACH: 'timeout',
  ENETUNREACH: 'timeout',
};

class CertificateError extends Error {
  readonly fingerprint: string;

  constructor(fingerprint: string) {
    super(`Certificate rejected: fingerprint=${fingerprint}`);
    this.fingerprint = fingerprint;
  }
}

export function getFailureEvent(error: NodeJS.ErrnoException): BridgeEvent {
  if (error instanceof CertificateError) {
    return { type: 'certificate_rejected', fingerprint: error.fingerprint };
  }
  const code = String(error.code);
  if (code.startsWith('ERR_SSL_')) return { type: 'failure', kind: 'tls_failure' };
  return { type: 'failure', kind: FAILURE_KINDS[code] ?? 'connection_lost' };
}

/** Resolves once the certificate is accepted, so nothing is written to a rejected peer. */
export async function openConnection(
  { url, pinnedFingerprint }: TransportTarget,
  signal: AbortSignal,
): Promise<Socket> {
  const { protocol, hostname, port } = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, '');

  if (protocol === 'http:' || protocol === 'ws:') {
    const socket = connectTcp({ host, port: Number(port || 80), noDelay: true });
    signal.addEventListener('abort', () => socket.destroy());
    await once(socket, 'connect', { signal });
    return socket;
  }

  const socket = connectTls({
    host,
    port: Number(port || 443),
    servername: isIP(host) ? undefined : host,
    // A pinned certificate is usually self-signed, so the decision is made below.
    rejectUnauthorized: false,
  });
  signal.addEventListener('abort', () => socket.destroy());
  await once(socket, 'secureConnect', { signal });
  const fingerprint = createHash('sha256').update(socket.getPeerCertificate().raw).digest('hex');
  const isAccepted =
    pinnedFingerprint === null ? socket.authorized : fingerprint === pinnedFingerprint;
  if (isAccepted) return socket;
  socket.destroy();
  throw new CertificateError(fingerprint);
}
