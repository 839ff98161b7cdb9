import { useQueryClient } from '@tanstack/react-query';

import { postToast } from '@/store/toast-store';
import type { CalendarWriteResult } from '@/sync/calendar/calendar-events';

import { useAsyncAction } from './use-async-action';

/** The first element of every query key that reads the phone's calendars. */
export const CALENDAR_QUERY_KEY = 'calendar';

/** Runs a calendar write, reports its result, and refreshes what the screen shows of the calendar. */
export function useCalendarAction(
  write: () => Promise<CalendarWriteResult>,
  describeSuccess: (writeCount: number) => string,
) {
  const queryClient = useQueryClient();
  const refreshQueries = () => queryClient.invalidateQueries({ queryKey: [CALENDAR_QUERY_KEY] });

  return useAsyncAction(async () => {
    const { writeCount, isStopped } = await write().finally(refreshQueries);
    if (isStopped) postToast('Stopped. Do it again to finish.', 'info');
    else postToast(describeSuccess(writeCount));
  }, 'The calendar refused a change. Try again to finish.');
}
