import type { CalendarEvent, CalendarEventDraft } from '@/types/schedule';

export interface EventChanges {
  obsoleteEventIds: string[];
  missingDrafts: CalendarEventDraft[];
}

/** Platforms normalize an all-day event's times differently, so its notes state its dates. */
function getContentKey({ title, notes, isAllDay, startsAt }: CalendarEventDraft): string {
  return JSON.stringify([title, notes.trim(), isAllDay || startsAt]);
}

/** Returns the writes that turn `existingEvents` into `drafts`. Timed events in the past stay. */
export function diffEvents(
  existingEvents: readonly CalendarEvent[],
  drafts: readonly CalendarEventDraft[],
  { calendarId, now }: { calendarId: string; now: number },
): EventChanges {
  const missingDrafts = new Map(drafts.map((draft) => [getContentKey(draft), draft]));
  const obsoleteEventIds: string[] = [];
  for (const event of existingEvents) {
    const isCurrent = event.calendarId === calendarId && missingDrafts.delete(getContentKey(event));
    if (!isCurrent && (event.isAllDay || event.startsAt > now)) obsoleteEventIds.push(event.id);
  }
  return { obsoleteEventIds, missingDrafts: [...missingDrafts.values()] };
}
