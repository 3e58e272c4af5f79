import { lastRetry } from '@rowan/core/billing/schedule';
import type { Subscription } from '@rowan/core/billing/subscription';
import { howOften } from '@rowan/core/billing/wording';
import type { CalendarDate } from '@rowan/core/calendar';
import { formatPence, formatPounds } from '@rowan/core/money';
import type { Message } from '@rowan/core/notifications/notification';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { PaymentRow } from './payments.tables';

const ABOUT_SUBSCRIPTION = { kind: 'payment', route: '/subscription' } as const;
const ABOUT_PAYMENT = { kind: 'payment', route: '/subscription/payments' } as const;

const day = (date: CalendarDate): string => format(parseISO(date), 'd MMMM yyyy');
const price = (subscription: Subscription): string => formatPounds(subscription.priceGbp);
const amount = (payment: PaymentRow): string => formatPence(payment.amountPence);

const nextPayment = (subscription: Subscription): string =>
  `Your next payment is ${price(subscription)} on ${day(subscription.nextDispatch)}.`;

export function ordered(subscription: Subscription): Message {
  return {
    ...ABOUT_SUBSCRIPTION,
    title: 'Your order is confirmed',
    body: `You paid ${price(subscription)} and we're getting your kit ready. After this it's ${price(subscription)} ${howOften(subscription.frequencyMonths)}, from ${day(subscription.nextDispatch)}. You can change, pause or cancel at any time.`,
  };
}

export function reminder(subscription: Subscription): Message {
  return {
    ...ABOUT_SUBSCRIPTION,
    title: 'Your next kit is coming up',
    body: `We'll charge ${price(subscription)} on ${day(subscription.nextDispatch)} and send your kit. Until then you can change, pause or cancel in the app.`,
  };
}

export function renewed(subscription: Subscription, payment: PaymentRow): Message {
  return {
    ...ABOUT_PAYMENT,
    title: 'Payment received',
    body: `You paid ${amount(payment)} and we're getting your kit ready. ${nextPayment(subscription)}`,
  };
}

export function declined(subscription: Subscription, payment: PaymentRow): Message {
  const { nextRetry, declineReason } = subscription;
  const lastTry = lastRetry(subscription);
  if (!nextRetry || !lastTry) {
    return {
      ...ABOUT_SUBSCRIPTION,
      title: 'Your subscription has ended',
      body: `We still couldn't take ${amount(payment)}, so we've cancelled your subscription. You owe nothing, your results stay in the app, and you can order again whenever you like.`,
    };
  }
  const isLastWarning = nextRetry === lastTry;
  const whatNext = isLastWarning
    ? `We'll try once more on ${day(lastTry)}. If that fails, your subscription will end.`
    : `We'll try again on ${day(nextRetry)}.`;
  return {
    ...ABOUT_SUBSCRIPTION,
    title: isLastWarning ? 'Your subscription is about to end' : "Your payment didn't go through",
    body: `We couldn't take ${amount(payment)} for your next kit. ${declineReason} ${whatNext} You can also retry now in the app.`,
  };
}

export function delayed(subscription: Subscription): Message {
  return {
    ...ABOUT_SUBSCRIPTION,
    title: "You've delayed your next kit",
    body: nextPayment(subscription),
  };
}

export function paused(subscription: Subscription): Message {
  return {
    ...ABOUT_SUBSCRIPTION,
    title: 'Your subscription is paused',
    body: `${nextPayment(subscription)} You can resume sooner in the app.`,
  };
}

export function pauseEnded(subscription: Subscription): Message {
  return {
    ...ABOUT_SUBSCRIPTION,
    title: 'Your pause has ended',
    body: `Your subscription is active again. ${nextPayment(subscription)}`,
  };
}

export function cancelled(): Message {
  return {
    ...ABOUT_SUBSCRIPTION,
    title: 'Your subscription is cancelled',
    body: "You won't be charged again. Any kit we've already sent will still be tested, and your results stay in the app.",
  };
}

export function refunded(payment: PaymentRow): Message {
  return {
    ...ABOUT_PAYMENT,
    title: `We've refunded ${amount(payment)}`,
    body: `${payment.reason} The money goes back to the card you paid with, and can take a few working days to show.`,
  };
}
