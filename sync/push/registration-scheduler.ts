import { attemptAsync, delay } from 'es-toolkit';

import { MINUTE_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import { getBackoffDelayMs } from '@/utils/async/backoff';

import { syncPushRegistrations } from './registrations';

const CHECK_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

function getCheckDelayMs(failureCount: number): number {
  if (failureCount === 0) return CHECK_INTERVAL_MS;
  return getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS);
}

/** Checks the registrations at an interval, and retries an undelivered change with backoff. */
export function createRegistrationScheduler(services: AppServices) {
  let controller = new AbortController();
  let failureCount = 0;

  async function runCheckLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const [, isComplete] = await attemptAsync(() => syncPushRegistrations(services));
      if (signal.aborted) return;
      failureCount = isComplete ? 0 : failureCount + 1;
      await attemptAsync(() => delay(getCheckDelayMs(failureCount), { signal }));
    }
  }

  function checkNow(): void {
    controller.abort();
    controller = new AbortController();
    failureCount = 0;
    void runCheckLoop(controller.signal);
  }

  return {
    checkNow,
    /** Skips the rest of the backoff, if a retry is waiting. */
    retryNow() {
      if (failureCount > 0) checkNow();
    },
    stop: () => controller.abort(),
  };
}
