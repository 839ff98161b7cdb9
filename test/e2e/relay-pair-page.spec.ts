import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { type RealRelay, startRelay } from '../support/real-relay';

const FRAGMENT = Buffer.from(
  JSON.stringify({ v: 1, name: 'Production', url: 'https://scheduler.example', token: 'secret' }),
).toString('base64url');

let relay: RealRelay;

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  relay = await startRelay();
});
test.afterAll(() => relay?.close());

test('pair page: hands the fragment to the app', async ({ page }) => {
  await page.goto(`${relay.url}/pair#${FRAGMENT}`);

  const link = page.getByRole('link', { name: 'Open Nightjar' });
  await expect(link).toHaveAttribute('href', `nightjar://pair#${FRAGMENT}`);
});

test('pair page: sends the fragment nowhere and clears it from the address', async ({ page }) => {
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  const response = await page.goto(`${relay.url}/pair#${FRAGMENT}`, { waitUntil: 'networkidle' });

  expect(requestedPaths).toEqual(['/pair']);
  expect(response.headers()['content-security-policy']).toContain("default-src 'none'");
  await expect(page).toHaveURL(`${relay.url}/pair`);
});

test('pair page: says what to do when the fragment is no pairing code', async ({ page }) => {
  await page.goto(`${relay.url}/pair#<b>text</b>`);

  await expect(page.getByText('This link has no pairing code.')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('pair page: has no accessibility violation', async ({ page }) => {
  await page.goto(`${relay.url}/pair#${FRAGMENT}`);

  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
