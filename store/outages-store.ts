import type { Outage } from '@/types/paging';

import { createRecordStore } from './persistence/create-record-store';
import { createServerRecordStore } from './persistence/create-server-store';

/** Null while the server answers, and while its silence alert is off. */
export const { getValue: getServerOutage, setValue: setServerOutage } =
  createServerRecordStore<Outage | null>('outage', null);

export const useRelayOutageStore = createRecordStore<{ outage: Outage | null }>('relay-outage', {
  outage: null,
});
