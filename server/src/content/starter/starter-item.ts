import type { DraftInput } from '@rowan/core/content/draft';
import type { MarkerCode } from '@rowan/core/markers/marker';
import type { ActionCode } from '../../clinical/advice/actions';
import type { CitableId } from '../../clinical/sources';

/** Model-written and not reviewed by a clinician. docs/content.md has the rules for its wording. */
export interface StarterItem extends Omit<DraftInput, 'type' | 'sources'> {
  /** Names a picture in `server/starter-artwork/`. */
  artwork: string;
  sources: CitableId[];
  whenLow?: MarkerCode[];
  whenHigh?: MarkerCode[];
  actions?: ActionCode[];
}
