// TODO(schedule): implement.
import type { CalendarService } from '@/services/device/calendar';

export function createMemoryCalendar(): CalendarService {
  return {};
}
