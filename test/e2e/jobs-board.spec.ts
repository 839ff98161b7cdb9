import { expect, test } from '../support/fake-daemon-test';
import { getJobRow, getJobRows, openJob } from '../support/job-navigation';
import { getButton, openServer } from '../support/navigation';
import { pairServer } from '../support/pairing';

test('a job that fails moves to the top with its reason', async ({ page, daemon }) => {
  await pairServer(page, daemon);
  await openServer(page);
  daemon.failRun('send-invoices', { exitCode: -9 });

  const failedRow = getJobRow(page, 'send-invoices');
  await expect(failedRow).toContainText('Killed by SIGKILL');
  await expect(failedRow.getByTestId('outcome-strip').locator('path')).toHaveCount(2);
  const otherRowBox = await getJobRow(page, 'backup-db').boundingBox();
  expect((await failedRow.boundingBox()).y).toBeLessThan(otherRowBox.y);
});

test('the filter sheet combines a status with the user’s and the server’s tags', async ({
  page,
  daemon,
}) => {
  daemon.updateJob('reindex', { tags: ['storage'] });
  daemon.failRun('reindex');
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openJob(page, 'backup-db');
  await getButton(page, /^(Add|Edit) tags/).click();
  await page.getByRole('textbox', { name: 'Your tags' }).fill(' #Storage, Critical ');
  await getButton(page, 'Save tags').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Filter jobs').click();
  await page.getByRole('checkbox', { name: '#storage · 2' }).click();
  await page.getByRole('checkbox', { name: 'Idle · 2' }).click();
  await getButton(page, 'Show 1 job').click();
  await expect(getJobRows(page)).toHaveText([/backup-db.*#storage\s+#critical/]);
});

test('with 5,000 jobs, few rows mount and an unchanged poll rewrites no job', async ({
  page,
  daemon,
}) => {
  daemon.addJobs(5000);
  await pairServer(page, daemon, { pollSeconds: 3 });
  await openServer(page);
  await expect(getJobRow(page, 'job-0000')).toBeVisible();
  expect(await getJobRows(page).count()).toBeLessThan(25);

  await page.getByRole('textbox', { name: 'Search jobs' }).fill('JOB-4999');
  await expect(getJobRows(page)).toHaveText([/job-4999/]);

  // A record is encrypted with a new nonce on each write, so any rewrite changes its entry.
  const readJobEntries = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes('/jobs/'))
        .map(([key, value]) => key + value.slice(-40))
        .sort(),
    );
  const countPolls = () => daemon.listRequests('GET', '/jobs').length;
  const entries = await readJobEntries();
  await expect.poll(countPolls).toBeGreaterThan(countPolls() + 1);
  expect(entries).not.toEqual([]);
  expect(await readJobEntries()).toEqual(entries);
});

test('a board under Job Detail stays virtualized and keeps its scroll position', async ({
  page,
  daemon,
}) => {
  daemon.addJobs(300);
  await pairServer(page, daemon);
  await openServer(page);
  await getJobRow(page, 'job-0000').hover();
  await page.mouse.wheel(0, 5000);
  await expect(getJobRow(page, 'job-0000')).toBeHidden();
  await getJobRow(page, 'job-0053').click();
  daemon.finishRun('job-0053');
  await expect(page.getByTestId('job-status')).toContainText('Succeeded');
  expect(await page.getByTestId('job-row').count()).toBeLessThan(25);

  await getButton(page, 'Back').click();
  await expect(getJobRow(page, 'job-0053').filter({ hasText: 'Succeeded' })).toBeInViewport();
});
