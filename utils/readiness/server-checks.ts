import { attempt, uniq } from 'es-toolkit';

import type { PushRegistration, TestAlertResult } from '@/types/push';
import type { Server } from '@/types/server';

import { formatDuration, formatRelativeTime } from '../format';
import type { CheckResult, ReadinessCheck } from './check';
import { checkRegistration } from './registration-check';
import type { UnpushedAlert } from './unpushed-alerts';
import { formatShortList } from '../incidents/incident-text';
import { describeProblem } from '../network/diagnosis';
import { formatHookConfig, formatRelayConfig } from '../push/daemon-config';

export interface ServerPushState {
  server: Server;
  registration: PushRegistration;
  relayUrl: string | null;
  /** The origin of the relay that the daemon posts to, followed by `/pair`. It is never dialed. */
  pairLinkBase: string | null;
  /** Null while the relay delivers nothing, because a missing push then proves nothing. */
  overdueAlerts: UnpushedAlert[] | null;
  now: number;
}

function getOrigin(url: string): string | null {
  const [, origin] = attempt(() => new URL(url).origin);
  return origin;
}

function checkDestination(state: ServerPushState, relayUrl: string): CheckResult {
  const { pairLinkBase, registration } = state;
  const { lastTest } = registration;
  const origin = getOrigin(pairLinkBase ?? '');
  // The daemon may know the same relay by another name, which only a test alert can show.
  const isProven = lastTest?.outcome === 'received' && lastTest.pairLinkBase === pairLinkBase;
  if (isProven || origin === getOrigin(relayUrl)) {
    return {
      status: 'passed',
      title: 'The server posts to your relay',
      detail: 'Each alert is encrypted for this phone before it leaves the server.',
    };
  }
  return {
    status: 'failed',
    title: 'The server posts to another relay',
    detail: `It uses ${origin ?? 'an unknown address'}. Change its config as below. If that is another name for your relay, a test alert confirms it.`,
    configLines: formatRelayConfig(relayUrl),
  };
}

function checkHooks(server: Server, overdueAlerts: UnpushedAlert[]): CheckResult {
  if (overdueAlerts.length === 0) {
    return {
      status: 'passed',
      title: 'No push has gone missing',
      detail: 'Nightjar compares what polling finds with what was pushed.',
    };
  }
  const nameList = formatShortList(uniq(overdueAlerts.map(({ name }) => name)));
  return {
    status: 'failed',
    title: 'The server’s push hooks are off',
    detail: `Polling found alerts for ${nameList} that no push announced. Unless the relay was down at the time, the server’s config needs these lines.`,
    configLines: formatHookConfig(overdueAlerts.map(({ hook }) => hook)),
    fix: { action: 'confirm_hooks', label: 'I have added them', serverId: server.id },
  };
}

function describeTestResult(result: TestAlertResult | null, now: number): CheckResult {
  switch (result?.outcome) {
    case undefined:
      return {
        status: 'unknown',
        title: 'No test alert sent yet',
        detail: 'A test takes the same path as a real alert.',
      };
    case 'received':
      return {
        status: 'passed',
        title: `Test alert arrived in ${formatDuration(result.roundTripMs)}`,
        detail: `Sent ${formatRelativeTime(result.sentAt, Math.max(now, result.sentAt))}.`,
      };
    case 'not_sent': {
      const { title, nextStep } = describeProblem(result.problem);
      return {
        status: 'unknown',
        title: 'The test alert was not sent',
        detail: `${title}. ${nextStep}`,
      };
    }
    case 'not_relayed':
      return {
        status: 'failed',
        title: 'The relay did not take the test alert',
        detail: 'The server could not reach the relay, or was refused. Its log has the reason.',
      };
    case 'not_received':
      return {
        status: 'failed',
        title: 'The test alert did not arrive',
        detail: 'The server sent it, but it has not reached this phone.',
      };
  }
}

export function getServerChecks(state: ServerPushState): ReadinessCheck[] {
  const { server, registration, relayUrl, overdueAlerts, now } = state;
  const checks = [{ id: 'registration', ...checkRegistration(server, registration, relayUrl) }];
  if (!server.pushEnabled || registration.state !== 'registered' || relayUrl === null)
    return checks;

  const destination = checkDestination(state, relayUrl);
  checks.push({ id: 'destination', ...destination });
  if (destination.status === 'passed' && overdueAlerts !== null) {
    checks.push({ id: 'hooks', ...checkHooks(server, overdueAlerts) });
  }
  checks.push({
    id: 'test',
    ...describeTestResult(registration.lastTest, now),
    fix: { action: 'send_test', label: 'Send test alert', serverId: server.id },
  });
  return checks;
}
