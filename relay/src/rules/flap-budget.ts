import { MINUTE_MS } from '../time';

const REFILL_INTERVAL_MS = 30 * MINUTE_MS;
const FLAP_ID_CAPACITY = 6;
const HANDLE_CAPACITY = 60;

/** The refill alone allows 1,488 alerts a month, so one `flapId` stops counting after this many. */
const FLAP_ID_MONTHLY_COUNT = 100;

export interface AlertSource {
  handleId: string;
  flapId?: string;
}

/** A token bucket, stored as the time at which it is full again. */
export interface FlapBudget {
  fullAt: number;
  month: string;
  /** Tokens spent in `month`. */
  spentCount: number;
}

export function getBudgetKey({ handleId, flapId }: AlertSource): string {
  return flapId ?? `handle:${handleId}`;
}

/** Returns the budget after one token is spent, or null if it is empty. */
export function spendToken(
  budget: FlapBudget | undefined,
  source: AlertSource,
  now: number,
  month: string,
): FlapBudget | null {
  const capacity = source.flapId === undefined ? HANDLE_CAPACITY : FLAP_ID_CAPACITY;
  const fullAt = Math.max(budget?.fullAt ?? now, now) + REFILL_INTERVAL_MS;
  if (fullAt - now > capacity * REFILL_INTERVAL_MS) return null;
  return { fullAt, month, spentCount: budget?.month === month ? budget.spentCount + 1 : 1 };
}

export function isWithinMonthlyCount(budget: FlapBudget, source: AlertSource): boolean {
  return source.flapId === undefined || budget.spentCount <= FLAP_ID_MONTHLY_COUNT;
}
