import { expect, test } from '@/test/support/fake-daemon-test';
import { getAlertRows } from '@/test/support/inbox';
import { getButton, getVisibleText, openTab } from '@/test/support/navigation';
import { getNotifications } from '@/test/support/notification-tray';
import { pairServer } from '@/test/support/pairing';

test('the inbox marks unread alerts, filters by type and opens each alert', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  await openTab(page, 'Alerts');
  await expect(getVisibleText(page, 'No alerts yet')).toBeVisible();
  daemon.failRun('backup-db');
  daemon.setBreach('reindex', 'late');
  daemon.openGate();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(3);
  await expect(page.getByRole('heading', { name: /Today|Yesterday/ }).first()).toBeVisible();

  await page.getByRole('checkbox', { name: 'Gates' }).click();
  await expect(getAlertRows(page)).toHaveText([/deploy needs approval/]);
  await getAlertRows(page).click();
  await expect(page).toHaveURL(/workflow-run/);
  await openTab(page, 'Alerts');
  await expect(page.getByRole('tab', { name: 'Alerts, 2 unread' })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Unread' }).click();
  await getButton(page, 'Show all alerts').click();
  await getButton(page, 'Mark all as read').click();
  await expect(getAlertRows(page)).toHaveCount(3);
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('fail, fail, succeed while the app is closed gives two alerts, and a restart repeats none', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  await page.goto('about:blank');
  daemon.failRun('backup-db');
  daemon.failRun('backup-db');
  daemon.finishRun('backup-db');
  await page.goto('/alerts');
  await expect(getAlertRows(page)).toHaveText([/Resolved/, /Resolved/]);

  await page.reload();
  daemon.failRun('reindex');
  await expect(getAlertRows(page, 'reindex')).toBeVisible();
  await expect(getAlertRows(page)).toHaveCount(3);
});

test('first pairing fills the inbox without a notification', async ({ page, daemon }) => {
  for (const jobName of ['backup-db', 'send-invoices', 'reindex']) daemon.failRun(jobName);
  await pairServer(page, daemon);
  await openTab(page, 'Alerts');
  await expect(getAlertRows(page)).toHaveCount(3);
  expect(await getNotifications(page)).toEqual([]);
});

test('an inbox of 10,000 alerts mounts only the visible rows', async ({ page, daemon }) => {
  daemon.addJobs(25);
  await pairServer(page, daemon);
  for (let index = 0; index < 10_000; index++) {
    daemon.failRun(`job-${String(index % 25).padStart(4, '0')}`);
  }
  await page.getByRole('tab', { name: 'Alerts, 10000 unread' }).click({ timeout: 60_000 });
  await expect(getAlertRows(page).first()).toBeVisible();
  expect(await getAlertRows(page).count()).toBeLessThan(40);
});
