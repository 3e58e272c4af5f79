import { addHours } from 'date-fns/addHours';
import { hoursBetween, type Instant } from '../calendar';
import { RESULTS_TARGET_HOURS } from '../reviews/review';
import type { Kit } from './kit';
import type { KitStatus } from './status';

// All are elapsed hours, and a wait of exactly the limit is still on time.
export const DISPATCH_HOURS = 72;
export const IN_THE_POST_HOURS = 5 * 24;
const POSTING_HOURS = 24;

const AT_THE_LAB: KitStatus[] = ['received', 'validating', 'awaiting_gp'];

/** The most pressing comes first. */
export const DELAYS = ['not_released', 'not_received', 'not_delivered', 'not_dispatched'] as const;
export type Delay = (typeof DELAYS)[number];

/** Operations see this many of the longest waits for each kind of delay. */
export const MOST_OVERDUE_LISTED = 200;

export interface OverdueKit extends Pick<Kit, 'id' | 'status' | 'collection'> {
  delay: Delay;
  since: Instant;
  hoursWaiting: number;
}

export function isLateToPost({ collectedAt, postedAt }: Kit): boolean {
  if (!collectedAt || !postedAt) return false;
  return hoursBetween(collectedAt, postedAt) > POSTING_HOURS;
}

export function areResultsLate(kit: Kit, now: Date): boolean {
  const arrivedAt = kit.receivedAt ?? kit.validatingAt;
  if (!arrivedAt || !AT_THE_LAB.includes(kit.status)) return false;
  return hoursBetween(arrivedAt, now) > RESULTS_TARGET_HOURS;
}

function inThePostSince(kit: Kit): Instant | null {
  switch (kit.status) {
    // A kit marked as delivered may have gone through the wrong door.
    case 'dispatched':
    case 'delivered':
      return kit.dispatchedAt ?? kit.deliveredAt;
    // A clinic sends the sample on itself, so nobody marks it as posted.
    case 'collected':
      return kit.collection === 'clinic' ? kit.collectedAt : null;
    case 'posted':
      return kit.postedAt;
    default:
      return null;
  }
}

/** When the kit may be reported lost, or `null` if it is not on its way anywhere. */
export function reportableFrom(kit: Kit): Date | null {
  const since = inThePostSince(kit);
  return since ? addHours(since, IN_THE_POST_HOURS) : null;
}
