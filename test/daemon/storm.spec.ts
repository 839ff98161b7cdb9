import { range } from 'es-toolkit';

import { requestDaemon } from '@/test/support/daemon-request';
import { getAttentionRows } from '@/test/support/inbox';
import { getButton, getVisibleText } from '@/test/support/navigation';
import {
  getNotificationTitles,
  getSoundCount,
  waitForNotification,
} from '@/test/support/notification-tray';
import { createDocumentedConfig, expect, pairWithPush, test } from '@/test/support/push-test';
import { startRealDaemon } from '@/test/support/real-daemon';
import type { RealRelay } from '@/test/support/real-relay';

/** Each job fails on its first run and on every second run after it. */
function startFlappingDaemon(relay: RealRelay, jobNames: string[]) {
  const jobs = jobNames.map((name) => ({
    name,
    command: `rm ${name}.failed 2>/dev/null || { touch ${name}.failed; echo 'database refused the connection' >&2; exit 1; }`,
    schedule: '0 3 30 2 *',
  }));
  return startRealDaemon({ config: { ...createDocumentedConfig(relay), jobs } });
}

test('on-call 2: fifty pushed failures and a gate make at most three sounds', async ({
  page,
  relay,
  addCleanup,
}) => {
  const jobNames = range(50).map((index) => `shard-${index}`);
  const daemon = await startFlappingDaemon(relay, jobNames);
  addCleanup(daemon.close);
  await pairWithPush(page, daemon);

  for (const [index, jobName] of jobNames.entries()) {
    await requestDaemon(daemon, 'POST', `/jobs/${jobName}/start`);
    if (index === 25) await requestDaemon(daemon, 'POST', '/dags/deploy-site/trigger');
  }

  await expect
    .poll(async () => (await getNotificationTitles(page)).sort(), { timeout: 60_000 })
    .toEqual(['50 jobs failed', 'deploy-site needs approval']);
  await expect(page.getByTestId('server-card')).toContainText('50 failed');
  await expect(page.getByRole('tab', { name: 'Alerts, 51 unread' })).toBeVisible();
  await expect(getAttentionRows(page)).toContainText([
    'deploy-site needs approval',
    '50 jobs failed',
  ]);
  expect(await getSoundCount(page)).toBeLessThanOrEqual(3);
});

test('on-call 2: "Run all again" resolves a group, and the next failure pages again', async ({
  page,
  relay,
  addCleanup,
}) => {
  const jobNames = ['export-orders', 'export-users'];
  const daemon = await startFlappingDaemon(relay, jobNames);
  addCleanup(daemon.close);
  await pairWithPush(page, daemon, { pollSeconds: 1 });
  for (const jobName of jobNames) await requestDaemon(daemon, 'POST', `/jobs/${jobName}/start`);

  await getAttentionRows(page, '2 jobs failed').click();
  await getButton(page, 'Run all again').click();
  await getButton(page, 'Run 2 jobs').click();
  await expect(getVisibleText(page, 'Started 2 of 2 jobs')).toBeVisible();
  await expect.poll(() => getNotificationTitles(page)).toEqual([]);

  await requestDaemon(daemon, 'POST', '/jobs/export-users/start');
  expect(await waitForNotification(page, 'export-users failed')).toMatchObject({
    body: 'Exited with code 1',
  });
});

test('on-call 2: a pushed failure after an unseen success sounds as a new incident', async ({
  page,
  relay,
  addCleanup,
}) => {
  const daemon = await startFlappingDaemon(relay, ['export-orders']);
  addCleanup(daemon.close);
  await pairWithPush(page, daemon);
  const startRun = () => requestDaemon(daemon, 'POST', '/jobs/export-orders/start');
  const fetchOutcome = async () =>
    (await requestDaemon(daemon, 'GET', '/jobs/export-orders')).last_run.outcome;

  await startRun();
  await expect(page.getByTestId('server-card')).toContainText('1 failed');
  await startRun();
  await expect.poll(fetchOutcome).toBe('success');
  expect(await getSoundCount(page)).toBe(1);

  await startRun();
  await expect.poll(() => getSoundCount(page)).toBe(2);
  expect(await getNotificationTitles(page)).toEqual(['export-orders failed']);
});
