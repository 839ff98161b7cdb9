import { createServerRecordStore } from './persistence/create-server-store';

/** Epoch milliseconds on the daemon's clock. */
interface AlertWatermarks {
  /** The start of the first poll, whatever its result. What a poll finds before it is silent. */
  firstPollAt: number | null;
  /** The newest failure that retention deleted, by incident key. It must not be added again. */
  deletedThrough: Partial<Record<string, number>>;
}

const store = createServerRecordStore<AlertWatermarks>('alert-watermarks', {
  firstPollAt: null,
  deletedThrough: {},
});

export const getAlertWatermarks = store.getValue;

export function updateAlertWatermarks(serverId: string, changes: Partial<AlertWatermarks>): void {
  store.setValue(serverId, { ...getAlertWatermarks(serverId), ...changes });
}
