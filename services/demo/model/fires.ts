import QuickLRU from 'quick-lru';

import { DAY_MS } from '@/constants/time';
import { type CronSchedule, readCron } from '@/utils/cron';
import { findPreviousFire, listFireTimes } from '@/utils/cron/fires';

const HISTORY_MS = 35 * DAY_MS;

export interface Timetable {
  cron: string;
  timezone?: string | null;
}

const nextFireCache = new QuickLRU<string, { after: number; fire: number }>({ maxSize: 1000 });

/** A simulated host's local zone is UTC. */
export function parseTimetable({ cron, timezone }: Timetable): [CronSchedule, string] {
  const result = readCron(cron);
  if (!result.ok) throw new RangeError(`Invalid cron=${JSON.stringify(cron)}`);
  return [result.schedule, timezone ?? 'UTC'];
}

/** Returns the first fire later than `after`, or Infinity if there is none. */
export function findNextFire(timetable: Timetable, after: number): number {
  const cacheKey = `${timetable.timezone} ${timetable.cron}`;
  const cached = nextFireCache.get(cacheKey);
  if (cached && cached.after <= after && after < cached.fire) return cached.fire;

  const [fire = Infinity] = listFireTimes(...parseTimetable(timetable), { after, limit: 1 });
  nextFireCache.set(cacheKey, { after, fire });
  return fire;
}

/** Returns the latest `count` fires of the 35 days up to `until`, oldest first. */
export function listPastFires(timetable: Timetable, until: number, count: number): number[] {
  const [schedule, zone] = parseTimetable(timetable);
  const fires: number[] = [];
  let fire = findPreviousFire(schedule, zone, until);
  while (fire !== null && fire > until - HISTORY_MS && fires.length < count) {
    fires.push(fire);
    fire = findPreviousFire(schedule, zone, fire - 1);
  }
  return fires.reverse();
}
