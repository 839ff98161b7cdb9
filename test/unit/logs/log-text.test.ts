import fc from 'fast-check';

import { COLORS } from '@/constants/theme';
import { findFirstErrorIndex, getLastErrorText, selectExcerpt } from '@/utils/logs/error-lines';
import { getLineSpans } from '@/utils/logs/line-spans';
import { diffLogs } from '@/utils/logs/log-diff';
import { createLogLine, getPlainText } from '@/utils/logs/log-line';
import { formatRunSummary } from '@/utils/logs/run-summary';
import { createSearchPattern, findMatchingIndexes } from '@/utils/logs/search';
import { removeTimestamps } from '@/utils/logs/timestamps';

import { buildRun } from '../../support/builders';

const buildLines = (texts, stream = 'stdout') => texts.map((text) => createLogLine(stream, text));

describe('createLogLine', () => {
  test.each([
    ['a progress line', '\r 10%\r 50%\r100%', '100%'],
    ['a CRLF ending', 'done\r', 'done'],
    ['a final erase', 'copying 99%\r\x1b[K', 'copying 99%'],
    ['a window title', '\x1b]0;title\x07\x1b[2Kcleared', 'cleared'],
    ['a hyperlink', '\x1b]8;;https://example.test\x1b\\docs\x1b]8;;\x1b\\', 'docs'],
    ['a character set reset', 'a\x1b(Bb', 'ab'],
    ['a NUL byte', 'a\0b\tc', 'ab\tc'],
  ])('normalizes %s', (_name, rawText, expected) => {
    expect(createLogLine('stdout', rawText).text).toBe(expected);
  });

  test('truncates a 10 MB line and says how much is omitted', () => {
    const { text } = createLogLine('stdout', 'x'.repeat(10_000_000));
    expect(text).toBe(`${'x'.repeat(4000)}… [9,996,000 more characters not shown]`);
  });
});

describe('getLineSpans', () => {
  test('maps a terminal color to a theme color', () => {
    expect(getLineSpans(createLogLine('stdout', '\x1b[1;31mbad\x1b[0m input'), null)).toEqual([
      { text: 'bad', color: COLORS.danger, isMatch: false },
      { text: ' input', color: null, isMatch: false },
    ]);
  });

  test('marks a match that crosses a color boundary', () => {
    const line = createLogLine('stdout', '\x1b[31merror:\x1b[0m disk');
    const matchedSpans = getLineSpans(line, createSearchPattern('OR: D')).filter(
      (span) => span.isMatch,
    );
    expect(matchedSpans.map((span) => span.text)).toEqual(['or:', ' d']);
  });

  test('preserves the text and leaves no control code, for any input', () => {
    const fragment = fc.constantFrom(
      '\x1b',
      '[',
      ']',
      '31',
      ';',
      'm',
      '\x1b[32m',
      '\r',
      '\x07',
      'ab',
      ' ',
    );
    const property = fc.property(fc.string({ unit: fragment, maxLength: 30 }), (rawText) => {
      const line = createLogLine('stdout', rawText);
      const spans = getLineSpans(line, createSearchPattern('ab')) ?? [line];
      const renderedText = spans.map((span) => span.text).join('');
      return renderedText === getPlainText(line) && !/[\x00-\x1f]/.test(renderedText);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

test('search treats the query as literal text and returns log indexes', () => {
  const log = { firstIndex: 10, lines: buildLines(['abc', 'A.C (x)', 'a.c (x']) };
  expect(findMatchingIndexes(log, createSearchPattern(' a.c ( '))).toEqual([11, 12]);
});

test.each([
  '2027-01-07T19:38:28.402568+00:00 disk full',
  '[2027-01-07 19:38:28,402] disk full',
  '2027/01/07 19:38:28 disk full',
  'Jan  7 19:38:28 disk full',
  'Thu Jan  7 19:38:28 UTC 2027 disk full',
  'Thu, 07 Jan 2027 19:38:28 GMT disk full',
  'disk [07/Jan/2027:19:38:28 +0000] full',
  '1/7/2027, 7:38:28 PM disk full',
  '1799350716.175 disk full',
])('removeTimestamps cleans %j', (text) => {
  expect(removeTimestamps(text)).toBe('disk full');
});

test('removeTimestamps keeps ports, addresses and counts', () => {
  const text = 'refused db:5432 at 10.0.0.12 after 2027 rows';
  expect(removeTimestamps(text)).toBe(text);
});

describe('error lines', () => {
  test.each([
    [['start', 'KeyError: amount', 'ERROR again'], 1],
    [['checked: 0 errors, failed=0', 'Traceback (most recent call last):'], 1],
    [['all good', 'done'], -1],
  ])('the first error of %j is at %i', (texts, expected) => {
    expect(findFirstErrorIndex(buildLines(texts))).toBe(expected);
  });

  test('the first stderr line counts if no line has an error word', () => {
    expect(
      findFirstErrorIndex([...buildLines(['start']), ...buildLines(['', 'odd'], 'stderr')]),
    ).toBe(2);
  });

  test('an excerpt includes an error that buffered stdout pushed out of the last lines', () => {
    const excerpt = selectExcerpt(buildLines(['ERROR db down', ...'abcdefgh']));
    expect(excerpt.map(getPlainText)).toEqual(['ERROR db down', '2 more lines', ...'cdefgh']);
  });

  test('a pushed tail and the full log give the same last error', () => {
    const stderrTexts = ['03:00:01 \x1b[31mERROR\x1b[0m db down', 'giving up'];
    const fullLog = [...buildLines(stderrTexts, 'stderr'), ...buildLines(['job failed'])];
    expect([
      getLastErrorText(fullLog),
      getLastErrorText(buildLines(stderrTexts, 'unknown')),
    ]).toEqual(['ERROR db down', 'ERROR db down']);
  });
});

describe('diffLogs', () => {
  test('ignores timestamps', () => {
    const baseline = buildLines(['01:00:00 start', '01:00:05 done']);
    expect(diffLogs(baseline, buildLines(['02:00:00 start', '02:00:01 crash']))).toEqual([
      { kind: 'unchanged', text: '02:00:00 start' },
      { kind: 'added', text: '02:00:01 crash' },
      { kind: 'removed', text: '01:00:05 done' },
    ]);
  });

  test('collapses a long unchanged range', () => {
    const lines = buildLines([...'abcdefghij']);
    const rows = diffLogs(lines, [...lines, ...buildLines(['crash'])]);
    expect(rows.map((row) => row.text)).toEqual(['a', 'b', '6 unchanged lines', 'i', 'j', 'crash']);
  });
});

test('a run summary is plain text', () => {
  const run = buildRun({ state: 'failed', reason: 'failsWhen=nonzeroReturn and retcode=1' });
  const lines = buildLines(['connecting', '\x1b[31mERROR\x1b[0m refused']);
  expect(
    formatRunSummary({ serverName: 'Production', jobName: 'backup', run, lines }).split('\n'),
  ).toEqual([
    'backup on Production: Exited with code 1',
    'Started: Thu, 07 Jan 2027 03:00:00 GMT',
    'Ended: Thu, 07 Jan 2027 03:00:01 GMT',
    'Duration: 1 s',
    'Exit code: 1',
    'First error: ERROR refused',
    '',
    'End of the log:',
    'connecting',
    'ERROR refused',
  ]);
});
