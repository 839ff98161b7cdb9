import type { PushRegistration } from '@/types/push';
import type { Server } from '@/types/server';

import type { CheckResult, ServerFixAction } from './check';
import { describeProblem } from '../network/diagnosis';
import { formatPushConfig } from '../push/daemon-config';

function describeState(
  serverId: string,
  { state, device }: PushRegistration,
  relayUrl: string | null,
): CheckResult {
  const createFix = (action: ServerFixAction, label: string) => ({ action, label, serverId });
  switch (state) {
    case 'pending':
      return {
        status: 'warning',
        title: 'This phone is not registered yet',
        detail: 'Nightjar registers it as soon as the relay and the server both answer.',
      };
    case 'registered':
      return {
        status: 'passed',
        title: 'This phone is registered',
        detail: `Key ${device?.fingerprint} matches the server’s copy.`,
      };
    case 'revoked':
      return {
        status: 'failed',
        title: 'This phone is no longer registered',
        detail: 'It was removed from the server’s list of devices, so it is sent no alerts.',
        fix: createFix('register_again', 'Register again'),
      };
    case 'key_mismatch':
      return {
        status: 'failed',
        title: 'The server stored a different key',
        detail:
          'Something on the way may have replaced this phone’s key. Register again over HTTPS or a network that you trust.',
        fix: createFix('register_again', 'Register again'),
      };
    case 'scope_missing':
      return {
        status: 'failed',
        title: 'The access token cannot turn push on',
        detail: 'Registering a phone needs a token with the “control” scope.',
        fix: createFix('pair_again', 'Re-pair'),
      };
    case 'not_configured':
      return {
        status: 'failed',
        title: 'Push is not set up on the server',
        detail: 'Add these lines to its config. Push also needs a “state” section there.',
        configLines: relayUrl === null ? undefined : formatPushConfig(relayUrl),
      };
  }
}

export function checkRegistration(
  server: Server,
  registration: PushRegistration,
  relayUrl: string | null,
): CheckResult {
  if (!server.pushEnabled) {
    return {
      status: 'warning',
      title: 'Push is off',
      detail: 'Failures on this server are found only by polling.',
      fix: { action: 'enable_push', label: 'Turn push on', serverId: server.id },
    };
  }
  const result = describeState(server.id, registration, relayUrl);
  if (!registration.checkProblem || result.status === 'failed') return result;

  const { title, nextStep } = describeProblem(registration.checkProblem);
  const detail = `${title}. ${nextStep}`;
  return result.status === 'passed'
    ? { status: 'unknown', title: 'The registration could not be checked', detail }
    : { ...result, detail };
}
