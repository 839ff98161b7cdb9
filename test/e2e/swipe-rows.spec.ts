import { expect, test } from '../support/fake-daemon-test';
import { swipeLeft } from '../support/gestures';
import { getAlertRows, getAttentionRows } from '../support/inbox';
import { getButton, openTab } from '../support/navigation';
import { pairServer } from '../support/pairing';

async function tapSwipeAction(row, label) {
  await swipeLeft(row);
  // Chromium discards a tap that directly follows a fling, so this is a click.
  await row.page().getByText(label, { exact: true }).click();
}

test.beforeEach(async ({ page, daemon }) => {
  await pairServer(page, daemon);
  daemon.failRun('backup-db');
  await getAttentionRows(page).waitFor();
});

test('a swipe on Fleet acknowledges the incident', async ({ page }) => {
  await tapSwipeAction(getAttentionRows(page), 'Acknowledge');

  await expect(getAttentionRows(page)).toContainText('Acknowledged');
});

test('a swipe in the inbox marks the alert read without opening it', async ({ page }) => {
  await openTab(page, 'Alerts');

  await tapSwipeAction(getAlertRows(page), 'Mark read');

  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await expect(page).toHaveURL('/alerts');
});

test('a swipe in Settings deletes the server after a confirmation', async ({ page }) => {
  await openTab(page, 'Settings');

  await tapSwipeAction(page.getByTestId('server-row'), 'Delete');
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Explore demo')).toBeVisible();
});
