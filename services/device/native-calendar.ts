// TODO(schedule): implement.
import type { CalendarService } from '@/services/device/calendar';

export const nativeCalendar: CalendarService = {};
