import { MINUTE_MS } from '@/constants/time';
import type { Outage, ServerPaging } from '@/types/paging';
import type { Server } from '@/types/server';

const MIN_OUTAGE_MS = 5 * MINUTE_MS;
const MIN_ATTEMPT_COUNT = 3;
/** With this many suspensions, three separate runs of the app have failed. */
const MIN_SUSPENSION_COUNT = 2;
/** Covers the timeouts of one attempt. */
const ATTEMPT_DURATION_MS = MINUTE_MS;

export interface FailedAttempt {
  attemptedAt: number;
  isPhoneOffline: boolean;
  /** The longest backoff between attempts. A much longer gap means that the app was suspended. */
  maxRetryDelayMs: number;
}

function isLongEnough(outage: Outage): boolean {
  const { startedAt, resumedAt, lastAttemptAt, attemptCount, suspensionCount } = outage;
  // Suspended time counts only after several background runs have each failed.
  const countedFrom = suspensionCount >= MIN_SUSPENSION_COUNT ? startedAt : resumedAt;
  return attemptCount >= MIN_ATTEMPT_COUNT && lastAttemptAt - countedFrom >= MIN_OUTAGE_MS;
}

/** Attempts made while the phone is offline say nothing about the server, so they count apart. */
export function addFailedAttempt(outage: Outage | null, attempt: FailedAttempt): Outage {
  const { attemptedAt, isPhoneOffline, maxRetryDelayMs } = attempt;
  if (outage === null || outage.isPhoneOffline !== isPhoneOffline) {
    const times = { startedAt: attemptedAt, resumedAt: attemptedAt, lastAttemptAt: attemptedAt };
    return { ...times, isPhoneOffline, attemptCount: 1, suspensionCount: 0, confirmedAt: null };
  }

  const wasSuspended = attemptedAt - outage.lastAttemptAt > maxRetryDelayMs + ATTEMPT_DURATION_MS;
  const nextOutage = {
    ...outage,
    lastAttemptAt: attemptedAt,
    attemptCount: outage.attemptCount + 1,
    ...(wasSuspended && { resumedAt: attemptedAt, suspensionCount: outage.suspensionCount + 1 }),
  };
  const confirmedAt = outage.confirmedAt ?? (isLongEnough(nextOutage) ? attemptedAt : null);
  return { ...nextOutage, confirmedAt };
}

export function isLanOnly({ transport, secondaryAddress }: Server): boolean {
  return transport === 'lan' && (secondaryAddress === null || secondaryAddress.transport === 'lan');
}

/** Off by default for a LAN-only server, because leaving home is no outage. */
export function isSilenceAlertOn(server: Server, paging: ServerPaging): boolean {
  return paging.isSilenceAlertOn ?? !isLanOnly(server);
}
