import * as Calendar from 'expo-calendar';
import { Linking, Platform } from 'react-native';

import type { CalendarEventDraft } from '@/types/schedule';

import type { CalendarService } from './calendar';

function getUtcMidnight(time: number, dayOffset: number): Date {
  const date = new Date(time);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset));
}

/** Android stores an all-day event as UTC midnights with an exclusive end. iOS takes local days. */
function getEventDates({ isAllDay, startsAt, endsAt }: CalendarEventDraft) {
  if (!isAllDay || Platform.OS !== 'android') {
    return { startDate: new Date(startsAt), endDate: new Date(endsAt) };
  }
  return {
    startDate: getUtcMidnight(startsAt, 0),
    endDate: getUtcMidnight(endsAt, 1),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

export const nativeCalendar: CalendarService = {
  async hasPermission() {
    return (await Calendar.getCalendarPermissionsAsync()).granted;
  },

  async requestPermission() {
    return (await Calendar.requestCalendarPermissionsAsync()).granted;
  },

  openSystemSettings: () => Linking.openSettings(),

  async listWritableCalendars() {
    const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    // Android lists no event of a hidden calendar, so events written there would be doubled.
    return calendars
      .filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false)
      .map(({ id, title, source }) => ({ id, title, accountName: source.name }));
  },

  async listEvents(calendarIds, from, until) {
    const events = await Calendar.getEventsAsync(calendarIds, new Date(from), new Date(until));
    return events.map((event) => ({
      id: event.id,
      calendarId: event.calendarId,
      title: event.title,
      notes: event.notes ?? '',
      isAllDay: event.allDay,
      startsAt: new Date(event.startDate).getTime(),
      endsAt: new Date(event.endDate).getTime(),
    }));
  },

  async createEvent(calendarId, draft) {
    await Calendar.createEventAsync(calendarId, {
      title: draft.title,
      notes: draft.notes,
      allDay: draft.isAllDay,
      availability: Calendar.Availability.FREE,
      alarms: [],
      ...getEventDates(draft),
    });
  },

  deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
};
