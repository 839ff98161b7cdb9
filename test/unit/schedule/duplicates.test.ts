import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { buildCluster, buildJob, buildNode } from '@/test/support/builders';
import { parseSchedule } from '@/test/support/cron';
import { expressionArbitrary, zonedTimeArbitrary } from '@/test/support/cron-arbitraries';
import { listFireTimes } from '@/utils/cron/fires';
import { findDuplicates, normalizeCommand, selectOnePerCluster } from '@/utils/schedule/duplicates';

const NOW = Date.parse('2027-01-08T12:20:30Z');

function findCollision(firstOverrides, secondOverrides, now = NOW) {
  const jobs = [
    buildJob({ name: 'first', ...firstOverrides }),
    buildJob({ name: 'second', ...secondOverrides }),
  ];
  return findDuplicates([{ serverId: 'a', jobs }], now)[0]?.nextCollisionAt;
}

test.each([
  ['equal schedules', {}, {}, '2027-01-09T03:00:00Z'],
  ['overlapping steps', { cron: '*/15 * * * *' }, { cron: '*/20 * * * *' }, '2027-01-08T13:00:00Z'],
  ['two zones', {}, { cron: '0 4 * * *', timezone: 'Europe/Berlin' }, '2027-01-09T03:00:00Z'],
  ['seconds', { cron: '10,40 0 3 * * * *' }, { cron: '*/20 * * * * * *' }, '2027-01-09T03:00:40Z'],
])('finds the next collision of %s', (_, first, second, expectedTime) => {
  expect(findCollision(first, second)).toBe(Date.parse(expectedTime));
});

test.each([
  ['another command', {}, { command: 'run-backup --full' }],
  ['the same clock time in another zone', {}, { timezone: 'Europe/Berlin' }],
  ['a shared fire after 7 days', {}, { cron: '0 3 16 * *' }],
  ['alternating seconds', { cron: '*/2 * * * * * *' }, { cron: '1/2 * * * * * *' }],
  ['a disabled job', {}, { isEnabled: false }],
  ['a job paused for the week', {}, { pause: { since: NOW, until: NOW + 8 * DAY_MS, note: '' } }],
  ['an unpredictable job', {}, { timezone: null }],
  ['missing commands', { command: '' }, { command: '' }],
])('finds none with %s', (_, first, second) => {
  expect(findCollision(first, second)).toBeUndefined();
});

test('a group omits a job that shares only the command', () => {
  const jobs = [
    buildJob({ name: 'a' }),
    buildJob({ name: 'b' }),
    buildJob({ name: 'c', cron: '0 4 * * *' }),
  ];

  const [group] = findDuplicates([{ serverId: 'a', jobs }], NOW);

  expect(group.members.map(({ job }) => job.name)).toEqual(['a', 'b']);
});

test('a group spans servers', () => {
  const servers = ['a', 'b'].map((serverId) => ({ serverId, jobs: [buildJob()] }));

  expect(findDuplicates(servers, NOW)).toMatchObject([
    { members: [{ serverId: 'a' }, { serverId: 'b' }] },
  ]);
});

test('only one node of a cluster is compared', () => {
  const leaderNodes = [
    buildNode('node-a', { isSelf: true }),
    buildNode('node-b'),
    buildNode('node-c'),
  ];
  const clusters = {
    follower: buildCluster(),
    leader: buildCluster({ selfName: 'node-a', nodes: leaderNodes }),
  };

  expect(selectOnePerCluster(['follower', 'leader', 'lab'], clusters)).toEqual(['follower', 'lab']);
});

test.each([
  ['  backup\t--all \\\n  --fast;\n', 'backup --all --fast'],
  [`echo  "a  b"  'c  d'`, `echo "a  b" 'c  d'`],
])('normalizes %j', (command, expectedCommand) => {
  expect(normalizeCommand(command)).toBe(expectedCommand);
});

test('the collision equals the first fire in both enumerations', () => {
  const property = fc.property(
    expressionArbitrary,
    expressionArbitrary,
    zonedTimeArbitrary,
    (first, second, { zone, time }) => {
      const now = time - (time % MINUTE_MS);
      const range = { after: now, until: now + 7 * DAY_MS, limit: Infinity };
      const secondFires = new Set(listFireTimes(parseSchedule(second), zone, range));
      const expectedTime = listFireTimes(parseSchedule(first), 'UTC', range).find((fire) =>
        secondFires.has(fire),
      );

      expect(findCollision({ cron: first }, { cron: second, timezone: zone }, now)).toBe(
        expectedTime,
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 100 });
});
