import type { Quota } from '@/protocol/device-api';

import { formatCount } from '../format';

/** For example `2027-01`. */
export function getUtcMonth(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 7);
}

/** A count from an earlier month no longer applies, even if the relay has not said so yet. */
export function getCurrentQuota(quota: Quota | null, currentMonth: string): Quota | null {
  return quota && quota.month < currentMonth ? { ...quota, month: currentMonth, count: 0 } : quota;
}

/** For example `1 February`. */
export function formatQuotaReset({ month }: Quota): string {
  const resetDate = new Date(`${month}-01T00:00:00Z`);
  resetDate.setUTCMonth(resetDate.getUTCMonth() + 1);
  return resetDate.toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });
}

export function describeExhaustedQuota(quota: Quota): { title: string; body: string } {
  const allowance = formatCount(quota.limit ?? quota.count, 'push alert');
  return {
    title: 'Push alerts are used up',
    body: `This phone has had its ${allowance} for the month. Until ${formatQuotaReset(quota)}, Nightjar finds failures only by polling your servers.`,
  };
}
