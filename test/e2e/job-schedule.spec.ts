import { DAY_MS } from '@/constants/time';
import { expect, test } from '@/test/support/fake-daemon-test';
import { openJob } from '@/test/support/job-navigation';
import { getButton, getVisibleText, openServer, openTab } from '@/test/support/navigation';
import { pairServer } from '@/test/support/pairing';
import { getNextTimes, openTriggerCard, setMaxRuntime } from '@/test/support/schedule-navigation';

/** Adds a daily job that ran 36 hours ago and missed its fire 12 hours ago. */
function addLateJob(daemon) {
  const lastStart = new Date(daemon.getTime() - 1.5 * DAY_MS);
  daemon.addJob({ name: 'missed', cron: `0 ${lastStart.getUTCHours()} * * *` });
  daemon.addPastRun('missed', { startedAt: lastStart.setUTCMinutes(0, 0, 0) });
}

test('Job Detail shows the next times in the job’s zone', async ({ page, daemon }) => {
  daemon.addJob({ name: 'report', cron: '30 9 * * 1', timezone: 'Asia/Tokyo' });
  await pairServer(page, daemon, { pollSeconds: 30 });

  await openJob(page, 'report');

  await expect(getNextTimes(page)).toHaveText(Array(5).fill(/^09:30Mon/));
});

test('a missed fire raises one alert without SLA settings on the daemon', async ({
  page,
  daemon,
}) => {
  addLateJob(daemon);
  await pairServer(page, daemon);
  await expect.poll(() => daemon.listRequests('GET', '/jobs').length).toBeGreaterThan(3);

  await openTab(page, 'Alerts');

  await expect(getVisibleText(page, 'missed is late')).toHaveCount(1);
});

test('"Why didn’t it run?" tells a missed fire from the one before it', async ({
  page,
  daemon,
}) => {
  addLateJob(daemon);
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openJob(page, 'missed');

  await getButton(page, 'Why didn’t it run?').click();
  await expect(page.getByRole('dialog')).toContainText('It was due, but nothing started');
  await getButton(page, /^Scheduled before that/).click();
  await expect(page.getByRole('dialog')).toContainText('It did run');
});

test('a maximum runtime set on the phone flags a running job', async ({ page, daemon }) => {
  daemon.startRun('reindex', { startedAt: daemon.getTime() - 120_000 });
  await pairServer(page, daemon);
  await openJob(page, 'reindex');

  await setMaxRuntime(page, 90);

  await expect(page.getByTestId('job-status')).toContainText('Running long');
});

test('a run shows the trigger that the daemon reports', async ({ page, daemon }) => {
  daemon.startRun('reindex', { trigger: 'dependency', triggerDetail: 'After backup-db' });
  daemon.finishRun('reindex');
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openJob(page, 'reindex');

  await expect(await openTriggerCard(page)).toContainText(
    /Reported by the server.*DependencyAfter backup-db/,
  );
});

test('a workflow run shows its trigger', async ({ page, daemon }) => {
  daemon.triggerWorkflow('deploy');
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openServer(page, { segment: 'Workflows' });

  await page.getByTestId('workflow-run-row').first().click();

  await expect(page.getByTestId('trigger-card')).toContainText('Manual or API start');
});
