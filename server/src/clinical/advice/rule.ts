import type { MarkerCode } from '@rowan/core/markers/marker';
import type { Referral } from '@rowan/core/results/guidance';
import type { CitableId } from '../sources';
import type { ActionCode } from './actions';
import type { Condition, Search } from './conditions';

/**
 * Supplements, weight loss and drinking less are offered only as `actions`, never in the wording,
 * so that a block removes them completely.
 */
export interface Rule {
  id: string;
  when: Condition;
  /** The markers that the advice speaks of. */
  about?: MarkerCode[] | Search;
  /** What was found, with no time frame. May hold {markers}, {units} or {bmi}. */
  says: string;
  /** An unhurried next step. It is dropped when something else needs a doctor sooner. */
  followUp?: string;
  /** Symptoms that cannot wait. Always shown. */
  warning?: string;
  gp: Referral;
  actions?: ActionCode[];
  source: CitableId;
  /** Whether the figures in `when` were seen in the source. A product choice cites background reading. */
  status: 'checked' | 'checked except ApoB' | 'unchecked' | 'unchecked product choice';
}
