import { MAX_LINE_LENGTH } from '@/constants/log-limits';
import type { LogLine } from '@/types/log';

import { formatCount } from '../format';

const COLOR_SEQUENCE = /\x1b\[[\d;]*m/g;

/** The first group captures a color sequence, which is kept. */
const CONTROL_SEQUENCE = new RegExp(
  [
    `(${COLOR_SEQUENCE.source})`,
    /\x1b\[[0-?]*[ -/]*[@-~]?/.source, // Cursor movement and erasure
    /\x1b\][^\x07\x1b]*(?:\x07|\x1b\\)?/.source, // Window titles and hyperlinks
    /\x1b[ -/]*[0-~]/.source, // Character sets and other escapes
    /[\x00-\x08\x0a-\x1f\x7f]/.source,
  ].join('|'),
  'g',
);

/** A carriage return redraws the line, so a terminal would show only the last version. */
function selectLastRedraw(text: string): string {
  if (!text.includes('\r')) return text;
  return text.split('\r').findLast((part) => part.replace(CONTROL_SEQUENCE, '') !== '') ?? '';
}

export function createLogLine(stream: LogLine['stream'], rawText: string): LogLine {
  const visibleText = selectLastRedraw(rawText);
  const text = visibleText.slice(0, MAX_LINE_LENGTH).replace(CONTROL_SEQUENCE, '$1');
  const omittedLength = visibleText.length - MAX_LINE_LENGTH;
  if (omittedLength <= 0) return { stream, text };
  return { stream, text: `${text}… [${formatCount(omittedLength, 'more character')} not shown]` };
}

export function getPlainText({ text }: LogLine): string {
  return text.includes('\x1b') ? text.replace(COLOR_SEQUENCE, '') : text;
}

export function formatLogText(lines: readonly LogLine[]): string {
  return lines
    .map((line) => (line.stream === 'notice' ? `[${line.text}]` : getPlainText(line)))
    .join('\n');
}
