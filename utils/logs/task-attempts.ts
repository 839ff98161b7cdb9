import { sortBy } from 'es-toolkit';

import { MAX_LOG_LINES } from '@/constants/log-limits';
import type { KeptLog, LogLine, LogWindow } from '@/types/log';

import { takeLastLines } from './log-window';
import { formatExactTime } from '../format';

function describeAttempt({ source, occurredAt }: KeptLog, isMapped: boolean): string {
  const time = formatExactTime(occurredAt);
  if (source === 'daemon') return `Last lines of the attempt watched on ${time}`;
  const caveat = isMapped ? '. The alert does not say which item of the task wrote them.' : '';
  return `Last lines of the failed attempt of ${time}${caveat}`;
}

/** Joins the kept attempts of a workflow task, each under a notice that identifies it. */
export function joinTaskAttempts(logs: KeptLog[], isMapped: boolean): LogWindow {
  const lines = sortBy(logs, ['occurredAt']).flatMap((log): LogLine[] => [
    { stream: 'notice', text: describeAttempt(log, isMapped) },
    ...log.lines,
  ]);
  return takeLastLines({ firstIndex: 0, lines }, MAX_LOG_LINES);
}
