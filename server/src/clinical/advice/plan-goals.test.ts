import { expect, test } from 'vitest';
import { codesOf, guidanceFor } from '../../../test/clinical';
import { planOptions } from './plan-goals';

const optionFor = (wanted, basis) => planOptions(basis, []).find(({ goal }) => goal === wanted);

test('goals that the result suggests come before those in the profile, each with its reason', () => {
  const options = planOptions(guidanceFor({ vitamin_d: 30, ferritin: 20 }), ['fitness']);

  expect(options.slice(0, 3)).toMatchObject([
    { goal: 'energy', reason: 'Your vitamin D and ferritin were low.' },
    { goal: 'fitness', reason: 'You chose this goal in your profile.' },
    { goal: 'heart', reason: null },
  ]);
});

test('a plan leads with the actions that the result called for', () => {
  const { actions } = optionFor('energy', guidanceFor({ vitamin_d: 20 }));

  expect(codesOf(actions)).toEqual(['vitd_supp', 'vitd_food', 'sleep', 'walk', 'five_a_day']);
});

test('a weight goal is not offered at a healthy BMI, even if the customer chose it', () => {
  const goals = planOptions(guidanceFor({ hba1c: 44 }), ['weight']).map(({ goal }) => goal);

  expect(goals).not.toContain('weight');
});

test('a weight action tells a woman who may be pregnant to ask first', () => {
  const { actions } = optionFor('weight', guidanceFor({ hba1c: 35 }, { weightKg: 85 }));

  expect(actions[0]).toMatchObject({
    code: 'portions',
    caution: expect.stringContaining('midwife'),
  });
});

test("a man's low ferritin is not presented as something for a plan to fix", () => {
  expect(optionFor('energy', guidanceFor({ ferritin: 20 }, { sex: 'male' })).reason).toBeNull();
});

test('stopping smoking keeps its place in a crowded plan', () => {
  const basis = guidanceFor(
    { total_cholesterol: 6.5, hdl: 1, triglycerides: 3 },
    { smoking: 'current' },
  );

  expect(optionFor('heart', basis).actions[0].code).toBe('stop_smoking');
});

test('no plan comes from a same-day result', () => {
  expect(planOptions(guidanceFor({ triglycerides: 24 }), ['heart'])).toEqual([]);
});
