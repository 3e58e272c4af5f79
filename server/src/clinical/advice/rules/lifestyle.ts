import { all, figure, habit, not } from '../conditions';
import type { Rule } from '../rule';
import { heavyDrinking, overAlcoholGuide, pregnant } from '../terms';

export const LIFESTYLE_RULES: Rule[] = [
  {
    id: 'R52',
    when: habit('smoking', 'current'),
    says: 'Nothing would do more for your health than giving up smoking. You are more likely to manage it with NHS support, which is free.',
    gp: 'none',
    actions: ['stop_smoking'],
    source: 'NICE-NG209',
    status: 'unchecked',
  },
  {
    id: 'R53',
    when: all(overAlcoholGuide, not(heavyDrinking), not(pregnant)),
    says: 'You told us that you have {units} units of alcohol a week. The UK guide for keeping risk low is no more than 14.',
    gp: 'none',
    actions: ['drink_diary', 'drink_free', 'units_14'],
    source: 'NHS-ALCOHOL',
    status: 'checked',
  },
  {
    id: 'R54',
    when: heavyDrinking,
    says: 'At {units} units of alcohol a week, it can be dangerous to stop suddenly. Make any change with a GP or an alcohol service, who can also arrange a liver scan.',
    gp: 'soon',
    actions: ['drink_diary'],
    source: 'NHS-ALCOHOL',
    status: 'checked',
  },
  {
    id: 'R55',
    when: habit('activity', 'low'),
    says: 'You told us that you are not very active. Any movement counts, and 150 minutes a week is a good aim to work towards slowly.',
    gp: 'none',
    actions: ['walk', 'strength'],
    source: 'CMO-ACTIVITY',
    status: 'unchecked',
  },
  {
    id: 'R56',
    when: all(figure('bmi', '>=', 25), not(pregnant)),
    says: 'Your BMI is {bmi}, and the healthy range is 18.5 to 24.9. It is a rough guide, because it counts muscle and fat alike.',
    gp: 'none',
    actions: ['portions', 'weigh_in', 'walk'],
    source: 'NICE-NG246',
    status: 'unchecked',
  },
  {
    id: 'R57',
    when: figure('bmi', '<', 18.5),
    says: 'Your BMI is {bmi}, which is under the healthy range of 18.5 to 24.9. A GP can help to find out why.',
    gp: 'routine',
    source: 'NICE-NG246',
    status: 'unchecked',
  },
  {
    id: 'R58',
    when: pregnant,
    says: 'Pregnancy changes many blood results, so our ranges may not fit you. Share these with your midwife, follow their advice on vitamins, and let them know if you drink any alcohol.',
    gp: 'soon',
    source: 'NICE-NG201',
    status: 'unchecked',
  },
];
