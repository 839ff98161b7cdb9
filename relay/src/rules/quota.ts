import type { Device } from './device';
import type { ProStatus, Quota } from '../../../protocol/device-api';
import type { Settings } from '../settings';

export type QuotaSettings = Pick<Settings, 'monthlyLimit'>;

export function formatMonth(time: number): string {
  const date = new Date(time);
  return `${date.getUTCFullYear()}-${String(date.getUTCMonth() + 1).padStart(2, '0')}`;
}

/** The month only moves forward, so an instance with a slow clock cannot reset the counts again. */
export function advanceMonth(device: Device, now: number): Device {
  const month = formatMonth(now);
  return month > device.month ? { ...device, month, meteredCount: 0, unmeteredCount: 0 } : device;
}

function getProStatus({ proStatus, proExpiresAt }: Device, now: number): ProStatus {
  return proStatus === 'active' && (proExpiresAt ?? Infinity) <= now ? 'expired' : proStatus;
}

/** Alerts received under Pro do not count towards the limit that applies after Pro lapses. */
export function getQuota(device: Device, now: number, settings: QuotaSettings): Quota {
  const { month, meteredCount, unmeteredCount } = advanceMonth(device, now);
  const proStatus = getProStatus(device, now);
  const limit = proStatus === 'active' ? null : settings.monthlyLimit;
  const count = limit === null ? meteredCount + unmeteredCount : meteredCount;
  return { month, count, limit, proStatus };
}

/** Returns the next time at which `getQuota` changes without a change to `device`. */
export function getNextQuotaChangeAt(device: Device, now: number): number {
  const date = new Date(now);
  const nextMonthAt = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1);
  const proExpiresAt = device.proExpiresAt ?? Infinity;
  return proExpiresAt > now ? Math.min(nextMonthAt, proExpiresAt) : nextMonthAt;
}
