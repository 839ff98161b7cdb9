import colors from './colors.json';

/** Color tokens for SVG and native props. tailwind.config.js reads the same file. */
export const COLORS = colors;

export type ColorToken = keyof typeof COLORS;

/** The color tokens that express a status. */
export type StatusTone = Extract<ColorToken, 'success' | 'danger' | 'warning' | 'info' | 'muted'>;

export const MAX_FONT_SCALE = 2;
/** For headers and bars, which do not scroll and must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
