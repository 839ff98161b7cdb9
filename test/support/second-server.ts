import { expect, type Page } from '@playwright/test';

import { getButton, getServerCard } from './navigation';
import { getField, openManualEntry, submitManualEntry } from './pairing';

/** Pairs a second server by buying Pro on the way, and ends on Fleet after its first poll. */
export async function pairSecondServer(
  page: Page,
  daemon: { url: string; token: string },
  name: string,
) {
  await openManualEntry(page);
  await submitManualEntry(page, daemon.url, daemon.token);
  await getField(page, 'Name').fill(name);
  const pushSwitch = page.getByRole('switch', { name: /push/i, checked: true });
  if (await pushSwitch.isVisible()) await pushSwitch.click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Buy Pro').click();
  await expect(getServerCard(page, name).filter({ visible: true })).toContainText('Last updated');
}
