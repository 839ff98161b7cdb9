import type { StatusTone } from '@/constants/theme';

export interface WidgetCount {
  value: string;
  label: string;
  tone: StatusTone;
}

export interface WidgetRow {
  name: string;
  detail: string;
  tone: StatusTone;
  url: string;
}

/**
 * Everything that a widget draws. It holds no command, log line or secret. It also holds no null,
 * because iOS stores it in a property list.
 */
export interface WidgetSnapshot {
  title: string;
  headline: string;
  tone: StatusTone;
  /** Two lines of two counts, or none if there is no data. */
  countLines: WidgetCount[][];
  /** Worst first. */
  rows: WidgetRow[];
  /** Shown if there are no rows. */
  message: string;
  /** An absolute time, which stays true if the widget is never drawn again. */
  dataTime: string;
  /** Opened by a tap outside the rows. */
  url: string;
  spokenSummary: string;
}

/** A snapshot and its replacement, so that a widget can age without the app. */
export interface WidgetContent {
  snapshot: WidgetSnapshot;
  /** Null if the snapshot has no data that can age. `at` is phone time. */
  expiry: { at: number; snapshot: WidgetSnapshot } | null;
}

export type WidgetSize = 'small' | 'medium';
