import fc from 'fast-check';

import { readCron } from '@/utils/cron';

/** Each zone with an instant at which its offset changes. */
const TRANSITIONS = [
  ['UTC', '2027-01-01T00:00:00Z'],
  ['Europe/Berlin', '2027-03-28T01:00:00Z'],
  ['America/New_York', '2027-11-07T06:00:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30:00Z'],
  ['Pacific/Chatham', '2027-09-25T14:00:00Z'],
  ['America/Santiago', '2027-09-05T04:00:00Z'],
  ['Africa/Cairo', '2027-10-28T21:00:00Z'],
];

function createFieldArbitrary(min, max, specialItems: string[] = []) {
  const value = fc.integer({ min, max });
  const item = fc.oneof(
    value.map(String),
    fc.tuple(value, value).map((ends) => ends.sort((a, b) => a - b).join('-')),
    fc.integer({ min: 2, max: 7 }).map((step) => `*/${step}`),
    ...specialItems.map((specialItem) => fc.constant(specialItem)),
  );
  return fc.oneof(fc.constant('*'), fc.array(item, { minLength: 1, maxLength: 3 }).map(String));
}

export const expressionArbitrary = fc
  .tuple(
    createFieldArbitrary(0, 59),
    createFieldArbitrary(0, 23),
    createFieldArbitrary(1, 31, ['L', 'LW', 'L-3', '1W']),
    fc.constant('*'),
    createFieldArbitrary(0, 7, ['L0', 'sun#1']),
  )
  .map((fields) => fields.join(' '))
  .filter((expression) => readCron(expression).ok);

/** A zone and a time from two days before one of its offset changes to two hours after it. */
export const zonedTimeArbitrary = fc
  .tuple(fc.constantFrom(...TRANSITIONS), fc.integer({ min: -172_800, max: 7200 }))
  .map(([[zone, transition], seconds]) => ({
    zone,
    time: Date.parse(transition) + seconds * 1000,
  }));
