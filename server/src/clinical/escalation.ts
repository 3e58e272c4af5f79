import { getMarker } from '@rowan/core/markers/catalogue';
import type { Reading } from '@rowan/core/markers/flag';
import { holdsFor } from '@rowan/core/markers/range';
import type { Sex } from '@rowan/core/profile/profile';
import type { Referral } from '@rowan/core/results/guidance';
import { meets } from './compare';
import { LAB_FACTS, type Threshold } from './lab-facts';

export type Escalation = Exclude<Referral, 'routine'>;

/** How urgent one value is by itself. A whole result's urgency is the `referral` from `advise`. */
export function escalationOf(reading: Reading, sex: Sex): Escalation {
  const { soon, sameDay } = LAB_FACTS[getMarker(reading.markerCode).code];
  const isMet = (threshold: Threshold): boolean =>
    holdsFor(threshold, sex) && meets(reading, threshold, sex);
  if (sameDay.some(isMet)) return 'same_day';
  return soon.some(isMet) ? 'soon' : 'none';
}
