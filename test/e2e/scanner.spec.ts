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

test('pro: buying at the server limit carries on with the scanned code', async ({
  page,
  daemon,
  startDaemon,
  showQrCode,
}) => {
  const secondDaemon = await startDaemon();
  await showQrCode(daemon.pairingText);
  await page.goto('/');
  await getButton(page, 'Pair a server').click();
  await confirmPairing(page, { pollSeconds: 30 });
  await showQrCode(secondDaemon.pairingText);
  await getButton(page, 'Pair a server').click();
  await getField(page, 'Name').fill('Staging');
  await getButton(page, 'Save').click();
  await getButton(page, 'Buy Pro').waitFor();
  expect(secondDaemon.listRequests()).toEqual([]);

  await getButton(page, 'Buy Pro').click();

  await expect(getServerCard(page, 'Staging')).toBeVisible();
  expect(secondDaemon.listRequests('POST', '/pair')).toHaveLength(1);
});
