import colors from './colors.json';

/** Color tokens for SVG and native props. tailwind.config.js reads the same file. */
export const COLORS = colors;

export type ColorToken = keyof typeof COLORS;

/** The color tokens that express a status. */
export type StatusTone = Extract<ColorToken, 'success' | 'danger' | 'warning' | 'info' | 'muted'>;
