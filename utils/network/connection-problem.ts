import type { ConnectionProblem } from '@/types/connection';

type ProblemKind = ConnectionProblem['kind'];
export type CertificateProblem = Extract<ConnectionProblem, { presentedFingerprint: string }>;

const CONNECT_FAILURE_KINDS: ProblemKind[] = ['offline', 'dns_failure', 'connection_refused'];
/** iOS can report a TLS failure after the handshake. */
const TRANSFER_FAILURE_KINDS: ProblemKind[] = ['timeout', 'connection_lost', 'tls_failure'];

export function isCertificateProblem(problem: ConnectionProblem): problem is CertificateProblem {
  return problem.kind === 'certificate_changed' || problem.kind === 'certificate_untrusted';
}

export function isNetworkFailure({ kind }: ConnectionProblem): boolean {
  return CONNECT_FAILURE_KINDS.includes(kind) || TRANSFER_FAILURE_KINDS.includes(kind);
}

/** True if no byte of the request can have reached the server. */
export function isUnsentFailure(problem: ConnectionProblem): boolean {
  return CONNECT_FAILURE_KINDS.includes(problem.kind) || isCertificateProblem(problem);
}

/** True if the daemon itself did not answer, so another address may do better. */
export function isAddressFailure(problem: ConnectionProblem): boolean {
  if (problem.kind === 'http_error') return problem.status >= 500 && problem.detail === null;
  return (
    isNetworkFailure(problem) ||
    isCertificateProblem(problem) ||
    problem.kind === 'proxy_login' ||
    problem.kind === 'not_a_daemon'
  );
}
