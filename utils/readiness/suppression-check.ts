import type { JobPaging, Suppression } from '@/types/paging';

import { formatCount } from '../format';
import type { CheckResult } from './check';
import { describeQuietHours } from '../paging/quiet-hours';
import { describeMute, isMuted } from '../paging/suppression';

const EXCEPTIONS = 'Gates and critical jobs still alert you.';

export interface ServerSuppression {
  /** The server's mute, and its own quiet hours or else the phone's. */
  suppression: Suppression;
  jobPagings: ReadonlyMap<string, JobPaging> | undefined;
}

/** Null unless the user's own settings delay the server's alerts, now or in their quiet hours. */
export function checkSuppression(
  serverId: string,
  { suppression, jobPagings }: ServerSuppression,
  now: number,
): CheckResult | null {
  const fix = { action: 'open_server_settings', label: 'Change', serverId } as const;
  const mute = describeMute(suppression, now);
  if (mute !== null) return { status: 'warning', title: mute, detail: EXCEPTIONS, fix };
  if (suppression.quietHours?.isEnabled) {
    const detail = `${describeQuietHours(suppression.quietHours)}. ${EXCEPTIONS}`;
    return { status: 'warning', title: 'Quiet hours hold alerts back', detail, fix };
  }

  const heldJobs = [...(jobPagings?.values() ?? [])].filter(
    (paging) => !paging.isCritical && (isMuted(paging, now) || paging.quietHours?.isEnabled),
  );
  if (heldJobs.length === 0) return null;
  return {
    status: 'warning',
    title: `${formatCount(heldJobs.length, 'job')} muted or in quiet hours`,
    detail: 'You can change that on each job’s page.',
  };
}
