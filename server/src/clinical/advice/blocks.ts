import type { CitableId } from '../sources';
import { ACTION_CODES, type ActionCode } from './actions';
import { all, any, figure, high, looseBound, unknown, value, type Condition } from './conditions';
import type { Facts } from './facts';
import {
  b12Doubtful,
  fastThyroid,
  heavyDrinking,
  pastSameDayThreshold,
  pregnant,
  raisedCreatinineAlone,
  unexplainedLowIron,
  urgentCreatinineAlone,
} from './terms';

interface Block {
  id: string;
  when: Condition;
  /** Also reads the last known value of any marker that this test lacks. */
  isLasting?: boolean;
  removes: ActionCode[];
  why: string;
  /** `null` for a product choice. */
  source: CitableId | null;
}

/** A block always beats a rule, a goal and a content pick. */
export const BLOCKS: Block[] = [
  {
    id: 'B01',
    when: any(b12Doubtful, all(unknown('active_b12'), unknown('total_b12'))),
    removes: ['folic_supp'],
    why: 'Folic acid can mask a shortage of B12, leaving nerves to be harmed unnoticed.',
    source: 'BSH-FOLATE',
  },
  {
    id: 'B02',
    when: any(high('ferritin'), high('transferrin_saturation'), high('iron'), unknown('ferritin')),
    removes: ['iron_supp', 'iron_food', 'tea_gap'],
    why: 'More iron is dangerous for someone who may be overloaded with it.',
    source: 'BSH-FERRITIN',
  },
  {
    id: 'B03',
    when: any(value('vitamin_d', '>', 125), looseBound('vitamin_d')),
    isLasting: true,
    removes: ['vitd_supp'],
    why: 'More brings no benefit and can push calcium up.',
    source: 'NIH-VITD',
  },
  {
    id: 'B04',
    when: unexplainedLowIron,
    removes: ['iron_supp', 'iron_food', 'tea_gap'],
    why: 'Topping up at home could put off the search for blood loss from the gut.',
    source: 'BSG-IRON',
  },
  {
    id: 'B05',
    when: heavyDrinking,
    removes: ['drink_free', 'units_14'],
    why: 'An abrupt cut risks withdrawal seizures.',
    source: 'NICE-CG115',
  },
  {
    id: 'B06',
    when: any(figure('bmi', '<', 25), pregnant),
    removes: ['portions', 'weigh_in'],
    why: 'Losing weight would not help and could harm, whatever goal was chosen.',
    source: 'NICE-NG246',
  },
  {
    id: 'B07',
    when: pregnant,
    removes: ['drink_free', 'units_14', 'iron_supp', 'strength'],
    why: 'An alcohol target suggests a safe amount. Iron and new exercise are for the midwife.',
    source: 'NICE-NG201',
  },
  {
    id: 'B08',
    when: figure('units', '<=', 0),
    removes: ['drink_free', 'units_14', 'drink_diary'],
    why: 'They mean nothing to a non-drinker.',
    source: null,
  },
  {
    id: 'B09',
    when: any(value('egfr', '<', 45), raisedCreatinineAlone),
    isLasting: true,
    removes: ['fluids', 'vitd_supp', 'iron_supp', 'folic_supp'],
    why: 'With kidneys that may be weak, a clinician should decide on fluids and supplements.',
    source: 'NICE-NG203',
  },
  {
    id: 'B10',
    when: any(fastThyroid, value('hba1c', '>=', 86)),
    isLasting: true,
    removes: ['strength', 'portions', 'weigh_in'],
    why: 'Falling weight could be the illness itself, and straining could be risky.',
    source: null,
  },
  {
    id: 'B11',
    when: value('hs_crp', '>', 10),
    removes: ['strength'],
    why: 'There may be an acute illness.',
    source: null,
  },
  {
    id: 'B12',
    when: any(pastSameDayThreshold, urgentCreatinineAlone),
    removes: ACTION_CODES,
    why: 'Nothing should distract from getting care today.',
    source: null,
  },
];

/** Every action that is unsafe for this person, whether or not a rule proposed it. */
export function blockedBy(facts: Facts): ActionCode[] {
  // Conditions read the first value of each marker, which here is the newest.
  const lastKnown = { ...facts, results: [...facts.results, ...facts.history] };
  const blocks = BLOCKS.filter(
    ({ when, isLasting }) => when.holds(facts) || (isLasting && when.holds(lastKnown)),
  );
  return [...new Set(blocks.flatMap((block) => block.removes))];
}
