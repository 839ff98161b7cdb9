import type { Page } from '@playwright/test';

import { expect, test } from '@/test/support/fake-daemon-test';
import { getAlertRows, getAttentionRows } from '@/test/support/inbox';
import { openJob } from '@/test/support/job-navigation';
import { getButton, getVisibleText, openTab } from '@/test/support/navigation';
import {
  getNotificationTitles,
  getSoundCount,
  waitForNotification,
} from '@/test/support/notification-tray';
import { getField, openServerSettings, pairServer } from '@/test/support/pairing';

/** Advances the clock in steps short enough to count as time awake. */
async function advanceUntilNotified(page: Page, expectedTitle: string) {
  await expect(async () => {
    await page.clock.fastForward('00:10');
    expect(await getNotificationTitles(page)).toEqual([expectedTitle]);
  }).toPass({ intervals: [50] });
}

test('on-call 5: a silent server and an offline phone each give one notification', async ({
  page,
  context,
  daemon,
}) => {
  await page.clock.install();
  await pairServer(page, daemon);
  await openServerSettings(page);
  const silenceSwitch = page.getByRole('switch', { name: 'Alert when silent' });
  await expect(silenceSwitch).not.toBeChecked();
  await silenceSwitch.click();

  await daemon.stop();
  await advanceUntilNotified(page, 'Server out of contact');
  await daemon.start();
  await page.clock.fastForward('00:30');
  await expect.poll(() => getNotificationTitles(page), { timeout: 40_000 }).toEqual([]);
  expect(await getSoundCount(page)).toBe(1);

  await context.setOffline(true);
  await advanceUntilNotified(page, 'This phone is offline');
  expect(await getSoundCount(page)).toBe(2);
});

test('on-call 6: a mute shows on Fleet, fills the inbox, and lets gates and critical jobs through', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  await openJob(page, 'send-invoices');
  await page.getByRole('switch', { name: 'Critical job' }).click();
  await openServerSettings(page);
  await getButton(page, /^Mute this server/).click();
  await getButton(page, 'Until I turn it off').click();
  await openTab(page, 'Alerts');

  daemon.failRun('backup-db', { exitCode: 1 });
  daemon.failRun('send-invoices', { exitCode: 2 });
  daemon.openGate();
  await expect(getAlertRows(page)).toHaveCount(3);
  await expect
    .poll(async () => (await getNotificationTitles(page)).sort())
    .toEqual(['deploy needs approval', 'send-invoices failed']);

  await openTab(page, 'Fleet');
  await expect(page.getByTestId('mute-banner')).toContainText('Muted until you turn it off');
  await getButton(page, 'Unmute Production').click();
  await waitForNotification(page, 'backup-db failed');
  await expect(page.getByTestId('mute-banner')).toBeHidden();
});

test('on-call 6: the quiet hours of a job hold its page until they end', async ({
  page,
  daemon,
}) => {
  const hour = new Date().getUTCHours();
  await page.clock.install();
  await pairServer(page, daemon);
  await openJob(page, 'backup-db');
  await getButton(page, /^Quiet hours/).click();
  await page.getByRole('radio', { name: 'Quiet at set times' }).click();
  await getField(page, 'From').fill(`${hour}`);
  await getField(page, 'Until').fill('25');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter a time such as')).toBeVisible();
  await getField(page, 'Until').fill(`${(hour + 2) % 24}.00`);
  await getButton(page, 'Save').click();
  await openTab(page, 'Fleet');
  await expect(page.getByTestId('mute-banner')).toContainText('Quiet until');

  daemon.failRun('backup-db', { exitCode: 1 });
  daemon.failRun('reindex', { exitCode: 2 });
  await expect(getAttentionRows(page)).toHaveCount(2);
  await expect.poll(() => getNotificationTitles(page)).toEqual(['reindex failed']);

  await page.clock.fastForward('02:00:00');
  await waitForNotification(page, 'backup-db failed');
  expect(await getSoundCount(page)).toBe(2);
});

test('the unlock setting changes the buttons of a gate notification', async ({ page, daemon }) => {
  await pairServer(page, daemon);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Unlock to approve' }).click();
  daemon.openGate();
  expect(await waitForNotification(page, 'needs approval')).toMatchObject({
    category: 'gate_with_unlock',
  });
});
