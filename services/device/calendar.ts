// TODO(schedule): implement.

export type CalendarService = object;
