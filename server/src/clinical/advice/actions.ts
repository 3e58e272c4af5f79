import { ASK_ABOUT_PREGNANCY_UNDER } from '@rowan/core/kits/questions';
import type { Cadence, ProposedAction } from '@rowan/core/results/guidance';
import { all, figure } from './conditions';
import { female } from './terms';

interface Action {
  cadence: Cadence;
  text: string;
  /** These kinds carry the pregnancy caution. */
  kind?: 'weight' | 'alcohol' | 'supplement';
}

const TABLE = {
  walk: { cadence: 'daily', text: 'Go for a brisk walk, working up to 25 minutes' },
  strength: { cadence: 'weekly', text: 'Do two sessions of strength exercise' },
  sleep: { cadence: 'daily', text: 'Set aside 7 to 9 hours for sleep' },
  portions: {
    cadence: 'daily',
    text: 'Have slightly smaller meals, and fill half your plate with vegetables',
    kind: 'weight',
  },
  weigh_in: {
    cadence: 'weekly',
    text: 'Check your weight, looking for a gradual fall',
    kind: 'weight',
  },
  five_a_day: { cadence: 'daily', text: 'Get your five a day of fruit and vegetables' },
  wholegrain: { cadence: 'daily', text: 'Make your bread, rice or pasta wholegrain' },
  no_sugary_drinks: { cadence: 'daily', text: 'Go without sugary drinks' },
  fat_swap: {
    cadence: 'daily',
    text: 'Use olive oil, nuts or fish in place of butter or fatty meat',
  },
  oats_pulses: { cadence: 'daily', text: 'Add oats, beans, lentils or barley to a meal' },
  oily_fish: { cadence: 'weekly', text: 'Have a portion of salmon, sardines or mackerel' },
  less_salt: { cadence: 'daily', text: 'Stay under 6 g of salt, and avoid salt substitutes' },
  fluids: {
    cadence: 'daily',
    text: 'Have 6 to 8 glasses of water, unless a doctor has limited your fluids',
  },
  vitd_supp: {
    cadence: 'daily',
    text: 'Take vitamin D, 10 micrograms (400 IU), if you have none on prescription',
    kind: 'supplement',
  },
  vitd_food: {
    cadence: 'weekly',
    text: 'Put oily fish, eggs or fortified cereal on your shopping list',
  },
  outdoors: { cadence: 'daily', text: 'Get out in daylight for a while, taking care not to burn' },
  b12_food: {
    cadence: 'daily',
    text: 'Have a food with B12: fish, meat, eggs, dairy or a fortified one',
  },
  folate_food: { cadence: 'daily', text: 'Add green leaves, peas or beans to a meal' },
  folic_supp: {
    cadence: 'daily',
    text: 'Take folic acid, 400 micrograms, if you have none on prescription',
    kind: 'supplement',
  },
  iron_food: {
    cadence: 'daily',
    text: 'Have beans, lentils or lean red meat with some fruit or vegetables',
  },
  tea_gap: { cadence: 'daily', text: 'Leave an hour between meals and tea or coffee' },
  iron_supp: {
    cadence: 'daily',
    text: 'Take iron, but only if a GP or pharmacist has agreed it',
    kind: 'supplement',
  },
  drink_diary: { cadence: 'daily', text: 'Write down any alcohol that you had', kind: 'alcohol' },
  drink_free: { cadence: 'weekly', text: 'Keep three or more days alcohol-free', kind: 'alcohol' },
  units_14: { cadence: 'weekly', text: 'Keep alcohol to 14 units or fewer', kind: 'alcohol' },
  stop_smoking: { cadence: 'weekly', text: 'Talk to a free stop-smoking service' },
} satisfies Record<string, Action>;

export type ActionCode = keyof typeof TABLE;
export const ACTIONS: Record<ActionCode, Action> = TABLE;
export const ACTION_CODES = Object.keys(ACTIONS) as ActionCode[];

export const PREGNANCY_CAUTION = {
  when: all(female, figure('age', '<', ASK_ABOUT_PREGNANCY_UNDER), {
    words: 'the pregnancy question was not answered',
    holds: ({ answers }) => answers.pregnant === null,
  }),
  text: 'If you are pregnant or might be, ask a midwife or GP before you start this.',
};

export function proposeAction(code: ActionCode, caution: string | null): ProposedAction {
  const { text, cadence, kind } = ACTIONS[code];
  return { code, text, cadence, caution: kind ? caution : null };
}
