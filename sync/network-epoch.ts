import { SECOND_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';

/** Longer than a request's idle timeout, so that one slow identity check does not expire itself. */
const BACKGROUND_IDLE_LIMIT_MS = 15 * SECOND_MS;

/** Counts the events after which the phone may be on another network. */
export function createNetworkEpoch({ lifecycle, network }: AppServices) {
  let epoch = 0;
  let lastReadAt = Date.now();

  function advanceEpoch(): void {
    epoch++;
  }

  function getEpoch(): number {
    // A suspended app receives no network events, and a background wake no foreground event.
    const idleMs = Math.abs(Date.now() - lastReadAt);
    if (!lifecycle.isForeground() && idleMs > BACKGROUND_IDLE_LIMIT_MS) advanceEpoch();
    lastReadAt = Date.now();
    return epoch;
  }

  lifecycle.addForegroundListener(advanceEpoch);
  network.addChangeListener(advanceEpoch);
  return { getEpoch, advanceEpoch };
}
