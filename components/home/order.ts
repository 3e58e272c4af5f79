import { isLive, type Subscription } from '@rowan/core/billing/subscription';
import { toCalendarDate } from '@rowan/core/calendar';
import { freeKitOffer } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import type { Plan } from '@rowan/core/plans/plan';
import { needsDoctorToday, wasToldWithin } from '@rowan/core/results/outstanding';
import type { ResultSet } from '@rowan/core/results/result-set';
import { isUnderWay, needsCustomer } from '@/components/kits/progress';
import { recentlyRemoved } from '@/components/plans/recentlyRemoved';

export type HomeCard =
  'result' | 'outstanding' | 'payment' | 'order' | 'removed' | 'kit' | 'build' | 'today' | 'glance';

export interface HomeFacts {
  now: Date;
  subscription: Subscription | null;
  hasPaymentAttempt: boolean;
  kit: Kit | undefined;
  result: ResultSet | null;
  /** Earlier results that still need a doctor. */
  outstanding: ResultSet[];
  /** The newest, even if it has ended. */
  plan: Plan | undefined;
}

export function hasSameDayResult(facts: Pick<HomeFacts, 'result' | 'outstanding'>): boolean {
  return [facts.result, ...facts.outstanding].some(needsDoctorToday);
}

/** A result is no longer news once the customer has made a plan from it. */
function isResultNews({ result, plan, now }: HomeFacts): boolean {
  return result !== null && wasToldWithin(7, result, now) && plan?.sourceResultSetId !== result.id;
}

/** The cards to show, with whatever most needs the customer first. Ticks never move a card. */
export function orderCards(facts: HomeFacts): HomeCard[] {
  const { now, subscription, hasPaymentAttempt, kit, result, outstanding, plan } = facts;
  const hasKit = kit !== undefined && (isUnderWay(kit) || freeKitOffer(kit) !== null);
  const canOrder = !isLive(subscription);

  const priorities: [HomeCard, boolean][] = [
    ['result', needsDoctorToday(result)],
    ['outstanding', outstanding.some(needsDoctorToday)],
    ['payment', subscription?.status === 'payment_failed'],
    ['order', canOrder && hasPaymentAttempt],
    ['result', result?.referral === 'soon' && wasToldWithin(14, result, now)],
    ['outstanding', outstanding.some((set) => wasToldWithin(14, set, now))],
    ['kit', hasKit && needsCustomer(kit)],
    ['result', isResultNews(facts)],
    ['removed', recentlyRemoved(plan, toCalendarDate(now)).length > 0],
    // A same-day result can reach the phone before the pause that it causes.
    ['today', plan?.status === 'active' && !hasSameDayResult(facts)],
    ['kit', hasKit],
    ['glance', !canOrder || hasKit || result !== null],
    ['outstanding', outstanding.length > 0],
    ['result', result !== null],
  ];
  const cards = priorities.filter(([, applies]) => applies).map(([card]) => card);
  return cards.length > 0 ? [...new Set(cards)] : ['build'];
}
