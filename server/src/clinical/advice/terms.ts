import { escalationOf } from '../escalation';
import { isPregnant } from '../pregnancy';
import {
  all,
  any,
  anyResult,
  figure,
  high,
  low,
  unknown,
  value,
  type Condition,
} from './conditions';

// Conditions that more than one table uses.

export const male: Condition = { words: 'male', holds: ({ sex }) => sex === 'male' };
export const female: Condition = { words: 'female', holds: ({ sex }) => sex === 'female' };
export const pregnant: Condition = {
  words: 'pregnant',
  holds: ({ sex, answers }) => isPregnant(sex, answers),
};
export const fasted: Condition = {
  words: 'fasted',
  holds: ({ answers }) => answers.fasted === true,
};

export const darkMonths = any(figure('month', '>=', 10), figure('month', '<=', 3));
export const overAlcoholGuide = figure('units', '>', 14);
export const heavyDrinking = any(
  all(female, figure('units', '>', 35)),
  all(male, figure('units', '>', 50)),
);

export const b12Doubtful = any(value('active_b12', '<=', 70), value('total_b12', '<=', 350));
export const fastThyroid = all(low('tsh'), any(high('ft4'), high('ft3')));
export const unexplainedLowIron = all(low('ferritin'), any(male, figure('age', '>=', 50)));

export const pastSoonThreshold = anyResult(
  'is past a soon threshold',
  (result, { sex }) => escalationOf(result, sex) === 'soon',
);
export const pastSameDayThreshold = anyResult(
  'is past a same-day threshold',
  (result, { sex }) => escalationOf(result, sex) === 'same_day',
);

// eGFR is what makes a raised creatinine urgent, so creatinine stands in when there is no eGFR.
export const raisedCreatinineAlone = all(high('creatinine'), unknown('egfr'));
export const urgentCreatinineAlone = all(value('creatinine', '>', 150), unknown('egfr'));
