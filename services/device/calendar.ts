import type { CalendarEvent, CalendarEventDraft } from '@/types/schedule';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string;
}

/** The phone's calendars. The methods on calendars and events reject without the permission. */
export interface CalendarService {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the user has answered it for good. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  listWritableCalendars(): Promise<DeviceCalendar[]>;
  /** `calendarIds` must not be empty, and the range at most four years long. */
  listEvents(calendarIds: string[], from: number, until: number): Promise<CalendarEvent[]>;
  createEvent(calendarId: string, draft: CalendarEventDraft): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}
