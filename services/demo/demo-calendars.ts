import type { DeviceCalendar } from '@/services/device/calendar';

/** Shown in place of the phone's calendars, which the demo neither reads nor asks for. */
export const DEMO_CALENDARS: DeviceCalendar[] = [
  { id: 'demo-on-call', title: 'On call', accountName: 'Sample calendar' },
  { id: 'demo-personal', title: 'Personal', accountName: 'Sample calendar' },
];
