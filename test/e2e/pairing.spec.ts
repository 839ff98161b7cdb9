import { expect, test } from '../support/fake-daemon-test';
import { getButton, getServerCard, getVisibleText, openDemo } from '../support/navigation';
import {
  confirmPairing,
  encodePairingFragment,
  getField,
  openManualEntry,
  pairServer,
  submitManualEntry,
} from '../support/pairing';

test('acceptance 2: without camera permission, Pair shows manual entry', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Pair a server').click();

  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(getField(page, 'Server address')).toBeVisible();
  await expect(getField(page, 'Pairing code or access token')).toBeVisible();
});

test('pairing: a loosely typed address and code pair, and end the demo', async ({
  page,
  daemon,
}) => {
  await openDemo(page);
  await openManualEntry(page);

  await submitManualEntry(page, ` 127.0.0.1:${daemon.port}/ `, daemon.code.toLowerCase());
  await expect(getVisibleText(page, /Plain HTTP can be read/)).toBeVisible();
  await confirmPairing(page, { name: 'My server', pollSeconds: 30 });

  await expect(getServerCard(page)).toHaveCount(1);
});

test('pairing: a link stops at Pair Confirm, and leaves the address bar', async ({
  page,
  daemon,
}) => {
  const payload = { v: 1, name: 'Büro', url: daemon.url, token: daemon.token };

  await page.goto(`/pair#${encodePairingFragment(payload)}`);

  await expect(getField(page, 'Name')).toHaveValue('Büro');
  await expect(page).toHaveURL('/pair/confirm');
  expect(daemon.listRequests()).toEqual([]);
  await getButton(page, 'Save').click();
  await expect(getServerCard(page, 'Büro')).toBeVisible();
});

test('pairing: a pasted link opens Pair Confirm', async ({ page, context, daemon }) => {
  const payload = { v: 1, name: 'Pasted', url: daemon.url, token: daemon.token };
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openManualEntry(page);
  const link = `cronstable://pair#${encodePairingFragment(payload)}`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), link);

  await getButton(page, 'Paste a pairing link').click();

  await expect(getField(page, 'Name')).toHaveValue('Pasted');
});

test('pairing: after a wrong token, the typed text is kept until it is discarded', async ({
  page,
  daemon,
}) => {
  await openManualEntry(page);
  await submitManualEntry(page, daemon.url, 'not-the-right-token');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'The server refused this token')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getField(page, 'Server address')).toHaveValue(daemon.url);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Explore demo')).toBeVisible();
});

test('pairing: a saved address is refused, with an offer to re-pair', async ({ page, daemon }) => {
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openManualEntry(page);
  await submitManualEntry(page, daemon.url, daemon.code);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'This address is already saved')).toBeVisible();

  await getButton(page, 'Re-pair Production').click();
  await expect(getField(page, 'Name')).toHaveValue('Production');
  await getButton(page, 'Save').click();

  await expect(getServerCard(page)).toBeVisible();
});

test('network: a nearby server fills in its address and name', async ({ page, daemon }) => {
  await openManualEntry(page);
  await page.evaluate(
    (port) =>
      globalThis.nightjar.discovery.setAdvertisements([
        { name: 'Attic NAS', hostName: null, addresses: ['127.0.0.1'], port, txt: {} },
      ]),
    daemon.port,
  );

  await getButton(page, /Attic NAS/).click();
  await getButton(page, 'Continue').click();

  await expect(getField(page, 'Name')).toHaveValue('Attic NAS');
  await expect(getField(page, 'Address')).toHaveValue(daemon.url);
});
