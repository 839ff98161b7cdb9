import type { NotificationLedger } from '@/utils/paging/notification-plan';

import { createRecordStore } from './persistence/create-record-store';

export const useNotificationLedgerStore = createRecordStore<NotificationLedger>(
  'notification-ledger',
  { signatures: {}, sounds: [] },
);
