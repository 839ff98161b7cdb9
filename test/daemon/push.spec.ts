import { parse } from 'yaml';

import { requestDaemon } from '@/test/support/daemon-request';
import { getAlertRows } from '@/test/support/inbox';
import { getButton, getVisibleText, openTab } from '@/test/support/navigation';
import {
  pressNotificationButton,
  sendNotificationAction,
  waitForNotification,
} from '@/test/support/notification-tray';
import { pairServer } from '@/test/support/pairing';
import {
  createDocumentedConfig,
  expect,
  listPushDevices,
  openReadiness,
  pairWithPush,
  test,
} from '@/test/support/push-test';
import { startRealDaemon } from '@/test/support/real-daemon';
import { formatPushConfig } from '@/utils/push/daemon-config';

/** The daemon checks SLAs once a minute. */
const BREACH_TIMEOUT_MS = 100_000;

test('a failure, a breach, a failed workflow and a gate each arrive once through the relay', async ({
  page,
  relay,
  addCleanup,
}) => {
  const config = createDocumentedConfig(relay);
  // A runtime breach starts on request, so it cannot come before the registration.
  Object.assign(config.jobs[0], { command: 'sleep 120', sla: { maxRuntimeSeconds: 1 } });
  const daemon = await startRealDaemon({ config });
  addCleanup(daemon.close);
  await pairWithPush(page, daemon);

  await requestDaemon(daemon, 'POST', '/jobs/send-invoices/start');
  await waitForNotification(page, 'send-invoices failed');
  await requestDaemon(daemon, 'POST', '/dags/import-orders/trigger');
  await waitForNotification(page, 'Workflow import-orders failed');
  await requestDaemon(daemon, 'POST', '/jobs/nightly-backup/start');

  await requestDaemon(daemon, 'POST', '/dags/deploy-site/trigger');
  const gateNotification = await waitForNotification(page, 'deploy-site needs approval');
  await pressNotificationButton(page, 'deploy-site needs approval', 'Approve');
  await expect
    .poll(async () => (await requestDaemon(daemon, 'GET', '/dags/deploy-site/runs')).runs[0].state)
    .toBe('success');
  await sendNotificationAction(page, gateNotification, 'approve');
  await waitForNotification(page, 'Already decided');

  await openTab(page, 'Alerts');
  await expect(getAlertRows(page)).toHaveCount(4, { timeout: BREACH_TIMEOUT_MS });
  for (const text of ['send-invoices', 'import-orders failed', 'deploy-site', 'running long']) {
    await expect(getAlertRows(page, text)).toHaveCount(1);
  }
  await waitForNotification(page, 'nightly-backup is running long');
  const history = await page.evaluate(() => globalThis.nightjar.notifications.getHistory());
  const soundedTitles = history.filter(({ hasSound }) => hasSound).map(({ title }) => title);
  expect(soundedTitles).toEqual([...new Set(soundedTitles)]);
  // The fifth push is the failure of the task, which adds no row.
  await openTab(page, 'Settings');
  await expect(page.getByTestId('alert-usage')).toContainText('5 of 500');
});

test('the relay holds an X-Wing alert for an absent phone, and learns no job name', async ({
  page,
  relay,
  addCleanup,
}) => {
  const { jobs } = createDocumentedConfig(relay);
  const daemon = await startRealDaemon({ config: { ...parse(formatPushConfig(relay.url)), jobs } });
  addCleanup(daemon.close);
  await pairWithPush(page, daemon);
  const [device] = await listPushDevices(daemon);
  expect(device.suite).toBe('xwing');

  await page.goto('about:blank');
  await requestDaemon(daemon, 'POST', '/jobs/send-invoices/start');
  await expect.poll(relay.dumpDatabase).toContain('xwing');
  const relayData = (await relay.dumpDatabase()) + relay.getLog();
  for (const secret of ['send-invoices', 'ledger is locked', daemon.url, device.publicKey]) {
    expect(relayData).not.toContain(secret);
  }

  await daemon.stop();
  await page.goto('/');
  await waitForNotification(page, 'send-invoices failed');
  await pressNotificationButton(page, 'send-invoices failed', 'Open');
  await expect(getVisibleText(page, 'ledger is locked')).toBeVisible();
});

test('on-call 4: a device revoked on the daemon is noticed and repaired', async ({
  page,
  relay,
  addCleanup,
}) => {
  const daemon = await startRealDaemon({ config: createDocumentedConfig(relay) });
  addCleanup(daemon.close);
  await pairWithPush(page, daemon);
  const [device] = await listPushDevices(daemon);

  await requestDaemon(daemon, 'DELETE', `/push/devices/${device.id}`);
  await page.evaluate(() => globalThis.nightjar.backgroundTask.runHandler());
  await waitForNotification(page, 'Push alerts from Production have stopped');
  await getButton(page, 'See what to do').click();
  await getButton(page, 'Register again').click();
  await expect(page.getByTestId('check-registration')).toContainText(device.fingerprint);

  await getButton(page, 'Send test alert').click();
  await expect(getVisibleText(page, /Test alert arrived in [\d.]+ m?s/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Yes, alerts get through' })).toBeVisible();
});

test('on-call 4: a daemon without a push section is explained', async ({
  page,
  relay,
  addCleanup,
}) => {
  const daemon = await startRealDaemon({
    config: { jobs: createDocumentedConfig(relay).jobs.slice(1) },
  });
  addCleanup(daemon.close);
  await pairServer(page, daemon, { isPushEnabled: true });
  await openReadiness(page);

  await expect(page.getByTestId('check-registration')).toContainText(
    'Push is not set up on the server',
  );
  await expect(page.getByTestId('check-registration')).toContainText(`url: ${relay.alertsUrl}`);
});

test('deleting a server revokes the phone at the daemon and the relay', async ({
  page,
  relay,
  addCleanup,
}) => {
  const daemon = await startRealDaemon({ config: createDocumentedConfig(relay) });
  addCleanup(daemon.close);
  await pairWithPush(page, daemon);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Production/ }).click();
  const [, serverId] = /servers\/([\w-]+)/.exec(page.url()) ?? [];
  expect(await relay.dumpDatabase()).toContain(serverId);
  await getButton(page, 'Delete server').click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => listPushDevices(daemon)).toEqual([]);
  await expect.poll(relay.dumpDatabase).not.toContain(serverId);
});
