import { fetchJobs } from '@/services/daemon/jobs';
import { expect, test } from '@/test/support/browser-test';
import { requestDaemon } from '@/test/support/daemon-request';
import { openJob } from '@/test/support/job-navigation';
import { getButton, getVisibleText, openServer } from '@/test/support/navigation';
import { getField, pairServer } from '@/test/support/pairing';
import { startRealDaemon } from '@/test/support/real-daemon';
import { createRecordedClient } from '@/test/support/recordings';
import { getPrediction, listActiveFires } from '@/utils/schedule/prediction';
import { analyzeExpression } from '@/utils/schedule/sandbox';

let daemon;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  daemon = await startRealDaemon({ configName: 'schedules', environment: { TZ: 'Asia/Tokyo' } });
});

test.afterAll(() => daemon.close());

/** The daemon counted each `scheduled_in` from an instant between `sentAt` and `receivedAt`. */
async function requestJobs() {
  const sentAt = Date.now();
  const body = await requestDaemon(daemon, 'GET', '/jobs');
  const receivedAt = Date.now();
  const client = createRecordedClient({
    request: { path: '/jobs' },
    response: { status: 200, body },
  });
  return { jobs: await fetchJobs(client), body, sentAt, receivedAt };
}

test('the next fire equals the daemon’s for every predictable job', async () => {
  // The daemon can serve a cached list, and a fire can pass during the request. Both pass on retry.
  await expect(async () => {
    const { jobs, body, sentAt, receivedAt } = await requestJobs();
    const unmatchedJobs = jobs.filter((job, index) => {
      const prediction = getPrediction(job);
      if (!prediction) return true;
      const [fire] = listActiveFires(prediction, { after: sentAt, limit: 1 });
      if (body[index].scheduled_in === null) return fire !== undefined;
      const countedFrom = Math.floor(fire - body[index].scheduled_in * 1000);
      return !(countedFrom >= sentAt && countedFrom <= receivedAt);
    });

    expect(unmatchedJobs.map((job) => job.name)).toEqual(['local-time', 'on-start']);
  }).toPass({ timeout: 30_000, intervals: [1500] });
});

test('the sandbox resolves H as the daemon does', async () => {
  const hashedJobs = (await requestJobs()).jobs.filter((job) => job.cron !== job.resolvedCron);

  expect(hashedJobs).toHaveLength(2);
  for (const { name, cron, resolvedCron } of hashedJobs) {
    const { notes } = analyzeExpression(cron, { zone: 'UTC', now: Date.now(), jobName: name });
    expect(notes[0].message).toBe(`For “${name}” it becomes ${resolvedCron}`);
  }
});

test('Job Detail shows the daemon’s schedule finding', async ({ page }) => {
  await pairServer(page, daemon, { pollSeconds: 30 });

  await openJob(page, 'friday-13th');

  await expect(getVisibleText(page, 'Warning from the scheduler')).toBeVisible();
});

test('the daemon answers why a job without a zone did not run', async ({ page }) => {
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openJob(page, 'local-time');

  await getButton(page, 'Why didn’t it run?').click();
  await getField(page, 'Time on the server’s clock').fill('10:00');
  await getButton(page, 'Check').click();

  await expect(page.getByRole('dialog')).toContainText('The schedule leaves out hour 10.');
});

test('the heatmap counts the daemon’s past runs', async ({ page }) => {
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openServer(page, { segment: 'Schedule' });

  await page.getByRole('tab', { name: 'Past runs' }).click();

  await expect(page.getByTestId('heatmap-card')).toContainText(/Past 7 days[1-9]\d* run/);
});
