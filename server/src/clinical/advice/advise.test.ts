import { describe, expect, test } from 'vitest';
import { codesOf, guidanceFor, healthProfile, idsOf, resultsOf } from '../../../test/clinical';
import { blockedActionsForProfile } from './advise';

const textOf = (items, wanted) => items.find(({ id }) => id === wanted).text;

describe('urgency', () => {
  test('the most urgent advice comes first', () => {
    const { advice } = guidanceFor({ total_cholesterol: 5.5, alp: 140, tsh: 12 });

    expect(idsOf(advice)).toEqual(['R29', 'R04', 'R19', 'R59']);
  });

  test('mildly raised cholesterol can wait three months', () => {
    expect(textOf(guidanceFor({ total_cholesterol: 5.5 }).advice, 'R19')).toMatch(/in 3 months\.$/);
  });

  test('a GP visit within two weeks replaces a slower retest', () => {
    expect(textOf(guidanceFor({ total_cholesterol: 8 }).advice, 'R19')).not.toContain('3 months');
  });

  test('an urgent value that no rule covers still gets its own advice', () => {
    const [first] = guidanceFor({ iron: 75 }).advice;

    expect(first).toMatchObject({
      markerCode: 'iron',
      text: expect.stringMatching(/GP today.*111.*999/),
    });
  });

  test.each([
    ['vitamin_d', 420],
    ['urea', 34],
  ])('a same-day %s gets no everyday remark beside its urgent advice', (code, value) => {
    const { advice } = guidanceFor({ [code]: value });

    expect(advice.filter(({ markerCode }) => markerCode === code)).toMatchObject([
      { text: expect.stringContaining('GP today') },
    ]);
  });

  test('losing eGFR to pregnancy does not make a high creatinine less urgent', () => {
    expect(guidanceFor({ creatinine: 195 }, { answers: { pregnant: true } }).referral).toBe(
      'same_day',
    );
  });

  test('a saturation too high to be believed still reaches a GP soon', () => {
    expect(guidanceFor({ iron: 45, tibc: 25 }).referral).toBe('soon');
  });

  test('advice is pinned to the marker that is out of range', () => {
    expect(guidanceFor({ alt: 20, ggt: 60 }).advice[0].markerCode).toBe('ggt');
  });
});

describe('a bound that spans a limit', () => {
  test('CRP <5 is not read as inflammation', () => {
    expect(idsOf(guidanceFor({ hs_crp: '<5' }).advice)).not.toContain('R50');
  });

  test('active B12 <100 does not make folic acid safe', () => {
    expect(codesOf(guidanceFor({ folate: 3.4, active_b12: '<100' }).actions)).toEqual([
      'folate_food',
    ]);
  });
});

describe('earlier results', () => {
  test('weak kidneys in the last test still block a supplement', () => {
    const person = { age: 70, earlier: { '2027-03-01': { creatinine: 140 } } };

    expect(codesOf(guidanceFor({ vitamin_d: 40 }, person).actions)).toEqual([
      'vitd_food',
      'outdoors',
    ]);
  });

  test('a newer, healthy kidney result lifts that block', () => {
    const earlier = { '2027-03-01': { creatinine: 140 }, '2027-05-01': { creatinine: 70 } };

    expect(codesOf(guidanceFor({ vitamin_d: 40 }, { age: 70, earlier }).actions)).toContain(
      'vitd_supp',
    );
  });

  test('monthly results add up to a lasting one', () => {
    const earlier = {
      '2027-03-15': { hba1c: 43 },
      '2027-04-15': { hba1c: 44 },
      '2027-05-15': { hba1c: 43 },
    };

    expect(textOf(guidanceFor({ hba1c: 44 }, { earlier }).advice, 'R68')).toContain(
      'still shows HbA1c out of range',
    );
  });

  test('a repeat that came too soon to show a change is not called lasting', () => {
    const earlier = { '2027-05-15': { hba1c: 43 } };

    expect(idsOf(guidanceFor({ hba1c: 44 }, { earlier }).advice)).not.toContain('R68');
  });

  test('a swing from low to high is not called an improvement', () => {
    const earlier = { '2027-01-15': { vitamin_d: 30 } };

    expect(idsOf(guidanceFor({ vitamin_d: 200 }, { earlier }).advice)).not.toContain('R69');
  });

  test('a sample taken later is not treated as an earlier one', () => {
    const earlier = { '2027-09-15': { hba1c: 36 } };

    expect(guidanceFor({ hba1c: 44 }, { earlier })).toEqual(guidanceFor({ hba1c: 44 }));
  });
});

describe('insights', () => {
  test("an insight sets the customer's own habit beside their own numbers", () => {
    const { insights } = guidanceFor({ ggt: 80, alt: 30 }, { alcoholUnitsWeek: 22 });

    expect(textOf(insights, 'I01')).toMatch(
      /22 units.*GGT at 80 U\/L \(high\) and ALT at 30 U\/L \(in range\)/,
    );
  });

  test('a habit gives no insight when none of its markers was reported', () => {
    expect(guidanceFor({ ggt: 'haemolysed', tsh: 2 }, { alcoholUnitsWeek: 22 }).insights).toEqual(
      [],
    );
  });

  test('someone who skipped the fasting question is not told that they ate', () => {
    expect(guidanceFor({ triglycerides: 2 }, { answers: { fasted: null } }).insights).toEqual([]);
  });

  test('a high ferritin brings no warning that plants can lower it', () => {
    expect(guidanceFor({ ferritin: 250 }).insights).toEqual([]);
  });

  test('a same-day result comes with no insights', () => {
    expect(guidanceFor({ alt: 900 }, { alcoholUnitsWeek: 22 }).insights).toEqual([]);
  });

  test('an ALT that needs a GP soon is not put down to training', () => {
    expect(guidanceFor({ alt: 200 }, { activity: 'high' }).insights).toEqual([]);
  });
});

describe('blocks from the profile', () => {
  const now = new Date('2027-06-15T12:00:00Z');

  test('before any result, a slim heavy drinker is kept from weight, alcohol, iron and folic acid actions', () => {
    expect(blockedActionsForProfile(healthProfile({ alcoholUnitsWeek: 40 }), now).sort()).toEqual([
      'drink_free',
      'folic_supp',
      'iron_food',
      'iron_supp',
      'portions',
      'tea_gap',
      'units_14',
      'weigh_in',
    ]);
  });

  test('a known ferritin lifts the block on iron foods', () => {
    expect(
      blockedActionsForProfile(healthProfile(), now, resultsOf({ ferritin: 22 })),
    ).not.toContain('iron_food');
  });
});
