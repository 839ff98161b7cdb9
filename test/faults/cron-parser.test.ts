import fc from 'fast-check';

import { parseSchedule } from '@/test/support/cron';
import { expressionArbitrary, zonedTimeArbitrary } from '@/test/support/cron-arbitraries';
import { nextFires, readCron } from '@/utils/cron';
import { describeSchedule } from '@/utils/cron/describe';
import { findPreviousFire } from '@/utils/cron/fires';
import { analyzeExpression } from '@/utils/schedule/sandbox';

const OPTIONS = { seed: 20270108, numRuns: 1000 };
const NOW = Date.parse('2027-01-08T12:00:00Z');

const tokenArbitrary = fc.constantFrom(
  ...'*/-,?#LWH()@.0157',
  '31',
  '60',
  '2030',
  '1e9',
  '9'.repeat(400),
  'mon',
  'dec',
);
const fieldArbitrary = fc.oneof(
  { arbitrary: fc.constant('*'), weight: 3 },
  { arbitrary: fc.string({ unit: tokenArbitrary, minLength: 1, maxLength: 4 }), weight: 1 },
);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(fieldArbitrary, { minLength: 4, maxLength: 8 }).map((fields) => fields.join(' ')),
);

test('readCron gives any text a schedule or an error at an existing position', () => {
  const property = fc.property(textArbitrary, (text) => {
    const result = readCron(text);
    if (result.ok) return nextFires(result.schedule, 'UTC', new Date(NOW), 3).length <= 3;
    const fieldCount = text.trim().split(/\s+/).length;
    return (
      result.errors.length > 0 &&
      result.errors.every(({ field = 0 }) => field >= 0 && field < fieldCount)
    );
  });

  fc.assert(property, OPTIONS);
});

test('the sandbox never shows times beside an error', () => {
  const property = fc.property(textArbitrary, (text) => {
    const { errors, fires } = analyzeExpression(text, {
      zone: 'Europe/Berlin',
      now: NOW,
      jobName: 'backup',
    });
    return errors.length === 0 || fires.length === 0;
  });

  fc.assert(property, OPTIONS);
});

test('every valid expression has a complete reading', () => {
  const property = fc.property(expressionArbitrary, (expression) => {
    expect(describeSchedule(parseSchedule(expression))).not.toMatch(/undefined|NaN|null|%s|, ,/);
  });

  fc.assert(property, OPTIONS);
});

test('fires do not depend on where the search starts', () => {
  const property = fc.property(
    expressionArbitrary,
    zonedTimeArbitrary,
    (expression, { zone, time }) => {
      const schedule = parseSchedule(expression);
      const [firstFire, ...laterFires] = nextFires(schedule, zone, new Date(time), 20);
      fc.pre(firstFire !== undefined);

      expect(nextFires(schedule, zone, firstFire, 19)).toEqual(laterFires);
    },
  );

  fc.assert(property, OPTIONS);
});

test('findPreviousFire is the inverse of nextFires', () => {
  const property = fc.property(
    expressionArbitrary,
    zonedTimeArbitrary,
    (expression, { zone, time }) => {
      const schedule = parseSchedule(expression);
      const [first, second] = nextFires(schedule, zone, new Date(time), 2).map(Number);
      fc.pre(second !== undefined);

      expect(findPreviousFire(schedule, zone, second - 1)).toBe(first);
    },
  );

  fc.assert(property, OPTIONS);
});
