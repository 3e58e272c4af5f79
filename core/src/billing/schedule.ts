import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { type CalendarDate, daysBetween, plusDays, plusMonths, toCalendarDate } from '../calendar';
import type { Frequency } from './order';
import type { Subscription } from './subscription';

export const REMINDER_DAYS = 7;

/** The wait before each retry, which puts them 1, 3 and 7 days after the first decline. */
const RETRY_WAITS = [1, 2, 4];

export const NOT_PAUSED = { pausedUntil: null, dispatchBeforePause: null };
export const NOT_DECLINED = { declines: 0, declineReason: null, nextRetry: null };

type Cycle = Pick<Subscription, 'nextDispatch' | 'anchorDay'>;

const SHORTEST_MONTH = 28;

export const dayOfMonth = (date: CalendarDate): number => parseISO(date).getDate();

export const later = (one: CalendarDate, other: CalendarDate): CalendarDate =>
  one > other ? one : other;

function followingCycle({ nextDispatch, anchorDay }: Cycle, months: Frequency): Cycle {
  const day = dayOfMonth(nextDispatch);
  // Only a date at the end of a month can stand in for a later day. Any other is its own anchor.
  const anchor = day < SHORTEST_MONTH ? day : Math.max(day, anchorDay);
  const month = parseISO(plusMonths(nextDispatch, months));
  const date = setDate(month, Math.min(anchor, getDaysInMonth(month)));
  return { nextDispatch: toCalendarDate(date), anchorDay: anchor };
}

export function firstRenewal(orderedOn: CalendarDate, months: Frequency): Cycle {
  return followingCycle({ nextDispatch: orderedOn, anchorDay: dayOfMonth(orderedOn) }, months);
}

export function isChargeDue(subscription: Subscription, today: CalendarDate): boolean {
  const { status, nextDispatch, nextRetry } = subscription;
  const dueOn = status === 'active' ? nextDispatch : nextRetry;
  return dueOn !== null && dueOn <= today;
}

/** Missed cycles are skipped, and so is one that comes too soon for its reminder. */
export function afterCharge(subscription: Subscription, today: CalendarDate): Subscription {
  let cycle = followingCycle(subscription, subscription.frequencyMonths);
  while (daysBetween(today, cycle.nextDispatch) < REMINDER_DAYS) {
    cycle = followingCycle(cycle, subscription.frequencyMonths);
  }
  return { ...subscription, ...cycle, ...NOT_DECLINED, status: 'active' };
}

/** Only a scheduled charge uses up a retry. One that the customer asked for does not. */
export function afterDecline(
  subscription: Subscription,
  declineReason: string,
  today: CalendarDate,
): Subscription {
  if (!isChargeDue(subscription, today)) return { ...subscription, declineReason };

  const declined = { ...subscription, declineReason, declines: subscription.declines + 1 };
  const wait = RETRY_WAITS[subscription.declines];
  return wait === undefined
    ? { ...declined, status: 'cancelled', nextRetry: null }
    : { ...declined, status: 'payment_failed', nextRetry: plusDays(today, wait) };
}

/** The day on which the subscription ends if every retry is declined. */
export function lastRetry({ nextRetry, declines }: Subscription): CalendarDate | null {
  return nextRetry && RETRY_WAITS.slice(declines).reduce(plusDays, nextRetry);
}

export function isPauseOver({ pausedUntil }: Subscription, today: CalendarDate): boolean {
  return pausedUntil !== null && pausedUntil <= today;
}

export function afterPause(subscription: Subscription): Subscription {
  return { ...subscription, ...NOT_PAUSED, status: 'active' };
}

/** A pause can end the day before a charge, so a paused customer is reminded too. */
export function isChargeNear({ status, nextDispatch }: Subscription, today: CalendarDate): boolean {
  const days = daysBetween(today, nextDispatch);
  return (status === 'active' || status === 'paused') && days > 0 && days <= REMINDER_DAYS;
}
