import { expect, type Page } from '@playwright/test';

import { DEFAULT_POLL_SECONDS } from '@/constants/limits';

import { filterVisible, getButton, getServerCard, openTab } from './navigation';

export function getField(page: Page, label: string) {
  return filterVisible(page.getByLabel(label, { exact: true }).and(page.locator('input')));
}

/** Opens manual entry, which the scanner shows because the test browser has no camera access. */
export async function openManualEntry(page: Page) {
  if (page.url() === 'about:blank') await page.goto('/');
  else if (new URL(page.url()).pathname !== '/') await openTab(page, 'Fleet');
  await getButton(page, 'Pair a server').click();
}

/** Fills in manual entry with a code or token, and ends on Pair Confirm. */
export async function submitManualEntry(page: Page, address: string, credential: string) {
  await getField(page, 'Server address').fill(address);
  await getField(page, 'Pairing code or access token').fill(credential);
  await getButton(page, 'Continue').click();
}

export async function addHeader(page: Page, name: string, value: string) {
  await getButton(page, /^Add a header/).click();
  await getField(page, 'Header 1 name').fill(name);
  await getField(page, 'Header 1 value').fill(value);
}

export async function trustCertificate(page: Page) {
  await page.getByRole('switch', { name: 'Trust this certificate' }).click();
}

export async function openServerSettings(page: Page, serverName = '') {
  await openTab(page, 'Fleet');
  await getServerCard(page, serverName).last().click();
  await getButton(page, 'Server settings').click();
}

/** Completes Pair Confirm, and ends on Fleet after the first poll. */
export async function confirmPairing(
  page: Page,
  { name = 'Production', pollSeconds = 1, isPushEnabled = false } = {},
) {
  await getField(page, 'Name').fill(name);
  const pushSwitch = page.getByRole('switch', { name: /push/i, checked: !isPushEnabled });
  if (await pushSwitch.isVisible()) await pushSwitch.click();
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Fleet' }).waitFor();
  await expect(getServerCard(page, name).last()).toContainText('Last updated');
  if (pollSeconds === DEFAULT_POLL_SECONDS) return;

  await openServerSettings(page, name);
  await getField(page, 'Refresh interval in seconds').fill(String(pollSeconds));
  await getField(page, 'Refresh interval in seconds').blur();
  await openTab(page, 'Fleet');
}

/** Pairs through the app's screens, and ends on Fleet. `daemon.token` may be a pairing code. */
export async function pairServer(
  page: Page,
  daemon: { url: string; token: string },
  options?: Parameters<typeof confirmPairing>[1],
) {
  await openManualEntry(page);
  await submitManualEntry(page, daemon.url, daemon.token);
  await confirmPairing(page, options);
}

export function encodePairingFragment(payload: object) {
  return Buffer.from(JSON.stringify(payload)).toString('base64url');
}

export function getConnectionBanner(page: Page) {
  return filterVisible(page.getByTestId('connection-banner'));
}
