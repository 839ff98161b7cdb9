export interface JobActivity {
  jobName: string;
  /** Oldest first. `time` is the start, in epoch milliseconds on the daemon's clock. */
  runs: { time: number; isFailure: boolean }[];
  /** True if the job may have older runs than these. */
  isTruncated: boolean;
}

/** Times are epoch milliseconds. */
export interface CalendarEventDraft {
  title: string;
  notes: string;
  /** An all-day event covers each of the phone's days from `startsAt` to `endsAt`, inclusive. */
  isAllDay: boolean;
  startsAt: number;
  endsAt: number;
}

export interface CalendarEvent extends CalendarEventDraft {
  id: string;
  calendarId: string;
}
