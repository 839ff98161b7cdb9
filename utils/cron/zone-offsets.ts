import QuickLRU from 'quick-lru';

import { DAY_MS, MINUTE_MS } from '@/constants/time';

/**
 * Intl is slow on Hermes, so a zone is sampled once per interval of this length. No zone changes
 * its offset twice within it.
 */
const SAMPLE_INTERVAL_MS = 4 * DAY_MS;

/** Offsets are wall time minus UTC, in milliseconds. */
export interface ZoneTransition {
  /** The first instant with `offsetAfter`. */
  time: number;
  offsetBefore: number;
  offsetAfter: number;
}

interface Zone {
  formatter: Intl.DateTimeFormat;
  /** By interval index. An interval without a transition has equal offsets. */
  intervals: QuickLRU<number, ZoneTransition>;
}

const zoneCache = new QuickLRU<string, Zone | null>({ maxSize: 128 });

function createZone(timeZone: string): Zone | null {
  try {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    return { formatter, intervals: new QuickLRU({ maxSize: 256 }) };
  } catch {
    return null;
  }
}

function getZone(zoneName: string): Zone | null {
  let zone = zoneCache.get(zoneName);
  if (zone === undefined) {
    zone = createZone(zoneName);
    zoneCache.set(zoneName, zone);
  }
  return zone;
}

/** False if the platform's Intl refuses the name, as iOS does for some valid IANA zones. */
export function isZoneSupported(zoneName: string): boolean {
  return zoneName === 'UTC' || getZone(zoneName) !== null;
}

/** `time` must be a whole minute. */
function measureOffset({ formatter }: Zone, time: number): number {
  const parts = formatter.formatToParts(time);
  const getPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  const midnight = Date.UTC(getPart('year'), getPart('month') - 1, getPart('day'));
  // Hermes on Android formats hour 0 as 24, even with `hourCycle: 'h23'`.
  const hour = getPart('hour') % 24;
  return midnight + (hour * 60 + getPart('minute')) * MINUTE_MS - time;
}

function measureInterval(zone: Zone, index: number): ZoneTransition {
  let start = index * SAMPLE_INTERVAL_MS;
  let end = start + SAMPLE_INTERVAL_MS;
  const offsetBefore = zone.intervals.peek(index - 1)?.offsetAfter ?? measureOffset(zone, start);
  const offsetAfter = measureOffset(zone, end);
  while (offsetBefore !== offsetAfter && end - start > MINUTE_MS) {
    const middle = start + Math.floor((end - start) / MINUTE_MS / 2) * MINUTE_MS;
    if (measureOffset(zone, middle) === offsetBefore) start = middle;
    else end = middle;
  }
  return { time: end, offsetBefore, offsetAfter };
}

function getInterval(zoneName: string, index: number): ZoneTransition {
  if (zoneName === 'UTC') return { time: 0, offsetBefore: 0, offsetAfter: 0 };
  const zone = getZone(zoneName);
  if (!zone) throw new RangeError(`Unsupported zoneName: ${zoneName}`);
  let interval = zone.intervals.get(index);
  if (!interval) {
    interval = measureInterval(zone, index);
    zone.intervals.set(index, interval);
  }
  return interval;
}

/** Returns wall time minus UTC at `time`, in milliseconds. Requires `isZoneSupported(zoneName)`. */
export function getZoneOffset(zoneName: string, time: number): number {
  const interval = getInterval(zoneName, Math.floor(time / SAMPLE_INTERVAL_MS));
  return time < interval.time ? interval.offsetBefore : interval.offsetAfter;
}

/** Returns the offset changes in `(after, until]`. Requires `isZoneSupported(zoneName)`. */
export function listZoneTransitions(
  zoneName: string,
  after: number,
  until: number,
): ZoneTransition[] {
  const transitions: ZoneTransition[] = [];
  const lastIndex = Math.floor(until / SAMPLE_INTERVAL_MS);
  for (let index = Math.floor(after / SAMPLE_INTERVAL_MS); index <= lastIndex; index++) {
    const interval = getInterval(zoneName, index);
    const isInRange = interval.time > after && interval.time <= until;
    if (isInRange && interval.offsetBefore !== interval.offsetAfter) transitions.push(interval);
  }
  return transitions;
}
