import QuickLRU from 'quick-lru';

import type { DeviceCommit, IntakeState } from '../rules/device-commit';
import { MINUTE_MS } from '../time';

const MAX_ENTRY_COUNT = 5000;

/** Reloading a busy device at this interval discards its expired collapse windows. */
const MAX_AGE_MS = 5 * MINUTE_MS;

/**
 * The states of recently alerted devices. An entry can be stale: the write checks its version, so
 * a stale entry costs a reload and never a wrong decision.
 */
export function createStateCache() {
  const deviceIds = new QuickLRU<string, number>({ maxSize: MAX_ENTRY_COUNT });
  const states = new QuickLRU<number, IntakeState>({
    maxSize: MAX_ENTRY_COUNT,
    maxAge: MAX_AGE_MS,
  });

  return {
    findState(handleDigest: string): IntakeState | undefined {
      const deviceId = deviceIds.get(handleDigest);
      return deviceId === undefined ? undefined : states.get(deviceId);
    },
    saveState(state: IntakeState): void {
      states.set(state.device.id, state);
      for (const digest of state.handleIds.keys()) deviceIds.set(digest, state.device.id);
    },
  };
}

/** Advances the state that a written commit was planned on. */
export function applyCommit(commit: DeviceCommit): void {
  const state = commit.baseState;
  state.device = commit.device;
  state.backlogUpperBound += commit.alerts.length;
  for (const [key, window] of commit.collapseWindows) state.collapseWindows.set(key, window);
  for (const [key, budget] of commit.flapBudgets) state.flapBudgets.set(key, budget);
}
