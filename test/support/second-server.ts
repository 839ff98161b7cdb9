import type { Page } from '@playwright/test';

import { DEFAULT_POLL_SECONDS } from '@/constants/limits';

import { getButton } from './navigation';
import { confirmPairing, openManualEntry, submitManualEntry } from './pairing';

/** Pairs a second server by buying Pro on the way, and ends on Fleet after its first poll. */
export async function pairSecondServer(
  page: Page,
  daemon: { url: string; token: string },
  name: string,
) {
  await openManualEntry(page);
  await submitManualEntry(page, daemon.url, daemon.token);
  await getButton(page, 'Buy Pro').click();
  await confirmPairing(page, { name, pollSeconds: DEFAULT_POLL_SECONDS });
}
