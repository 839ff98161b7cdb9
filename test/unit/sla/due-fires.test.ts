import fc from 'fast-check';

import { MINUTE_MS } from '@/constants/time';
import { buildJob } from '@/test/support/builders';
import { readCron } from '@/utils/cron';
import { listFireTimes } from '@/utils/cron/fires';
import { findDueFires } from '@/utils/sla/due-fires';

const START_TIME = Date.parse('2027-03-27T00:00:00Z');

const jobArbitrary = fc.record({
  cron: fc.constantFrom('0 * * * *', '30 2 * * *', '0 12 27 3 * 2027'),
  timezone: fc.constantFrom('UTC', 'Europe/Berlin'),
  watchedSince: fc.nat(100).map((halfHourCount) => START_TIME + halfHourCount * 30 * MINUTE_MS),
});

test('the due fires of a job do not depend on the jobs that were checked before it', () => {
  const property = fc.property(fc.array(jobArbitrary, { minLength: 10 }), (jobs) => {
    for (const { cron, timezone, watchedSince } of jobs) {
      const { fires } = findDueFires(buildJob({ cron, timezone }), { watchedSince });

      const range = { after: watchedSince, limit: 2 };
      expect(fires).toEqual(listFireTimes(readCron(cron).schedule, timezone, range));
    }
  });
  fc.assert(property, { seed: 1 });
});
