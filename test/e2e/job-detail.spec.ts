import { expect, test } from '../support/fake-daemon-test';
import { getJobRow, getRunRows, openJob } from '../support/job-navigation';
import { getLogLine } from '../support/log-view';
import { getButton, getVisibleText, openServer, openTab } from '../support/navigation';
import { pairServer } from '../support/pairing';

const DEFAULT_POLLING = { pollSeconds: 30 };

test('acceptance 10: offline, Job Detail shows the cache and disables Run now', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  await openJob(page, 'backup-db');
  await expect(getRunRows(page)).toHaveCount(3);
  await daemon.stop();
  await page.goto('/');
  await openJob(page, 'backup-db');

  await expect(getVisibleText(page, /^Last updated/)).toBeVisible();
  await expect(getRunRows(page)).toHaveCount(3);
  await expect(getButton(page, 'Run now')).toBeDisabled();
});

test('Run now starts a job with an unusual name, and Cancel asks first', async ({
  page,
  daemon,
}) => {
  const name = 'a/b 100% 日本語';
  daemon.addJob({ name });
  await pairServer(page, daemon, DEFAULT_POLLING);
  await openJob(page, name);
  await getButton(page, 'Run now').click();
  await expect(page.getByRole('status')).toContainText(`Started ${name}`);

  await getButton(page, 'Cancel run').click();
  expect(daemon.getJobState(name).isRunning).toBe(true);
  await getButton(page, 'Stop the run').click();
  await expect(getRunRows(page)).toHaveText([/Cancelled/]);
});

test('a paused job shows when the pause ends, and stays failed', async ({ page, daemon }) => {
  daemon.failRun('backup-db', { exitCode: -100 });
  await pairServer(page, daemon, DEFAULT_POLLING);
  await openJob(page, 'backup-db');
  await getButton(page, 'Pause').click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('disk swap');
  await getButton(page, /^4 hours/).click();

  const status = page.getByTestId('job-status');
  await expect(status).toContainText(/Failed.*Timed out.*Paused until .*\d\d:\d\d · disk swap/);
  expect(daemon.listRequests('POST', /pause$/)[0].body).toMatchObject({ durationSeconds: 14_400 });
  await getButton(page, 'Resume').click();
  await expect(status).not.toContainText('Paused');
});

test('a view-only token disables the actions with the reason', async ({ page, daemon }) => {
  await pairServer(page, { url: daemon.url, token: daemon.viewToken }, DEFAULT_POLLING);
  await openJob(page, 'backup-db');

  await expect(getButton(page, 'Run now')).toBeDisabled();
  await expect(getButton(page, 'Pause')).toBeDisabled();
  await expect(getVisibleText(page, /lacks the “control” scope/)).toBeVisible();
});

test('a job named .. opens and says why it takes no action', async ({ page, daemon }) => {
  daemon.addJob({ name: '..' });
  await pairServer(page, daemon, DEFAULT_POLLING);
  await openJob(page, '..');

  await expect(getButton(page, 'Run now')).toBeDisabled();
  await expect(getVisibleText(page, /takes no requests for a job named “\.\.”/)).toBeVisible();
});

test.describe('paired with a follower', () => {
  let leader, follower;

  test.beforeEach(async ({ page, startDaemon }) => {
    leader = await startDaemon({ nodeName: 'node-a', hasExtras: false });
    follower = await startDaemon({ nodeName: 'node-b', hasExtras: false });
    leader.setCluster({ peerNames: ['node-b'], leaderName: 'node-a' });
    follower.setCluster({ peerNames: ['node-a'], leaderName: 'node-a' });
    for (const daemon of [leader, follower])
      daemon.addJob({ name: 'billing', clusterPolicy: 'Leader' });
    const { startedAt, endedAt } = leader.failRun('billing', { lines: ['ledger is locked'] });
    Object.assign(follower.addPeerRun('node-a', 'billing', { exitCode: 1 }), {
      startedAt,
      endedAt,
    });
    await pairServer(page, follower, { name: 'Follower', ...DEFAULT_POLLING });
  });

  test('the board names the node, and an action asks first', async ({ page }) => {
    await openServer(page);
    await expect(getJobRow(page, 'billing')).toContainText('Exited with code 1 on node-a');
    await getJobRow(page, 'billing').click();
    await expect(getVisibleText(page, 'The log is on node-a')).toBeVisible();

    await getButton(page, 'Run now').click();
    await expect(page.getByRole('heading', { name: 'node-a owns this job' })).toBeVisible();
    expect(follower.listRequests('POST', /start$/)).toEqual([]);
    await getButton(page, 'Run on node-b').click();
    await expect(page.getByRole('status')).toContainText('Started billing');
  });

  test('the log opens on the leader once that is saved too', async ({ page }) => {
    await page.evaluate(() => globalThis.nightjar.entitlements.setState({ pro: true }));
    await openTab(page, 'Settings');
    await getButton(page, /^Restore/).click();
    await pairServer(page, leader, { name: 'Primary', ...DEFAULT_POLLING });
    await openJob(page, 'billing', { serverName: 'Follower' });
    await getRunRows(page).first().click();
    await getButton(page, 'Open log on node-a').click();

    await expect(getLogLine(page, 'ledger is locked')).toBeVisible();
  });
});
