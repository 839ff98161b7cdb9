import { round } from 'es-toolkit';

import { hashText } from '../model/noise';

export function convertToSeconds(milliseconds: number): number {
  return round(milliseconds / 1000, 6);
}

/** Formats like Python's `isoformat`, which has microseconds unless they are zero. */
export function formatTimestamp(time: number): string {
  const microseconds = Math.floor((time % 1000) * 1000);
  const fraction = microseconds === 0 ? '' : `.${String(microseconds).padStart(6, '0')}`;
  return `${new Date(time).toISOString().slice(0, 19)}${fraction}+00:00`;
}

export function createEtagHeader(content: unknown): { etag: string } {
  return { etag: `"${hashText(JSON.stringify(content)).toString(16)}"` };
}
