import { orderBy, sumBy, uniqBy } from 'es-toolkit';

import { MAX_KEPT_LINES, MAX_KEPT_LOG_LENGTH, MAX_KEPT_TOTAL_LENGTH } from '@/constants/log-limits';
import type { KeptLog, LogWindow } from '@/types/log';

import { takeLastLines } from './log-window';
import { isFailedState } from '../run-state';

/** Approximate lengths of the JSON around a line's text and around a log's lines. */
const LINE_OVERHEAD = 30;
const LOG_OVERHEAD = 500;

/** Counts the leading items whose lengths fit in `maxLength`. */
function countFittingItems(lengths: number[], maxLength: number): number {
  let totalLength = 0;
  for (const [index, length] of lengths.entries()) {
    totalLength += length;
    if (totalLength > maxLength) return index;
  }
  return lengths.length;
}

export function selectKeptTail(log: LogWindow): LogWindow {
  const lengths = log.lines.slice(-MAX_KEPT_LINES).map((line) => line.text.length);
  return takeLastLines(log, countFittingItems(lengths.reverse(), MAX_KEPT_LOG_LENGTH));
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
