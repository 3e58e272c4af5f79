import { type CalendarDate, inLondon, type Instant } from '@rowan/core/calendar';
import type { PreTestAnswers } from '@rowan/core/kits/answers';
import type { Profile } from '@rowan/core/profile/profile';
import type { HistoryPoint } from '@rowan/core/results/history';
import type { ResultSet } from '@rowan/core/results/result-set';
import { format } from 'date-fns/format';

/** All that a report is made from. */
export interface Subject {
  set: ResultSet;
  profile: Profile;
  answers: PreTestAnswers | null;
  earlier: Map<string, HistoryPoint[]>;
}

export function formatDate(when: CalendarDate | Instant): string {
  return format(inLondon(when), 'd MMM yyyy');
}

export function formatMoment(when: Instant): string {
  return format(inLondon(when), 'd MMM yyyy, HH:mm');
}

export function formatShortDate(when: Instant): string {
  return format(inLondon(when), 'd MMM yy');
}
