import QuickLRU from 'quick-lru';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { nextFires, readCron } from '@/utils/cron';

const HISTORY_MS = 35 * DAY_MS;
const FIRE_BATCH_SIZE = 16;

export interface Timetable {
  cron: string;
  timezone?: string | null;
}

const nextFireCache = new QuickLRU<string, { after: number; fire: number }>({ maxSize: 1000 });

function createFireReader({ cron, timezone }: Timetable) {
  const result = readCron(cron);
  if (!result.ok) throw new RangeError(`Invalid cron=${JSON.stringify(cron)}`);
  return (after: number, count: number) =>
    nextFires(result.schedule, timezone ?? 'UTC', new Date(after), count).map(Number);
}

/** Returns the first fire later than `after`, or Infinity if there is none. */
export function findNextFire(timetable: Timetable, after: number): number {
  const cacheKey = `${timetable.timezone} ${timetable.cron}`;
  const cached = nextFireCache.get(cacheKey);
  if (cached && cached.after <= after && after < cached.fire) return cached.fire;

  const [fire = Infinity] = createFireReader(timetable)(after, 1);
  nextFireCache.set(cacheKey, { after, fire });
  return fire;
}

function listFiresBetween(timetable: Timetable, after: number, until: number): number[] {
  const readFires = createFireReader(timetable);
  const fires: number[] = [];
  let batch: number[];
  do {
    batch = readFires(fires.at(-1) ?? after, FIRE_BATCH_SIZE).filter((fire) => fire <= until);
    fires.push(...batch);
  } while (batch.length === FIRE_BATCH_SIZE);
  return fires;
}

/** Returns the latest `count` fires of the 35 days up to `until`, oldest first. */
export function listPastFires(timetable: Timetable, until: number, count: number): number[] {
  const [first = 0, second = HISTORY_MS] = createFireReader(timetable)(until, 2);
  // The engine walks forward only, so the window starts from an estimate and grows.
  for (let windowMs = Math.max((second - first) * count, MINUTE_MS); ; windowMs *= 2) {
    const fires = listFiresBetween(timetable, until - Math.min(windowMs, HISTORY_MS), until);
    if (fires.length >= count || windowMs >= HISTORY_MS) return fires.slice(-count);
  }
}
