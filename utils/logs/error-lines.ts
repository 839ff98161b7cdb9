import type { LogLine } from '@/types/log';

import { getPlainText } from './log-line';
import { removeTimestamps } from './timestamps';
import { formatCount } from '../format';

const EXCERPT_LINE_COUNT = 6;

const ERROR_PATTERN =
  /(?:errors?|exception)\b|\b(?:err|fatal|critical|panic|traceback|fail(?:ed|ures?)?|denied|refused|killed|timed out|not found|no such|no space left|cannot|could not|unable to|segmentation fault)\b/i;

/** Summaries such as `0 errors` or `failed=0` report success. */
const ZERO_COUNT_PATTERN =
  /\b(?:0|no|without) (?:errors?|failed|failures?)\b|\b(?:errors?|failed|failures?)"?[:=] ?(?:0|null|none|false)(?![\w.])/gi;

function hasErrorText(line: LogLine): boolean {
  if (line.stream === 'notice') return false;
  const text = getPlainText(line);
  return ERROR_PATTERN.test(text) && ERROR_PATTERN.test(text.replace(ZERO_COUNT_PATTERN, ''));
}

function hasOutput(line: LogLine): boolean {
  return line.stream !== 'notice' && getPlainText(line).trim() !== '';
}

/** Falls back to the first line on stderr. Returns -1 if there is neither. */
export function findFirstErrorIndex(lines: readonly LogLine[]): number {
  const index = lines.findIndex(hasErrorText);
  if (index !== -1) return index;
  return lines.findIndex((line) => line.stream === 'stderr' && hasOutput(line));
}

/**
 * Returns the last error line without colors and timestamps. Like a push, it reads only stderr if
 * there is any, so that a pushed tail and a fetched log give the same result.
 */
export function getLastErrorText(lines: readonly LogLine[]): string | null {
  const outputLines = lines.filter(hasOutput);
  const stderrLines = outputLines.filter((line) => line.stream === 'stderr');
  const candidates = stderrLines.length > 0 ? stderrLines : outputLines;
  const line = candidates.findLast(hasErrorText) ?? candidates.at(-1);
  return (line && removeTimestamps(getPlainText(line))) || null;
}

/** Returns the last lines, after the first error if none of them is an error. */
export function selectExcerpt(lines: readonly LogLine[]): LogLine[] {
  const outputLines = lines.filter(hasOutput);
  const lastLines = outputLines.slice(-EXCERPT_LINE_COUNT);
  const errorIndex = findFirstErrorIndex(outputLines);
  const errorLine = outputLines[errorIndex];
  const omittedCount = outputLines.length - lastLines.length - errorIndex - 1;
  if (!errorLine || omittedCount < 0 || lastLines.some(hasErrorText)) return lastLines;
  if (omittedCount === 0) return [errorLine, ...lastLines];
  return [
    errorLine,
    { stream: 'notice', text: formatCount(omittedCount, 'more line') },
    ...lastLines,
  ];
}
