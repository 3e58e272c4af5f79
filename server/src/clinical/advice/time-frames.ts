import { REFERRALS, type Referral } from '@rowan/core/results/guidance';
import type { Rule } from './rule';

export const urgencyOf = (referral: Referral): number => REFERRALS.indexOf(referral);

/** `own` ends advice of that level. `overriding` replaces the next steps of any slower advice. */
export const TIME_FRAMES: Record<Referral, { own?: string; overriding?: string }> = {
  none: {},
  routine: { own: 'Book a routine appointment with your GP.' },
  soon: {
    own: 'See your GP within 2 weeks.',
    overriding: 'Mention this too when you see your GP within 2 weeks.',
  },
  same_day: {
    own: 'Speak to your GP today, or call NHS 111 if you cannot reach them.',
    overriding: 'Mention this too when you speak to a doctor today.',
  },
};

/** A rule's whole wording, given the most urgent thing in the same result. */
export function wordingOf({ says, followUp, warning, gp }: Rule, referral: Referral): string {
  const ownSteps = [TIME_FRAMES[gp].own, followUp].filter(Boolean);
  const { overriding } = TIME_FRAMES[referral];
  const isOverridden = overriding && ownSteps.length > 0 && urgencyOf(gp) < urgencyOf(referral);
  return [says, ...(isOverridden ? [overriding] : ownSteps), warning].filter(Boolean).join(' ');
}
