import { range } from 'es-toolkit';
import fc from 'fast-check';

import { insertGaps, MAX_POINT_COUNT, splitLine, downsamplePoints } from '@/utils/charts/points';
import { createValueAxis, formatPercent } from '@/utils/charts/units';
import { getUsualDuration } from '@/utils/trends/usual-duration';

const createPoints = (values) => values.map((value, at) => ({ at, values: [value] }));
const createSuccesses = (durations) =>
  durations.map((durationMs) => ({ state: 'succeeded', durationMs }));

describe('thinPoints', () => {
  it('keeps the extremes and both ends within the point limit', () => {
    const valuesArbitrary = fc.array(fc.nat(1e6), { minLength: 1, maxLength: 2000, size: 'max' });
    const summarizeValues = (values) => [
      values[0],
      values.at(-1),
      Math.min(...values),
      Math.max(...values),
    ];
    const property = fc.property(valuesArbitrary, (values) => {
      const keptValues = downsamplePoints(createPoints(values)).map((point) => point.values[0]);

      expect(keptValues.length).toBeLessThanOrEqual(MAX_POINT_COUNT);
      expect(summarizeValues(keptValues)).toEqual(summarizeValues(values));
    });
    fc.assert(property, { seed: 5, numRuns: 50 });
  });

  it('keeps a gap', () => {
    const points = createPoints(range(1000)).filter(({ at }) => at < 400 || at > 500);

    expect(splitLine(downsamplePoints(insertGaps(points, 3)), 0)).toHaveLength(2);
  });
});

it.each([
  [0, 'percent', ['1%', '0.5%', '0%']],
  [100, 'percent', ['100%', '50%', '0%']],
  [51 * 2 ** 20, 'bytes', ['60 MiB', '30 MiB', '0 MiB']],
  [95_000, 'duration', ['1.6 min', '0.8 min', '0 min']],
  [39.9, 'duration', ['40 ms', '20 ms', '0 ms']],
])('labels an axis for %d in %s', (largestValue, unit, expectedLabels) => {
  expect(createValueAxis(largestValue, unit).labels).toEqual(expectedLabels);
});

it.each([
  [99.999, '99.9%'],
  [0.001, '0.1%'],
  [100, '100%'],
  [0, '0%'],
])('formats %d percent as %s', (percent, expectedText) => {
  expect(formatPercent(percent)).toBe(expectedText);
});

describe('getUsualDuration', () => {
  it('needs three successes', () => {
    expect(
      getUsualDuration([...createSuccesses([10, 10]), { state: 'failed', durationMs: 1 }]),
    ).toBeNull();
  });

  it.each([
    ['a steady job at twice its median', [59_000, 60_000, 61_000], 120_000],
    ['a very short job at five seconds more', [9, 10, 11], 5010],
    ['an erratic job beyond its usual spread', [20_000, 60_000, 110_000], 300_000],
  ])('calls slow %s', (_, durations, expectedThresholdMs) => {
    expect(getUsualDuration(createSuccesses(durations)).slowThresholdMs).toBe(expectedThresholdMs);
  });
});
