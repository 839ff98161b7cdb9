import { MAX_LOG_LINES } from '@/constants/log-limits';
import type { LogLine, LogWindow } from '@/types/log';

export const EMPTY_LOG: LogWindow = { firstIndex: 0, lines: [] };

/** The index after the window's last line. */
export function getEndIndex({ firstIndex, lines }: LogWindow): number {
  return firstIndex + lines.length;
}

export function takeLastLines({ firstIndex, lines }: LogWindow, lineCount: number): LogWindow {
  const droppedCount = Math.max(0, lines.length - lineCount);
  return { firstIndex: firstIndex + droppedCount, lines: lines.slice(droppedCount) };
}

/** Drops the newest lines above the limit, because the reader is moving toward the start. */
export function prependLines(log: LogWindow, olderLines: LogLine[]): LogWindow {
  return {
    firstIndex: log.firstIndex - olderLines.length,
    lines: [...olderLines, ...log.lines].slice(0, MAX_LOG_LINES),
  };
}
