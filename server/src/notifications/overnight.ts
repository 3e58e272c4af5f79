import { londonDate, londonTime } from '@rowan/core/calendar';
import type { NotificationKind } from '@rowan/core/notifications/notification';

const WAKING_HOUR = 8;

/** Billing runs at midnight, and its news can wait for morning. Null means push it now. */
export function holdPushUntil(kind: NotificationKind, now: Date): Date | null {
  if (kind !== 'payment') return null;
  const morning = londonTime(londonDate(now), WAKING_HOUR);
  return now < morning ? morning : null;
}
