import type { MarkerCode } from '@rowan/core/markers/marker';
import type { CitableId } from '../sources';
import { all, any, figure, habit, high, not, type Condition } from './conditions';
import { darkMonths, male, overAlcoholGuide, pastSoonThreshold, pregnant } from './terms';

/** One person's results prove no cause, so each says "can" or "is linked with". All are unchecked. */
interface HabitLink {
  id: string;
  when: Condition;
  /** At least one must have been reported. */
  markers: MarkerCode[];
  title: string;
  /** Comes before the customer's own numbers. May hold {markers}, {units} or {bmi}. */
  says: string;
  /** Comes after them. */
  outlook: string;
  source: CitableId;
}

const always: Condition = { words: 'always', holds: () => true };
const hadEaten: Condition = {
  words: 'said that they had not fasted',
  holds: ({ answers }) => answers.fasted === false,
};

/** A workout or a meal must not explain away a value that needs a GP. */
const safeToReassure = not(pastSoonThreshold);

const NO_SAFE_VERDICT = 'A result in range would not make this amount safe.';

export const HABIT_LINKS: HabitLink[] = [
  {
    id: 'I01',
    when: overAlcoholGuide,
    markers: ['ggt', 'alt'],
    title: 'Alcohol and your liver',
    says: 'You have {units} units of alcohol a week, which can raise {markers}.',
    outlook: `Liver enzymes tend to reflect the last 4 to 8 weeks. ${NO_SAFE_VERDICT}`,
    source: 'BSG-LIVER',
  },
  {
    id: 'I02',
    when: overAlcoholGuide,
    markers: ['triglycerides', 'urate'],
    title: 'Alcohol, blood fats and uric acid',
    says: 'Your {units} units of alcohol a week can raise {markers}.',
    outlook: `Levels tend to reflect the last 2 to 4 weeks. ${NO_SAFE_VERDICT}`,
    source: 'NICE-NG238',
  },
  {
    id: 'I03',
    when: overAlcoholGuide,
    markers: ['ferritin', 'folate'],
    title: 'Alcohol, iron and folate',
    says: 'Your {units} units of alcohol a week can push ferritin up and folate down.',
    outlook: `Levels tend to reflect the last 2 to 3 months. ${NO_SAFE_VERDICT}`,
    source: 'BSH-FERRITIN',
  },
  {
    id: 'I04',
    when: habit('smoking', 'current'),
    markers: ['hdl', 'hs_crp'],
    title: 'Smoking and your heart',
    says: 'You told us that you smoke, which can lower protective cholesterol and add to inflammation.',
    outlook:
      'After the last cigarette HDL can recover within weeks, while inflammation eases over years.',
    source: 'NICE-NG209',
  },
  {
    id: 'I05',
    when: habit('activity', 'low'),
    markers: ['hba1c', 'triglycerides', 'hdl'],
    title: 'What moving more can do',
    says: 'You described your activity as low, which is linked with higher blood sugar and blood fats, and with less protective cholesterol.',
    outlook: 'A more active routine takes about 3 months to show.',
    source: 'CMO-ACTIVITY',
  },
  {
    id: 'I06',
    when: all(habit('activity', 'high'), safeToReassure),
    markers: ['alt', 'creatinine', 'egfr', 'hs_crp'],
    title: 'Training before a test',
    says: 'You are very active, and a hard session can make {markers} look worse for a short while.',
    outlook: 'Any effect of training fades after 2 to 7 days of rest.',
    source: 'BSG-LIVER',
  },
  {
    id: 'I07',
    when: habit('activity', 'high'),
    markers: ['ferritin'],
    title: 'Training and your iron',
    says: 'You are very active, and endurance training in particular can run iron stores down.',
    outlook: 'Stores change slowly, over 2 to 3 months.',
    source: 'BSG-IRON',
  },
  {
    id: 'I08',
    when: all(figure('bmi', '>=', 25), not(pregnant)),
    markers: ['hba1c', 'alt', 'triglycerides', 'urate', 'hs_crp'],
    title: 'Your BMI and these results',
    says: 'Your BMI is {bmi}, and a BMI of 25 or more is linked with higher {markers}.',
    outlook: 'Levels tend to follow everyday habits over 3 to 6 months.',
    source: 'NICE-NG246',
  },
  {
    id: 'I09',
    when: all(figure('bmi', '>=', 30), male),
    markers: ['testosterone', 'shbg'],
    title: 'Your BMI and testosterone',
    says: 'Your BMI is {bmi}, and in men a BMI of 30 or more is linked with lower {markers}.',
    outlook: 'Hormones tend to follow everyday habits over 3 to 6 months.',
    source: 'BSSM',
  },
  {
    id: 'I10',
    when: darkMonths,
    markers: ['vitamin_d'],
    title: 'The time of year',
    says: 'You took this sample in the darker half of the year, when vitamin D can be at its lowest.',
    outlook: 'The fairest comparison is with a test from the same season.',
    source: 'NHS-VITD',
  },
  {
    id: 'I11',
    when: all(hadEaten, safeToReassure),
    markers: ['triglycerides', 'testosterone'],
    title: 'Eating before your sample',
    says: 'You had not fasted, and a meal can lift triglycerides and lower testosterone.',
    outlook: 'A fasting sample would show how much difference that made.',
    source: 'BSSM',
  },
  {
    id: 'I12',
    when: always,
    markers: ['ldl', 'non_hdl', 'apob'],
    title: 'Food and cholesterol',
    says: 'We have not asked what you eat, but plenty of saturated fat with little fibre can raise {markers}.',
    outlook: 'A change of diet takes 6 to 12 weeks to show.',
    source: 'NICE-NG238',
  },
  {
    id: 'I13',
    when: not(any(high('total_b12'), high('ferritin'))),
    markers: ['active_b12', 'total_b12', 'ferritin'],
    title: 'If you eat mostly plants',
    says: 'A diet with few or no animal foods can slowly lower {markers}.',
    outlook: 'Stores can take months or years to run down.',
    source: 'NICE-NG239',
  },
  {
    id: 'I14',
    when: always,
    markers: ['lpa', 'tpo_ab', 'tg_ab'],
    title: 'Not down to your habits',
    says: 'Food and exercise can do very little to change {markers}.',
    outlook: 'That is why no plan sets a target here.',
    source: 'HEARTUK-LPA',
  },
];
