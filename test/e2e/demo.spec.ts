import { expect, test } from '../support/browser-test';
import { getButton, getServerCard, openDemo, openServer, openTab } from '../support/navigation';

function readStorage(page) {
  return page.context().storageState({ indexedDB: true });
}

test('the demo shows three servers under its banner', async ({ page }) => {
  await openDemo(page);

  await expect(getServerCard(page)).toContainText(['Degraded', 'Degraded', 'OK']);
  await expect(getButton(page, 'Leave demo')).toBeVisible();
});

test('leaving the demo from a nested screen returns to Welcome', async ({ page }) => {
  await openDemo(page);
  await openServer(page, { serverName: 'Production' });

  await getButton(page, 'Leave demo').click();

  await expect(getButton(page, 'Explore demo')).toBeVisible();
});

test('the demo writes nothing to storage', async ({ page }) => {
  await page.goto('/');
  // The first launch creates the device's keys.
  await expect
    .poll(async () => JSON.stringify(await readStorage(page)))
    .toContain('device-identity');
  const initialStorage = await readStorage(page);

  await getButton(page, 'Explore demo').click();
  await expect(getServerCard(page, 'Home lab')).toContainText('OK');
  await openServer(page, { serverName: 'Production', segment: 'Workflows' });
  await openTab(page, 'Alerts');
  await getButton(page, 'Leave demo').click();
  await getButton(page, 'Explore demo').waitFor();

  expect(await readStorage(page)).toEqual(initialStorage);
});
