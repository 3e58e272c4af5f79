import { addMinutes } from 'date-fns/addMinutes';
import type { Instant } from '../calendar';

/** Other people's clocks drift, and a time picker drops the seconds. */
const LEEWAY_MINUTES = 5;

export interface Earliest {
  at: Date | Instant;
  /** Completes "That time is before…". */
  event: string;
}

export const whenOrdered = (kit: { orderedAt: Date | Instant }): Earliest => ({
  at: kit.orderedAt,
  event: 'the kit was ordered',
});

/** Why a step cannot have happened at this time, or `null` if it can. */
export function timeFault(time: Date, earliest: Earliest, now: Date): string | null {
  if (time > addMinutes(now, LEEWAY_MINUTES)) return 'That time is in the future.';
  if (time < addMinutes(earliest.at, -LEEWAY_MINUTES))
    return `That time is before ${earliest.event}.`;
  return null;
}
