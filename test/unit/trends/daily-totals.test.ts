import { median, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import {
  EMPTY_TOTALS,
  getDayStart,
  MAX_RANGE_COUNT,
  mergeBatch,
} from '@/utils/trends/daily-totals';
import { addDuration, getMedianDuration, MAX_BIN_COUNT } from '@/utils/trends/duration-histogram';
import { createListBatch, createSingleRunBatch } from '@/utils/trends/run-batches';

const MIDNIGHT = new Date(2027, 0, 10).getTime();

/** One run an hour for six days. Every fifth fails. */
const RUNS = range(144).map((index) => ({
  state: index % 5 === 0 ? 'failed' : 'succeeded',
  durationMs: 1000 + index,
  endedAt: MIDNIGHT + (index + 0.5) * HOUR_MS,
}));

function createBatch(startIndex, length, hasUntimedRuns = false) {
  const runs = RUNS.slice(startIndex, startIndex + length);
  const batch = createListBatch(runs, runs.at(-1).endedAt);
  const isWithinOneDay = getDayStart(batch.range[0]) === getDayStart(batch.range[1]);
  if (!hasUntimedRuns || !isWithinOneDay || runs.length < 3) return batch;
  return { ...batch, runs: [runs[0], runs.at(-1)], untimedRuns: runs.slice(1, -1) };
}

const mergeBatches = (batches, totals = EMPTY_TOTALS) => batches.reduce(mergeBatch, totals);
const countRuns = (day) => (day ? day.succeededCount + day.failedCount : 0);

const batchesArbitrary = fc.array(
  fc
    .tuple(
      fc.integer({ min: 0, max: RUNS.length - 1 }),
      fc.oneof(
        { weight: 30, arbitrary: fc.constant(1) },
        { weight: 3, arbitrary: fc.constant(3) },
        fc.integer({ min: 2, max: 50 }),
      ),
      fc.boolean(),
    )
    .map((parameters) => createBatch(...parameters)),
  { maxLength: 100, size: 'max' },
);

function checkBatches(assertProperty) {
  fc.assert(fc.property(batchesArbitrary, assertProperty), { seed: 5, numRuns: 100 });
}

describe('any sequence of batches', () => {
  it('never counts more runs than it has seen', () =>
    checkBatches((batches) => {
      const seenDurations = batches.flatMap(({ runs, untimedRuns }) =>
        [...runs, ...untimedRuns].map((run) => run.durationMs),
      );

      expect(sumBy(mergeBatches(batches).days, countRuns)).toBeLessThanOrEqual(
        new Set(seenDurations).size,
      );
    }));

  it('never shrinks a day', () =>
    checkBatches((batches) => {
      const earlierTotals = mergeBatches(batches.slice(0, batches.length / 2));
      const { days } = mergeBatches(batches.slice(batches.length / 2), earlierTotals);

      for (const earlierDay of earlierTotals.days) {
        const day = days.find(({ startAt }) => startAt === earlierDay.startAt);
        for (const key of ['succeededCount', 'failedCount', 'worstMs']) {
          expect(day[key]).toBeGreaterThanOrEqual(earlierDay[key]);
        }
      }
    }));

  it('marks a day complete only with all of its runs', () =>
    checkBatches((batches) => {
      expect(
        mergeBatches(batches).days.filter((day) => day.isComplete && countRuns(day) !== 24),
      ).toEqual([]);
    }));

  it('is exact after the whole history is seen', () =>
    checkBatches((batches) => {
      const { days } = mergeBatches([...batches, createBatch(0, RUNS.length)]);

      expect(days.map(countRuns)).toEqual([24, 24, 24, 24, 24, 24]);
    }));
});

it('treats the day of the oldest listed run and the current day as partial', () => {
  const { days } = mergeBatches([createBatch(10, 50)]);

  expect(days.map((day) => day.isComplete)).toEqual([false, true, false]);
});

it('completes a day from two lists that overlap', () => {
  const { days } = mergeBatches([createBatch(20, 15), createBatch(30, 25)]);

  expect(days[1]).toMatchObject({ isComplete: true, succeededCount: 19, failedCount: 5 });
});

it('keeps a day partial if runs may be missing between two lists', () => {
  expect(mergeBatches([createBatch(20, 10), createBatch(35, 20)]).days[1].isComplete).toBe(false);
});

it('counts a run that the daemon recorded late', () => {
  const batch = createBatch(0, 5);
  const lateRun = { state: 'interrupted', durationMs: null, endedAt: MIDNIGHT + 2 * HOUR_MS };

  const { days } = mergeBatches([batch, { ...batch, runs: [...batch.runs, lateRun] }]);

  expect(days[0]).toMatchObject({ succeededCount: 4, failedCount: 2 });
});

it.each(['cancelled', 'skipped'])('has no day for a %s run', (state) => {
  expect(mergeBatches([createSingleRunBatch({ ...RUNS[1], state })]).days).toEqual([]);
});

it('counts no run again after a change of time zone', () => {
  const batch = createBatch(20, 8);
  const totals = mergeBatches([batch]);
  // Six hours to the west, all eight runs ended on one day.
  const westernDay = {
    ...totals.days[0],
    startAt: MIDNIGHT + 6 * HOUR_MS,
    succeededCount: 6,
    failedCount: 2,
  };

  const { days } = mergeBatch({ ...totals, days: [westernDay] }, batch);

  expect(sumBy(days, countRuns)).toBe(8);
});

it('bounds the ranges and the histogram of a job that is seen at irregular times', () => {
  const batches = range(1000).map((index) =>
    createSingleRunBatch({ ...RUNS[1], endedAt: MIDNIGHT + (index * DAY_MS) / 1000 }),
  );

  const { countedRanges, days } = mergeBatches(batches);

  expect([countedRanges.length, days[0].durations.length, countRuns(days[0])]).toEqual([
    MAX_RANGE_COUNT,
    MAX_BIN_COUNT,
    1000,
  ]);
});

it.each([
  [[10, 20, 900], 20],
  [[10, 20, 30, 900], 25],
  [[], null],
])('finds the exact median of %j', (durations, expectedMedian) => {
  expect(getMedianDuration(durations.reduce(addDuration, []))).toBe(expectedMedian);
});

it('estimates the median of 1,440 runs with outliers within 10%', () => {
  const durations = range(1440).map((index) =>
    index % 100 === 0 ? HOUR_MS : 1000 + ((index * 7919) % 1000),
  );

  const estimate = getMedianDuration(durations.reduce(addDuration, []));

  expect(Math.abs(estimate / median(durations) - 1)).toBeLessThan(0.1);
});
