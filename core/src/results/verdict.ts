import { countFlagged } from './flags';
import type { ResultSet } from './result-set';

const HEADLINES = {
  awaiting_gp: 'A GP is reviewing your results.',
  retest: 'We need a new sample from you.',
  same_day: 'Please speak to a doctor today.',
  soon: 'Please see your GP within 2 weeks.',
  routine: 'Book a routine appointment with your GP.',
  incomplete: "Part of your test has no result, so this isn't the full picture.",
  outside_range: 'Nothing is urgent, but there is something to look at.',
  all_clear: 'Every result in this test is in range, and none needs a doctor.',
};

export type VerdictKind = keyof typeof HEADLINES;

type Judged = Pick<ResultSet, 'status' | 'referral' | 'markers'>;

function kindOf({ status, referral, markers }: Judged): VerdictKind {
  if (status !== 'ready') return status;
  if (referral && referral !== 'none') return referral;
  // A missing value could be the one that matters, so nothing reassuring is said without it.
  if (countFlagged(markers, 'not_reported') > 0) return 'incomplete';
  return countFlagged(markers, 'low', 'high') > 0 ? 'outside_range' : 'all_clear';
}

/** One sentence on whether anything needs doing. */
export function verdictOf(set: Judged): { kind: VerdictKind; headline: string } {
  const kind = kindOf(set);
  return { kind, headline: HEADLINES[kind] };
}
