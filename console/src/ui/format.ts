import { type CalendarDate, inLondon, type Instant } from '@rowan/core/calendar';
import { format } from 'date-fns/format';

// Staff read London time wherever they are, as the labs, clinics and customers do.

/** "12 Jan 2027" */
export function formatDate(when: CalendarDate | Instant): string {
  return format(inLondon(when), 'd MMM yyyy');
}

/** "9:05am" */
export function formatTime(when: Instant): string {
  return format(inLondon(when), 'h:mmaaa');
}

/** "Tue 12 Jan, 9:05am" */
export function formatDayAndTime(when: Instant): string {
  return `${format(inLondon(when), 'EEE d MMM')}, ${formatTime(when)}`;
}
