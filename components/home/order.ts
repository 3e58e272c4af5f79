import { isLive, type Subscription } from '@rowan/core/billing/subscription';
import { hoursBetween, toCalendarDate } from '@rowan/core/calendar';
import { needsClinicVisit } from '@rowan/core/clinics/booking';
import { freeKitOffer } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import type { Plan } from '@rowan/core/plans/plan';
import type { ResultSet } from '@rowan/core/results/result-set';
import { isUnderWay } from '@/components/kits/progress';
import { recentlyRemoved } from '@/components/plans/recentlyRemoved';

export type HomeCard =
  'result' | 'payment' | 'order' | 'removed' | 'kit' | 'build' | 'today' | 'glance';

export interface HomeFacts {
  now: Date;
  subscription: Subscription | null;
  hasPaymentAttempt: boolean;
  kit: Kit | undefined;
  result: ResultSet | null;
  /** The newest, even if it has ended. */
  plan: Plan | undefined;
}

function isResultNewerThan(days: number, { result, now }: HomeFacts): boolean {
  if (!result?.releasedAt) return false;
  const times = [result.releasedAt, ...result.corrections.map(({ correctedAt }) => correctedAt)];
  return times.some((time) => hoursBetween(time, now) < days * 24);
}

/** A result is no longer news once the customer has made a plan from it. */
function isResultNews(facts: HomeFacts): boolean {
  return isResultNewerThan(7, facts) && facts.plan?.sourceResultSetId !== facts.result?.id;
}

/** It is waiting to be collected, posted, booked, taken to a clinic or replaced. */
export function needsCustomer(kit: Kit): boolean {
  if (needsClinicVisit(kit) || freeKitOffer(kit)?.kind === 'replacement') return true;
  const isInHand = kit.status === 'delivered' || kit.status === 'collected';
  return kit.collection === 'home' && isUnderWay(kit) && isInHand;
}

/** The cards to show, with whatever most needs the customer first. Ticks never move a card. */
export function orderCards(facts: HomeFacts): HomeCard[] {
  const { now, subscription, hasPaymentAttempt, kit, result, plan } = facts;
  const hasKit = kit !== undefined && (isUnderWay(kit) || freeKitOffer(kit) !== null);
  const canOrder = !isLive(subscription);
  const isSameDay = result?.referral === 'same_day';

  const priorities: [HomeCard, boolean][] = [
    ['result', isSameDay],
    ['payment', subscription?.status === 'payment_failed'],
    ['order', canOrder && hasPaymentAttempt],
    ['result', result?.referral === 'soon' && isResultNewerThan(14, facts)],
    ['kit', hasKit && needsCustomer(kit)],
    ['result', isResultNews(facts)],
    ['removed', recentlyRemoved(plan, toCalendarDate(now)).length > 0],
    // A same-day result can reach the phone before the pause that it causes.
    ['today', plan?.status === 'active' && !isSameDay],
    ['kit', hasKit],
    ['glance', !canOrder || hasKit || result !== null],
    ['result', result !== null],
  ];
  const cards = priorities.filter(([, applies]) => applies).map(([card]) => card);
  return cards.length > 0 ? [...new Set(cards)] : ['build'];
}
