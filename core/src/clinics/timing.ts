import { addBusinessDays } from 'date-fns/addBusinessDays';
import { type CalendarDate, inLondon, type Instant, londonDate } from '../calendar';
import type { Kit } from '../kits/kit';
import { MORNING } from '../markers/preparation';

const WORKING_DAYS_TO_DISPATCH = 1;
const WORKING_DAYS_IN_THE_POST = 3;

/** The first day that the customer can count on having the kit to bring. Null if that is now. */
export function kitExpectedBy(
  kit: Pick<Kit, 'dispatchedAt' | 'deliveredAt'>,
  now: Date,
): CalendarDate | null {
  if (kit.deliveredAt) return null;
  const sent = kit.dispatchedAt ?? addBusinessDays(inLondon(now), WORKING_DAYS_TO_DISPATCH);
  const day = londonDate(addBusinessDays(inLondon(sent), WORKING_DAYS_IN_THE_POST));
  return day > londonDate(now) ? day : null;
}

export function isMorningSlot(slotStart: Instant): boolean {
  const hour = inLondon(slotStart).getHours();
  return hour >= MORNING.from && hour < MORNING.before;
}
