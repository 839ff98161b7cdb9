import { range } from 'es-toolkit';

import { listSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fake-daemon-test';
import { getButton, getVisibleText } from '../support/navigation';
import {
  getTaskRows,
  getWorkflowRunRows,
  getWorkflowRunStatus,
  openStartSheet,
  pairAndOpenWorkflows,
  startWorkflow,
} from '../support/workflow-screens';

const FAILING_WORKFLOW = {
  name: 'orders',
  tasks: [
    { id: 'extract' },
    { id: 'transform', dependsOn: ['extract'], exitCode: 4, retries: 1 },
    { id: 'load', dependsOn: ['transform'] },
  ],
};

const PARAMETERS = [
  { name: 'target', type: 'string', default: 'staging', allowed: ['staging', 'prod'] },
  { name: 'batch_size', type: 'integer', default: 500, minimum: 1 },
  { name: 'ticket', type: 'string', required: true },
];

test('an older run that awaits approval is listed first and can be approved', async ({
  page,
  daemon,
}) => {
  const gate = daemon.openGate();
  daemon.decideGate(daemon.openGate(), 'reject');
  await pairAndOpenWorkflows(page, daemon, { pollSeconds: 300 });
  await expect(getWorkflowRunRows(page)).toContainText(['Waiting at release-gate', 'Failed']);
  expect(await listSeriousViolations(page)).toEqual([]);

  await getWorkflowRunRows(page).first().click();
  await expect(page.getByTestId('gate-card')).toContainText('Runs if approved: publish');
  await expect(getTaskRows(page)).toHaveCount(3);
  expect(await listSeriousViolations(page)).toEqual([]);
  await getButton(page, 'Approve').click();

  await expect(getTaskRows(page, 'release-gate')).toContainText('Approved by Nightjar');
  expect(daemon.getGateState(gate)).toBe('approved');
  await getButton(page, 'Back').click();
  await expect(getWorkflowRunRows(page, 'Succeeded')).toBeVisible();
});

test('a gate shows its prompt and expiry, and Reject asks first', async ({ page, daemon }) => {
  const prompt = 'Ship build 412 to production?';
  daemon.addWorkflow({
    name: 'release',
    tasks: [{ id: 'gate', type: 'approval', prompt, timeoutMs: 9_000_000 }],
  });
  const gate = daemon.openGate('release');
  await pairAndOpenWorkflows(page, daemon);
  await getWorkflowRunRows(page).click();
  await expect(page.getByTestId('gate-card')).toContainText(`${prompt}Expires in 2 h`);

  await getButton(page, 'Reject').click();
  await expect(getButton(page, 'Reject gate')).toBeVisible();
  expect(daemon.getGateState(gate)).toBe('pending');
  await getButton(page, 'Reject gate').click();

  await expect(getTaskRows(page)).toContainText('Rejected by Nightjar');
});

test('losing a race for a gate says who decided', async ({ page, daemon }) => {
  const gate = daemon.openGate();
  function decideFirst() {
    daemon.decideGate(gate, 'reject', 'ops-laptop');
    return { status: 409, body: { error: 'task is not awaiting approval' } };
  }
  const pattern = '/dags/:name/runs/:runKey/tasks/:taskKey/decision';
  daemon.addRoutes([{ method: 'POST', pattern, scope: 'approve', handle: decideFirst }]);
  await pairAndOpenWorkflows(page, daemon);
  await getWorkflowRunRows(page).click();

  await getButton(page, 'Approve').click();

  await expect(getVisibleText(page, /Already decided\. Rejected by ops-laptop/)).toBeVisible();
});

test('a refused decision says "Not sent" and keeps the buttons', async ({ page, daemon }) => {
  daemon.openGate();
  daemon.overrideReply('POST', /decision$/, { status: 429, body: { error: 'too many requests' } });
  await pairAndOpenWorkflows(page, daemon);
  await getWorkflowRunRows(page).click();

  await getButton(page, 'Approve').click();

  await expect(page.getByTestId('gate-card')).toContainText('Not sent');
  await expect(getButton(page, 'Approve')).toBeEnabled();
});

test('offline, a run keeps its tasks and its gate cannot be decided', async ({ page, daemon }) => {
  daemon.openGate();
  await pairAndOpenWorkflows(page, daemon);
  await getWorkflowRunRows(page).click();
  await expect(getTaskRows(page)).toHaveCount(3);

  await daemon.stop();
  await expect(getButton(page, 'Approve')).toBeDisabled();
  await page.reload();

  await expect(getTaskRows(page)).toContainText(['build', 'release-gate', 'publish']);
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('a started run opens, and its task log follows new lines', async ({ page, daemon }) => {
  daemon.addWorkflow({ name: 'import', tasks: [{ id: 'download', durationMs: Infinity }] });
  await pairAndOpenWorkflows(page, daemon);

  await startWorkflow(page, 'import');
  await getTaskRows(page, 'download').click();
  const [{ runKey }] = daemon.state.workflows.get('import').runs;
  daemon.appendTaskLog({ workflowName: 'import', runKey, taskKey: 'download' }, ['fetched page 1']);

  await expect(getVisibleText(page, 'fetched page 1')).toBeVisible();
});

test('parameters are validated, kept when the sheet closes, and sent if changed', async ({
  page,
  daemon,
}) => {
  daemon.overrideReply('GET', '/dags', ({ body }) => ({
    body: [{ ...body[0], params: PARAMETERS }],
  }));
  await pairAndOpenWorkflows(page, daemon);
  await openStartSheet(page, 'deploy');

  await page.getByRole('radio', { name: 'prod' }).click();
  await getButton(page, 'Start run').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a value.');
  await page.getByLabel('ticket').fill(' OPS-12 ');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByTestId('workflow-row').click();
  await getButton(page, 'Start run').dblclick();

  await expect(getWorkflowRunStatus(page)).toBeVisible();
  expect(daemon.listRequests('POST', /trigger$/).map(({ body }) => body)).toEqual([
    { params: { target: 'prod', ticket: 'OPS-12' } },
  ]);
});

test('the graph shows dependencies and opens a failed task', async ({ page, daemon }) => {
  daemon.addWorkflow(FAILING_WORKFLOW);
  daemon.triggerWorkflow('orders');
  await pairAndOpenWorkflows(page, daemon);
  await getWorkflowRunRows(page).click();

  await page.getByRole('tab', { name: 'Graph' }).click();
  await expect(page.getByTestId('task-graph').locator('path')).toHaveCount(2);
  expect(await listSeriousViolations(page)).toEqual([]);
  await getButton(page, 'transform, Failed, after extract').click();

  await expect(page.getByTestId('task-summary')).toContainText('Exited with code 4');
});

test('a recovery under a changed configuration says so before it is confirmed', async ({
  page,
  daemon,
}) => {
  daemon.addWorkflow(FAILING_WORKFLOW);
  daemon.triggerWorkflow('orders');
  daemon.overrideReply('POST', /recover$/, ({ body }) => ({
    body: { ...(body as object), configurationChanged: true },
  }));
  await pairAndOpenWorkflows(page, daemon);
  await getWorkflowRunRows(page).click();

  await getButton(page, 'Retry failed tasks').click();
  await expect(getVisibleText(page, 'The workflow has changed since this run')).toBeVisible();
  expect(daemon.state.workflows.get('orders').runs).toHaveLength(1);
  await getButton(page, 'Start with the changes').click();

  await expect(getWorkflowRunStatus(page)).toContainText('Succeeded');
  expect(daemon.listRequests('POST', /recover$/).at(-1).body).toMatchObject({
    allowConfigChange: true,
  });
});

test('a task mapped over 1,000 items renders only the visible rows', async ({ page, daemon }) => {
  daemon.addWorkflow({
    name: 'fan-out',
    tasks: [{ id: 'copy', mapItems: range(1000).map(String) }],
  });
  daemon.triggerWorkflow('fan-out');
  await pairAndOpenWorkflows(page, daemon, { pollSeconds: 300 });
  await getWorkflowRunRows(page).click();

  await getTaskRows(page, '1,000 of 1,000 items succeeded').click();

  await expect(getTaskRows(page, 'copy#0')).toBeVisible();
  expect(await getTaskRows(page).count()).toBeLessThan(50);
});

test('the run list can shrink while a run covers it', async ({ page, daemon }) => {
  daemon.openGate();
  daemon.decideGate(daemon.openGate(), 'approve');
  await pairAndOpenWorkflows(page, daemon);
  await getWorkflowRunRows(page, 'Waiting at release-gate').click();
  await getButton(page, 'Approve').click();
  await expect(getWorkflowRunStatus(page)).toContainText('Succeeded');
  const countPolls = () => daemon.listRequests('GET', '/dags').length;
  await expect.poll(countPolls).toBeGreaterThan(countPolls() + 1);

  await getButton(page, 'Back').click();

  await expect(getWorkflowRunRows(page, 'Succeeded')).toHaveCount(2);
});
