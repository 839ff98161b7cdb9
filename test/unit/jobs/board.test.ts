import { getActionConfirmation } from '@/utils/jobs/action-confirmation';
import { buildBoardEntries, filterEntries, listTagOptions, NO_FILTERS } from '@/utils/jobs/board';
import { describeJobState, describeNextRun } from '@/utils/jobs/job-texts';
import { buildRunHistory, findRunningPeerName } from '@/utils/jobs/run-history';
import { parseTags, tagFormSchema } from '@/utils/jobs/tags';
import { isSameRun } from '@/utils/runs/run-identity';
import { getRunRoute, parseRunReference } from '@/utils/runs/run-route';

import { buildCluster, buildJob, buildNode, buildRun } from '../../support/builders';

const NOW = buildRun().endedAt + 240_000;
const PAUSE = { since: NOW, until: null, note: '' };

const JOBS = new Map(
  [
    buildJob({ name: 'shard-10', command: 'pg_dump orders', tags: ['DB'] }),
    buildJob({ name: 'Shard-2' }),
    buildJob({ name: 'upload', status: 'running', isRunning: true }),
    buildJob({ name: 'zip', status: 'failed', pause: PAUSE }),
  ].map((job) => [job.name, job]),
);
const USER_TAGS = new Map([['zip', ['db', 'nightly']]]);

describe('board', () => {
  const entries = buildBoardEntries(JOBS, USER_TAGS);

  test.each([
    ['', {}, ['zip', 'upload', 'Shard-2', 'shard-10']],
    ['  SHARD  dump ', {}, ['shard-10']],
    ['#nightly', {}, ['zip']],
    ['', { tags: ['db'] }, ['zip', 'shard-10']],
    ['', { statuses: ['paused', 'running'] }, ['zip', 'upload']],
    ['', { statuses: ['idle'], tags: ['db'] }, ['shard-10']],
  ])('query %j with filters %j lists %j', (query, filters, expected) => {
    const matches = filterEntries(entries, query, { ...NO_FILTERS, ...filters });
    expect(matches.map(({ job }) => job.name)).toEqual(expected);
  });

  test('only a changed job gets a new entry', () => {
    const nextEntries = buildBoardEntries(
      new Map(JOBS).set('upload', buildJob({ name: 'upload' })),
      USER_TAGS,
    );
    expect(nextEntries.filter((entry) => !entries.includes(entry))).toMatchObject([
      { job: { name: 'upload' } },
    ]);
  });

  test('a selected tag stays listed after its last job loses it', () => {
    expect(listTagOptions(entries, ['old'])).toContainEqual({ value: 'old', jobCount: 0 });
  });
});

describe('tags', () => {
  test.each([
    [' DB ,nightly,, db ', ['db', 'nightly']],
    ['#db #nightly', ['db', 'nightly']],
    ['team  a; c#\nbilling', ['team a', 'c#', 'billing']],
  ])('%j reads as %j', (text, expected) => {
    expect(parseTags(text)).toEqual(expected);
  });

  test('a long tag is refused with the limit', () => {
    expect(tagFormSchema.safeParse({ text: 'x'.repeat(33) }).error.issues[0].message).toMatch(
      /at most 32/,
    );
  });
});

test.each([
  [
    { status: 'failed', lastRun: buildRun({ state: 'failed', peerName: 'node-a' }) },
    'Exited with code 1 on node-a · 4 min ago',
  ],
  [{ status: 'failed', lastRun: buildRun({ state: 'skipped' }) }, 'Its last completed run failed'],
  [{ status: 'unknown', lastRun: buildRun() }, 'Its state cannot be read'],
  [{}, 'No runs yet'],
])('job state %# is described', (overrides, expected) => {
  expect(describeJobState(buildJob(overrides), NOW)).toBe(expected);
});

test.each([
  [{ nextRunAt: NOW + 300_000 }, 'Next run in 5 min'],
  [{ isRunning: true }, 'Next run in 23 h'],
  [{ nextRunAt: NOW + 300_000, ownerPeerName: 'node-a' }, 'Next run in 5 min on node-a'],
  [{ nextRunAt: NOW - 300_000 }, 'Next run due 5 min ago'],
  [{ nextRunAt: NOW + 300_000, pause: PAUSE }, 'Paused'],
])('the next run of %j reads %j', (overrides, expected) => {
  expect(describeNextRun(buildJob(overrides), NOW)).toBe(expected);
});

test.each([
  ['a run with microseconds', buildRun({ startedAt: 1799350708402.568 })],
  ['a run without a start', { ...buildRun(), startedAt: null }],
  ['a peer’s run', buildRun({ peerName: 'node a&b' })],
])('the route of %s identifies it', (_name, run) => {
  const { searchParams } = new URL(getRunRoute('server-1', 'a/b', run), 'nightjar://app');
  expect(isSameRun(parseRunReference(Object.fromEntries(searchParams)), run)).toBe(true);
});

describe('in a cluster', () => {
  const peerRun = buildRun({ state: 'failed', peerName: 'node-a' });
  const peer = buildNode('node-a', {
    jobs: [{ name: 'backup', isRunning: true, lastRun: peerRun }],
  });
  const cluster = buildCluster({ nodes: [buildNode('node-b', { isSelf: true }), peer] });

  test.each(['start', 'cancel', 'pause', 'resume'])(
    '%s on a non-owner names both nodes',
    (action) => {
      expect(
        getActionConfirmation(action, buildJob({ ownerPeerName: 'node-a' }), 'node-b'),
      ).toMatchObject({
        title: 'node-a owns this job',
        actionLabel: expect.stringContaining('on node-b'),
      });
    },
  );

  test('a run from a shared state store is listed once, under its node', () => {
    expect(
      buildRunHistory(buildJob({ lastRun: peerRun }), [{ ...peerRun, peerName: null }], cluster),
    ).toEqual([peerRun]);
  });

  test('the running peer is named', () => {
    expect(findRunningPeerName(cluster, 'backup')).toBe('node-a');
  });
});
