import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';

import { createLogBuffer } from '@/utils/logs/log-buffer';
import { prependLines } from '@/utils/logs/log-window';
import { createReplayFilter, GAP_NOTICE } from '@/utils/logs/replay';

const buildLines = (values) => values.map((value) => ({ stream: 'stdout', text: String(value) }));

describe('createReplayFilter', () => {
  test('restores a log with repeated lines exactly, wherever the connection drops', () => {
    const texts = fc.array(fc.constantFrom('a', 'b', ''), { minLength: 1, maxLength: 40 });
    const property = fc.property(
      texts,
      fc.nat(40),
      fc.integer({ min: 1, max: 9 }),
      (values, receivedCount, batchSize) => {
        const lines = buildLines(values);
        const receivedLines = lines.slice(0, receivedCount);
        const removeReplay = createReplayFilter(receivedLines);
        const newLines = chunk(lines, batchSize).flatMap((batch) => removeReplay(batch));
        expect([...receivedLines, ...newLines]).toEqual(lines);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('aligns a replay that no longer starts at the first line', () => {
    const removeReplay = createReplayFilter(buildLines(range(1500)));
    expect(removeReplay(buildLines(range(700, 1700)))).toEqual(buildLines(range(1500, 1700)));
  });

  test('marks a gap if the replay does not reach the received lines', () => {
    const removeReplay = createReplayFilter(buildLines(range(10)));
    expect(removeReplay(buildLines([50, 51]))).toEqual([GAP_NOTICE, ...buildLines([50, 51])]);
  });
});

describe('createLogBuffer', () => {
  test('keeps the last 5,000 lines', () => {
    const buffer = createLogBuffer();
    chunk(buildLines(range(12_345)), 700).forEach(buffer.appendLines);
    expect(buffer.getWindow()).toEqual({
      firstIndex: 7345,
      lines: buildLines(range(7345, 12_345)),
    });
  });

  test('skips indexed lines that it already has', () => {
    const buffer = createLogBuffer();
    buffer.appendIndexedLines({ firstIndex: 5, lines: buildLines([5, 6]) });
    buffer.appendIndexedLines({ firstIndex: 6, lines: buildLines([6, 7]) });
    expect(buffer.getWindow()).toEqual({ firstIndex: 5, lines: buildLines([5, 6, 7]) });
  });
});

test('prependLines stays within 5,000 lines', () => {
  const log = { firstIndex: 1000, lines: buildLines(range(1000, 6000)) };
  expect(prependLines(log, buildLines(range(1000)))).toEqual({
    firstIndex: 0,
    lines: buildLines(range(5000)),
  });
});
