import { getMarker } from '@rowan/core/markers/catalogue';
import { all, anyResult, not, type Condition } from '../conditions';
import { isFlagged } from '../facts';
import type { Rule } from '../rule';

const anyFlagged = anyResult('is low or high', isFlagged);

const everyResultNormal = all(
  anyResult('is normal', ({ flag }) => flag === 'normal'),
  not(anyResult('is low, high, undecided or not reported', ({ flag }) => flag !== 'normal')),
);

const SAYS_NONE = /^(no|none|nothing|nil|n\/?a|no (medicines?|medications?)|-+)\.?$/i;

const listedMedicines: Condition = {
  words: 'listed a medicine',
  holds: ({ answers }) => !!answers.medicines && !SAYS_NONE.test(answers.medicines),
};

const recentlyIll: Condition = {
  words: 'was recently ill',
  holds: ({ answers }) => answers.recentIllness === true,
};

const movedByIllness = anyResult(
  'is for a marker best measured when well',
  ({ markerCode, value }) =>
    value !== null && getMarker(markerCode).preparation.includes('when_well'),
);

/** For these two, a figure beyond the impossible limits would also have been past a threshold. */
const beyondItsFormula = anyResult(
  'for globulin or transferrin saturation works out beyond its impossible limits',
  ({ markerCode, rejectReason }) =>
    rejectReason === 'formula_invalid' &&
    ['globulin', 'transferrin_saturation'].includes(markerCode),
);

export const OVERALL_RULES: Rule[] = [
  {
    id: 'R64',
    when: beyondItsFormula,
    about: beyondItsFormula,
    says: 'We could not work out {markers}, because the results behind it are an unusual combination. They should be measured again.',
    gp: 'soon',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
  {
    id: 'R65',
    when: listedMedicines,
    says: 'You told us about medicines that you use. Some affect blood results, so show these to whoever prescribes them, and carry on as they have directed.',
    gp: 'none',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
  {
    id: 'R66',
    when: all(recentlyIll, movedByIllness),
    about: movedByIllness,
    says: 'You were unwell shortly before this test, which can move {markers} away from your usual level.',
    followUp: 'A repeat once you have been well for 2 weeks will be a fairer guide.',
    gp: 'none',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
  {
    id: 'R59',
    when: anyFlagged,
    says: "A result outside its range is not a diagnosis. The GP's comment explains what yours may mean for you.",
    gp: 'none',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
  {
    id: 'R60',
    when: anyResult('is not reported', ({ flag }) => flag === 'not_reported'),
    says: 'Part of this test has no result. We cannot say whether those markers are in range or not.',
    gp: 'none',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
  {
    id: 'R61',
    when: everyResultNormal,
    says: 'Each marker in this test is inside its range. A blood test cannot rule out every problem or show that a habit is harmless, so tell a GP about any symptoms.',
    gp: 'none',
    actions: ['five_a_day', 'walk'],
    source: 'NHS-EATWELL',
    status: 'unchecked',
  },
];
