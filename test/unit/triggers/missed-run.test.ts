import { DAY_MS, HOUR_MS } from '@/constants/time';
import { fetchScheduleMatch } from '@/services/daemon/schedule-match';
import { buildJob, buildRun } from '@/test/support/builders';
import { parseSchedule } from '@/test/support/cron';
import { createRecordedClient, listRecordings, readRecording } from '@/test/support/recordings';
import { explainMissedRun, matchSchedule } from '@/utils/triggers/missed-run';

const FIRE = Date.parse('2027-01-08T03:00:00Z');
const EARLIER_RUN = buildRun({ startedAt: FIRE - DAY_MS });
const SKIPPED_RUN = {
  ...buildRun({ state: 'skipped', reason: 'paused' }),
  startedAt: null,
  endedAt: FIRE + 9,
};

function explainTime({ wallTime = FIRE, job: jobOverrides = {}, ...overrides }) {
  const job = buildJob(jobOverrides);
  const match = matchSchedule(
    { schedule: parseSchedule(job.cron), zone: 'UTC', activeFrom: 0 },
    wallTime,
  );
  const now = FIRE + HOUR_MS;
  return explainMissedRun({ job, match, runs: [EARLIER_RUN], now, observedAt: now, ...overrides });
}

test.each([
  ['It did run', { runs: [buildRun({ startedAt: FIRE + 20 })] }],
  ['It was skipped', { runs: [SKIPPED_RUN] }],
  [
    'An earlier run was still going',
    { runs: [buildRun({ startedAt: FIRE - DAY_MS, durationMs: DAY_MS + 1000 })] },
  ],
  ['The job is disabled', { job: { isEnabled: false } }],
  ['Another node runs it', { job: { ownerPeerName: 'node-a' } }],
  ['The history does not reach back', { wallTime: FIRE - 9 * DAY_MS }],
  ['It is not overdue', { wallTime: FIRE + DAY_MS }],
  ['It will be skipped', { wallTime: FIRE + DAY_MS, job: { pause: { until: FIRE + 2 * DAY_MS } } }],
  ['It was scheduled then', { observedAt: FIRE - HOUR_MS }],
  ['It was due, but nothing started', {}],
])('answers "%s"', (expectedTitle, overrides) => {
  expect(explainTime(overrides).title).toBe(expectedTitle);
});

test('names each value that the schedule excludes', () => {
  const answer = explainTime({ wallTime: FIRE + DAY_MS + HOUR_MS, job: { cron: '0 3 * * 1-5' } });

  expect(answer.message).toBe('The schedule leaves out hour 4 and Saturday.');
});

test('a fire later in the chosen minute counts as scheduled', () => {
  expect(explainTime({ job: { cron: '30 0 3 * * * *' } }).title).toBe(
    'It was due, but nothing started',
  );
});

test('the local match equals the recorded daemon’s', async () => {
  const prediction = {
    schedule: parseSchedule('30 2 * * 1-5'),
    zone: 'Europe/Berlin',
    activeFrom: 0,
  };

  const expectedMatch = await fetchScheduleMatch(
    createRecordedClient('schedule-why-no-match'),
    '',
    '',
  );

  expect(matchSchedule(prediction, Date.parse('2027-01-09T02:30:00Z'))).toEqual(expectedMatch);
});

const timedRecordings = listRecordings(/^\/schedule\/why$/).filter(
  (name) => !readRecording(name).response.body.reboot,
);

test.each(timedRecordings)('reads %s', async (name) => {
  const match = await fetchScheduleMatch(createRecordedClient(name), '', '');

  expect(match.previousFire === match.time).toBe(readRecording(name).response.body.matches);
});
