import { enablePush } from '@/dev/fake-daemon/push';
import { listSeriousViolations } from '@/test/support/accessibility';
import { getButton, getVisibleText, openDemo, openTab } from '@/test/support/navigation';
import { setNotificationPermission, waitForNotification } from '@/test/support/notification-tray';
import { pairServer } from '@/test/support/pairing';
import { expect, openReadiness, pairWithPush, test } from '@/test/support/push-test';

function getVerdict(page, name) {
  return page.getByRole('heading', { name });
}

test('on-call 4: each failed check offers its fix, and a test alert shows its round trip', async ({
  page,
  daemon,
  relay,
}) => {
  enablePush(daemon, relay);
  await pairServer(page, daemon, { pollSeconds: 300 });
  await setNotificationPermission(page, 'undetermined');
  await page.evaluate(() => (globalThis.nightjar.keepAlive.limits.isBatteryOptimized = true));
  await openReadiness(page);
  await expect(getVerdict(page, 'You may not be woken')).toBeVisible();
  await expect(page.getByTestId('delay-open')).toContainText('5 min');

  await getButton(page, 'Allow notifications').click();
  await expect(getVerdict(page, 'Not right away')).toBeVisible();
  await getButton(page, 'Open battery settings').click();
  await getButton(page, 'Turn push on').click();
  await getButton(page, 'Send test alert').click();

  await expect(page.getByTestId('check-test')).toContainText(/arrived in [\d.]+ m?s/);
  await waitForNotification(page, 'Test alert');
  await expect(getVerdict(page, 'Yes, alerts get through')).toBeVisible();
  await expect(page.getByTestId('check-quota')).toContainText('499 push alerts left');
  await expect(page.getByTestId('delay-closed')).toContainText('Seconds');
  await expect(getVisibleText(page, 'come by polling only')).toBeVisible();
});

test('on-call 4: a failure that no push announced shows the hooks to add', async ({
  page,
  daemon,
  relay,
}) => {
  enablePush(daemon, relay).setHooksEnabled(false);
  await pairWithPush(page, daemon, { pollSeconds: 1 });
  await openReadiness(page);
  const hooksCheck = page.getByTestId('check-hooks');
  await expect(hooksCheck).toContainText('No push has gone missing');

  // The phone knows the daemon's time only to a second, so the failure must be clearly later.
  daemon.setClockOffset(3000);
  daemon.failRun('backup-db');
  await expect(hooksCheck).toContainText(/hooks are off.*backup-db/, { timeout: 45_000 });
  await expect(hooksCheck).toContainText(/onFailure:\s+report:\s+push:\s+enabled: true/);
  expect(await listSeriousViolations(page)).toEqual([]);

  await getButton(page, 'I have added them').click();
  await expect(hooksCheck).toContainText('No push has gone missing');
});

test('on-call 4: iOS states its delay beside the switch and in the checks', async ({ page }) => {
  await openDemo(page);
  await page.evaluate(() => (globalThis.nightjar.keepAlive.platform = 'ios'));
  await openReadiness(page);
  await expect(page.getByTestId('delay-closed')).toContainText('15 min or more');

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Production/ }).click();
  await expect(page.getByRole('switch', { name: 'Push alerts' })).toContainText(
    'Nothing can wake Nightjar',
  );
});

test('the demo fills the push screens without contacting the relay', async ({ page, relay }) => {
  await openDemo(page);
  await openReadiness(page);
  await expect(page.getByTestId('check-quota')).toContainText('463 push alerts left');
  await getButton(page, 'Send test alert').first().click();
  await expect(getVisibleText(page, 'Pair a server to send a real test alert.')).toBeVisible();

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Relay/ }).click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  expect(await listSeriousViolations(page)).toEqual([]);
  expect(await relay.queryDatabase('SELECT * FROM devices')).toEqual([]);
});
