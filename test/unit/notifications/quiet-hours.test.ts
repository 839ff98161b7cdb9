import {
  DEFAULT_QUIET_HOURS,
  describeQuietHours,
  skipQuietHours,
} from '@/utils/paging/quiet-hours';
import { parseTimeOfDay, quietHoursFormSchema } from '@/utils/paging/quiet-hours-form';

const NIGHTS = { ...DEFAULT_QUIET_HOURS, isEnabled: true };
const WEEKENDS = { isEnabled: true, startMinute: 0, endMinute: 0, weekdays: [6, 0] };

/** 8 January 2027 is a Friday. */
const getLocalTime = (day: number, hour: number, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();

test.each([
  ['just before the start', NIGHTS, getLocalTime(8, 21, 59), getLocalTime(8, 21, 59)],
  ['at the start', NIGHTS, getLocalTime(8, 22), getLocalTime(9, 7)],
  ['after midnight', NIGHTS, getLocalTime(9, 3), getLocalTime(9, 7)],
  ['at the end', NIGHTS, getLocalTime(9, 7), getLocalTime(9, 7)],
  ['while turned off', DEFAULT_QUIET_HOURS, getLocalTime(9, 3), getLocalTime(9, 3)],
  [
    'on the morning after a chosen day',
    { ...NIGHTS, weekdays: [5] },
    getLocalTime(9, 3),
    getLocalTime(9, 7),
  ],
  [
    'on the morning of a chosen day',
    { ...NIGHTS, weekdays: [5] },
    getLocalTime(8, 3),
    getLocalTime(8, 3),
  ],
  ['in adjacent whole days', WEEKENDS, getLocalTime(9, 10), getLocalTime(11, 0)],
  [
    'in a week of whole days',
    { ...WEEKENDS, weekdays: NIGHTS.weekdays },
    getLocalTime(9, 10),
    Infinity,
  ],
])('skipQuietHours %s', (_, quietHours, time, expectedTime) => {
  expect(skipQuietHours(quietHours, time)).toBe(expectedTime);
});

test.each([
  [DEFAULT_QUIET_HOURS, 'Off'],
  [NIGHTS, '22:00 to 07:00, every day'],
  [WEEKENDS, '24 hours from 00:00, Sat Sun'],
])('describeQuietHours %#', (quietHours, expectedText) => {
  expect(describeQuietHours(quietHours)).toBe(expectedText);
});

test.each([
  ['7', 420],
  [' 07:30 ', 450],
  ['7.30', 450],
  ['730', 450],
  ['2230', 1350],
  ['22h', 1320],
  ['22h30', 1350],
  ['7:30 PM', 1170],
  ['7 a.m.', 420],
  ['12am', 0],
  ['12 pm', 720],
  ['24:00', 0],
])('parseTimeOfDay reads %j', (text, expectedMinute) => {
  expect(parseTimeOfDay(text)).toBe(expectedMinute);
});

test.each(['', 'night', '25', '24:01', '7:60', '7:3', '13 pm', '0 am', '-1'])(
  'parseTimeOfDay rejects %j',
  (text) => {
    expect(parseTimeOfDay(text)).toBeNull();
  },
);

test('the form names each invalid field', () => {
  const { error } = quietHoursFormSchema.safeParse({
    mode: 'on',
    start: '22',
    end: '31',
    weekdays: [],
  });
  expect(error?.issues.map(({ path }) => path)).toEqual([['end'], ['weekdays']]);
});
