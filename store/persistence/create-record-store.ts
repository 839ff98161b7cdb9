import { create } from 'zustand';

import { isDemoOpen, useServersStore } from '../servers-store';
import { getRecord, registerHydrator, setRecord } from './records';

/**
 * Creates a zustand store that is persisted as one record on every `setState`. `State` must be
 * JSON-serializable. Changes made during the demo stay in memory, and are reverted when it ends.
 */
export function createRecordStore<State extends object>(recordName: string, initialState: State) {
  const useStore = create<State>(() => initialState);
  let hydratedState = initialState;

  function hydrateStore(): void {
    hydratedState = { ...initialState, ...(getRecord(recordName) as State | undefined) };
    useStore.setState(hydratedState, true);
  }

  registerHydrator(hydrateStore);
  useStore.subscribe((state) => {
    if (state !== hydratedState && !isDemoOpen()) setRecord(recordName, state);
  });
  useServersStore.subscribe((state, previousState) => {
    if (isDemoOpen(previousState) && !isDemoOpen(state)) hydrateStore();
  });

  return useStore;
}
