import { isCertificateProblem } from '@/utils/network/connection-problem';

import { getConnectionProblem, RequestError } from './request-error';
import { requestJson } from './request-json';
import type { Transport } from './transport';

const UNMATCHABLE_FINGERPRINT = '0'.repeat(64);

export interface CertificateInfo {
  fingerprint: string;
  isSystemTrusted: boolean;
}

/** Resolves to the presented fingerprint if the handshake rejects it, and to null otherwise. */
async function getRejectedFingerprint(
  transport: Transport,
  url: string,
  pinnedFingerprint: string | null,
): Promise<string | null> {
  try {
    await requestJson(transport, { method: 'GET', url, pinnedFingerprint });
    return null;
  } catch (error) {
    const problem = getConnectionProblem(error);
    if (isCertificateProblem(problem)) return problem.presentedFingerprint;
    throw error;
  }
}

/** Reads the certificate at an HTTPS `url` without sending any secret. */
export async function inspectCertificate(
  transport: Transport,
  url: string,
): Promise<CertificateInfo> {
  const untrustedFingerprint = await getRejectedFingerprint(transport, url, null);
  if (untrustedFingerprint) return { fingerprint: untrustedFingerprint, isSystemTrusted: false };

  // A transport reports a fingerprint only when it rejects one.
  const fingerprint = await getRejectedFingerprint(transport, url, UNMATCHABLE_FINGERPRINT);
  if (fingerprint === null) throw new RequestError({ kind: 'tls_failure' });
  return { fingerprint, isSystemTrusted: true };
}
