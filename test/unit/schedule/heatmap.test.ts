import { range, sum } from 'es-toolkit';
import fc from 'fast-check';

import { fetchActivity } from '@/services/daemon/activity';
import { buildJob } from '@/test/support/builders';
import { parseSchedule } from '@/test/support/cron';
import { expressionArbitrary, zonedTimeArbitrary } from '@/test/support/cron-arbitraries';
import { createRecordedClient, readRecording, RECORDED_AT } from '@/test/support/recordings';
import { listFireTimes } from '@/utils/cron/fires';
import { buildActivityHeatmap, buildScheduledHeatmap } from '@/utils/schedule/heatmap';
import { findQuietestSlot } from '@/utils/schedule/quietest-slot';
import { formatCell, getCellRange } from '@/utils/schedule/week-grid';

/** A Friday. */
const NOW = Date.parse('2027-01-08T12:20:00Z');

function getFilledCells({ counts }) {
  return Object.fromEntries(
    counts.flatMap((count, cell) => (count > 0 ? [[formatCell(cell), count]] : [])),
  );
}

describe('scheduled fires', () => {
  test('are placed by the clock of the chosen zone', () => {
    const jobs = [buildJob({ cron: '*/15 18 * * 0', timezone: 'America/New_York' })];

    expect(getFilledCells(buildScheduledHeatmap(jobs, 'Asia/Kolkata', NOW))).toEqual({
      'Monday 04:00': 2,
      'Monday 05:00': 2,
    });
  });

  test('count every second of an every-second job', () => {
    const { counts } = buildScheduledHeatmap([buildJob({ cron: '* * * * * * *' })], 'UTC', NOW);

    expect(counts).toEqual(Array(168).fill(3600));
  });

  test('move out of an hour that DST skips', () => {
    const jobs = [buildJob({ cron: '30 2 * * 0', timezone: 'Europe/Berlin' })];

    const heatmap = buildScheduledHeatmap(jobs, 'Europe/Berlin', Date.parse('2027-03-25'));

    expect(getFilledCells(heatmap)).toEqual({ 'Sunday 03:00': 1 });
  });

  test('resume after a pause', () => {
    const pause = { since: NOW, until: Date.parse('2027-01-14T03:00:00Z'), note: '' };

    expect(getFilledCells(buildScheduledHeatmap([buildJob({ pause })], 'UTC', NOW))).toEqual({
      'Thursday 03:00': 1,
      'Friday 03:00': 1,
    });
  });

  test('exclude a disabled job', () => {
    expect(sum(buildScheduledHeatmap([buildJob({ isEnabled: false })], 'UTC', NOW).counts)).toBe(0);
  });

  test.each([
    ['no zone', { timezone: null }],
    ['a refused zone', { timezone: 'Mars/Olympus' }],
    ['@reboot', { cron: '@reboot' }],
    ['unknown syntax', { cron: '@fortnightly' }],
    [
      'other zone rules',
      { timezone: 'Europe/Berlin', nextRunAt: Date.parse('2027-01-09T01:00:00Z') },
    ],
  ])('leave out a job with %s', (_, overrides) => {
    const job = buildJob(overrides);

    const { counts, unpredictableJobs } = buildScheduledHeatmap([job], 'UTC', NOW);

    expect([sum(counts), unpredictableJobs]).toEqual([0, [job]]);
  });

  test('list a cell’s jobs, most frequent first', () => {
    const jobs = [
      buildJob({ name: 'daily' }),
      buildJob({ name: 'frequent', cron: '*/10 * * * *' }),
      buildJob({ name: 'noon', cron: '0 12 * * *' }),
    ];

    expect(buildScheduledHeatmap(jobs, 'UTC', NOW).listCellJobs(3)).toEqual([
      { jobName: 'frequent', count: 6 },
      { jobName: 'daily', count: 1 },
    ]);
  });

  test('equal the fires enumerated one by one', () => {
    const property = fc.property(
      expressionArbitrary,
      zonedTimeArbitrary,
      (cron, { zone, time }) => {
        const { counts, grid } = buildScheduledHeatmap(
          [buildJob({ cron, timezone: zone })],
          zone,
          time,
        );

        const expectedCounts = range(168).map((cell) => {
          const { start, end } = getCellRange(grid, cell);
          return listFireTimes(parseSchedule(cron), zone, {
            after: start - 1,
            until: end - 1,
            limit: Infinity,
          }).length;
        });
        expect(counts).toEqual(expectedCounts);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

test('the quietest slot is in the emptiest hour, far from the other fires', () => {
  const jobs = ['0 * * * *', '30 * * * 0-1,3-6', '30 0-3,5-23 * * 2'].map((cron) =>
    buildJob({ cron }),
  );

  expect(findQuietestSlot(buildScheduledHeatmap(jobs, 'UTC', NOW)).expression).toBe('30 4 * * 2');
});

test('a pause does not make a slot quiet', () => {
  const pause = { since: NOW, until: null, note: '' };
  const jobs = [buildJob({ cron: '0 0-3,5-23 * * *' }), buildJob({ cron: '* 4 * * *', pause })];

  expect(findQuietestSlot(buildScheduledHeatmap(jobs, 'UTC', NOW)).cell % 24).not.toBe(4);
});

describe('past runs', () => {
  const runs = [
    { time: Date.parse('2026-12-20T03:00:00Z'), isFailure: true },
    { time: Date.parse('2027-01-06T03:00:00Z'), isFailure: false },
    { time: Date.parse('2027-01-07T23:30:00Z'), isFailure: true },
  ];
  const activity = [{ jobName: 'backup', runs, isTruncated: false }];
  const options = { zone: 'Europe/Berlin', now: NOW, isFailuresOnly: false };

  test('count within the past week only', () => {
    expect(getFilledCells(buildActivityHeatmap(activity, options))).toEqual({
      'Wednesday 04:00': 1,
      'Friday 00:00': 1,
    });
  });

  test('can be narrowed to failures', () => {
    const heatmap = buildActivityHeatmap(activity, { ...options, isFailuresOnly: true });

    expect(getFilledCells(heatmap)).toEqual({ 'Friday 00:00': 1 });
  });

  test('include every recorded run that was not skipped', async () => {
    const recordedRuns = Object.values<{ outcome: string }[]>(
      readRecording('activity').response.body.jobs,
    ).flat();

    const recordedActivity = await fetchActivity(createRecordedClient('activity'), 50);

    const { counts } = buildActivityHeatmap(recordedActivity, { ...options, now: RECORDED_AT });
    expect(sum(counts)).toBe(recordedRuns.filter((run) => run.outcome !== 'skipped').length);
  });
});
