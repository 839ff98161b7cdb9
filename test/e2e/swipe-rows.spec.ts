import { expect, test } from '../support/fake-daemon-test';
import { getAlertRows, getAttentionRows } from '../support/inbox';
import { getButton, openTab } from '../support/navigation';
import { pairServer } from '../support/pairing';

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_PX = 16;

async function swipeLeft(row) {
  const { x, y, width, height } = await row.boundingBox();
  const session = await row.page().context().newCDPSession(row.page());
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * 0.8 - step * SWIPE_STEP_PX, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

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
