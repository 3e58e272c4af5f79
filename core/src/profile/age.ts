import type { CalendarDate } from '../calendar';

const MINIMUM_AGE = 18;
export const TOO_YOUNG = `You need to be ${MINIMUM_AGE} or older to use Rowan.`;

/** Completed years. Someone born on 29 February has their birthday on 1 March in other years. */
export function ageOn(dob: CalendarDate, day: CalendarDate): number {
  const years = Number(day.slice(0, 4)) - Number(dob.slice(0, 4));
  const hasHadBirthday = day.slice(5) >= dob.slice(5);
  return hasHadBirthday ? years : years - 1;
}

export function isOldEnough(dob: CalendarDate, today: CalendarDate): boolean {
  return ageOn(dob, today) >= MINIMUM_AGE;
}
