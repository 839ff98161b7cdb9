import { REPLAY_LINE_COUNT } from '@/constants/log-limits';
import type { LogLine } from '@/types/log';

export const GAP_NOTICE: LogLine = {
  stream: 'notice',
  text: 'The connection dropped. Lines may be missing here.',
};

/** The length of the longest suffix of `knownLines` that agrees with the start of `replayedLines`. */
function findOverlapLength(knownLines: LogLine[], replayedLines: LogLine[]): number {
  const startIndex = knownLines.findIndex((_, candidateIndex) =>
    replayedLines.every((line, offset) => {
      const knownLine = knownLines[candidateIndex + offset];
      return !knownLine || (knownLine.text === line.text && knownLine.stream === line.stream);
    }),
  );
  return startIndex === -1 ? 0 : knownLines.length - startIndex;
}

/**
 * Returns a filter for the batches of one connection, which removes the replay of `receivedLines`.
 * Lines have no IDs and can repeat, so the replay is aligned as a sequence. Of several possible
 * alignments the longest is used, which never doubles a line.
 */
export function createReplayFilter(receivedLines: LogLine[]): (lines: LogLine[]) => LogLine[] {
  const knownLines = receivedLines.slice(-REPLAY_LINE_COUNT);
  let replayedLines: LogLine[] = [];
  let isAligned = knownLines.length === 0;

  return (lines) => {
    if (isAligned) return lines;
    replayedLines = replayedLines.concat(lines);
    const overlapLength = findOverlapLength(knownLines, replayedLines);
    if (overlapLength > replayedLines.length) return [];

    isAligned = true;
    return overlapLength === 0
      ? [GAP_NOTICE, ...replayedLines]
      : replayedLines.slice(overlapLength);
  };
}
