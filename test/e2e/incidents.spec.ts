import { expect, test } from '@/test/support/fake-daemon-test';
import { getAttentionRows } from '@/test/support/inbox';
import {
  getButton,
  getServerCard,
  getVisibleText,
  openDemo,
  openTab,
} from '@/test/support/navigation';
import {
  getNotifications,
  getNotificationTitles,
  getSoundCount,
  pressNotificationButton,
  waitForNotification,
} from '@/test/support/notification-tray';
import { pairServer } from '@/test/support/pairing';

const ERROR_LINES = [{ stream: 'stderr', line: 'error: connection to the ledger refused' }];

test('on-call 1: one tap from Fleet shows the log, and one more runs the job again', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  await expect(page.getByTestId('needs-attention')).toBeHidden();
  daemon.failRun('backup-db', { lines: ERROR_LINES });

  await getAttentionRows(page, 'backup-db failed').click();
  await expect(page.getByTestId('failure-log-excerpt')).toContainText('ledger refused');
  await getButton(page, 'Run now').click();
  await expect.poll(() => daemon.getJobState('backup-db').isRunning).toBe(true);

  daemon.finishRun('backup-db');
  await expect(page.getByTestId('alert-summary')).toContainText('Resolved');
  await openTab(page, 'Fleet');
  await expect(page.getByTestId('needs-attention')).toBeHidden();
});

test('Fleet shows the last error line of a failure', async ({ page, daemon }) => {
  await pairServer(page, daemon);
  daemon.failRun('backup-db', { lines: ERROR_LINES });

  await expect(getAttentionRows(page)).toContainText('ledger refused');
});

test('Run now stays in view below a long excerpt on a small phone', async ({ page, daemon }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await pairServer(page, daemon);
  daemon.failRun('backup-db', { lines: Array(6).fill('copied a table, '.repeat(10)) });

  await getAttentionRows(page).click();

  await expect(page.getByTestId('failure-log-excerpt')).toContainText('copied a table');
  await expect(getButton(page, 'Run now')).toBeInViewport({ ratio: 1 });
});

test('on-call 1: one tap on a notification shows the log, and one more pauses the job', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  daemon.failRun('backup-db', { lines: ERROR_LINES });

  await pressNotificationButton(page, 'backup-db failed', 'Open');
  await expect(page.getByTestId('failure-log-excerpt')).toContainText('ledger refused');
  await getButton(page, 'Pause 1 h').click();
  await expect.poll(() => daemon.getJobState('backup-db').isPaused).toBe(true);
});

test('on-call 1: a tap that launches the app opens the alert', async ({ page, daemon }) => {
  await pairServer(page, daemon);
  daemon.failRun('backup-db', { lines: ERROR_LINES });
  const notification = await waitForNotification(page, 'backup-db failed');

  // The entry file has run by this event, but neither the stores nor the screens have loaded.
  await page.addInitScript((tapped) => {
    addEventListener('DOMContentLoaded', () =>
      globalThis.nightjar.notifications.pressAction(tapped, 'open'),
    );
  }, notification);
  await page.reload();
  await expect(page.getByTestId('failure-log-excerpt')).toContainText('ledger refused');
});

test('on-call 1: Fleet offers a waiting gate, and lists a server out of contact', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  const gate = daemon.openGate();
  await page
    .getByTestId('needs-attention')
    .getByRole('button', { name: 'Approve', exact: true })
    .click();
  await expect(page.getByTestId('needs-attention')).toBeHidden();
  expect(daemon.getGateState(gate)).toBe('approved');

  await daemon.stop();
  await expect(getAttentionRows(page)).toContainText(['Production is out of contact']);
});

test('on-call 1: problems of several servers leave the first server card on screen', async ({
  page,
}) => {
  await openDemo(page);
  await expect(getAttentionRows(page)).toHaveCount(3);
  await expect(getServerCard(page).first()).toBeInViewport();

  await getButton(page, /^Show \d+ more problems/).click();
  await expect(getAttentionRows(page, 'release needs approval')).toContainText('Production');
  await expect(getAttentionRows(page, 'nightly-etl failed')).toContainText('Analytics');
  expect(await getNotifications(page)).toEqual([]);
});

test('on-call 2: repeats are one incident, and a failure after a success is a new one', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  daemon.failRun('backup-db');
  await pressNotificationButton(page, 'backup-db failed', 'Acknowledge');
  daemon.failRun('backup-db');

  await getAttentionRows(page, 'Acknowledged').click();
  await expect(getVisibleText(page, '2 failures in this incident')).toBeVisible();
  expect(await getNotifications(page)).toEqual([]);

  daemon.finishRun('backup-db');
  await expect(page.getByTestId('alert-summary')).toContainText('Resolved');
  daemon.failRun('backup-db');
  await waitForNotification(page, 'backup-db failed');
  expect(await getSoundCount(page)).toBe(2);
});

test('on-call 2: a snoozed incident pages again when the snooze ends', async ({ page, daemon }) => {
  await page.clock.install();
  await pairServer(page, daemon);
  daemon.failRun('backup-db');
  await waitForNotification(page, 'backup-db failed');

  await getButton(page, 'Options for backup-db failed').click();
  await getButton(page, 'Snooze 15 minutes').click();
  await expect(getAttentionRows(page)).toContainText(['Snoozed until']);
  await expect.poll(() => getNotificationTitles(page)).toEqual([]);

  await page.clock.fastForward('15:00');
  await waitForNotification(page, 'backup-db failed');
  expect(await getSoundCount(page)).toBe(2);
});

test('on-call 2: "Run all again" asks first, and reports on each job of the group', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  for (const jobName of ['backup-db', 'send-invoices', 'reindex'])
    daemon.failRun(jobName, { lines: ERROR_LINES });
  daemon.overrideReply('POST', '/jobs/reindex/start', {
    status: 404,
    body: { error: 'no such job' },
  });

  await getAttentionRows(page, '3 jobs failed').click();
  await expect(getVisibleText(page, '2 other jobs failed with the same error')).toBeVisible();
  await getButton(page, 'Run all again').click();
  await expect(getVisibleText(page, 'Run 3 jobs again?')).toBeVisible();
  expect(daemon.listRequests('POST', /start$/)).toEqual([]);

  await getButton(page, 'Run 3 jobs').click();
  await expect(getVisibleText(page, 'Started 2 of 3 jobs')).toBeVisible();
  await expect(page.getByTestId('rerun-result')).toContainText([
    /reindex.*no longer has it/,
    'Started',
    'Started',
  ]);
  expect(daemon.getJobState('send-invoices').isRunning).toBe(true);
});

test('on-call 2: a storm leaves one summary and one gate notification', async ({
  page,
  daemon,
}) => {
  daemon.addJobs(50);
  await pairServer(page, daemon);
  await openTab(page, 'Settings');
  for (let index = 0; index < 50; index++) {
    daemon.failRun(`job-${String(index).padStart(4, '0')}`, { exitCode: 1 + (index % 7) });
    if (index < 3) await page.getByRole('tab', { name: `Alerts, ${index + 1} unread` }).waitFor();
  }
  daemon.openGate();

  await page.getByRole('tab', { name: 'Alerts, 51 unread' }).waitFor();
  await expect
    .poll(async () => (await getNotificationTitles(page)).sort())
    .toEqual(['50 problems need attention', 'deploy needs approval']);
  expect(await getSoundCount(page)).toBeLessThanOrEqual(3);

  await pressNotificationButton(page, '50 problems', 'Open');
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
});
