import { RequestError } from '@/services/transport/request-error';
import type { ConnectionProblem } from '@/types/connection';
import { describeProblem, type Diagnosis } from '@/utils/network/diagnosis';

const REASON_DIAGNOSES = {
  duplicate_address: {
    title: 'This address is already saved',
    nextStep: 'Each address can be saved only once.',
  },
  server_limit: {
    title: 'A second server needs Pro',
    nextStep: 'Nothing was saved, and the pairing code is still unused.',
  },
  code_used: {
    title: 'This code was already used',
    nextStep: 'A pairing code works once. Create a new one on the server.',
  },
  code_unknown: {
    title: 'The server does not know this code',
    nextStep: 'Go back and check it for typos, or create a new one on the server.',
  },
  code_unsupported: {
    title: 'This server takes no pairing codes',
    nextStep: 'Go back and enter one of its access tokens, or scan its “Pair a device” QR code.',
  },
  token_wrong: {
    title: 'The server refused this token',
    nextStep: 'Go back and check it against the access tokens in the server’s configuration.',
  },
  token_missing: {
    title: 'This server needs a code or token',
    nextStep: 'Go back and enter a pairing code or an access token.',
  },
  authorization_conflict: {
    title: 'The Authorization header is taken',
    nextStep: 'It carries the access token. Have your gateway read another header.',
  },
  plain_secondary: {
    title: 'A second address cannot be plain HTTP on a local network',
    nextStep:
      'On another Wi-Fi it would be a stranger’s machine. Use HTTPS or a mesh VPN here, or make this the first address.',
  },
} satisfies Record<string, Diagnosis>;

/** Replaces the advice to re-pair, which makes no sense while pairing. */
const PAIRING_NEXT_STEPS: Partial<Record<ConnectionProblem['kind'], string>> = {
  certificate_untrusted:
    'Compare its fingerprint with your server’s, turn on “Trust this certificate” and save again.',
  certificate_changed:
    'It is not the expected one, so Nightjar sent nothing. Check the address and the server’s certificate.',
};

const STORAGE_DIAGNOSIS: Diagnosis = {
  title: 'Could not save on this phone',
  nextStep: 'Nothing was changed. Free some space and try again.',
};

export type PairingFailureReason = keyof typeof REASON_DIAGNOSES;

export class PairingError extends Error {
  readonly reason: PairingFailureReason;

  constructor(reason: PairingFailureReason) {
    super(`Pairing failed: reason=${reason}`);
    this.name = 'PairingError';
    this.reason = reason;
  }
}

export function hasPairingReason(error: unknown, reason: PairingFailureReason): boolean {
  return error instanceof PairingError && error.reason === reason;
}

export function describePairingError(error: unknown): Diagnosis {
  if (error instanceof PairingError) return REASON_DIAGNOSES[error.reason];
  if (!(error instanceof RequestError)) return STORAGE_DIAGNOSIS;
  const { title, nextStep } = describeProblem(error.problem);
  return { title, nextStep: PAIRING_NEXT_STEPS[error.problem.kind] ?? nextStep };
}
