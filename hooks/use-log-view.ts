import { useState } from 'react';

import { postToast } from '@/store/toast-store';
import type { LogLine, LogWindow } from '@/types/log';
import { findFirstErrorIndex } from '@/utils/logs/error-lines';
import { getEndIndex, prependLines, takeLastLines } from '@/utils/logs/log-window';
import { createSearchPattern, findMatchingIndexes } from '@/utils/logs/search';

import { useAsyncAction } from './use-async-action';

/** Enough lines to fill the tallest screen. */
const FOLLOWED_LINE_COUNT = 100;

export type OlderLinesLoader = (beforeIndex: number) => Promise<LogLine[]>;

/** A new object scrolls the list again, even to the same line. */
export interface LineFocus {
  index: number;
}

interface PausedView {
  log: LogWindow;
  /** The followed lines at the moment of the pause. */
  tail: LogWindow;
}

/** The reader's position in a log: following its end, or paused on a snapshot that cannot move. */
export function useLogView(liveLog: LogWindow, fetchOlderLines?: OlderLinesLoader) {
  const [pausedView, setPausedView] = useState<PausedView | null>(null);
  const [focus, setFocus] = useState<LineFocus | null>(null);
  const [query, setQuery] = useState('');

  const log = pausedView?.log ?? liveLog;
  const tail = pausedView?.tail ?? takeLastLines(liveLog, FOLLOWED_LINE_COUNT);
  const searchPattern = createSearchPattern(query);
  const matchIndexes = searchPattern ? findMatchingIndexes(log, searchPattern) : [];
  const matchPosition = focus ? matchIndexes.indexOf(focus.index) : -1;

  function pauseLog(): void {
    if (pausedView === null) setPausedView({ log, tail });
  }

  function followLog(): void {
    setPausedView(null);
    setFocus(null);
    setQuery('');
  }

  function focusLine(index: number | undefined): void {
    pauseLog();
    setFocus(index === undefined ? null : { index });
  }

  function searchLog(text: string): void {
    const pattern = createSearchPattern(text);
    setQuery(text);
    if (pattern) focusLine(findMatchingIndexes(log, pattern)[0]);
    else setFocus(null);
  }

  function stepToMatch(step: 1 | -1): void {
    const position = matchPosition === -1 ? 0 : matchPosition + step;
    if (matchIndexes.length > 0) focusLine(matchIndexes.at(position % matchIndexes.length));
  }

  function focusFirstError(): void {
    const offset = findFirstErrorIndex(log.lines);
    if (offset === -1) postToast('No line here looks like an error.', 'info');
    else focusLine(log.firstIndex + offset);
  }

  const loadOlderLines = useAsyncAction(async () => {
    const olderLines = (await fetchOlderLines?.(log.firstIndex)) ?? [];
    if (olderLines.length === 0) return postToast('The server has no older lines.', 'info');
    setPausedView({ log: prependLines(log, olderLines), tail });
    setFocus({ index: log.firstIndex });
  }, 'Could not load older lines. Try again.');

  return {
    log,
    tail,
    isFollowing: pausedView === null,
    newLineCount: getEndIndex(liveLog) - getEndIndex(tail),
    focus,
    query,
    searchPattern,
    matchCount: matchIndexes.length,
    matchPosition,
    pauseLog,
    followLog,
    searchLog,
    stepToMatch,
    focusFirstError,
    loadOlderLines,
  };
}
