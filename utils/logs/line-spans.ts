import Anser from 'anser';

import { COLORS } from '@/constants/theme';
import type { LogLine } from '@/types/log';

import { getPlainText } from './log-line';

export interface LineSpan {
  text: string;
  color: string | null;
  isMatch: boolean;
}

/** The standard and bright terminal colors, by the RGB value that Anser reports. */
const THEME_COLORS: Record<string, string> = {
  '187, 0, 0': COLORS.danger,
  '255, 85, 85': COLORS.danger,
  '0, 187, 0': COLORS.success,
  '0, 255, 0': COLORS.success,
  '187, 187, 0': COLORS.warning,
  '255, 255, 85': COLORS.warning,
  '0, 0, 187': COLORS.info,
  '85, 85, 255': COLORS.info,
};

/** Mixing in half white gives any color, even black, a contrast of 4.5:1 on a card. */
function getReadableColor(rgb: string): string {
  const channels = rgb.split(',').map((channel) => Math.round((Number(channel) + 255) / 2));
  return THEME_COLORS[rgb] ?? `rgb(${channels.join(', ')})`;
}

/** A background color is drawn as the text color, which keeps its meaning and the contrast. */
function parseColorSpans(text: string): LineSpan[] {
  return Anser.ansiToJson(text, { remove_empty: true }).map(({ content, fg, bg }) => {
    const rgb = bg || fg;
    return { text: content, color: rgb ? getReadableColor(rgb) : null, isMatch: false };
  });
}

/** `boundaries` holds the start and end offset of each match. A match can cross color spans. */
function splitAtMatches(spans: LineSpan[], boundaries: number[]): LineSpan[] {
  const splitSpans: LineSpan[] = [];
  let offset = 0;
  let boundaryIndex = 0;
  for (const { text, color } of spans) {
    let remainingText = text;
    while (remainingText !== '') {
      while (boundaries[boundaryIndex] === offset) boundaryIndex++;
      const part = remainingText.slice(0, (boundaries[boundaryIndex] ?? Infinity) - offset);
      splitSpans.push({ text: part, color, isMatch: boundaryIndex % 2 === 1 });
      remainingText = remainingText.slice(part.length);
      offset += part.length;
    }
  }
  return splitSpans;
}

/** Returns null for a line with no color and no match, which renders as one string. */
export function getLineSpans(line: LogLine, searchPattern: RegExp | null): LineSpan[] | null {
  const matches = searchPattern ? [...getPlainText(line).matchAll(searchPattern)] : [];
  if (matches.length === 0 && !line.text.includes('\x1b')) return null;
  const boundaries = matches.flatMap((match) => [match.index, match.index + match[0].length]);
  return splitAtMatches(parseColorSpans(line.text), boundaries);
}
