import { describe, expect, test } from 'vitest';
import { daily, january, planOf, weekly } from '../../test/plans';
import { adherence, dayProgress, streakOf, weekProgress } from './progress';

const PAUSED_FROM_6_TO_12 = [
  { from: january(4), to: january(6) },
  { from: january(12), to: null },
];

describe('progress', () => {
  test('two daily actions and one weekly action with 6 ticks is 40%', () => {
    const plan = planOf([daily(4, 5, 6), daily(4, 5), weekly(5)]);
    expect(weekProgress(plan, january(6))).toEqual({ done: 6, expected: 15, percent: 40 });
  });

  test('a week ends on Sunday and starts again on Monday', () => {
    const plan = planOf([weekly(4)]);
    expect([10, 11].map((day) => weekProgress(plan, january(day)).percent)).toEqual([100, 0]);
  });

  test('a week runs across the new year', () => {
    expect(weekProgress(planOf([weekly(3)]), '2026-12-28').percent).toBe(100);
  });

  test('it never passes 100%', () => {
    expect(weekProgress(planOf([weekly(4, 5, 6)]), january(6)).percent).toBe(100);
  });

  test("a day's own progress leaves weekly actions out", () => {
    expect(dayProgress(planOf([daily(5), daily(), weekly(5)]), january(5)).percent).toBe(50);
  });
});

describe('adherence', () => {
  test('it counts only the days asked about', () => {
    const plan = planOf([daily(4, 5, 6, 9)]);
    expect(adherence(plan, january(5), january(8))).toEqual({ done: 2, expected: 4, percent: 50 });
  });

  test('paused days are not held against anyone', () => {
    const plan = planOf([daily(4, 5, 6, 12)], { periods: PAUSED_FROM_6_TO_12 });
    expect(adherence(plan, january(1), january(12)).percent).toBe(100);
  });

  test('a weekly action is expected once in each week', () => {
    const plan = planOf([weekly(10)]);
    expect(adherence(plan, january(4), january(17))).toMatchObject({ done: 1, expected: 2 });
  });

  test('a removed action counts until the day it was taken out', () => {
    const plan = planOf([], { removedActions: [{ ...daily(4), removedOn: january(6) }] });
    expect(adherence(plan, january(4), january(20))).toMatchObject({ done: 1, expected: 2 });
  });

  test('nothing is expected before the plan began', () => {
    expect(adherence(planOf([daily(4)]), january(1), january(3)).expected).toBe(0);
  });
});

describe('a streak', () => {
  test('it counts days in a row with any tick', () => {
    expect(streakOf(planOf([daily(4, 6), weekly(5)]), january(6))).toBe(3);
  });

  test('it stands while today has no tick yet', () => {
    expect(streakOf(planOf([daily(4, 5)]), january(6))).toBe(2);
  });

  test('a missed day ends it', () => {
    expect(streakOf(planOf([daily(4, 5, 7)]), january(7))).toBe(1);
  });

  test('a pause does not end it', () => {
    const plan = planOf([daily(4, 5, 13)], { periods: PAUSED_FROM_6_TO_12 });
    expect(streakOf(plan, january(13))).toBe(3);
  });
});
