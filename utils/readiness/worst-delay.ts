import { BACKGROUND_INTERVAL_MINUTES } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';

import { formatDuration } from '../format';
import type { PhoneState } from './phone-checks';

const BACKGROUND_DELAY = `${BACKGROUND_INTERVAL_MINUTES} min or more`;

const BACKGROUND_DETAILS = {
  ios: 'iOS decides when Nightjar may check, and can wait for hours.',
  android: 'Android decides when Nightjar may check, and waits longer while the phone is idle.',
};

export interface Delay {
  value: string;
  detail: string;
}

interface DelayConditions {
  phone: PhoneState;
  /** True if the alerts of every server reach the phone's socket. */
  isPushWorking: boolean;
  longestPollSeconds: number;
}

/** The longest wait between a failure and its notification, with the app open and closed. */
export function getWorstDelays({ phone, isPushWorking, longestPollSeconds }: DelayConditions): {
  whileOpen: Delay;
  whileClosed: Delay;
} {
  const backgroundDelay = { value: BACKGROUND_DELAY, detail: BACKGROUND_DETAILS[phone.platform] };
  if (!isPushWorking) {
    const value = formatDuration(longestPollSeconds * SECOND_MS);
    const detail = 'Without push, a failure is found at the next refresh.';
    return { whileOpen: { value, detail }, whileClosed: backgroundDelay };
  }

  const isMetered = phone.quota?.limit !== null;
  const whileOpen = {
    value: 'Seconds',
    detail: isMetered
      ? 'Repeats from a job that keeps failing can wait up to 5 min.'
      : 'Each alert is pushed as it happens.',
  };
  const whileConnected = { value: 'Seconds', detail: 'Nightjar stays connected to the relay.' };
  const staysConnected = phone.isKeptAlive && !phone.isBatteryOptimized;
  return { whileOpen, whileClosed: staysConnected ? whileConnected : backgroundDelay };
}
