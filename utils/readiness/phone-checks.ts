import { UNREACHABLE_FAILURE_COUNT } from '@/constants/limits';
import { MAX_DEVICES_PER_PURCHASE } from '@/protocol/constants';
import { isQuotaExhausted, type ProStatus, type Quota } from '@/protocol/device-api';
import type { ConnectionProblem } from '@/types/connection';
import type { BackgroundLimits, PhonePlatform, SocketState } from '@/types/push';

import { formatCount } from '../format';
import type { CheckResult, ReadinessCheck } from './check';
import { describeExhaustedQuota, formatQuotaReset } from '../push/quota';
import { describeRelayProblem } from '../push/relay-problem';

const LOW_QUOTA_RATIO = 0.1;

/** Why the relay meters a phone that has Pro. */
const PRO_REFUSALS: Partial<Record<ProStatus, Pick<CheckResult, 'title' | 'detail'>>> = {
  'device-limit': {
    title: 'Pro device limit reached',
    detail: `Your purchase already covers ${MAX_DEVICES_PER_PURCHASE} devices, so this one keeps the monthly limit. Turn push off on another device to free its place.`,
  },
  expired: {
    title: 'The relay sees Pro as expired',
    detail: 'The monthly limit applies. If you have renewed, use Restore purchase in Settings.',
  },
  rejected: {
    title: 'The relay could not confirm Pro',
    detail: 'The monthly limit applies. Use Restore purchase in Settings to try again.',
  },
};

export interface PhoneState extends BackgroundLimits {
  platform: PhonePlatform;
  permission: 'granted' | 'denied' | 'undetermined';
  /** True if any server has push on. */
  usesPush: boolean;
  isKeptAlive: boolean;
  relayUrl: string | null;
  socketState: SocketState;
  relayProblem: ConnectionProblem | null;
  relayFailureCount: number;
  quota: Quota | null;
}

function checkPermission({ permission }: PhoneState): CheckResult {
  if (permission === 'granted') {
    return {
      status: 'passed',
      title: 'Notifications are allowed',
      detail: 'Silent mode and Do Not Disturb still apply, unless you exempt Nightjar.',
    };
  }
  return {
    status: 'failed',
    title: 'Notifications are off',
    detail: 'Alerts reach the inbox, but this phone stays silent.',
    fix:
      permission === 'undetermined'
        ? { action: 'request_permission', label: 'Allow notifications' }
        : { action: 'open_app_settings', label: 'Open phone settings' },
  };
}

function checkIosBackground({ isPowerSaving }: PhoneState): CheckResult {
  if (isPowerSaving) {
    return {
      status: 'failed',
      title: 'Low Power Mode is on',
      detail:
        'It stops all checks while Nightjar is closed. Turn it off under Battery in Settings.',
    };
  }
  return {
    status: 'warning',
    title: 'iOS pauses Nightjar when it is closed',
    detail:
      'Alerts then wait until iOS lets it refresh. Keep Background App Refresh on, and do not swipe the app away.',
    fix: { action: 'open_app_settings', label: 'Open phone settings' },
  };
}

function checkAndroidBackground(phone: PhoneState): CheckResult {
  if (phone.isBatteryOptimized) {
    return {
      status: 'warning',
      title: phone.isPowerSaving ? 'Battery Saver limits Nightjar' : 'Battery optimisation is on',
      detail: 'Android may pause Nightjar while the phone is idle. Set it to “Don’t optimise”.',
      fix: { action: 'open_battery_settings', label: 'Open battery settings' },
    };
  }
  if (phone.usesPush && phone.relayUrl !== null && !phone.isKeptAlive) {
    return {
      status: 'warning',
      title: 'Android does not keep Nightjar running',
      detail: 'Allow it to use the battery in the background, then open it again.',
      fix: { action: 'open_app_settings', label: 'Open phone settings' },
    };
  }
  return {
    status: 'passed',
    title: 'Nightjar may run in the background',
    detail: 'After the phone restarts, open Nightjar once.',
  };
}

function checkRelay({ relayUrl, socketState, ...phone }: PhoneState): CheckResult {
  if (relayUrl === null) {
    return {
      status: 'failed',
      title: 'No relay is set',
      detail: 'Push alerts travel through a relay, which cannot read them.',
      fix: { action: 'open_relay_settings', label: 'Set the relay' },
    };
  }
  if (socketState === 'open') {
    return { status: 'passed', title: 'Connected to the relay', detail: relayUrl };
  }
  if (phone.relayProblem && phone.relayFailureCount >= UNREACHABLE_FAILURE_COUNT) {
    return {
      status: 'failed',
      title: 'The relay cannot be reached',
      detail: describeRelayProblem(phone.relayProblem),
      fix: { action: 'open_relay_settings', label: 'Check the address' },
    };
  }
  if (socketState === 'closed') {
    return { status: 'unknown', title: 'Connecting to the relay…', detail: relayUrl };
  }
  return {
    status: 'warning',
    title: 'Reconnecting to the relay…',
    detail: 'If this goes on, check that any proxy in front of the relay lets WebSockets through.',
  };
}

function checkQuota(quota: Quota): CheckResult {
  const used = `${formatCount(quota.count, 'alert')} used this month.`;
  if (quota.limit === null)
    return { status: 'passed', title: 'Unlimited push alerts', detail: used };

  const fix =
    quota.proStatus === 'none'
      ? ({ action: 'open_paywall', label: 'See Pro' } as const)
      : undefined;
  if (isQuotaExhausted(quota)) {
    const { title, body } = describeExhaustedQuota(quota);
    return { status: 'failed', title, detail: body, fix };
  }
  const remainingCount = quota.limit - quota.count;
  const text = {
    title: `${formatCount(remainingCount, 'push alert')} left`,
    detail: `${used} The count starts again on ${formatQuotaReset(quota)}.`,
  };
  return remainingCount <= quota.limit * LOW_QUOTA_RATIO
    ? { status: 'warning', ...text, fix }
    : { status: 'passed', ...text };
}

export function getPhoneChecks(phone: PhoneState): ReadinessCheck[] {
  const checkBackground = phone.platform === 'ios' ? checkIosBackground : checkAndroidBackground;
  const checks: ReadinessCheck[] = [
    { id: 'permission', ...checkPermission(phone) },
    { id: 'background', ...checkBackground(phone) },
  ];
  if (!phone.usesPush) return checks;

  const { quota } = phone;
  const proRefusal = quota && PRO_REFUSALS[quota.proStatus];
  checks.push({ id: 'relay', ...checkRelay(phone) });
  if (quota) checks.push({ id: 'quota', ...checkQuota(quota) });
  if (proRefusal) checks.push({ id: 'pro', status: 'warning', ...proRefusal });
  return checks;
}
