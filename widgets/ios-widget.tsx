'use no memo';

import { Circle, HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { COLORS, ColorToken } from '@/constants/theme';
import type { WidgetCount, WidgetRow, WidgetSnapshot } from '@/types/widget';

/** Both are missing in WidgetKit's placeholder. */
interface IosWidgetProps {
  snapshot?: WidgetSnapshot;
  colors?: typeof COLORS;
}

/**
 * The `widget` directive turns this function into source text, which the widget extension runs.
 * It can use only its arguments and the exports of @expo/ui, and no syntax that needs a Babel
 * helper, such as spread. The extension drops a mapped array unless it is the only child.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';

  const { snapshot, colors } = props;
  if (!snapshot || !colors) return <Text>Nightjar</Text>;

  const isSmall = environment.widgetFamily === 'systemSmall';
  const firstRow = snapshot.rows[0];
  // On a tinted home screen, the system paints every opaque color white.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const createFill = (color: ColorToken) => background(isFullColor ? colors[color] : '#00000000');

  const renderText = (
    text: string,
    color: ColorToken,
    weight: 'regular' | 'semibold',
    size: number,
    lineCount: number,
  ) => (
    <Text
      modifiers={[font({ size, weight }), foregroundStyle(colors[color]), lineLimit(lineCount)]}
    >
      {text}
    </Text>
  );
  const renderLine = (text: string, color: ColorToken) => renderText(text, color, 'regular', 12, 1);
  const renderCount = (count: WidgetCount | undefined) =>
    count && renderText(`${count.value} ${count.label}`, count.tone, 'semibold', 12, 1);

  const renderRow = (row: WidgetRow, rowIndex: number) => (
    <Link key={rowIndex} destination={row.url}>
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[
          padding({ horizontal: 8 }),
          frame({ maxWidth: Infinity, maxHeight: 44, alignment: 'leading' }),
          createFill('screen'),
          cornerRadius(8),
        ]}
      >
        {renderText(row.name, 'foreground', 'semibold', 12, 1)}
        {renderLine(row.detail, row.tone)}
      </VStack>
    </Link>
  );

  const message = renderText(snapshot.message, 'muted', 'regular', 12, 2);

  const summaryColumn = (
    <VStack
      alignment="leading"
      spacing={1}
      modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
    >
      {renderLine(snapshot.title, 'muted')}
      <HStack spacing={6}>
        <Circle
          modifiers={[foregroundStyle(colors[snapshot.tone]), frame({ width: 8, height: 8 })]}
        />
        {renderText(snapshot.headline, snapshot.tone, 'semibold', 18, 1)}
      </HStack>
      <Spacer minLength={0} />
      <VStack spacing={1}>
        {snapshot.countLines.map((counts, lineIndex) => (
          <HStack key={lineIndex} spacing={0}>
            {renderCount(counts[0])}
            <Spacer minLength={0} />
            {renderCount(counts[1])}
          </HStack>
        ))}
      </VStack>
      <Spacer minLength={0} />
      {isSmall && (firstRow ? renderLine(firstRow.name, firstRow.tone) : message)}
      {renderLine(snapshot.dataTime, 'muted')}
    </VStack>
  );

  const rowColumn = firstRow ? (
    <VStack
      spacing={4}
      modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'top' })]}
    >
      {snapshot.rows.map(renderRow)}
    </VStack>
  ) : (
    <VStack
      modifiers={[
        padding({ all: 8 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        createFill('screen'),
        cornerRadius(12),
      ]}
    >
      {message}
    </VStack>
  );

  return (
    <HStack
      spacing={12}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        createFill('card'),
        widgetURL(snapshot.url),
      ]}
    >
      {summaryColumn}
      {!isSmall && rowColumn}
    </HStack>
  );
}
