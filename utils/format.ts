import { format } from 'date-fns/format';
import { clamp, round } from 'es-toolkit';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

const BYTE_UNITS = ['B', 'KiB', 'MiB', 'GiB', 'TiB'];

const TIME_UNITS = [
  { label: 'd', sizeMs: DAY_MS },
  { label: 'h', sizeMs: HOUR_MS },
  { label: 'min', sizeMs: MINUTE_MS },
  { label: 's', sizeMs: SECOND_MS },
];

/** Formats the `unitCount` most significant units, and omits a unit whose value is zero. */
function formatUnits(durationMs: number, unitCount: number): string {
  const units = TIME_UNITS.filter(({ sizeMs }) => durationMs >= sizeMs).slice(0, unitCount);
  const parts: string[] = [];
  let remainderMs = durationMs;
  for (const { label, sizeMs } of units) {
    if (remainderMs >= sizeMs) parts.push(`${Math.floor(remainderMs / sizeMs)} ${label}`);
    remainderMs %= sizeMs;
  }
  return parts.join(' ');
}

/** For example `40 ms`, `2.5 s` or `1 h 5 min`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < SECOND_MS) return `${Math.max(0, Math.floor(durationMs))} ms`;
  if (durationMs < 10 * SECOND_MS) return `${round(durationMs / SECOND_MS, 1)} s`;
  return formatUnits(durationMs, 2);
}

/** Like `formatDuration`, but rounded to at least one whole second, for a timer that is running. */
export function formatWholeSeconds(durationMs: number): string {
  return formatDuration(Math.max(1, Math.round(durationMs / SECOND_MS)) * SECOND_MS);
}

/** For example `4 min ago` or `in 2 h`. */
export function formatRelativeTime(timestamp: number, now: number): string {
  const distanceMs = Math.abs(now - timestamp);
  if (distanceMs < 5 * SECOND_MS) return 'just now';
  const distance = formatUnits(distanceMs, 1);
  return timestamp < now ? `${distance} ago` : `in ${distance}`;
}

/** For example `Fri 8 Jan 2027, 03:04:05`, in the phone's time zone. */
export function formatExactTime(timestamp: number): string {
  return format(timestamp, 'EEE d MMM yyyy, HH:mm:ss');
}

/** For example `1 job` or `5,000 jobs`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** For example `512 B` or `27.2 MiB`. */
export function formatBytes(byteCount: number): string {
  const unitIndex = clamp(Math.floor(Math.log2(byteCount) / 10), 0, BYTE_UNITS.length - 1);
  const value = byteCount / 1024 ** unitIndex;
  return `${round(value, value < 100 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
}
