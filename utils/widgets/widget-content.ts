import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';
import type { Href } from 'expo-router';

import { BACKGROUND_INTERVAL_MINUTES } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import type { Health } from '@/types/connection';
import type { WidgetContent, WidgetSnapshot } from '@/types/widget';

import { formatCount } from '../format';
import { getHealth } from '../health';
import { buildWidgetFigures, createLink } from './widget-figures';
import type { WidgetSource } from './widget-items';

/** One missed background run does not make the data old. Two do. */
export const WIDGET_MAX_AGE_MS = 2 * BACKGROUND_INTERVAL_MINUTES * MINUTE_MS;

type Verdict = Pick<WidgetSnapshot, 'headline' | 'tone' | 'message'>;

/** Worst first. */
const HEALTH_ORDER: Health[] = [
  'down',
  'unreachable',
  'blocked',
  'degraded',
  'unknown',
  'partial',
  'ok',
];

const HEALTH_VERDICTS: Record<Health, Verdict> = {
  down: { headline: 'Down', tone: 'danger', message: 'Tap to see why' },
  unreachable: { headline: 'Unreachable', tone: 'danger', message: 'Tap to see why' },
  blocked: { headline: 'Blocked', tone: 'danger', message: 'Tap to see why' },
  degraded: { headline: 'Degraded', tone: 'warning', message: 'Tap to see why' },
  unknown: { headline: 'No contact', tone: 'warning', message: 'Tap to try again' },
  partial: { headline: 'Partial view', tone: 'warning', message: 'Some runs are hidden' },
  ok: { headline: 'OK', tone: 'success', message: 'Nothing needs you' },
};

const EXPIRED_VERDICT: Verdict = {
  headline: 'Out of date',
  tone: 'muted',
  message: 'Tap to refresh',
};

const NOTICES = {
  unpaired: { headline: 'No servers', message: 'Tap to pair a server', route: '/' },
  unselected: {
    headline: 'No servers',
    message: 'Tap to choose which to show',
    route: '/settings/widgets',
  },
  unavailable: { headline: 'Unavailable', message: 'Tap to open Nightjar', route: '/' },
} satisfies Record<string, { headline: string; message: string; route: Href }>;

function addSpokenSummary(snapshot: Omit<WidgetSnapshot, 'spokenSummary'>): WidgetSnapshot {
  const { title, headline, countLines, rows, message, dataTime } = snapshot;
  const sentences = compact([
    `${title}: ${headline}`,
    countLines
      .flat()
      .map(({ value, label }) => `${value} ${label}`)
      .join(', '),
    ...rows.map(({ name, detail }) => `${name}: ${detail}`),
    rows.length === 0 && message,
    dataTime,
  ]);
  return { ...snapshot, spokenSummary: `${sentences.join('. ')}.` };
}

export function createNoticeContent(notice: keyof typeof NOTICES): WidgetContent {
  const { headline, message, route } = NOTICES[notice];
  const snapshot = addSpokenSummary({
    title: 'Nightjar',
    headline,
    tone: 'muted',
    countLines: [],
    rows: [],
    message,
    dataTime: '',
    url: createLink(route),
  });
  return { snapshot, expiry: null };
}

/** The health at the last successful poll, and the health that each later push implies. */
function listHealths({ state, pushedAlerts }: WidgetSource): Health[] {
  const pushedHealths = pushedAlerts.map((alert): Health => {
    if (alert.type !== 'server_notice') return alert.type === 'gate_pending' ? 'ok' : 'degraded';
    if (alert.notice === 'quorum_lost') return 'down';
    return alert.notice === 'test' ? 'ok' : 'unknown';
  });
  return [getHealth(state, state.connection.lastSeenAt ?? 0), ...pushedHealths];
}

function buildSnapshot(sources: WidgetSource[]): WidgetSnapshot {
  const healths = new Set(sources.flatMap(listHealths));
  const health = HEALTH_ORDER.find((candidate) => healths.has(candidate)) ?? 'unknown';
  const seenTimes = sources.flatMap(({ state }) => state.connection.lastSeenAt ?? []);
  const hasData = seenTimes.length > 0;
  const { countLines, rows } = buildWidgetFigures(sources);
  const onlySource = sources.length === 1 ? sources[0] : undefined;
  const onlyRow = rows.length === 1 ? rows[0] : undefined;

  return addSpokenSummary({
    ...HEALTH_VERDICTS[health],
    title: onlySource?.server.name ?? formatCount(sources.length, 'server'),
    countLines: hasData ? countLines : [],
    rows,
    dataTime: hasData ? `As of ${format(Math.min(...seenTimes), 'd MMM, HH:mm')}` : 'No data yet',
    url: onlyRow?.url ?? createLink('/'),
  });
}

function buildExpiredSnapshot(snapshot: WidgetSnapshot): WidgetSnapshot {
  const { tone } = EXPIRED_VERDICT;
  return addSpokenSummary({
    ...snapshot,
    ...EXPIRED_VERDICT,
    countLines: snapshot.countLines.map((counts) => counts.map((count) => ({ ...count, tone }))),
    rows: snapshot.rows.map((row) => ({ ...row, tone })),
    url: createLink('/'),
  });
}

/** The result does not depend on the current time, and its times are whole minutes. */
export function buildWidgetContent(sources: WidgetSource[]): WidgetContent {
  if (sources.length === 0) return createNoticeContent('unselected');
  const snapshot = buildSnapshot(sources);
  // A failed poll is also news: the snapshot then says that the server is out of contact.
  const attemptTimes = sources.flatMap(({ state }) => state.connection.lastAttemptAt ?? []);
  if (attemptTimes.length === 0) return { snapshot, expiry: null };

  const checkedAt = Math.floor(Math.min(...attemptTimes) / MINUTE_MS) * MINUTE_MS;
  return {
    snapshot,
    expiry: { at: checkedAt + WIDGET_MAX_AGE_MS, snapshot: buildExpiredSnapshot(snapshot) },
  };
}

export function selectSnapshot({ snapshot, expiry }: WidgetContent, now: number): WidgetSnapshot {
  return expiry !== null && now >= expiry.at ? expiry.snapshot : snapshot;
}
