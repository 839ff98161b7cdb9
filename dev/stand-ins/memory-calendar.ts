import type { CalendarService, DeviceCalendar } from '@/services/device/calendar';
import type { CalendarEvent } from '@/types/schedule';
import { delay } from 'es-toolkit';

interface CalendarState {
  /** A request grants an undetermined permission. */
  permission: 'undetermined' | 'granted' | 'denied';
  calendars: DeviceCalendar[];
  writeDelayMs: number;
  /** Writes past this count reject. */
  remainingWriteCount: number;
  settingsOpenCount: number;
}

interface MemoryCalendar extends CalendarService {
  getState(): CalendarState;
  setState(changes: Partial<CalendarState>): void;
  getEvents(): CalendarEvent[];
}

export function createMemoryCalendar(): MemoryCalendar {
  const events = new Map<string, CalendarEvent>();
  let createdCount = 0;
  const state: CalendarState = {
    permission: 'undetermined',
    calendars: [
      { id: 'personal', title: 'Personal', accountName: 'On this phone' },
      { id: 'work', title: 'Work', accountName: 'On this phone' },
    ],
    writeDelayMs: 0,
    remainingWriteCount: Infinity,
    settingsOpenCount: 0,
  };

  function assertPermission(): void {
    if (state.permission !== 'granted') throw new Error(`Calendar permission=${state.permission}`);
  }

  async function beginWrite(): Promise<void> {
    assertPermission();
    if (state.remainingWriteCount-- <= 0) throw new Error('Write failed: remainingWriteCount is 0');
    if (state.writeDelayMs > 0) await delay(state.writeDelayMs);
  }

  return {
    getState: () => state,
    setState: (changes) => void Object.assign(state, changes),
    getEvents: () => [...events.values()],
    hasPermission: async () => state.permission === 'granted',
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = 'granted';
      return state.permission === 'granted';
    },
    async openSystemSettings() {
      state.settingsOpenCount++;
    },
    async listWritableCalendars() {
      assertPermission();
      return state.calendars;
    },
    async listEvents(calendarIds, from, until) {
      assertPermission();
      if (calendarIds.length === 0) throw new Error('calendarIds is empty');
      // Like Android, it omits an event that only overlaps the range.
      return [...events.values()].filter(
        ({ calendarId, startsAt, endsAt }) =>
          calendarIds.includes(calendarId) && startsAt >= from && endsAt <= until,
      );
    },
    async createEvent(calendarId, draft) {
      await beginWrite();
      const id = `event-${++createdCount}`;
      events.set(id, { ...draft, id, calendarId });
    },
    async deleteEvent(eventId) {
      await beginWrite();
      events.delete(eventId);
    },
  };
}
