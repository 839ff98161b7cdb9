import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/constants/time';
import { useConnectionsStore } from '@/store/connections-store';

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

/** All subscribers share one timer, so React batches their updates. */
function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0) {
    tickTimer = setInterval(() => tickListeners.forEach((notify) => notify()), SECOND_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/**
 * Derives a primitive from the current time, and re-renders only when that value changes.
 * The time is on the daemon's clock if `serverId` is given, and otherwise on the phone's.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
  serverId?: string,
): Value {
  const offsetSeconds = useConnectionsStore((connections) =>
    serverId ? Math.round((connections[serverId]?.clockOffsetMs ?? 0) / SECOND_MS) : 0,
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue((Math.floor(Date.now() / SECOND_MS) + offsetSeconds) * SECOND_MS),
  );
}

/** The current time, rounded down to `resolutionMs`. */
export function useNow(resolutionMs: number, serverId?: string): number {
  return useClockValue((now) => now - (now % resolutionMs), serverId);
}
