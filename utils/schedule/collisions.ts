import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { iterateActiveSegments, type Prediction } from './prediction';
import { getTimeOfDay } from '../cron/times-of-day';

const WINDOW_MS = 7 * DAY_MS;
const WORD_BITS = 32;
const WORD_COUNT = Math.ceil(WINDOW_MS / MINUTE_MS / WORD_BITS);

/** Sets a bit for each minute of the window that has a fire, most significant bit first. */
function buildMinuteBitset(prediction: Prediction, windowStart: number): Int32Array {
  const bitset = new Int32Array(WORD_COUNT);
  const schedule = { ...prediction.schedule, seconds: [0] };
  const until = windowStart + WINDOW_MS - 1;
  for (const segment of iterateActiveSegments(
    { ...prediction, schedule },
    windowStart - 1,
    until,
  )) {
    for (let index = segment.startIndex; index < segment.endIndex; index++) {
      const minute = (segment.midnight + getTimeOfDay(schedule, index) - windowStart) / MINUTE_MS;
      const wordIndex = Math.floor(minute / WORD_BITS);
      bitset[wordIndex] = (bitset[wordIndex] ?? 0) | (1 << (WORD_BITS - 1 - (minute % WORD_BITS)));
    }
  }
  return bitset;
}

interface Member {
  prediction: Prediction;
  bitset: Int32Array;
  jobCount: number;
}

/** Calls `onCollision` with each member's first minute that two or more jobs share. */
function scanSharedMinutes(
  members: Member[],
  onCollision: (member: Member, minute: number) => void,
) {
  const pendingMembers = new Set(members);
  for (let wordIndex = 0; wordIndex < WORD_COUNT && pendingMembers.size > 0; wordIndex++) {
    let seenBits = 0;
    let sharedBits = 0;
    for (const { bitset, jobCount } of members) {
      const bits = bitset[wordIndex] ?? 0;
      sharedBits |= jobCount > 1 ? bits : bits & seenBits;
      seenBits |= bits;
    }
    if (sharedBits === 0) continue;
    for (const member of pendingMembers) {
      const bits = (member.bitset[wordIndex] ?? 0) & sharedBits;
      if (bits === 0) continue;
      pendingMembers.delete(member);
      onCollision(member, wordIndex * WORD_BITS + Math.clz32(bits));
    }
  }
}

/**
 * Returns a function that takes the job count of each schedule, and gives each schedule's first
 * fire that another job shares, in the 7 days from the next whole minute. It compares no pairs,
 * so its cost is linear in the number of schedules.
 */
export function createCollisionFinder(now: number) {
  const windowStart = (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS;
  const bitsets = new Map<Prediction, Int32Array>();

  return (jobCounts: ReadonlyMap<Prediction, number>): Map<Prediction, number> => {
    // Zone offsets are whole minutes, so a schedule fires at the same seconds in every zone.
    const membersBySecond = new Map<number, Member[]>();
    for (const [prediction, jobCount] of jobCounts) {
      const bitset = bitsets.get(prediction) ?? buildMinuteBitset(prediction, windowStart);
      bitsets.set(prediction, bitset);
      for (const second of prediction.schedule.seconds) {
        if (!membersBySecond.has(second)) membersBySecond.set(second, []);
        membersBySecond.get(second)?.push({ prediction, bitset, jobCount });
      }
    }

    const collisions = new Map<Prediction, number>();
    for (const [second, members] of membersBySecond) {
      scanSharedMinutes(members, ({ prediction }, minute) => {
        const time = windowStart + minute * MINUTE_MS + second * SECOND_MS;
        collisions.set(prediction, Math.min(time, collisions.get(prediction) ?? Infinity));
      });
    }
    return collisions;
  };
}
