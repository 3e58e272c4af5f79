import { REFERRALS, type Referral } from '@rowan/core/results/guidance';
import type { Rule } from './rule';

export const urgencyOf = (referral: Referral): number => REFERRALS.indexOf(referral);

export const TIME_FRAMES: Record<Referral, string | null> = {
  none: null,
  routine: 'Book a routine appointment with your GP.',
  soon: 'See your GP within 2 weeks, and bring all of your results.',
  same_day: 'Speak to your GP today, or call NHS 111 if you cannot reach them.',
};

/** A rule's whole wording. Its next steps give way when something else needs a doctor promptly. */
export function wordingOf({ says, followUp, warning, gp }: Rule, referral: Referral): string {
  const isOverridden = urgencyOf(referral) > Math.max(urgencyOf(gp), urgencyOf('routine'));
  const nextSteps = isOverridden ? [] : [TIME_FRAMES[gp], followUp];
  return [says, ...nextSteps, warning].filter(Boolean).join(' ');
}
