import { expect, test } from '../support/browser-test';
import { getButton, getServerCard } from '../support/navigation';

test('acceptance 1: a fresh install shows Pair and Demo and no server card', async ({ page }) => {
  await page.goto('/');

  await expect(getButton(page, 'Pair a server')).toBeVisible();
  await expect(getButton(page, 'Explore demo')).toBeVisible();
  await expect(getServerCard(page)).toHaveCount(0);
});
