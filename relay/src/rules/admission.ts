import { type Device, getNextAlertId } from './device';
import { type AlertSource, type FlapBudget, isWithinMonthlyCount, spendToken } from './flap-budget';
import { advanceMonth, getQuota, type QuotaSettings } from './quota';
import { isQuotaExhausted } from '../../../protocol/device-api';
import { MINUTE_MS, SECOND_MS } from '../time';

const COLLAPSE_WINDOW_MS = 75 * SECOND_MS;
const HOLD_DURATION_MS = 5 * MINUTE_MS;

/** Opened by the first alert with a `collapseId`. Repeats do not extend it. */
export interface CollapseWindow {
  expiresAt: number;
  isHeld: boolean;
}

interface AdmissionState {
  device: Device;
  /** The stored window of the alert's `collapseId`. */
  collapseWindow?: CollapseWindow;
  /** The stored budget of the alert's source. */
  flapBudget?: FlapBudget;
}

/** The decision, with the parts of the state that it changes. */
export interface Admission extends AdmissionState {
  /** A `held` alert is uncounted, and is delivered at `device.heldUntil`. */
  outcome: 'counted' | 'uncounted' | 'held';
}

/** Decides how one alert is counted and when it is delivered. Null means `quota-exhausted`. */
export function admitAlert(
  state: AdmissionState,
  alert: AlertSource & { isEvent: boolean },
  now: number,
  settings: QuotaSettings,
): Admission | null {
  const quota = getQuota(state.device, now, settings);
  if (isQuotaExhausted(quota)) return null;

  const device = {
    ...advanceMonth(state.device, now),
    lastAlertId: getNextAlertId(state.device, now),
  };
  const canHold = quota.limit !== null && !alert.isEvent;

  if (state.collapseWindow && now <= state.collapseWindow.expiresAt) {
    const isFirstCopyHeld = state.collapseWindow.isHeld && device.heldUntil > now;
    return { outcome: canHold && isFirstCopyHeld ? 'held' : 'uncounted', device };
  }

  const collapseWindow = { expiresAt: now + COLLAPSE_WINDOW_MS, isHeld: false };
  if (quota.limit === null) {
    device.unmeteredCount += 1;
    return { outcome: 'counted', device, collapseWindow };
  }

  // A gate has no flapId. It must not spend the budget that the handle's job alerts share.
  if (alert.isEvent && alert.flapId === undefined) {
    device.meteredCount += 1;
    return { outcome: 'counted', device, collapseWindow };
  }

  const flapBudget = spendToken(state.flapBudget, alert, now, device.month);
  if (flapBudget && isWithinMonthlyCount(flapBudget, alert)) {
    device.meteredCount += 1;
    return { outcome: 'counted', device, collapseWindow, flapBudget };
  }
  if (flapBudget) return { outcome: 'uncounted', device, collapseWindow, flapBudget };
  if (!canHold) return { outcome: 'uncounted', device, collapseWindow };

  if (device.heldUntil <= now) device.heldUntil = now + HOLD_DURATION_MS;
  return { outcome: 'held', device, collapseWindow: { ...collapseWindow, isHeld: true } };
}
