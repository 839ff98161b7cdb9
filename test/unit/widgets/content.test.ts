import appConfig from '@/app.config';
import { DAY_MS } from '@/constants/time';
import { buildAlert, buildJob, buildNode, buildRun, buildServer } from '@/test/support/builders';
import { buildWidgetSource } from '@/test/support/widget-contents';
import { createGateEvent, createNoticeEvent, createRunFailedEvent } from '@/utils/alerts/events';
import { getJobRoute } from '@/utils/routes';
import { buildWidgetContent, selectSnapshot } from '@/utils/widgets/widget-content';

const FAILED_JOB = buildJob({
  name: 'zip-logs',
  status: 'failed',
  command: 'zip --password hunter2',
});
const GATE = { workflowName: 'deploy', runKey: 'run-1', taskKey: 'release' };
const UNREACHABLE = {
  failureCount: 3,
  problem: { kind: 'timeout' },
  lastSeenAt: Date.now() - DAY_MS,
};

function getSnapshot(...sourceOptions) {
  return selectSnapshot(buildWidgetContent(sourceOptions.map(buildWidgetSource)), Date.now());
}

it('lists the worst items first and counts a job with two breaches once', () => {
  const lateJob = buildJob({
    name: 'archive',
    status: 'stale',
    isRunning: true,
    slaBreaches: [{ check: 'long' }, { check: 'stale' }],
  });

  const { spokenSummary } = getSnapshot({
    jobs: [lateJob, FAILED_JOB],
    workflows: { pendingGates: [GATE] },
  });

  expect(spokenSummary).toContain(
    '1 failed, 1 late, 1 running, 1 gate. zip-logs: Failed. deploy: Needs approval. archive: Stale. As of',
  );
});

it('shows three rows and a short count for thousands of failures', () => {
  const jobs = Array.from({ length: 5000 }, (_, index) => ({
    ...FAILED_JOB,
    name: `job-${index}`,
  }));

  const { rows, countLines } = getSnapshot({ jobs });

  expect([rows.length, countLines[0][0].value]).toEqual([3, '99+']);
});

it.each([
  ['one cluster', 'server-1', '1 failed'],
  ['separate servers', 'server-2', '2 failed'],
])('counts a job that two servers of %s report', (_, clusterKey, expectedText) => {
  const secondSource = { jobs: [FAILED_JOB], server: buildServer(), clusterKey };

  expect(getSnapshot({ jobs: [FAILED_JOB] }, secondSource).spokenSummary).toContain(expectedText);
});

it.each([
  ['Unreachable', { connection: UNREACHABLE }],
  ['No contact', { connection: { ...UNREACHABLE, failureCount: 1 } }],
  ['Blocked', { connection: { failureCount: 1, problem: { kind: 'token_rejected' } } }],
  ['Down', { cluster: { hasQuorum: false } }],
  ['Degraded', { cluster: { nodes: [buildNode('node-a', { state: 'lost' })] } }],
  ['Partial view', { cluster: { isPartialView: true } }],
  ['Down', { pushedAlerts: [buildAlert(createNoticeEvent('quorum_lost', 0))] }],
  ['OK', { pushedAlerts: [buildAlert(createNoticeEvent('test', 0))] }],
])('says %s beside a healthy server (case %#)', (expectedHeadline, options) => {
  expect(getSnapshot({}, options).headline).toBe(expectedHeadline);
});

it('keeps a new failure in color while another server has been unreachable for a day', () => {
  const { rows } = getSnapshot(
    { connection: UNREACHABLE },
    { jobs: [FAILED_JOB], clusterKey: 'server-2' },
  );

  expect(rows[1]).toMatchObject({ name: 'zip-logs', tone: 'danger' });
});

it.each([
  ['muted', 'its own server', UNREACHABLE, {}],
  ['info', 'another server', {}, UNREACHABLE],
])(
  'counts a running job as %s while %s is unreachable',
  (expectedTone, _, connection, otherConnection) => {
    const { countLines } = getSnapshot(
      { jobs: [buildJob({ isRunning: true })], connection },
      { clusterKey: 'server-2', connection: otherConnection },
    );

    expect(countLines[1][0]).toEqual({ value: '1', label: 'running', tone: expectedTone });
  },
);

it('shows no counts before the first poll', () => {
  const snapshot = getSnapshot({ connection: { lastSeenAt: null, lastAttemptAt: null } });

  expect(snapshot).toMatchObject({ countLines: [], dataTime: 'No data yet', tone: 'warning' });
});

it('counts once what both a push and a poll report', () => {
  const events = [
    createRunFailedEvent('zip-logs', buildRun({ state: 'failed' }), null),
    createGateEvent(GATE, 0),
  ];

  const { spokenSummary } = getSnapshot({
    jobs: [FAILED_JOB],
    workflows: { pendingGates: [GATE] },
    pushedAlerts: events.map((event) => buildAlert(event)),
  });

  expect(spokenSummary).toContain('1 failed, 0 late, 0 running, 1 gate.');
});

it('links its only row with the scheme of the app', () => {
  expect(getSnapshot({ jobs: [FAILED_JOB] }).url).toBe(
    `${appConfig.scheme}://${getJobRoute('server-1', 'zip-logs')}`,
  );
});

it('contains no command', () => {
  expect(JSON.stringify(getSnapshot({ jobs: [FAILED_JOB] }))).not.toContain('hunter2');
});
