import { escapeRegExp } from 'es-toolkit';

import type { LogWindow } from '@/types/log';

import { getPlainText } from './log-line';

/** Matches `query` as literal text in any letter case. Returns null for a blank query. */
export function createSearchPattern(query: string): RegExp | null {
  const text = query.trim();
  return text === '' ? null : new RegExp(escapeRegExp(text), 'gi');
}

/** Returns the log indexes of the matching lines. */
export function findMatchingIndexes({ firstIndex, lines }: LogWindow, pattern: RegExp): number[] {
  return lines.flatMap((line, offset) =>
    getPlainText(line).search(pattern) === -1 ? [] : firstIndex + offset,
  );
}
