import { enablePush } from '@/dev/fake-daemon/push';
import { signAppStoreProof } from '@/dev/purchases/test-proofs';
import { getAlertRows } from '@/test/support/inbox';
import { getButton, getVisibleText, openTab } from '@/test/support/navigation';
import {
  pressNotificationButton,
  sendNotificationAction,
  waitForNotification,
} from '@/test/support/notification-tray';
import { expect, pairWithPush, test } from '@/test/support/push-test';
import { startRelay } from '@/test/support/real-relay';
import { registerDevice } from '@/test/support/relay/test-device';

async function restorePurchase(page, proof) {
  await page.evaluate((state) => globalThis.nightjar.entitlements.setState(state), {
    proof,
    hasRestorablePurchase: true,
  });
  await openTab(page, 'Settings');
  await getButton(page, 'Restore purchase').click();
}

test('acceptance 7: a pushed gate is approved from its notification, once', async ({
  page,
  daemon,
  relay,
}) => {
  enablePush(daemon, relay);
  await pairWithPush(page, daemon);

  const gate = daemon.openGate();
  const notification = await waitForNotification(page, 'deploy needs approval');
  await pressNotificationButton(page, 'deploy needs approval', 'Approve');
  await expect.poll(() => daemon.getGateState(gate)).toBe('approved');
  await waitForNotification(page, 'Approved');

  await sendNotificationAction(page, notification, 'approve');
  await waitForNotification(page, 'Already decided');
});

test('acceptance 9: at 500 alerts push stops, a banner shows and polling fills the inbox', async ({
  page,
  daemon,
  relay,
}) => {
  const push = enablePush(daemon, relay);
  await pairWithPush(page, daemon, { pollSeconds: 1 });
  await relay.setAlertCount(499);
  daemon.failRun('backup-db');
  await waitForNotification(page, 'Push alerts are used up');
  await expect(getVisibleText(page, 'Push alerts are used up')).toBeVisible();

  // No poll can find a test alert, so only a push could add its row.
  await push.sendAlert({ kind: 'test', name: 'test' });
  daemon.failRun('send-invoices');
  await openTab(page, 'Alerts');
  await expect(getAlertRows(page, 'send-invoices failed')).toBeVisible();
  await expect(getAlertRows(page)).toHaveCount(2);
  await openTab(page, 'Settings');
  await expect(page.getByTestId('alert-usage')).toContainText('500 of 500');
});

test('pro: alert 501 is delivered', async ({ page, daemon, relay }) => {
  enablePush(daemon, relay);
  await pairWithPush(page, daemon);
  await relay.setAlertCount(500);
  await expect(getVisibleText(page, 'Push alerts are used up')).toBeVisible();

  await restorePurchase(page, signAppStoreProof());
  await expect(page.getByTestId('alert-usage')).toContainText('No limit');
  daemon.failRun('backup-db');
  await waitForNotification(page, 'backup-db failed');
  await expect(page.getByTestId('alert-usage')).toContainText('501');
});

test('pro: the sixth device is told of the device limit and stays metered', async ({
  page,
  daemon,
  relay,
}) => {
  const proof = signAppStoreProof();
  await Promise.all(Array.from({ length: 5 }, () => registerDevice(relay, { proof })));
  enablePush(daemon, relay);
  await pairWithPush(page, daemon);
  await restorePurchase(page, proof);

  await expect(getVisibleText(page, 'Pro device limit reached')).toBeVisible();
  await expect(page.getByTestId('alert-usage')).toContainText('0 of 500');
});

test('push resumes after the relay restarts with an empty database', async ({
  page,
  daemon,
  relay,
}) => {
  enablePush(daemon, relay);
  await pairWithPush(page, daemon);
  await relay.stop();
  await relay.queryDatabase('DELETE FROM devices');
  await expect(getVisibleText(page, 'The relay cannot be reached')).toBeVisible();

  await relay.start();
  await expect(getVisibleText(page, 'The relay cannot be reached')).toBeHidden({ timeout: 60_000 });
  daemon.failRun('backup-db');
  await waitForNotification(page, 'backup-db failed');
});

test('a self-hosted relay is validated, saved and used', async ({ page, daemon, addCleanup }) => {
  const ownRelay = await startRelay();
  addCleanup(ownRelay.close);
  enablePush(daemon, ownRelay);
  await pairWithPush(page, daemon);
  await expect(getVisibleText(page, 'The server posts to another relay')).toBeVisible();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Relay/ }).click();

  async function saveAddress(address) {
    await page.getByLabel('Relay address').fill(address);
    await getButton(page, 'Save').click();
  }

  await saveAddress('ftp://127.0.0.1');
  await expect(page.getByRole('alert')).toContainText('http');
  await saveAddress(daemon.url);
  await expect(page.getByRole('alert')).toContainText('other than a Nightjar relay');
  await saveAddress(` ${ownRelay.alertsUrl.toUpperCase()}/ `);
  await expect(page.getByLabel('Relay address')).toHaveValue(ownRelay.url);

  await expect.poll(() => daemon.listRequests('POST', '/push/devices')).toHaveLength(2);
  daemon.failRun('backup-db');
  await waitForNotification(page, 'backup-db failed');
});
