import { streamLogEvents } from '@/services/daemon/log-events';
import { getPlainText } from '@/utils/logs/log-line';

import { listRecordings, readRecordedStream } from '../../support/recordings';

const END_EVENT = 'event: end\ndata: {}\n\n';

const formatLineEvent = (line, stream = 'stdout') =>
  `event: line\ndata: ${JSON.stringify({ stream, line })}\n\n`;

async function readLines(body, chunkLength = 7) {
  const lines = [];
  const client = {
    async streamText(_path, { onText }) {
      for (let offset = 0; offset < body.length; offset += chunkLength) {
        onText(body.slice(offset, offset + chunkLength));
      }
    },
  };
  await streamLogEvents(client, '/logs', { onLines: (batch) => lines.push(...batch) });
  return lines;
}

test.each(listRecordings(/\/logs$/))('reads every line of the recording %s', async (name) => {
  const body = readRecordedStream(name);
  const lines = await readLines(body + END_EVENT);
  const expectedCount = body.match(/^event: line$/gm)?.length ?? 0;
  expect(lines.filter((line) => line.stream !== 'notice')).toHaveLength(expectedCount);
});

test('cleans the recorded messy output', async () => {
  const lines = await readLines(readRecordedStream('logs-messy-output'));
  expect(lines.slice(0, 4).map(getPlainText)).toEqual([
    'OK green bold red 256 true',
    'cleared',
    'progress 100%',
    'crlf line',
  ]);
});

test('marks the stderr of a result check', async () => {
  const lines = await readLines(formatLineEvent('bad', 'verify.stderr') + END_EVENT);
  expect(lines).toEqual([{ stream: 'stderr', text: 'bad' }]);
});

test.each([65_536, Infinity])(
  'skips a 10 MB line in chunks of %d and continues',
  async (chunkLength) => {
    const body = ['before', 'x'.repeat(10_000_000), 'after']
      .map((line) => formatLineEvent(line))
      .join('');
    const lines = await readLines(body + END_EVENT, chunkLength);
    expect(lines.map(getPlainText)).toEqual([
      'before',
      'A line of more than 1 MB was left out.',
      'after',
    ]);
  },
);

test('replaces a malformed event with a notice', async () => {
  const lines = await readLines(
    `event: line\ndata: {"line":\n\n${formatLineEvent('next')}${END_EVENT}`,
  );
  expect(lines.map((line) => line.stream)).toEqual(['notice', 'stdout']);
});

test('rejects a stream that closes before its end event', async () => {
  await expect(readLines(formatLineEvent('one'))).rejects.toMatchObject({
    problem: { kind: 'connection_lost' },
  });
});
