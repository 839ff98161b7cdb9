import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { nativeCalendar } from '@/services/device/native-calendar';

jest.mock('expo-calendar', () => ({
  ...jest.requireActual('expo-calendar'),
  createEventAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
}));

const startDate = new Date(2027, 0, 8, 23, 45);
const endDate = new Date(2027, 1, 7, 0, 15);
const draft = {
  title: 'backup',
  notes: '',
  isAllDay: false,
  startsAt: +startDate,
  endsAt: +endDate,
};

test('an event blocks no time and has no alarm', async () => {
  await nativeCalendar.createEvent('work', draft);

  expect(Calendar.createEventAsync).toHaveBeenLastCalledWith(
    'work',
    expect.objectContaining({ startDate, endDate, availability: 'free', alarms: [] }),
  );
});

test('an all-day event has the dates that the platform requires', async () => {
  await nativeCalendar.createEvent('work', { ...draft, isAllDay: true });

  const androidDates = {
    startDate: new Date('2027-01-08'),
    endDate: new Date('2027-02-08'),
    timeZone: 'UTC',
  };
  expect(Calendar.createEventAsync).toHaveBeenLastCalledWith(
    'work',
    expect.objectContaining(Platform.OS === 'android' ? androidDates : { startDate, endDate }),
  );
});

test('read-only and hidden calendars are not offered', async () => {
  const calendar = { title: 'Work', source: { name: 'Local' }, allowsModifications: true };
  (Calendar.getCalendarsAsync as jest.Mock).mockResolvedValue([
    { ...calendar, id: 'writable' },
    { ...calendar, id: 'read-only', allowsModifications: false },
    { ...calendar, id: 'hidden', isVisible: false },
  ]);

  expect(await nativeCalendar.listWritableCalendars()).toEqual([
    { id: 'writable', title: 'Work', accountName: 'Local' },
  ]);
});
