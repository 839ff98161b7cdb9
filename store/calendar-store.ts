import { create } from 'zustand';

import type { DeviceCalendar } from '@/services/device/calendar';

import { createRecordStore } from './persistence/create-record-store';
import { createServerRecordStore } from './persistence/create-server-store';

export const useCalendarTargetStore = createRecordStore<{ calendar: DeviceCalendar | null }>(
  'calendar-target',
  { calendar: null },
);

/** The tag in a server's events. It is fixed at the first write, so it survives an address change. */
export const calendarTagsStore = createServerRecordStore<string | null>('calendar-tag', null);

export interface CalendarProgress {
  doneCount: number;
  totalCount: number;
  stop: () => void;
}

/** The calendar write in progress. There is at most one. */
export const useCalendarProgressStore = create<{ progress: CalendarProgress | null }>(() => ({
  progress: null,
}));
