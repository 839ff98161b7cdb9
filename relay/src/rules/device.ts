import type { ProStatus } from '../../../protocol/device-api';
import { DAY_MS } from '../time';

/** A device that is silent for this long is deleted, which frees its slot on a purchase. */
export const DEVICE_SILENCE_LIMIT_MS = 60 * DAY_MS;

/** Times are epoch milliseconds. */
export interface Device {
  id: number;
  /** Incremented by every change to the other fields, the handles or the flap state. */
  version: number;
  /** The UTC month that the two counts belong to. */
  month: string;
  /** Alerts counted towards the monthly limit. */
  meteredCount: number;
  /** Alerts counted while no limit applied. */
  unmeteredCount: number;
  /** When the latest group of held alerts is released. */
  heldUntil: number;
  lastAlertId: number;
  proStatus: ProStatus;
  proExpiresAt: number | null;
}

/**
 * Ids increase, which orders a backlog. Basing them on the time keeps a late acknowledgement from
 * matching a newer alert after the database is restored from a backup.
 */
export function getNextAlertId(device: Device, now: number): number {
  return Math.max(device.lastAlertId + 1, now * 1000);
}
