import { expect, test } from '@/test/support/browser-test';
import { requestDaemon } from '@/test/support/daemon-request';
import { getRunRows, openJob } from '@/test/support/job-navigation';
import { getButton } from '@/test/support/navigation';
import { pairServer } from '@/test/support/pairing';
import { startRealDaemon } from '@/test/support/real-daemon';
import { openTriggerCard, setMaxRuntime } from '@/test/support/schedule-navigation';

let daemon;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  daemon = await startRealDaemon({ configName: 'triggers' });
});

test.afterAll(() => daemon.close());

test.beforeEach(({ page }) => pairServer(page, daemon));

for (const [jobName, expectedText] of [
  ['scheduled', 'was due on'],
  ['local-time', 'was due on'],
  ['on-start', 'The scheduler started up'],
]) {
  test(`a run of "${jobName}" is explained`, async ({ page }) => {
    await openJob(page, jobName);

    await expect(await openTriggerCard(page)).toContainText(expectedText);
  });
}

test('a start from this phone is explained', async ({ page }) => {
  await openJob(page, 'on-demand');

  await getButton(page, 'Run now').click();

  await expect(await openTriggerCard(page)).toContainText('Started from this phone.');
});

test('a start by API is explained', async ({ page }) => {
  await requestDaemon(daemon, 'POST', '/jobs/by-api/start');

  await openJob(page, 'by-api');

  await expect(await openTriggerCard(page)).toContainText('Manual or API start');
});

test('a retry is explained', async ({ page }) => {
  await openJob(page, 'retried');
  await expect(getRunRows(page)).toHaveCount(2);

  await expect(await openTriggerCard(page)).toContainText('launched retry 1');
});

test('a run past the phone’s maximum runtime is flagged', async ({ page }) => {
  await openJob(page, 'slow');
  await setMaxRuntime(page, 1);

  await requestDaemon(daemon, 'POST', '/jobs/slow/start');

  await expect(page.getByTestId('job-status')).toContainText('Running long');
  await requestDaemon(daemon, 'POST', '/jobs/slow/cancel');
});
