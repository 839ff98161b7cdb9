import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';

import type { Alert } from '@/types/alert';
import type { NotificationKind } from '@/types/notification';

import { ALERT_KINDS } from '../paging/notification-content';

export interface InboxFilter {
  isUnreadOnly: boolean;
  /** Empty selects every kind. */
  kinds: NotificationKind[];
}

export const NO_INBOX_FILTER: InboxFilter = { isUnreadOnly: false, kinds: [] };

interface DayHeading {
  type: 'day';
  id: string;
  startsAt: number;
}

export type InboxItem = Alert | DayHeading;

/** The matching alerts, newest first, with a heading before each day. */
export function buildInboxItems(alerts: readonly Alert[], filter: InboxFilter): InboxItem[] {
  const matches = alerts
    .filter((alert) => !(filter.isUnreadOnly && alert.isRead))
    .filter((alert) => filter.kinds.length === 0 || filter.kinds.includes(ALERT_KINDS[alert.type]))
    .sort((first, second) => second.occurredAt - first.occurredAt);

  const items: InboxItem[] = [];
  let dayStartsAt = Infinity;
  for (const alert of matches) {
    if (alert.occurredAt < dayStartsAt) {
      dayStartsAt = startOfDay(alert.occurredAt).getTime();
      items.push({ type: 'day', id: `day/${dayStartsAt}`, startsAt: dayStartsAt });
    }
    items.push(alert);
  }
  return items;
}

export function formatDayHeading(day: number, now: number): string {
  const ageInDays = differenceInCalendarDays(now, day);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return format(day, isSameYear(day, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
