import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { buildCluster, buildNode } from '@/test/support/builders';

import { buildRunAt, createSlaHarness, parseTime } from './sla-harness';

const PAUSED = { pause: { since: parseTime('10:10'), until: parseTime('18:00'), note: '' } };
const SLOW_RUN = buildRunAt('07:00', { durationMs: 3 * HOUR_MS });

let harness;

beforeEach(async () => {
  harness = await createSlaHarness();
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['paused', PAUSED, PAUSED],
  ['just resumed', PAUSED, {}],
  [
    'resumed between polls',
    {},
    { lastRun: { ...buildRunAt('15:00', { state: 'skipped' }), startedAt: null } },
  ],
  ['disabled', { isEnabled: false }, { isEnabled: false }],
  ['just enabled', { isEnabled: false }, {}],
  ['set to @reboot', { cron: '@reboot', isRunning: true }, { cron: '@reboot', isRunning: true }],
  ['just rescheduled', { cron: '0 10 * * *' }, {}],
  ['on a daemon that lost its history', {}, { lastRun: null }],
  ['on a daemon that may have restarted twice', { lastRun: null }, { lastRun: null }],
  ['failing at every fire', {}, { lastRun: buildRunAt('15:00', { state: 'failed' }) }],
  ['unreadable', {}, { isUnreadable: true }],
])('no breach for a job that is %s', async (_, earlierState, laterState) => {
  await harness.pollChecks('10:30', earlierState);

  expect(await harness.pollChecks('15:30', laterState)).toEqual([]);
});

test('a resumed job is watched from its next fire', async () => {
  await harness.pollChecks('10:30', PAUSED);
  await harness.pollChecks('15:30');

  expect(await harness.pollChecks('16:02')).toEqual(['late']);
});

test('no breach for a new job, even with an old run', async () => {
  await harness.pollJobs('15:29', []);

  expect(await harness.pollChecks('15:30')).toEqual([]);
});

test('no breach for a job that runs as long as usual', async () => {
  await harness.pollChecks('11:00:10', { isRunning: true, lastRun: SLOW_RUN });

  expect(await harness.pollChecks('14:10', { isRunning: true, lastRun: SLOW_RUN })).toEqual([]);
});

test('no breach for a job that runs as long as its failures do', async () => {
  const job = { isRunning: true, lastRun: { ...SLOW_RUN, state: 'timed_out' } };
  await harness.pollChecks('11:00:10', job);

  expect(await harness.pollChecks('13:50', job)).toEqual([]);
});

test('the usual runtime survives a daemon restart without history', async () => {
  await harness.pollChecks('10:30', { lastRun: SLOW_RUN });
  await harness.pollChecks('10:40', { lastRun: null });
  await harness.pollChecks('11:00:10', { isRunning: true, lastRun: null });

  expect(await harness.pollChecks('14:10', { isRunning: true, lastRun: null })).toEqual([]);
});

test('no breach for a weekday job on Sunday', async () => {
  expect(await harness.pollChecks('2027-01-10T23:00', { cron: '0 10 * * 1-5' })).toEqual([]);
});

test('no breach in a repeated DST hour', async () => {
  const job = {
    cron: '*/5 * * * *',
    timezone: 'Europe/Berlin',
    lastRun: buildRunAt('2027-10-31T00:55'),
  };

  expect(await harness.pollChecks('2027-10-31T01:59', job)).toEqual([]);
});

test.each([15, -15])(
  'the deadline is the daemon’s when the clocks differ by %d min',
  async (minutes) => {
    harness.daemon.clockOffsetMs = minutes * MINUTE_MS;

    expect(await harness.pollChecks('11:00:50')).toEqual([]);
    expect(await harness.pollChecks('11:01:10')).toEqual(['late']);
  },
);

test('no breach when the daemon has other rules for the zone', async () => {
  const job = { cron: '0 12 * * *', timezone: 'Europe/Berlin', nextRunAt: parseTime('12:00') };

  expect(await harness.pollChecks('11:30', job)).toEqual([]);
});

test('no breach for a job without a zone that ended just before its announced time', async () => {
  await harness.pollChecks('10:30', { timezone: null, nextRunAt: parseTime('11:00:02') });

  expect(
    await harness.pollChecks('11:30', { timezone: null, lastRun: buildRunAt('11:00') }),
  ).toEqual([]);
});

describe('a job that another node runs', () => {
  const peerJob = { runsOnEveryNode: false, ownerPeerName: 'node-a' };

  test.each([
    ['has not reported since the fire', { lastHeartbeatAt: parseTime('10:59:50') }],
    ['is lost', { state: 'lost' as const, lastHeartbeatAt: parseTime('11:01:30') }],
  ])('has no breach if that node %s', async (_, node) => {
    harness.daemon.cluster = buildCluster({ nodes: [buildNode('node-a', node)] });

    expect(await harness.pollChecks('11:02', peerJob)).toEqual([]);
  });

  test('has no breach on a node without quorum', async () => {
    harness.daemon.cluster = buildCluster({ hasQuorum: false, leaderName: null });

    expect(await harness.pollChecks('15:30', { runsOnEveryNode: false })).toEqual([]);
  });

  test('has no breach when this node takes it over', async () => {
    harness.daemon.cluster = buildCluster();
    await harness.pollChecks('15:29', peerJob);

    expect(await harness.pollChecks('15:30', { runsOnEveryNode: false })).toEqual([]);
  });
});
