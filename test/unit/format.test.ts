import { formatBytes, formatCount, formatDuration, formatRelativeTime } from '@/utils/format';

test.each([
  [0.4, '0 ms'],
  [999.9, '999 ms'],
  [2540, '2.5 s'],
  [59_999, '59 s'],
  [120_000, '2 min'],
  [3_905_000, '1 h 5 min'],
  [90_000_000, '1 d 1 h'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-250_000, '4 min ago'],
  [7_300_000, 'in 2 h'],
  [-900, 'just now'],
])('formatRelativeTime with an offset of %d ms is %s', (offsetMs, expected) => {
  expect(formatRelativeTime(offsetMs, 0)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [28_475_392, '27.2 MiB'],
])('formatBytes(%d) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [1, '1 job'],
  [5000, '5,000 jobs'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'job')).toBe(expected);
});
