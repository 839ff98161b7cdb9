import { memo } from 'react';
import { Text } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { LogLine } from '@/types/log';
import { getLineSpans, type LineSpan } from '@/utils/logs/line-spans';

export const LOG_TEXT_CLASS = 'min-h-[18px] px-2.5 font-mono text-[12px] leading-[18px]';

const STREAM_CLASSES: Record<LogLine['stream'], string> = {
  stdout: 'border-transparent text-foreground',
  unknown: 'border-transparent text-foreground',
  stderr: 'border-danger text-foreground',
  notice: 'border-warning py-1 text-warning',
};

const MATCH_STYLE = { color: COLORS.card, backgroundColor: COLORS.warning };

function renderSpan({ text, color, isMatch }: LineSpan, index: number) {
  if (!isMatch && color === null) return text;
  return (
    <Text key={index} style={isMatch ? MATCH_STYLE : { color: color ?? undefined }}>
      {text}
    </Text>
  );
}

interface LogLineRowProps {
  line: LogLine;
  searchPattern?: RegExp | null;
  isFocused?: boolean;
  numberOfLines?: number;
}

/** One native view per line. Colors are parsed here, so only mounted lines pay for them. */
export const LogLineRow = memo(function LogLineRow({
  line,
  searchPattern = null,
  isFocused = false,
  numberOfLines,
}: LogLineRowProps) {
  const spans = getLineSpans(line, searchPattern);
  return (
    <Text
      testID={isFocused ? 'log-line-focused' : `log-line-${line.stream}`}
      accessibilityHint={line.stream === 'stderr' ? 'Written to stderr' : undefined}
      selectable={numberOfLines === undefined}
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={2}
      className={`border-l-[3px] ${LOG_TEXT_CLASS} ${STREAM_CLASSES[line.stream]} ${isFocused ? 'bg-accent/30' : 'bg-transparent'}`}
    >
      {spans ? spans.map(renderSpan) : line.text}
    </Text>
  );
});
