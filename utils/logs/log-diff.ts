import { diffArrays } from 'diff';

import type { LogLine } from '@/types/log';

import { getPlainText } from './log-line';
import { removeTimestamps } from './timestamps';
import { formatCount } from '../format';

const CONTEXT_LINE_COUNT = 2;

export interface DiffRow {
  kind: 'added' | 'removed' | 'unchanged' | 'collapsed';
  text: string;
}

function getOutputTexts(lines: LogLine[]) {
  return lines
    .filter((line) => line.stream !== 'notice')
    .map(getPlainText)
    .map((text) => ({ text, comparedText: removeTimestamps(text) }));
}

function collapseUnchangedRows(rows: DiffRow[]): DiffRow[] {
  const hiddenCount = rows.length - 2 * CONTEXT_LINE_COUNT;
  if (hiddenCount < 2) return rows;
  return [
    ...rows.slice(0, CONTEXT_LINE_COUNT),
    { kind: 'collapsed', text: formatCount(hiddenCount, 'unchanged line') },
    ...rows.slice(-CONTEXT_LINE_COUNT),
  ];
}

/** Compares two logs line by line, ignoring timestamps and colors. */
export function diffLogs(baselineLines: LogLine[], lines: LogLine[]): DiffRow[] {
  const changes = diffArrays(getOutputTexts(baselineLines), getOutputTexts(lines), {
    comparator: (first, second) => first.comparedText === second.comparedText,
  });
  const rows: DiffRow[] = [];
  // New lines explain a failure, so they come before the lines that they replace.
  const removedRows: DiffRow[] = [];
  for (const { added, removed, value } of changes) {
    const createRows = (kind: DiffRow['kind']) => value.map(({ text }) => ({ kind, text }));
    if (added) rows.push(...createRows('added'));
    else if (removed) removedRows.push(...createRows('removed'));
    else rows.push(...removedRows.splice(0), ...collapseUnchangedRows(createRows('unchanged')));
  }
  return [...rows, ...removedRows];
}
