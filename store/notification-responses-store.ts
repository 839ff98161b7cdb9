import type { Href } from 'expo-router';
import { create } from 'zustand';

import { createRecordStore } from './persistence/create-record-store';

const MAX_HANDLED_IDS = 50;

const useHandledResponsesStore = createRecordStore<{ ids: string[] }>('handled-responses', {
  ids: [],
});

/** The screen that a tap asked for. It waits here until the navigator has mounted. */
export const useRequestedRouteStore = create<{ route: Href | null }>(() => ({ route: null }));

/** Marks a response as handled. Returns false if it already was. */
export function claimResponse(responseId: string): boolean {
  const { ids } = useHandledResponsesStore.getState();
  if (ids.includes(responseId)) return false;
  useHandledResponsesStore.setState({ ids: [...ids, responseId].slice(-MAX_HANDLED_IDS) });
  return true;
}
