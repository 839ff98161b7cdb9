import type { AppServices } from '@/services/app-services';
import type { DaemonEndpoint } from '@/services/daemon/client-identity';
import { exchangePairingCode } from '@/services/daemon/pairing';
import { getConnectionProblem, hasHttpStatus } from '@/services/transport/request-error';
import { type PairingDraft, setIssuedToken } from '@/store/pairing-store';

import { getDeviceIdentity } from '../device-identity';
import { createTrialClient, testToken } from './connection-test';
import { hasPairingReason, PairingError } from './pairing-error';

function mapExchangeError(error: unknown): unknown {
  if (hasHttpStatus(error, 410)) return new PairingError('code_used');
  if (hasHttpStatus(error, 400)) return new PairingError('code_unknown');
  // The stock daemon has no `/pair`. It answers 401, 403 or 404, depending on its access settings.
  const { kind } = getConnectionProblem(error);
  const isUnsupported =
    kind === 'token_rejected' || kind === 'scope_missing' || hasHttpStatus(error, 404);
  return isUnsupported ? new PairingError('code_unsupported') : error;
}

async function redeemCode(services: AppServices, endpoint: DaemonEndpoint, code: string) {
  const client = createTrialClient(services, endpoint, '');
  const device = await getDeviceIdentity(services);
  try {
    const token = await exchangePairingCode(client, code, device);
    setIssuedToken(code, token);
    return token;
  } catch (error) {
    throw mapExchangeError(error);
  }
}

/** Resolves to a token that the daemon accepts. It spends the draft's code at most once. */
export async function obtainToken(
  services: AppServices,
  endpoint: DaemonEndpoint,
  { code, token, issuedToken }: PairingDraft,
): Promise<string> {
  const acceptToken = (candidate: string) =>
    testToken(services, endpoint, candidate).then(() => candidate);
  if (issuedToken !== null) return acceptToken(issuedToken);
  if (code === null) return acceptToken(token ?? '');

  try {
    return await acceptToken(await redeemCode(services, endpoint, code));
  } catch (codeError) {
    // Typed text that looks like a code may be a short token.
    if (token === null) throw codeError;
    if (hasPairingReason(codeError, 'code_unsupported')) return acceptToken(token);
    if (!hasPairingReason(codeError, 'code_unknown')) throw codeError;
    return acceptToken(token).catch(() => Promise.reject(codeError));
  }
}
