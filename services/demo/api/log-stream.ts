import { delay } from 'es-toolkit';

import type { DaemonRequest, Reply } from './router';
import type { LogLine, LogSource } from '../model/log';

const REPLAY_LINE_COUNT = 1000;
const FOLLOW_INTERVAL_MS = 100;
const PING_INTERVAL_MS = 15_000;

export interface IndexedLine extends Omit<LogLine, 'at'> {
  index: number;
}

export type LogMessage = { type: 'lines'; lines: IndexedLine[] } | { type: 'ping' | 'end' };

export function countWrittenLines(source: LogSource, now: number): number {
  const until = Math.min(now, source.endedAt);
  return source.getLog().findLastIndex((line) => line.at <= until) + 1;
}

export function sliceLog(source: LogSource, startIndex: number, endIndex: number): IndexedLine[] {
  return source
    .getLog()
    .slice(startIndex, endIndex)
    .map(({ stream, line }, offset) => ({ index: startIndex + offset, stream, line }));
}

/** Sends lines as they are written, until the run ends or the request aborts. */
export async function followLog(
  { daemon, now: openedAt, signal }: DaemonRequest,
  source: LogSource,
  send: (message: LogMessage) => void,
  startIndex = Math.max(0, countWrittenLines(source, openedAt) - REPLAY_LINE_COUNT),
): Promise<void> {
  let nextIndex = startIndex;
  let lastSentAt = openedAt;
  while (!signal.aborted) {
    const now = daemon.getTime();
    const lines = sliceLog(source, nextIndex, countWrittenLines(source, now));
    if (lines.length > 0 || now - lastSentAt >= PING_INTERVAL_MS) {
      send(lines.length > 0 ? { type: 'lines', lines } : { type: 'ping' });
      nextIndex += lines.length;
      lastSentAt = now;
    }
    if (source.endedAt <= now) return send({ type: 'end' });
    await delay(FOLLOW_INTERVAL_MS);
  }
}

function formatEvent(name: string, data: object): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

function formatEvents(message: LogMessage): string {
  if (message.type === 'lines') {
    return message.lines.map(({ stream, line }) => formatEvent('line', { stream, line })).join('');
  }
  return message.type === 'ping' ? ': ping\n\n' : formatEvent('end', {});
}

export function createSseReply(request: DaemonRequest, source: LogSource | undefined): Reply {
  return {
    async streamEvents(write) {
      if (!source) return write(formatEvent('end', { reason: 'no-output' }));
      await followLog(request, source, (message) => write(formatEvents(message)));
    },
  };
}
