import { clampPollSeconds } from './poll-interval';

/** Returns the typed number of seconds, clamped, or null if `text` is not a number. */
export function readPollSeconds(text: string): number | null {
  const numberText = /^(-?\d+(?:[.,]\d{0,2})?) ?s?$/i.exec(text.trim())?.[1];
  return numberText === undefined ? null : clampPollSeconds(Number(numberText.replace(',', '.')));
}
