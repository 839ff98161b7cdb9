import { attempt } from 'es-toolkit';
import { createParser } from 'eventsource-parser';

import { MAX_EVENT_LENGTH } from '@/constants/log-limits';
import { RequestError } from '@/services/transport/request-error';
import type { LogLine } from '@/types/log';

import type { DaemonClient } from './client';
import { type LogStreamOptions, mapLogLine, wireLineSchema } from './log-wire';

const OVERSIZED_LINE_NOTICE: LogLine = {
  stream: 'notice',
  text: `A line of more than ${MAX_EVENT_LENGTH / 1e6} MB was left out.`,
};
const MALFORMED_LINE_NOTICE: LogLine = { stream: 'notice', text: 'A line could not be read.' };

function parseLineEvent(data: string): LogLine {
  if (data.length > MAX_EVENT_LENGTH) return OVERSIZED_LINE_NOTICE;
  const [, wireLine] = attempt(() => wireLineSchema.parse(JSON.parse(data)));
  return wireLine ? mapLogLine(wireLine) : MALFORMED_LINE_NOTICE;
}

function createLogDecoder() {
  const lines: LogLine[] = [];
  let hasEnded = false;
  let isSkippingLine = false;

  const parser = createParser({
    maxBufferSize: MAX_EVENT_LENGTH,
    onEvent({ event, data }) {
      if (event === 'line') lines.push(parseLineEvent(data));
      if (event === 'end') hasEnded = true;
    },
    onError({ type }) {
      if (type !== 'max-buffer-size-exceeded') return;
      lines.push(OVERSIZED_LINE_NOTICE);
      isSkippingLine = true;
    },
  });

  /** Returns the lines that `chunk` completes. */
  function decodeChunk(chunk: string): LogLine[] {
    const startIndex = isSkippingLine ? chunk.indexOf('\n') : 0;
    if (startIndex === -1) return [];
    if (isSkippingLine) parser.reset();
    isSkippingLine = false;
    parser.feed(chunk.slice(startIndex));
    return lines.splice(0);
  }

  return { decodeChunk, hasEnded: () => hasEnded };
}

/** Reads a log as server-sent events. Rejects if the stream closes before its `end` event. */
export async function streamLogEvents(
  client: DaemonClient,
  path: string,
  { signal, onOpen, onData, onLines }: LogStreamOptions<LogLine[]>,
): Promise<void> {
  const decoder = createLogDecoder();
  await client.streamText(path, {
    signal,
    onOpen,
    onText(chunk) {
      onData?.();
      const lines = decoder.decodeChunk(chunk);
      if (lines.length > 0) onLines(lines);
    },
  });
  if (!decoder.hasEnded()) throw new RequestError({ kind: 'connection_lost' });
}
