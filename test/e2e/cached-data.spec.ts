import { COLORS } from '@/constants/theme';

import { expect, test } from '../support/fake-daemon-test';
import { getJobRow, openJob } from '../support/job-navigation';
import { getLogLine } from '../support/log-view';
import { getButton, openServer } from '../support/navigation';
import { getConnectionBanner, pairServer } from '../support/pairing';
import { getTaskRows, getWorkflowRunRows, pairAndOpenWorkflows } from '../support/workflow-screens';

function formatRgb(hexColor) {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

function getBadge(page, jobName, label) {
  return getJobRow(page, jobName).getByText(label, { exact: true });
}

test('out of contact, only problems keep their color', async ({ page, daemon }) => {
  daemon.failRun('backup-db');
  daemon.startRun('reindex');
  await pairServer(page, daemon);
  await openServer(page);
  const idleBadge = getBadge(page, 'send-invoices', 'Idle');
  await expect(idleBadge).toHaveCSS('color', formatRgb(COLORS.success));

  await daemon.stop();

  await expect(idleBadge).toHaveCSS('color', formatRgb(COLORS.muted));
  await expect(getBadge(page, 'reindex', 'Was running')).toHaveCSS(
    'color',
    formatRgb(COLORS.muted),
  );
  await expect(getBadge(page, 'backup-db', 'Failed')).toHaveCSS('color', formatRgb(COLORS.danger));
});

test.describe('a live Run Log that loses its server', () => {
  test.beforeEach(async ({ page, daemon }) => {
    daemon.startRun('reindex');
    daemon.appendLog('reindex', ['indexed shard 1']);
    // With this interval, only the broken stream can start the poll that finds the server gone.
    await pairServer(page, daemon, { pollSeconds: 300 });
    await openJob(page, 'reindex');
    await getButton(page, 'Watch live log').click();
    await getLogLine(page, 'indexed shard 1').waitFor();
    await daemon.stop();
  });

  test('shows the last update beside its lines', async ({ page }) => {
    await expect(getConnectionBanner(page)).toContainText('Last updated');
    await expect(getLogLine(page, 'indexed shard 1')).toBeVisible();
  });

  test('says that the run was running', async ({ page }) => {
    const headline = page.getByTestId('run-headline');

    await expect(headline.getByText('Was running')).toHaveCSS('color', formatRgb(COLORS.muted));
    await expect(headline).not.toContainText('so far');
  });
});

test('a Task Log that loses its server shows the last update', async ({ page, daemon }) => {
  daemon.addWorkflow({ name: 'import', tasks: [{ id: 'download', durationMs: Infinity }] });
  const runKey = daemon.triggerWorkflow('import');
  daemon.appendTaskLog({ workflowName: 'import', runKey, taskKey: 'download' }, ['fetched page 1']);
  await pairAndOpenWorkflows(page, daemon);
  await getWorkflowRunRows(page, 'import').click();
  await getTaskRows(page, 'download').click();
  await getLogLine(page, 'fetched page 1').waitFor();

  await daemon.stop();

  await expect(getConnectionBanner(page)).toContainText('Last updated');
  await expect(page.getByTestId('task-summary')).toContainText('Was running');
});
