import { readRecording } from '@/test/support/recordings';
import { analyzeExpression } from '@/utils/schedule/sandbox';
import { searchZones } from '@/utils/schedule/zone-search';

const NOW = Date.parse('2027-01-08T12:00:00Z');

function analyzeText(text, options = {}) {
  return analyzeExpression(text, { zone: 'UTC', now: NOW, ...options });
}

test('an ordinary expression has ten times and no note', () => {
  const { fires, notes } = analyzeText('*/15 9-17 * * 1-5', { zone: 'Europe/Berlin' });

  expect([fires.length, notes]).toEqual([10, []]);
});

test('empty text is not an error', () => {
  expect(analyzeText('  ')).toMatchObject({ errors: [], reading: null });
});

test('each faulty field is marked under its label', () => {
  const invalidFields = analyzeText('60 0 24 * * * *').fields.filter((field) => field.isInvalid);

  expect(invalidFields.map((field) => field.label)).toEqual(['Second', 'Hour']);
});

test.each(['0 */5 * * * *', '0 0 12 * * ?', '0 30 9 * * MON-FRI'])(
  'offers seven fields for "%s"',
  (text) => {
    expect(analyzeText(text).notes[0].suggestion).toBe(`${text} *`);
  },
);

test('six fields with a year do not look seconds-first', () => {
  expect(analyzeText('0 12 1 1 * 2030').notes).toEqual([]);
});

test.each([
  ['0 0 13 * 5', 'Both day fields are set', 'both match'],
  ['*/7 * * * *', 'Uneven minute step', 'is 4 minutes, not 7'],
  ['0 */5 * * *', 'Uneven hour step', 'is 4 hours, not 5'],
  ['0 0 */2 * *', 'Uneven day step', 'not always 2 days'],
  ['0 0 30 2 *', 'It never runs', 'No date matches'],
  ['0 0 1 1 * 2020', 'It never runs', 'in the past'],
])('points out "%s"', (text, title, message) => {
  expect(analyzeText(text).notes).toMatchObject([
    { title, message: expect.stringContaining(message) },
  ]);
});

test('points out the times that DST skips and repeats', () => {
  expect(analyzeText('30 2 * * *', { zone: 'Europe/Berlin' }).notes).toMatchObject([
    { message: 'There is no 02:30 on Sun 28 Mar 2027. That run moves to 03:30.' },
    { message: '02:30 comes twice on Sun 31 Oct 2027. It runs the first time only.' },
  ]);
});

test.each([
  ['0 3 * * *\troot /usr/bin/backup --all > /dev/null 2>&1', '0 3 * * *'],
  ['0 3 * * mon monitor.sh', '0 3 * * mon'],
  ['0 3 * * * 7z a backup.7z /srv', '0 3 * * *'],
  ['@daily  backup', '@daily'],
])('reads the schedule of the crontab line "%s"', (line, schedule) => {
  expect(analyzeText(line)).toMatchObject({
    fires: analyzeText(schedule).fires,
    notes: [{ title: 'This is a whole crontab line', suggestion: schedule }],
  });
});

test.each(['"0 9 * * 1-5"', "schedule: '0 9 * * 1-5'", '`0 9 * * 1-5`'])(
  'reads the quoted form %s',
  (text) => {
    expect(analyzeText(text)).toEqual(analyzeText('0 9 * * 1-5'));
  },
);

test('H shows no time without a job name', () => {
  expect(analyzeText('H * * * *')).toMatchObject({ usesHash: true, fires: [], errors: [] });
});

test('H resolves as the recorded daemon did', () => {
  const { name, schedule, schedule_resolved: resolved } = readRecording('job-hashed').response.body;

  expect(analyzeText(schedule, { jobName: name }).fires).toEqual(analyzeText(resolved).fires);
});

test.each(['H(30-10) * * * *', 'H/61 * * * *', 'H-5 * * * *'])('rejects "%s"', (text) => {
  expect(analyzeText(text).errors).toMatchObject([{ field: 0 }]);
});

test.each([
  ['new york', 'America/New_York'],
  [' europe/BERLIN ', 'Europe/Berlin'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['mumbai', 'Asia/Kolkata'],
  ['japan', 'Asia/Tokyo'],
  ['utc', 'UTC'],
])('the zone search finds "%s"', (query, expectedZone) => {
  expect(searchZones(query)[0].name).toBe(expectedZone);
});
