import type { Quota } from '@/protocol/device-api';

import { createRecordStore } from './persistence/create-record-store';

interface AlertQuota {
  /** The relay's latest report, or null before the first. */
  quota: Quota | null;
  /** The month whose exhaustion the user was notified of. */
  notifiedMonth: string | null;
}

export const useAlertQuotaStore = createRecordStore<AlertQuota>('alert-quota', {
  quota: null,
  notifiedMonth: null,
});
