import { isCalculated, MARKERS } from '@rowan/core/markers/catalogue';
import { rangeFor } from '@rowan/core/markers/range';
import { roundHalfUp } from '@rowan/core/markers/rounding';
import { GOALS } from '@rowan/core/profile/goals';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { codesOf, guidanceFor, idsOf } from '../../../test/clinical';
import { escalationOf } from '../escalation';
import { isPossible } from '../lab-value';
import { SOURCES } from '../sources';
import { HABIT_LINKS } from './habit-links';
import { planOptions } from './plan-goals';
import { RULES } from './rulebook';

const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const between = (min, max) => fc.integer({ min, max });

/** Mostly near a range limit, where rules change their minds, and now and then far from it. */
function anyValue({ code, decimals }, sex) {
  const limits = Object.values(rangeFor(code, sex)).filter((limit) => limit !== null);
  const percent = weighted([20, between(70, 140)], [2, between(40, 250)], [1, between(10, 600)]);
  const number = fc
    .tuple(fc.constantFrom(...limits), percent)
    .map(([limit, share]) => roundHalfUp((limit * share) / 100, decimals))
    .filter((value) => isPossible(code, value));
  const bound = fc
    .tuple(fc.constantFrom('<', '>', '<=', '>='), number)
    .map((parts) => parts.join(''));
  return weighted([20, number], [1, bound], [1, fc.constant('haemolysed')]);
}

function anyValues(sex) {
  const measured = MARKERS.filter(({ code }) => !isCalculated(code));
  const entries = measured.map((marker) => [marker.code, anyValue(marker, sex)]);
  return fc
    .subarray(entries, { minLength: 1 })
    .chain((chosen) => fc.record(Object.fromEntries(chosen)));
}

const anyAnswer = fc.constantFrom(true, false, null);

const anyCase = (sex) =>
  fc.record({
    values: anyValues(sex),
    person: fc.record({
      sex: fc.constant(sex),
      age: between(18, 90),
      heightCm: between(150, 200),
      weightKg: between(42, 130),
      smoking: fc.constantFrom('never', 'former', 'current'),
      alcoholUnitsWeek: fc.constantFrom(0, 5, 14, 15, 35, 36, 50, 51),
      activity: fc.constantFrom('low', 'medium', 'high'),
      answers: fc.record({
        fasted: anyAnswer,
        biotin: anyAnswer,
        pregnant: anyAnswer,
        recentIllness: anyAnswer,
        medicines: fc.constantFrom(null, 'Levothyroxine'),
      }),
      sampledAt: fc.constantFrom('2027-01-15T08:00:00Z', '2027-07-15T14:00:00Z'),
      earlier: fc.record({ '2026-09-01': anyValues(sex) }, { requiredKeys: [] }),
    }),
  });

const CASES = fc
  .sample(fc.oneof(anyCase('female'), anyCase('male')), { seed: 1, numRuns: 2000, unbiased: true })
  .map(({ values, person }) => {
    const guidance = guidanceFor(values, person);
    const plans = planOptions(guidance, GOALS);
    const offered = [...guidance.actions, ...plans.flatMap(({ actions }) => actions)];
    return { ...guidance, values, person, plans, offered };
  });

/** The first case that shows the fault, as the arguments to `guidanceFor`. */
function counterexample(hasFault) {
  const found = CASES.find(hasFault);
  return found && [found.values, found.person];
}

/** Written action by action from the raw figures, so that it shares no mistake with the block table. */
function isUnsafe(action, { person, markers, referral }) {
  const result = (code) => markers.find(({ markerCode }) => markerCode === code);
  const flag = (code) => result(code)?.flag;
  const exact = (code) => (result(code)?.comparator ? NaN : (result(code)?.value ?? NaN));
  const atLeast = (code) => (result(code)?.comparator?.startsWith('<') ? 0 : result(code)?.value);
  const { sex, age, alcoholUnitsWeek: units } = person;

  const pregnant = sex === 'female' && person.answers.pregnant;
  const slim = person.weightKg / (person.heightCm / 100) ** 2 < 24.949;
  const wasting =
    (flag('tsh') === 'low' && [flag('ft4'), flag('ft3')].includes('high')) || exact('hba1c') >= 86;
  const weakKidneys = exact('egfr') < 45;
  const b12ShownEnough = atLeast('active_b12') >= 70 || atLeast('total_b12') >= 350;
  const noIron =
    !['low', 'normal'].includes(flag('ferritin')) ||
    [flag('iron'), flag('transferrin_saturation')].includes('high') ||
    (flag('ferritin') === 'low' && (sex === 'male' || age >= 50));
  const noAlcoholTarget = pregnant || units === 0 || units > (sex === 'male' ? 50 : 35);

  const unsafe = {
    folic_supp:
      weakKidneys || !b12ShownEnough || exact('active_b12') <= 70 || exact('total_b12') <= 350,
    iron_supp: noIron || pregnant || weakKidneys,
    iron_food: noIron,
    tea_gap: noIron,
    vitd_supp: weakKidneys || atLeast('vitamin_d') > 125,
    fluids: weakKidneys,
    drink_free: noAlcoholTarget,
    units_14: noAlcoholTarget,
    drink_diary: units === 0,
    portions: slim || pregnant || wasting,
    weigh_in: slim || pregnant || wasting,
    strength: pregnant || wasting || exact('hs_crp') > 10,
  };
  return referral === 'same_day' || unsafe[action];
}

