import type { ConnectionProblem } from '@/types/connection';

import { createRecordStore } from './persistence/create-record-store';

/** The result of contacting the relay. Timestamps are epoch milliseconds on the phone's clock. */
export interface RelayStatus {
  /** The first of the current consecutive failures, or null if the latest attempt succeeded. */
  failingSince: number | null;
  lastAttemptAt: number | null;
  failureCount: number;
  problem: ConnectionProblem | null;
}

const INITIAL_STATUS: RelayStatus = {
  failingSince: null,
  lastAttemptAt: null,
  failureCount: 0,
  problem: null,
};

/** It is reset when no server uses push, and when the relay's address changes. */
export const useRelayStatusStore = createRecordStore('relay-status', INITIAL_STATUS);

export function recordRelaySuccess(): void {
  useRelayStatusStore.setState({ ...INITIAL_STATUS, lastAttemptAt: Date.now() });
}

export function recordRelayFailure(problem: ConnectionProblem): void {
  const now = Date.now();
  useRelayStatusStore.setState(({ failingSince, failureCount }) => ({
    failingSince: failingSince ?? now,
    lastAttemptAt: now,
    failureCount: failureCount + 1,
    problem,
  }));
}

export function resetRelayStatus(): void {
  if (useRelayStatusStore.getState().lastAttemptAt !== null) {
    useRelayStatusStore.setState(INITIAL_STATUS);
  }
}
