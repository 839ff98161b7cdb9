import { expect, test } from '../support/browser-test';
import { openJob } from '../support/job-navigation';
import { getLogLines } from '../support/log-view';
import {
  getButton,
  getServerCard,
  getVisibleText,
  openDemo,
  openServer,
  openTab,
} from '../support/navigation';
import { getField, openServerSettings } from '../support/pairing';
import { getTaskRows, getWorkflowRunRows } from '../support/workflow-screens';

const DEMO_NOTE = 'The demo is read-only.';

async function openCalendarExport(page) {
  await openJob(page, 'backup-database', { serverName: 'Production' });
  await getButton(page, /^Add to calendar/).click();
  await page.getByRole('radio', { name: 'On call' }).click();
}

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
  await openCalendarExport(page);
  await getButton(page, 'Close').click();
  await openTab(page, 'Alerts');
  await getButton(page, 'Leave demo').click();
  await getButton(page, 'Explore demo').waitFor();

  expect(await readStorage(page)).toEqual(initialStorage);
});

test('the pause sheet opens with its durations disabled', async ({ page }) => {
  await openDemo(page);
  await openJob(page, 'backup-database', { serverName: 'Production' });

  await getButton(page, 'Pause').click();

  await expect(getButton(page, /^1 hour/)).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText(DEMO_NOTE);
});

test('the calendar sheet opens disabled, without a permission request', async ({ page }) => {
  await openDemo(page);

  await openCalendarExport(page);

  await expect(getButton(page, /^Add \d+ events/)).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText(DEMO_NOTE);
  const { permission } = await page.evaluate(() => globalThis.nightjar.calendar.getState());
  expect(permission).toBe('undetermined');
});

test('the address editor opens read-only, and reads no certificate', async ({ page }) => {
  await openDemo(page);
  await openServerSettings(page, 'Production');

  await getButton(page, /^First address/).click();

  await expect(getField(page, 'Address')).not.toBeEditable();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(getVisibleText(page, /Read(ing)? the certificate/)).toHaveCount(0);
});

test('a failed task has a log that ends in its error', async ({ page }) => {
  await openDemo(page);
  await openServer(page, { serverName: 'Analytics', segment: 'Workflows' });
  await getWorkflowRunRows(page, 'Failed').first().click();

  await getTaskRows(page, 'transform').first().click();

  await expect(getLogLines(page).filter({ hasText: 'No space left on device' })).toBeVisible();
});
