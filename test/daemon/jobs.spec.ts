import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '../support/browser-test';
import { requestDaemon } from '../support/daemon-request';
import { getAlertRows } from '../support/inbox';
import { getJobRow, getRunRows, openJob } from '../support/job-navigation';
import { getLogLine, getLogLines, getLogStatus } from '../support/log-view';
import { getButton, getVisibleText, openServer, openTab } from '../support/navigation';
import { pairServer } from '../support/pairing';
import { startRealDaemon } from '../support/real-daemon';

const ERROR_LINE = 'ERROR: connection refused (db:5432)';

let daemon;

const createFlagFile = (fileName) => writeFile(path.join(daemon.directory, fileName), '');
const startOnDaemon = (jobName) =>
  requestDaemon(daemon, 'POST', `/jobs/${encodeURIComponent(jobName)}/start`);

async function runFromApp(page, jobName) {
  await openJob(page, jobName);
  await getButton(page, 'Run now').click();
  await expect(page.getByRole('status')).toContainText(`Started ${jobName}`);
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test.beforeEach(async ({ page, addCleanup }) => {
  daemon = await startRealDaemon({ configName: 'jobs' });
  addCleanup(daemon.close);
  await pairServer(page, daemon);
});

test('the journey from pairing to a failure, a live log, a pause and the cache', async ({
  page,
}) => {
  await test.step('see the jobs', async () => {
    await openServer(page);
    await expect(page.getByPlaceholder('Search 7 jobs')).toBeVisible();
    await expect(getJobRow(page, 'killed')).toContainText('No runs yet');
  });

  await test.step('run a job that fails, and read the log from its one alert', async () => {
    await runFromApp(page, 'send-invoices');
    await openTab(page, 'Alerts');
    const alertRows = getAlertRows(page);
    await expect(alertRows).toHaveText([/send-invoices failed/]);
    await alertRows.click();
    await getButton(page, 'Open full log').click();
    await expect(page.getByTestId('run-headline')).toContainText('Exited with code 3');
    await expect(getLogLine(page, ERROR_LINE)).toBeVisible();
  });

  await test.step('watch the lines of a running job arrive', async () => {
    await runFromApp(page, 'stepper');
    await getButton(page, 'Watch live log').click();
    await expect(getLogLines(page)).toHaveText(['step one']);
    await createFlagFile('two');
    await expect(getLogLines(page)).toHaveText(['step one', 'step two']);
    await createFlagFile('three');
    await expect(page.getByTestId('run-headline')).toContainText(/Succeeded.*Exit code 0 · Took/);
  });

  await test.step('pause and resume', async () => {
    const fetchPause = async () => (await requestDaemon(daemon, 'GET', '/jobs/stepper')).paused;
    await getButton(page, 'Back').click();
    await getButton(page, 'Pause').click();
    await getButton(page, /^15 minutes/).click();
    await expect(page.getByTestId('job-status')).toContainText('Paused until');
    const { since, until } = await fetchPause();
    expect(Date.parse(until) - Date.parse(since)).toBe(900_000);
    await getButton(page, 'Resume').click();
    await expect.poll(fetchPause).toBeNull();
  });

  await test.step('stop the daemon and see the cache after a restart', async () => {
    await daemon.stop();
    await page.goto('/');
    await openJob(page, 'send-invoices');
    await expect(getVisibleText(page, /^Last updated/)).toBeVisible();
    await expect(page.getByTestId('job-status')).toContainText('Exited with code 3');
    await expect(getButton(page, 'Run now')).toBeDisabled();
  });
});

test('on-call 3: a failure’s log is readable after the job ran again and the daemon stopped', async ({
  page,
}) => {
  await startOnDaemon('send-invoices');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('kept-logs')),
  );
  await createFlagFile('database-up');
  await startOnDaemon('send-invoices');
  await openJob(page, 'send-invoices');
  await expect(getRunRows(page)).toHaveText([
    /Succeeded.*Log kept/,
    /Exited with code 3.*Log kept/,
  ]);
  await daemon.stop();
  await page.reload();

  await getRunRows(page).last().click();
  await expect(getLogStatus(page)).toHaveText('Kept on this phone');
  await expect(getLogLine(page, ERROR_LINE)).toBeVisible();
  await page.getByRole('tab', { name: 'Changes' }).click();
  await expect(page.getByTestId('diff-added')).toHaveText([`+ ${ERROR_LINE}`]);
});

test('failures are explained in plain words', async ({ page }) => {
  await startOnDaemon('times-out');
  await startOnDaemon('killed');
  await runFromApp(page, 'reports/100% 日本語');
  await expect(page.getByTestId('job-status')).toContainText('Wrote to stderr');
  await expect(page.getByTestId('failure-log-excerpt')).toContainText('deprecated flag');

  await openServer(page);
  await expect(getJobRow(page, 'times-out')).toContainText('Timed out');
  await expect(getJobRow(page, 'killed')).toContainText('Killed by SIGKILL');
});

test('a busy job is not reported as started, and can be cancelled', async ({ page }) => {
  await runFromApp(page, 'stepper');
  await expect(getButton(page, 'Cancel run')).toBeVisible();
  await getButton(page, 'Run now').click();
  await getButton(page, 'Run anyway').click();
  await expect(page.getByRole('status')).toContainText('Not started: it is already running.');

  await getButton(page, 'Cancel run').click();
  await getButton(page, 'Stop the run').click();
  await expect(getRunRows(page)).toHaveText([/Cancelled/]);
});

test('a reconnect after the background doubles no line', async ({ page }) => {
  await runFromApp(page, 'stepper');
  await getButton(page, 'Watch live log').click();
  await expect(getLogLines(page)).toHaveText(['step one']);
  await setVisibility(page, 'hidden');
  await expect(getLogStatus(page)).toHaveText('Reconnecting…');
  await createFlagFile('two');
  await setVisibility(page, 'visible');

  await expect(getLogLines(page)).toHaveText(['step one', 'step two']);
});

test('a live log stays with its instance when another overlaps it', async ({ page }) => {
  await runFromApp(page, 'overlapping');
  await getButton(page, 'Watch live log').click();
  await expect(getLogLines(page)).toHaveText(['instance 1']);
  await createFlagFile('stop-2');
  await startOnDaemon('overlapping');
  await expect
    .poll(() => requestDaemon(daemon, 'GET', '/jobs/overlapping'))
    .toMatchObject({ last_run: { exit_code: 2 } });
  await createFlagFile('stop-1');

  await expect(page.getByTestId('run-headline')).toContainText('Exited with code 1');
  await expect(getLogLines(page)).toHaveText(['instance 1']);
});

test('a 10 MB line is left out with a message, and the log continues', async ({ page }) => {
  await runFromApp(page, 'huge-line');
  await getRunRows(page).click();

  await expect(getLogLines(page)).toHaveText([
    'before',
    'A line of more than 1 MB was left out.',
    'after',
  ]);
});
