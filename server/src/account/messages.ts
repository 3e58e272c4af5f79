import { inLondon } from '@rowan/core/calendar';
import { formatPence } from '@rowan/core/money';
import type { Message } from '@rowan/core/notifications/notification';
import { format } from 'date-fns/format';
import type { PaymentRow } from '../billing/payments.tables';
import type { Email } from '../platform/mailer';
import type { LooseEnds } from './loose-ends';

type Words = Omit<Email, 'to'>;

export function deletionRequested(purgeDueAt: Date): Message {
  const day = format(inLondon(purgeDueAt), 'EEEE d MMMM yyyy');
  return {
    kind: 'account',
    route: '/account',
    title: 'Your Rowan account will be deleted',
    body: [
      `On ${day} we'll permanently delete your account and everything in it. Until then you won't be charged and no kit will be sent. A kit you've paid for that we haven't sent will be refunded that day.`,
      "If you change your mind, or didn't ask for this, sign in to the Rowan app before that day and choose “Keep my account”.",
    ].join('\n\n'),
  };
}

export const DELETION_CANCELLED: Message = {
  kind: 'account',
  route: '/account',
  title: 'Your Rowan account is staying',
  body: "We've cancelled your request, and nothing has been deleted. If you have a subscription, its payments and kits start again.",
};

export function purged({ isCallOwed, unsettled }: LooseEnds): Words {
  const paragraphs = [
    isCallOwed &&
      "A Rowan GP wanted to speak to you. If you haven't spoken to them, please call your own GP or NHS 111 today, or 999 in an emergency.",
    "As you asked, we've permanently deleted your Rowan account and everything in it.",
    unsettled.length > 0 &&
      "We couldn't finish a refund automatically, so our team will return any money you're owed to the card you paid with.",
  ];
  return {
    subject: 'Your Rowan account has been deleted',
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

export const LAST_CHANCE_TO_CALL: Words = {
  subject: 'Urgent: a same-day result is about to be deleted',
  text: 'A customer with a same-day value is having their account deleted, and the value and their phone number go in under two days. Please clear every same-day result in the review queue and under Urgent lab values now.',
};

export const DELETED_BEFORE_CALL: Words = {
  subject: 'A same-day result was deleted before it was dealt with',
  text: "The account's deletion could be held no longer. The customer's last email tells them to call their own GP or NHS 111. Please treat this as a safety incident.",
};

export function refundByHand({ id, paymentRef, amountPence }: PaymentRow): Words {
  const name = paymentRef ? `reference ${paymentRef}` : `idempotency key ${id}`;
  return {
    subject: 'A payment needs refunding by hand',
    text: `An account was deleted before the payment gateway answered. Find the payment of ${formatPence(amountPence)} with ${name} at the gateway, and refund it if the money is still held. Rowan has no other record of it.`,
  };
}
