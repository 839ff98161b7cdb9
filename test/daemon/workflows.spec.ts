import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test as browserTest, expect } from '../support/browser-test';
import { requestDaemon } from '../support/daemon-request';
import { getButton, getServerCard, getVisibleText, openTab } from '../support/navigation';
import { getNotificationTitles, waitForNotification } from '../support/notification-tray';
import { startRealDaemon } from '../support/real-daemon';
import { waitUntil } from '../support/wait-until';
import {
  getTaskRows,
  getWorkflowRunRows,
  getWorkflowRunStatus,
  pairAndOpenWorkflows,
  startWorkflow,
} from '../support/workflow-screens';

const test = browserTest.extend<{ daemon: Awaited<ReturnType<typeof startRealDaemon>> }>({
  daemon: async ({}, provide) => {
    const daemon = await startRealDaemon({ configName: 'workflows' });
    await provide(daemon);
    await daemon.close();
  },
});

/** Starts `deploy`, waits for its gate, and returns the path that decides it. */
async function openDeployGate(daemon) {
  const { runKey } = await requestDaemon(daemon, 'POST', '/dags/deploy/trigger');
  const runPath = `/dags/deploy/runs/${runKey}`;
  await waitUntil(
    async () =>
      (await requestDaemon(daemon, 'GET', runPath)).tasks['release-gate'].awaitingApproval,
  );
  return `${runPath}/tasks/release-gate/decision`;
}

test('a gate in an older run is found, and approving it finishes the run', async ({
  page,
  daemon,
}) => {
  await openDeployGate(daemon);
  await requestDaemon(daemon, 'POST', await openDeployGate(daemon), { decision: 'approve' });
  await pairAndOpenWorkflows(page, daemon);

  await getWorkflowRunRows(page, 'Waiting at release-gate').click();
  await expect(getTaskRows(page)).toContainText(['build', 'release-gate', 'publish']);
  await getButton(page, 'Approve').click();

  await expect(getWorkflowRunStatus(page)).toContainText('Succeeded');
  await expect(getTaskRows(page, 'release-gate')).toContainText('Approved by Nightjar');
});

test('a gate rejected elsewhere loses its notification, and the failure notifies', async ({
  page,
  daemon,
}) => {
  await pairAndOpenWorkflows(page, daemon);
  await expect(getVisibleText(page, 'No runs yet')).toBeVisible();
  const decisionPath = await openDeployGate(daemon);
  await waitForNotification(page, 'deploy needs approval');

  await requestDaemon(daemon, 'POST', decisionPath, { decision: 'reject' });

  await expect.poll(() => getNotificationTitles(page)).toEqual(['Workflow deploy failed']);
});

test('a run that fails because this phone rejected its gate does not notify', async ({
  page,
  daemon,
}) => {
  await pairAndOpenWorkflows(page, daemon);
  await startWorkflow(page, 'deploy');

  await getButton(page, 'Reject').click();
  await getButton(page, 'Reject gate').click();
  await openTab(page, 'Fleet');
  await expect(getServerCard(page)).toContainText('1 workflow failed');
  await requestDaemon(daemon, 'POST', '/dags/orders/trigger');

  await expect.poll(() => getNotificationTitles(page)).toEqual(['Workflow orders failed']);
});

test('a task that fails after this phone skipped a gate notifies', async ({ page, daemon }) => {
  await pairAndOpenWorkflows(page, daemon);
  await startWorkflow(page, 'optional-review');

  await getButton(page, 'Reject').click();
  await getButton(page, 'Reject gate').click();

  await expect.poll(() => getNotificationTitles(page)).toEqual(['Workflow optional-review failed']);
});

test('a recovery repeats only the failed tasks', async ({ page, daemon }) => {
  await pairAndOpenWorkflows(page, daemon);
  await startWorkflow(page, 'orders');
  await expect(getTaskRows(page, 'transform')).toContainText(/Exited with code 4.*Attempt 2 of 2/);
  await writeFile(path.join(daemon.directory, 'repaired'), '');

  await getButton(page, 'Retry failed tasks').click();
  await expect(page.getByTestId('rerun-tasks')).toContainText('transform, load');
  await expect(page.getByTestId('reused-tasks')).toContainText('extract');
  await getButton(page, 'Start recovery').click();

  await expect(getWorkflowRunStatus(page)).toContainText('Succeeded');
  await expect(getTaskRows(page, 'extract')).toContainText('Result reused');
  expect(await readFile(path.join(daemon.directory, 'extract.log'), 'utf8')).toBe('extracted\n');
});

test('an instance of a mapped task streams its log', async ({ page, daemon }) => {
  await pairAndOpenWorkflows(page, daemon);
  await startWorkflow(page, 'regions');

  await getTaskRows(page, 'copy#1').filter({ hasText: 'Running' }).click();
  await expect(getVisibleText(page, 'copying region 1')).toBeVisible();
  await writeFile(path.join(daemon.directory, 'released'), '');

  await expect(getVisibleText(page, 'copied region 1')).toBeVisible();
  await expect(page.getByTestId('task-summary')).toContainText('Succeeded');
});

test('a daemon without workflows or a state store is healthy', async ({ page, addCleanup }) => {
  const jobs = [{ name: 'idle', command: 'true', schedule: '0 0 1 1 *' }];
  const daemon = await startRealDaemon({ hasStateStore: false, config: { jobs } });
  addCleanup(daemon.close);

  await pairAndOpenWorkflows(page, daemon);

  await expect(getVisibleText(page, 'No workflows on this server')).toBeVisible();
  await expect(page.getByTestId('connection-header')).toContainText('OK');
});
