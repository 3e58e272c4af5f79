import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { type CalendarDate, hoursBetween, londonDate, londonTime, plusDays } from '../calendar';
import { MORNING, preparationFor } from '../markers/preparation';
import type { Kit } from './kit';

const THURSDAY = 4;
const HOURS_TO_COLLECT = 0.5;
const FASTING_HOURS = 8;

/** Finishing by three leaves time to catch an afternoon collection. */
const DAYTIME = { from: 7, before: 15 };

interface CollectionWindow {
  from: Date;
  until: Date;
}

interface CollectionTime extends CollectionWindow {
  /** The window after this one, when it is too late to start a fast for this one. */
  ifNotFasting: CollectionWindow | null;
}

/** A sample posted on this day reaches the lab on the next, with no weekend or holiday between. */
function isPostingDay(day: CalendarDate, bankHolidays: readonly CalendarDate[]): boolean {
  const isHeldUp = bankHolidays.includes(day) || bankHolidays.includes(plusDays(day, 1));
  return getISODay(parseISO(day)) <= THURSDAY && !isHeldUp;
}

function firstWindowAfter(
  moment: Date,
  hours: typeof DAYTIME,
  bankHolidays: readonly CalendarDate[],
): CollectionWindow {
  for (let day = londonDate(moment); ; day = plusDays(day, 1)) {
    const until = londonTime(day, hours.before);
    if (isPostingDay(day, bankHolidays) && hoursBetween(moment, until) >= HOURS_TO_COLLECT) {
      return { from: londonTime(day, hours.from), until };
    }
  }
}

/** The next good time to collect this kit's sample. It may have begun already. */
export function nextCollectionTime(
  { markerCodes, bankHolidays }: Pick<Kit, 'markerCodes' | 'bankHolidays'>,
  now: Date,
): CollectionTime {
  const preparation = preparationFor(markerCodes).map(({ code }) => code);
  const mustFast = preparation.includes('fast');
  const hours = mustFast || preparation.includes('morning') ? MORNING : DAYTIME;

  const next = firstWindowAfter(now, hours, bankHolidays);
  const isTooSoon = mustFast && hoursBetween(now, next.until) < FASTING_HOURS + HOURS_TO_COLLECT;
  return {
    ...next,
    ifNotFasting: isTooSoon ? firstWindowAfter(next.until, hours, bankHolidays) : null,
  };
}
