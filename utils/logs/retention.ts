import { orderBy, sumBy, uniqBy } from 'es-toolkit';

import { MAX_KEPT_LINES, MAX_KEPT_LOG_LENGTH, MAX_KEPT_TOTAL_LENGTH } from '@/constants/log-limits';
import type { KeptLog, LogWindow } from '@/types/log';

import { findFirstErrorIndex } from './error-lines';
import { takeLastLines } from './log-window';
import { formatCount } from '../format';
import { isFailedState } from '../runs/run-state';

/** Approximate lengths of the JSON around a line's text and around a log's lines. */
const LINE_OVERHEAD = 30;
const LOG_OVERHEAD = 500;

/** The share of a kept log for an error that precedes its tail. */
const ERROR_LINE_COUNT = 40;
const ERROR_LENGTH = 6000;

/** Counts the leading items whose lengths fit in `maxLength`. */
function countFittingItems(lengths: number[], maxLength: number): number {
  let totalLength = 0;
  for (const [index, length] of lengths.entries()) {
    totalLength += length;
    if (totalLength > maxLength) return index;
  }
  return lengths.length;
}

function takeTail(log: LogWindow, maxLineCount: number, maxLength: number): LogWindow {
  const lengths = log.lines.slice(-maxLineCount).map((line) => line.text.length);
  return takeLastLines(log, countFittingItems(lengths.reverse(), maxLength));
}

/**
 * A process flushes its buffered stdout at exit, so the error can precede the whole tail. The
 * lines from the first error are then kept too, and `firstIndex` no longer maps to every line.
 */
export function selectKeptLines(log: LogWindow): LogWindow {
  const tail = takeTail(log, MAX_KEPT_LINES, MAX_KEPT_LOG_LENGTH);
  const errorOffset = findFirstErrorIndex(log.lines);
  if (errorOffset === -1 || log.firstIndex + errorOffset >= tail.firstIndex) return tail;

  const shortTail = takeTail(
    log,
    MAX_KEPT_LINES - ERROR_LINE_COUNT,
    MAX_KEPT_LOG_LENGTH - ERROR_LENGTH,
  );
  const earlierLines = log.lines.slice(errorOffset, shortTail.firstIndex - log.firstIndex);
  const lengths = earlierLines.slice(0, ERROR_LINE_COUNT).map((line) => line.text.length);
  const errorLines = earlierLines.slice(0, countFittingItems(lengths, ERROR_LENGTH));
  const text = `${formatCount(earlierLines.length - errorLines.length, 'line')} not kept`;
  return {
    firstIndex: log.firstIndex + errorOffset,
    lines: [...errorLines, { stream: 'notice', text }, ...shortTail.lines],
  };
}

function getStoredLength({ lines }: KeptLog): number {
  return LOG_OVERHEAD + sumBy(lines, (line) => line.text.length + LINE_OVERHEAD);
}

/**
 * Returns the logs that fit in one server's limit. Each subject's latest failure comes first and
 * its latest success second, so that a job that fails every minute cannot evict the others.
 */
export function selectRetainedLogs(logs: KeptLog[]): KeptLog[] {
  const newestFirst = orderBy(logs, ['occurredAt'], ['desc']);
  const failures = newestFirst.filter(({ run }) => run === null || isFailedState(run.state));
  const successes = newestFirst.filter(({ run }) => run?.state === 'succeeded');
  const latestLogs = [failures, successes].flatMap((group) => uniqBy(group, (log) => log.subject));
  const byPriority = [...new Set([...latestLogs, ...newestFirst])];
  const lengths = byPriority.map(getStoredLength);
  return byPriority.slice(0, countFittingItems(lengths, MAX_KEPT_TOTAL_LENGTH));
}
