import { readPlainStorage, readSecureStorage } from '../support/browser-storage';
import { expect, test } from '../support/camera-test';
import { getButton, getServerCard, getVisibleText } from '../support/navigation';
import { confirmPairing, getField } from '../support/pairing';

test('acceptance 3: a scanned QR code pairs, and its token is not in plain storage', async ({
  page,
  daemon,
  showQrCode,
}) => {
  await showQrCode(daemon.pairingText);
  await page.goto('/');
  await getButton(page, 'Pair a server').click();
  await expect(getField(page, 'Address')).toHaveValue(daemon.url);

  await getButton(page, 'Save').click();

  await expect(getServerCard(page).getByText('OK', { exact: true })).toBeVisible();
  const token = daemon.listRequests('GET', '/jobs')[0].headers.authorization.replace('Bearer ', '');
  expect(await readSecureStorage(page)).toContain(token);
  expect(await readPlainStorage(page)).not.toContain(token);
});

test('pairing: an unusable QR code is explained, and manual entry stays at hand', async ({
  page,
  showQrCode,
}) => {
  await showQrCode(JSON.stringify({ v: 2 }));
  await page.goto('/');

  await getButton(page, 'Pair a server').click();

  await expect(getVisibleText(page, /this version of Nightjar cannot read/)).toBeVisible();
  await getButton(page, 'Enter details instead').click();
  await expect(getField(page, 'Server address')).toBeVisible();
});

test.describe('on base, after a second server is scanned', () => {
  let secondDaemon;

  test.beforeEach(async ({ page, daemon, startDaemon, showQrCode }) => {
    await showQrCode(daemon.pairingText);
    await page.goto('/');
    await getButton(page, 'Pair a server').click();
    await confirmPairing(page, { pollSeconds: 30 });

    secondDaemon = await startDaemon();
    await showQrCode(secondDaemon.pairingText);
    await getButton(page, 'Pair a server').click();
  });

  test('acceptance 4: a second QR code opens the Paywall and adds no server', async ({ page }) => {
    await expect(getVisibleText(page, 'A second server needs Pro')).toBeVisible();
    expect(secondDaemon.listRequests()).toEqual([]);
    await page.goto('/');
    await expect(getServerCard(page)).toHaveCount(1);
  });

  test('pro: buying carries on with the scanned code', async ({ page }) => {
    await getButton(page, 'Buy Pro').click();
    await confirmPairing(page, { name: 'Staging', pollSeconds: 30 });

    expect(secondDaemon.listRequests('POST', '/pair')).toHaveLength(1);
  });
});