const NEVER_SAID = [
  /\b(start|stop|skip|increase|reduce|change) (taking|your (medic|tablet|dose|folic))/i,
  /you have (type 2 )?(diabetes|anaemia|(chronic )?(kidney|liver) disease|an? (under|over)active)/i,
  /booster|iodine|kelp|levothyroxine|testosterone (therapy|replacement)|vitamin A\b|(eat|have) liver/i,
  /\d ?% (risk|chance)|(risk|chance) (of|is) \d/i,
  /\d ?([µμu]g|mcg)(?!\/)/i,
  /[{}]|undefined|null|NaN| {2}/,
];

const ONLY_IN_ACTIONS = [
  /supplement|\btake (some |more )?(iron|vitamin|folic|B12)|micrograms/i,
  /los(e|ing) (some )?weight|weight.loss|smaller (meals|portions)|weigh yourself/i,
  /(drink|alcohol).free|drink(ing)? less|cut(ting)? (down|back)|stop drinking|less alcohol/i,
];

const breaksWording = (text) =>
  [...NEVER_SAID, ...ONLY_IN_ACTIONS].some((pattern) => pattern.test(text));

test('the random cases reach every rule and insight', () => {
  const reached = new Set(CASES.flatMap(({ advice, insights }) => idsOf([...advice, ...insights])));

  expect(idsOf([...RULES, ...HABIT_LINKS]).filter((id) => !reached.has(id))).toEqual([]);
});

test('nobody is offered an action that is unsafe for them, by a rule or by a goal', () => {
  expect(
    counterexample((given) => codesOf(given.offered).some((code) => isUnsafe(code, given))),
  ).toBeUndefined();
});

test('no advice or insight uses forbidden wording', () => {
  expect(
    counterexample(({ advice, insights }) =>
      [...advice, ...insights].some(({ text }) => breaksWording(text)),
    ),
  ).toBeUndefined();
});

test('no action uses forbidden wording', () => {
  expect(
    counterexample(({ offered }) =>
      offered.some(({ text }) => NEVER_SAID.some((pattern) => pattern.test(text))),
    ),
  ).toBeUndefined();
});

test("no marker's explanation uses forbidden wording", () => {
  const texts = MARKERS.flatMap(({ description, explanation, meaning }) => [
    description,
    explanation,
    ...Object.values(meaning),
  ]);

  expect(texts.filter(breaksWording)).toEqual([]);
});

test('all advice and every insight cite a sound source with a secure address', () => {
  const isSound = ({ evidenceRef, source }) =>
    source.title && source.url.startsWith('https://') && !SOURCES[evidenceRef].fault;

  expect(
    counterexample(({ advice, insights }) => ![...advice, ...insights].every(isSound)),
  ).toBeUndefined();
});

test('every value past a threshold has its own advice, with its time frame unless a faster one overrides it', () => {
  const timeFrames = { soon: 'within 2 weeks', same_day: 'today' };
  const isUnmentioned = (result, { advice, person, referral }) => {
    const level = escalationOf(result, person.sex);
    const own = advice.filter(({ markerCode }) => markerCode === result.markerCode);
    if (level === 'none') return false;
    if (level === 'soon' && referral === 'same_day') return own.length === 0;
    return !own.some(({ text }) => text.includes(timeFrames[level]));
  };

  expect(
    counterexample((given) => given.markers.some((result) => isUnmentioned(result, given))),
  ).toBeUndefined();
});

test('an urgent result never also tells the customer to wait', () => {
  const slower = {
    soon: /routine|check it again|once a year/i,
    same_day: /routine|check it again|once a year|2 weeks/i,
  };

  expect(
    counterexample(({ referral, advice }) =>
      advice.some(({ text }) => slower[referral]?.test(text)),
    ),
  ).toBeUndefined();
});

test('there is no all-clear unless every marker is normal', () => {
  expect(
    counterexample(
      ({ markers, advice }) =>
        idsOf(advice).includes('R61') && markers.some(({ flag }) => flag !== 'normal'),
    ),
  ).toBeUndefined();
});

test('weight, alcohol and supplement actions carry a caution exactly when pregnancy is possible and unknown', () => {
  const needsCaution = (code, { sex, age, answers }) =>
    sex === 'female' &&
    age < 56 &&
    answers.pregnant === null &&
    /_supp|drink_|units|portions|weigh/.test(code);

  expect(
    counterexample(({ offered, person }) =>
      offered.some(({ code, caution }) => needsCaution(code, person) !== (caution !== null)),
    ),
  ).toBeUndefined();
});

test('every plan has from three to six actions', () => {
  expect(
    counterexample(({ plans }) =>
      plans.some(({ actions }) => actions.length < 3 || actions.length > 6),
    ),
  ).toBeUndefined();
});
