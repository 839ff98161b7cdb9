import { capitalize } from 'es-toolkit';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import type { WidgetSize, WidgetSnapshot } from '@/types/widget';

interface WidgetProps {
  snapshot: WidgetSnapshot;
  size: WidgetSize;
}

/** A widget has a fixed size, so its text does not scale. */
function WidgetText(props: TextProps) {
  return (
    <Text variant="footnote" color="muted" numberOfLines={1} allowFontScaling={false} {...props} />
  );
}

function SummaryColumn({ snapshot, size }: WidgetProps) {
  const { title, headline, tone, countLines, rows, message, dataTime } = snapshot;
  return (
    <View className="flex-1 justify-between">
      <View>
        <WidgetText>{title}</WidgetText>
        <View className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: COLORS[tone] }} />
          <WidgetText variant="heading" color={tone} className="shrink">
            {headline}
          </WidgetText>
        </View>
      </View>
      <View>
        {countLines.map((counts, lineIndex) => (
          <View key={lineIndex} className="flex-row justify-between">
            {counts.map((count) => (
              <WidgetText key={count.label} variant="footnoteStrong" color={count.tone}>
                {`${count.value} ${count.label}`}
              </WidgetText>
            ))}
          </View>
        ))}
      </View>
      <View>
        {size === 'small' && (
          <WidgetText
            color={rows[0]?.tone ?? 'muted'}
            numberOfLines={countLines.length > 0 ? 1 : 2}
          >
            {rows[0]?.name ?? message}
          </WidgetText>
        )}
        <WidgetText>{dataTime}</WidgetText>
      </View>
    </View>
  );
}

function RowColumn({ rows, message }: WidgetSnapshot) {
  if (rows.length === 0) {
    return (
      <View className="flex-1 items-center justify-center rounded-xl bg-screen">
        <WidgetText numberOfLines={2} className="px-2 text-center">
          {message}
        </WidgetText>
      </View>
    );
  }
  return (
    <View className="flex-1 gap-1">
      {rows.map(({ name, detail, tone }, rowIndex) => (
        <View key={rowIndex} className="h-10 justify-center rounded-lg bg-screen px-2">
          <WidgetText variant="footnoteStrong" color="foreground">
            {name}
          </WidgetText>
          <WidgetText color={tone}>{detail}</WidgetText>
        </View>
      ))}
    </View>
  );
}

function Widget({ snapshot, size }: WidgetProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${capitalize(size)} widget. ${snapshot.spokenSummary}`}
      className={`h-[156px] flex-row gap-3 rounded-3xl bg-card p-3.5 ${size === 'small' ? 'w-[156px]' : 'w-full max-w-[338px]'}`}
    >
      <SummaryColumn snapshot={snapshot} size={size} />
      {size === 'medium' && <RowColumn {...snapshot} />}
    </View>
  );
}

export function WidgetPreview({ snapshot }: { snapshot: WidgetSnapshot }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-3 rounded-xl bg-accent/20 px-2 py-4">
      <Widget snapshot={snapshot} size="small" />
      <Widget snapshot={snapshot} size="medium" />
    </View>
  );
}
