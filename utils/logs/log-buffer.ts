import { MAX_LOG_LINES } from '@/constants/log-limits';
import type { LogLine, LogWindow } from '@/types/log';

import { getEndIndex, takeLastLines } from './log-window';

export interface LogBuffer {
  appendLines(lines: LogLine[]): void;
  /** Skips lines that are already present. After a gap in the indexes, it starts again. */
  appendIndexedLines(batch: LogWindow): void;
  /** Returns a copy of the last `MAX_LOG_LINES` lines, with a stable identity between appends. */
  getWindow(): LogWindow;
}

export function createLogBuffer(onAppend?: () => void): LogBuffer {
  let log: LogWindow = { firstIndex: 0, lines: [] };
  let snapshot: LogWindow | null = null;

  function appendLines(lines: LogLine[]): void {
    if (lines.length === 0) return;
    for (const line of lines) log.lines.push(line);
    // Trimming at twice the limit keeps the amortized cost of a line constant.
    if (log.lines.length > 2 * MAX_LOG_LINES) log = takeLastLines(log, MAX_LOG_LINES);
    snapshot = null;
    onAppend?.();
  }

  function appendIndexedLines({ firstIndex, lines }: LogWindow): void {
    if (firstIndex > getEndIndex(log)) log = { firstIndex, lines: [] };
    appendLines(lines.slice(getEndIndex(log) - firstIndex));
  }

  function getWindow(): LogWindow {
    snapshot ??= takeLastLines(log, MAX_LOG_LINES);
    return snapshot;
  }

  return { appendLines, appendIndexedLines, getWindow };
}
