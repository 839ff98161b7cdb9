import { mapValues } from 'es-toolkit';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { COLORS, type ColorToken, MAX_FONT_SCALE } from '@/constants/theme';

const VARIANT_CLASSES = {
  display: 'font-semibold text-display',
  title: 'font-semibold text-title',
  heading: 'font-semibold text-heading',
  label: 'font-semibold text-label',
  body: 'font-regular text-body',
  bodyStrong: 'font-semibold text-body',
  detail: 'font-regular text-detail',
  detailStrong: 'font-semibold text-detail',
  footnote: 'font-regular text-footnote',
  footnoteStrong: 'font-semibold text-footnote',
  code: 'font-mono text-detail',
};

const COLOR_STYLES = StyleSheet.create(mapValues(COLORS, (color) => ({ color })));

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${className}`}
      style={[COLOR_STYLES[color], style]}
      {...textProps}
    />
  );
}
