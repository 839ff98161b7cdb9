import type { StatusTone } from '@/constants/theme';

/** The translucent background behind text of the same tone. */
export const TINT_CLASSES: Record<StatusTone, string> = {
  success: 'bg-success/10',
  danger: 'bg-danger/10',
  warning: 'bg-warning/10',
  info: 'bg-info/10',
  muted: 'bg-muted/10',
};
