import { z } from 'zod';
import { type CalendarDate, daysBetween, plusDays, plusMonths } from '../calendar';
import type { ErrorBody } from '../errors';
import { calendarDate } from '../fields';
import type { Kit } from '../kits/kit';
import { type Pence, toPence } from '../money';
import { isSamePackage, type Order, orderOf, orderSchema, quoteFor } from './order';
import { afterPause, dayOfMonth, later, NOT_DECLINED, NOT_PAUSED } from './schedule';
import type { Subscription } from './subscription';

export const LONGEST_DELAY_WEEKS = 8;
export const LONGEST_PAUSE_MONTHS = 6;
const DELAY_CUT_OFF_DAYS = 2;

function upTo(most: number, unit: string): z.ZodNumber {
  const message = `Choose from 1 to ${most} ${unit}.`;
  return z.int(message).min(1, message).max(most, message);
}

/** The `nextDispatch` that the caller saw. With it, a request sent twice moves the date once. */
const from = calendarDate.optional();

/** With it, a request meant for an ended subscription cannot reach the one that followed. */
const subscriptionId = z.guid('Give the id of the subscription.').toLowerCase().optional();

export const subscriptionActionSchema = z.discriminatedUnion(
  'action',
  [
    orderSchema
      .partial()
      .extend({ action: z.literal('change') })
      .refine((change) => Object.keys(change).length > 1, {
        path: ['action'],
        error: 'Give the markers, frequency, collection method or address to change.',
      }),
    z.object({ action: z.literal('delay'), weeks: upTo(LONGEST_DELAY_WEEKS, 'weeks'), from }),
    z.object({ action: z.literal('pause'), months: upTo(LONGEST_PAUSE_MONTHS, 'months'), from }),
    z.object({ action: z.literal('resume') }),
    z.object({ action: z.enum(['cancel', 'retry']), subscriptionId }),
  ],
  'Choose change, delay, pause, resume, cancel or retry.',
);
export type SubscriptionAction = z.infer<typeof subscriptionActionSchema>;

const REFUSALS = {
  subscription_cancelled: "This subscription has been cancelled, so it can't be changed.",
  dispatch_moved: 'The date of your next kit has already changed. Check it before you go on.',
  already_paused: 'Your subscription is paused. Resume it first.',
  not_paused: "Your subscription isn't paused.",
  too_late_to_delay: `A kit can't be delayed in the last ${DELAY_CUT_OFF_DAYS} days before it is sent. You can still pause or cancel.`,
  nothing_to_retry: 'Your payments are up to date.',
};

function refusalCode(
  { id, status, nextDispatch }: Subscription,
  request: SubscriptionAction,
  today: CalendarDate,
): keyof typeof REFUSALS | null {
  const { action } = request;
  const meantFor = ('subscriptionId' in request && request.subscriptionId) || id;
  if (status === 'cancelled' || meantFor !== id) return 'subscription_cancelled';
  if (action === 'resume' && status !== 'paused') return 'not_paused';
  if (action === 'retry' && status !== 'payment_failed') return 'nothing_to_retry';
  if (action !== 'delay' && action !== 'pause') return null;

  if (request.from && request.from !== nextDispatch) return 'dispatch_moved';
  if (status === 'paused') return 'already_paused';
  const isImminent = daysBetween(today, nextDispatch) <= DELAY_CUT_OFF_DAYS;
  return action === 'delay' && isImminent ? 'too_late_to_delay' : null;
}

/** Why the action is not allowed today, or null when it is. */
export function refusalOf(
  subscription: Subscription,
  request: SubscriptionAction,
  today: CalendarDate,
): ErrorBody | null {
  const code = refusalCode(subscription, request, today);
  return code && { code, message: REFUSALS[code] };
}

function changed(subscription: Subscription, change: Partial<Order>): Subscription {
  const order = orderOf({ ...subscription, ...change });
  // A new address or frequency keeps the agreed price, even if the catalogue's has moved since.
  const { priceGbp } = isSamePackage(order, subscription) ? subscription : quoteFor(order);
  return { ...subscription, ...order, priceGbp };
}

function delayed(subscription: Subscription, weeks: number): Subscription {
  const nextDispatch = plusDays(subscription.nextDispatch, weeks * 7);
  return { ...subscription, nextDispatch, anchorDay: dayOfMonth(nextDispatch) };
}

function paused(subscription: Subscription, months: number, today: CalendarDate): Subscription {
  const pausedUntil = plusMonths(today, months);
  return {
    ...subscription,
    ...NOT_DECLINED,
    status: 'paused',
    pausedUntil,
    dispatchBeforePause: subscription.nextDispatch,
    nextDispatch: later(plusMonths(subscription.nextDispatch, months), plusDays(pausedUntil, 1)),
  };
}

function resumed(subscription: Subscription, today: CalendarDate): Subscription {
  const oldDate = subscription.dispatchBeforePause ?? subscription.nextDispatch;
  return { ...afterPause(subscription), nextDispatch: later(oldDate, plusDays(today, 1)) };
}

/** What an allowed action does. The phone shows this before the server saves it. */
export function afterAction(
  subscription: Subscription,
  request: SubscriptionAction,
  today: CalendarDate,
): Subscription {
  switch (request.action) {
    case 'change':
      return changed(subscription, request);
    case 'delay':
      return delayed(subscription, request.weeks);
    case 'pause':
      return paused(subscription, request.months, today);
    case 'resume':
      return resumed(subscription, today);
    case 'cancel':
      return { ...subscription, ...NOT_PAUSED, ...NOT_DECLINED, status: 'cancelled' };
    case 'retry':
      // Nothing changes until the gateway answers.
      return subscription;
  }
}

export function refundOnCancel({ id }: Subscription, kits: Kit[]): Pence {
  const unsent = kits.filter((kit) => kit.subscriptionId === id && kit.status === 'ordered');
  return unsent.reduce((sum, kit) => sum + toPence(kit.priceGbp), 0);
}
