// The library calls these functions outside React, where the compiler's cache hook throws.
'use no memo';

import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import { COLORS, type ColorToken } from '@/constants/theme';
import type { WidgetCount, WidgetRow, WidgetSize, WidgetSnapshot } from '@/types/widget';

const HEX_COLORS = COLORS as Record<ColorToken, HexColor>;

/** A zero width makes the weight alone decide a column's size. */
const COLUMN_STYLE = { flex: 1, width: 0, height: 'match_parent' } as const;

interface LabelProps {
  text: string;
  color?: ColorToken;
  fontSize?: number;
  isStrong?: boolean;
  lineCount?: number;
}

function Label({ text, color = 'muted', fontSize = 12, isStrong, lineCount = 1 }: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      allowFontScaling={false}
      style={{ color: HEX_COLORS[color], fontSize, fontWeight: isStrong ? '600' : '400' }}
    />
  );
}

function CountLine({ counts }: { counts: WidgetCount[] }) {
  return (
    <FlexWidget
      style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
    >
      {counts.map(({ value, label, tone }) => (
        <Label key={label} text={`${value} ${label}`} color={tone} isStrong />
      ))}
    </FlexWidget>
  );
}

function SummaryColumn({ snapshot, size }: { snapshot: WidgetSnapshot; size: WidgetSize }) {
  const { title, headline, tone, countLines, rows, message, dataTime } = snapshot;
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, justifyContent: 'space-between' }}>
      <FlexWidget>
        <Label text={title} />
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
          <FlexWidget
            style={{
              width: 8,
              height: 8,
              marginRight: 6,
              borderRadius: 4,
              backgroundColor: HEX_COLORS[tone],
            }}
          />
          <Label text={headline} color={tone} fontSize={18} isStrong />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent' }}>
        {countLines.map((counts, lineIndex) => (
          <CountLine key={lineIndex} counts={counts} />
        ))}
      </FlexWidget>
      <FlexWidget>
        {size === 'small' && (
          <Label
            text={rows[0]?.name ?? message}
            color={rows[0]?.tone}
            lineCount={countLines.length > 0 ? 1 : 2}
          />
        )}
        <Label text={dataTime} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Row({ name, detail, tone, url }: WidgetRow) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={`${name}: ${detail}`}
      style={{
        width: 'match_parent',
        height: 44,
        justifyContent: 'center',
        paddingHorizontal: 8,
        borderRadius: 8,
        backgroundColor: HEX_COLORS.screen,
      }}
    >
      <Label text={name} color="foreground" isStrong />
      <Label text={detail} color={tone} />
    </FlexWidget>
  );
}

function RowColumn({ rows, message }: WidgetSnapshot) {
  if (rows.length === 0) {
    return (
      <FlexWidget
        style={{
          ...COLUMN_STYLE,
          alignItems: 'center',
          justifyContent: 'center',
          padding: 8,
          borderRadius: 12,
          backgroundColor: HEX_COLORS.screen,
        }}
      >
        <Label text={message} lineCount={2} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, flexGap: 4 }}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} {...row} />
      ))}
    </FlexWidget>
  );
}

export function renderAndroidWidget(snapshot: WidgetSnapshot, size: WidgetSize) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: snapshot.url }}
      accessibilityLabel={snapshot.spokenSummary}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: 12,
        padding: 14,
        borderRadius: 24,
        backgroundColor: HEX_COLORS.card,
      }}
    >
      <SummaryColumn snapshot={snapshot} size={size} />
      {size === 'medium' && <RowColumn {...snapshot} />}
    </FlexWidget>
  );
}
