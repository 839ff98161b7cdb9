import { readPlainStorage, readSecureStorage } from '../support/browser-storage';
import { expect, test } from '../support/fake-daemon-test';
import { swipeLeft } from '../support/gestures';
import { getButton, getServerCard, getVisibleText, openTab } from '../support/navigation';
import { getField, openServerSettings, pairServer } from '../support/pairing';

test.beforeEach(({ page, daemon }) => pairServer(page, daemon, { pollSeconds: 30 }));

test('acceptance 5: the interval’s input and slider clamp to 1 and 300', async ({ page }) => {
  await openServerSettings(page);
  const input = getField(page, 'Refresh interval in seconds');
  const slider = page.getByRole('slider', { name: 'Refresh interval' });

  for (const [typedText, expected] of [
    ['0', '1'],
    ['400', '300'],
  ]) {
    await input.fill(typedText);
    await input.blur();
    await expect(input).toHaveValue(expected);
    await expect(slider).toHaveAttribute('aria-valuenow', expected);
  }
  await swipeLeft(slider);

  await expect(input).toHaveValue('1');
  await openTab(page, 'Settings');
  await expect(page.getByTestId('server-row')).toContainText('Every 1 s');
});

test('acceptance 12: deleting removes card, cache and token, and pairing works again', async ({
  page,
  daemon,
}) => {
  await openServerSettings(page);
  const serverId = new URL(page.url()).pathname.split('/')[2];
  await expect.poll(() => readPlainStorage(page)).toContain(`server/${serverId}`);

  await getButton(page, 'Delete server').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Explore demo')).toBeVisible();
  await expect(getServerCard(page)).toHaveCount(0);
  expect(await readPlainStorage(page)).not.toContain(`server/${serverId}`);
  expect(await readSecureStorage(page)).not.toContain(daemon.token);
  await pairServer(page, daemon, { pollSeconds: 30 });
  await expect(getServerCard(page)).toHaveCount(1);
});

test('settings: a new name survives a restart', async ({ page }) => {
  await openServerSettings(page);

  await getField(page, 'Name').fill('  Home lab ');
  await getButton(page, 'Save name').click();
  await getVisibleText(page, 'Server renamed').waitFor();
  await page.goto('/');

  await expect(getServerCard(page, 'Home lab')).toBeVisible();
});
