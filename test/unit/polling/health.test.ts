import { getHealth } from '@/utils/health';
import { getPollDelayMs } from '@/utils/polling/poll-interval';

import { buildCluster, buildNode } from '../../support/builders';

const NOW = 1_000_000;

function buildState({ connection = {}, jobCounts = {}, cluster = {}, workflows = {} }) {
  return {
    pollSeconds: 30,
    connection: { lastSeenAt: NOW, failureCount: 0, problem: null, ...connection },
    jobCounts: { total: 3, failed: 0, running: 0, late: 0, unknown: 0, ...jobCounts },
    cluster: buildCluster(cluster),
    workflows: { failedWorkflowNames: [], pendingGates: [], isIncomplete: false, ...workflows },
  };
}

function buildFailure(problem, failureCount = 1) {
  return { connection: { problem, failureCount } };
}

test.each([
  ['no fault', 'ok', {}],
  ['a failed job', 'degraded', { jobCounts: { failed: 1 } }],
  ['a late job', 'degraded', { jobCounts: { late: 1 } }],
  ['a failed workflow', 'degraded', { workflows: { failedWorkflowNames: ['deploy'] } }],
  ['a lost node', 'degraded', { cluster: { nodes: [buildNode('node-a', { state: 'lost' })] } }],
  ['an unreadable job', 'partial', { jobCounts: { unknown: 1 } }],
  ['invisible peers', 'partial', { cluster: { isPartialView: true } }],
  ['no quorum', 'down', { cluster: { hasQuorum: false } }],
  ['a 5xx response', 'down', buildFailure({ kind: 'http_error', status: 503 })],
  ['two failed polls', 'unknown', buildFailure({ kind: 'timeout' }, 2)],
  ['three failed polls', 'unreachable', buildFailure({ kind: 'timeout' }, 3)],
  ['a rejected token', 'blocked', buildFailure({ kind: 'token_rejected' })],
  ['no poll yet', 'unknown', { connection: { lastSeenAt: null } }],
  ['an old cache', 'unknown', { connection: { lastSeenAt: NOW - 120_000 } }],
])('a server with %s is %s', (_name, expected, overrides) => {
  expect(getHealth(buildState(overrides), NOW)).toBe(expected);
});

test('the backoff doubles up to the poll interval', () => {
  const delays = [0, 1, 2, 3, 20].map((failureCount) => getPollDelayMs(60, failureCount));

  expect(delays).toEqual([60_000, 1000, 2000, 4000, 60_000]);
});
