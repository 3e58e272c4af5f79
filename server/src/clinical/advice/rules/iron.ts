import { all, any, anyResult, figure, high, low, not, value } from '../conditions';
import type { Rule } from '../rule';
import { female, unexplainedLowIron } from '../terms';

const raisedIronResult = anyResult(
  'for ferritin or transferrin saturation is high',
  ({ markerCode, flag }) =>
    flag === 'high' && ['ferritin', 'transferrin_saturation'].includes(markerCode),
);

export const IRON_RULES: Rule[] = [
  {
    id: 'R41',
    when: all(low('ferritin'), female, figure('age', '<', 50)),
    about: ['ferritin'],
    says: 'You are low on stored iron. Periods, pregnancy and diet are the usual reasons, and a GP can check your blood count.',
    gp: 'routine',
    actions: ['iron_food', 'tea_gap', 'iron_supp'],
    source: 'BSG-IRON',
    status: 'checked',
  },
  {
    id: 'R42',
    when: unexplainedLowIron,
    about: ['ferritin'],
    says: 'You are low on stored iron, and it is important to learn why. A GP can look for the cause, which includes ruling out slow blood loss that you cannot see.',
    gp: 'soon',
    source: 'BSG-IRON',
    status: 'checked',
  },
  {
    id: 'R43',
    when: low('transferrin_saturation'),
    about: ['transferrin_saturation'],
    says: 'There was not much iron moving through your blood. That changes a lot between days, and ferritin is the steadier guide.',
    gp: 'none',
    actions: ['iron_food', 'tea_gap'],
    source: 'HAEM-UK',
    status: 'checked',
  },
  {
    id: 'R44',
    when: all(high('ferritin'), high('transferrin_saturation')),
    about: ['ferritin', 'transferrin_saturation'],
    says: 'Your ferritin and transferrin saturation are both raised, so your body may be holding too much iron. A GP can test for an inherited cause.',
    gp: 'soon',
    source: 'NHS-GENOTES',
    status: 'checked',
  },
  {
    id: 'R45',
    when: any(
      all(high('ferritin'), not(high('transferrin_saturation'))),
      all(high('transferrin_saturation'), not(high('ferritin'))),
    ),
    about: raisedIronResult,
    says: 'Your {markers} is raised. Causes range from inflammation, alcohol and tablets to a real excess of iron, so it should be measured again after a fast.',
    gp: 'routine',
    source: 'NHS-BORDERS',
    status: 'checked',
  },
  {
    id: 'R46',
    when: all(value('ferritin', '>=', 30), value('ferritin', '<', 100), value('hs_crp', '>', 5)),
    about: ['ferritin'],
    says: 'Your CRP shows some inflammation, which pushes ferritin up. You may have less iron in store than this figure suggests.',
    gp: 'none',
    source: 'BSG-IRON',
    status: 'unchecked',
  },
];
