import { daysBetween, inLondon, londonDate } from '@rowan/core/calendar';
import { nextCollectionTime } from '@rowan/core/kits/collection-time';
import type { Kit } from '@rowan/core/kits/kit';
import { format } from 'date-fns/format';
import { formatDay } from '@/utils/dates';

const hourOf = (moment: Date): string => format(inLondon(moment), 'haaa');

export function describeBestTime(
  kit: Kit,
  now: Date,
): { day: string; hours: string; note: string } {
  const { from, until, ifNotFasting } = nextCollectionTime(kit, now);
  const daysAway = daysBetween(londonDate(now), londonDate(from));
  return {
    day: ['Today', 'Tomorrow'][daysAway] ?? formatDay(londonDate(from), now),
    hours: from < now ? `before ${hourOf(until)}` : `${hourOf(from)} to ${hourOf(until)}`,
    note: ifNotFasting
      ? `That's if you'll have had only water for 8 hours. If not, wait until ${formatDay(londonDate(ifNotFasting.from), now)}.`
      : "Post it the same day, and it won't wait over a weekend or a bank holiday.",
  };
}
