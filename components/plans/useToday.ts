import { type CalendarDate, toCalendarDate } from '@rowan/core/calendar';
import { useNow } from '@/services/clock';

/** Plans go by the phone's own day, wherever it is. */
export function useToday(): CalendarDate {
  return toCalendarDate(useNow());
}
