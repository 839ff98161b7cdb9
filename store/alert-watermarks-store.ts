import { createServerRecordStore } from './persistence/create-server-store';

/** Epoch milliseconds on the daemon's clock. */
interface AlertWatermarks {
  /** The start of the first complete poll. Alerts found by that poll are silent. */
  firstPollAt: number | null;
  /** The newest failure that retention deleted. A poll must not add it, or an older one, again. */
  deletedThrough: number;
}

const store = createServerRecordStore<AlertWatermarks>('alert-watermarks', {
  firstPollAt: null,
  deletedThrough: 0,
});

export const getAlertWatermarks = store.getValue;

export function updateAlertWatermarks(serverId: string, changes: Partial<AlertWatermarks>): void {
  store.setValue(serverId, { ...getAlertWatermarks(serverId), ...changes });
}
