import { bandFor } from '@rowan/core/markers/flag';
import { describe, expect, test } from 'vitest';
import { codesOf, guidanceFor, idsOf, resultsOf } from '../../test/clinical';
import { RULES } from './advice/rulebook';
import { escalationOf } from './escalation';
import { convertLabValue } from './lab-value';

function resultFor(code, values, sex, age) {
  return resultsOf(values, { sex, age }).find(({ markerCode }) => markerCode === code);
}

function judge(result, sex) {
  const band = bandFor(result, sex)?.code ?? null;
  return [result.value, result.unit, result.flag, band, escalationOf(result, sex)];
}

describe('a lab value', () => {
  test.each([
    [
      'vitamin D of 20 is low and needs a GP soon',
      ['vitamin_d', 20, 'nmol/L', 'female'],
      [20, 'nmol/L', 'low', 'deficient', 'soon'],
    ],
    [
      'vitamin D exactly on its lower limit is normal',
      ['vitamin_d', 50, 'nmol/L', 'female'],
      [50, 'nmol/L', 'normal', 'sufficient', 'none'],
    ],
    [
      'HbA1c exactly on its upper limit is normal',
      ['hba1c', 41, 'mmol/mol', 'female'],
      [41, 'mmol/mol', 'normal', 'normal', 'none'],
    ],
    [
      'HbA1c of 42 is high',
      ['hba1c', 42, 'mmol/mol', 'female'],
      [42, 'mmol/mol', 'high', 'high_risk', 'none'],
    ],
    [
      'cholesterol of 5.04 is rounded into range',
      ['total_cholesterol', 5.04, 'mmol/L', 'female'],
      [5.0, 'mmol/L', 'normal', 'healthy', 'none'],
    ],
    [
      'HDL of 1.1 is low for a woman',
      ['hdl', 1.1, 'mmol/L', 'female'],
      [1.1, 'mmol/L', 'low', null, 'none'],
    ],
    [
      'HDL of 1.1 is normal for a man',
      ['hdl', 1.1, 'mmol/L', 'male'],
      [1.1, 'mmol/L', 'normal', null, 'none'],
    ],
    ['HDL is never high', ['hdl', 2.4, 'mmol/L', 'male'], [2.4, 'mmol/L', 'normal', null, 'none']],
    [
      'active B12 can be normal and still borderline',
      ['active_b12', 55, 'pmol/L', 'female'],
      [55.0, 'pmol/L', 'normal', 'indeterminate', 'none'],
    ],
    [
      'ApoB of 1.005 rounds up and out of range',
      ['apob', 1.005, 'g/L', 'female'],
      [1.01, 'g/L', 'high', null, 'none'],
    ],
    [
      'CRP of zero is a normal result',
      ['hs_crp', 0, 'mg/L', 'female'],
      [0.0, 'mg/L', 'normal', 'low_risk', 'none'],
    ],
    [
      'HbA1c of 6.5% is 48 mmol/mol',
      ['hba1c', 6.5, '%', 'female'],
      [48, 'mmol/mol', 'high', 'diabetes_range', 'soon'],
    ],
    [
      'vitamin D of 20 ng/mL just reaches its range',
      ['vitamin_d', 20, 'ng/mL', 'female'],
      [50, 'nmol/L', 'normal', 'sufficient', 'none'],
    ],
    [
      'cholesterol of 195 mg/dL is 5.0 mmol/L',
      ['total_cholesterol', 195, 'mg/dL', 'female'],
      [5.0, 'mmol/L', 'normal', 'healthy', 'none'],
    ],
    [
      'triglycerides of 195 mg/dL are 2.2 mmol/L',
      ['triglycerides', 195, 'mg/dL', 'female'],
      [2.2, 'mmol/L', 'normal', 'raised_if_fasted', 'none'],
    ],
    [
      'folate in nmol/L is converted',
      ['folate', 8.8, 'nmol/L', 'female'],
      [3.9, 'µg/L', 'normal', 'indeterminate', 'none'],
    ],
    [
      'creatinine in umol/l needs no conversion',
      ['creatinine', 85, 'umol/l', 'female'],
      [85, 'µmol/L', 'high', null, 'none'],
    ],
    [
      "testosterone of 230 ng/dL just reaches a man's range",
      ['testosterone', 230, 'ng/dL', 'male'],
      [8.0, 'nmol/L', 'normal', 'borderline', 'none'],
    ],
    [
      'triglycerides of exactly 20 can wait two weeks',
      ['triglycerides', 20, 'mmol/L', 'female'],
      [20.0, 'mmol/L', 'high', 'very_high', 'soon'],
    ],
    [
      'triglycerides of 20.1 need a doctor the same day',
      ['triglycerides', 20.1, 'mmol/L', 'female'],
      [20.1, 'mmol/L', 'high', 'urgent', 'same_day'],
    ],
    [
      'TSH of exactly 10 needs a GP soon',
      ['tsh', 10, 'mIU/L', 'female'],
      [10.0, 'mIU/L', 'high', 'raised', 'soon'],
    ],
    [
      'ALT of 120 needs a GP soon for a woman',
      ['alt', 120, 'U/L', 'female'],
      [120, 'U/L', 'high', null, 'soon'],
    ],
    [
      'ALT of 120 is not escalated for a man',
      ['alt', 120, 'U/L', 'male'],
      [120, 'U/L', 'high', null, 'none'],
    ],
    [
      'ALT of 4200 is believed, and needs a doctor the same day',
      ['alt', 4200, 'U/L', 'male'],
      [4200, 'U/L', 'high', null, 'same_day'],
    ],
  ])('%s', (_, [code, value, unit, sex], expected) => {
    const converted = convertLabValue(code, { value, comparator: null, unit });

    expect(judge(resultFor(code, { [code]: converted.value }, sex), sex)).toEqual(expected);
  });

  test.each([
    ['lipoprotein(a) by mass is refused', ['lpa', 50, 'mg/dL'], 'unsupported_unit'],
    [
      'an HbA1c percentage labelled as mmol/mol is refused',
      ['hba1c', 5.6, 'mmol/mol'],
      'impossible_value',
    ],
  ])('%s', (_, [code, value, unit], fault) => {
    expect(convertLabValue(code, { value, comparator: null, unit })).toEqual({ fault });
  });
});

describe('a calculated marker', () => {
  test.each([
    [
      'LDL is worked out when triglycerides are exactly 4.5',
      ['ldl', { total_cholesterol: 6.2, hdl: 1.1, triglycerides: 4.5 }, 'male', 45],
      [3.1, 'mmol/L', 'high', 'raised', 'none'],
    ],
    [
      'non-HDL of 5.4 less 1.4 is exactly on its limit',
      ['non_hdl', { total_cholesterol: 5.4, hdl: 1.4 }, 'female', 45],
      [4.0, 'mmol/L', 'normal', 'healthy', 'none'],
    ],
    [
      'a woman of 62 with creatinine of 91 has a low eGFR',
      ['egfr', { creatinine: 91 }, 'female', 62],
      [58, 'mL/min/1.73m2', 'low', 'G3a', 'soon'],
    ],
    [
      'a man of 30 with creatinine of 70 has an eGFR of 120',
      ['egfr', { creatinine: 70 }, 'male', 30],
      [120, 'mL/min/1.73m2', 'normal', 'G1', 'none'],
    ],
    [
      'free testosterone comes from testosterone, SHBG and albumin',
      ['free_testosterone', { testosterone: 15, shbg: 40, albumin: 43 }, 'male', 40],
      [0.274, 'nmol/L', 'normal', null, 'none'],
    ],
    [
      'a free androgen index of 8.75 rounds to 8.8',
      ['fai', { testosterone: 2.1, shbg: 24 }, 'female', 28],
      [8.8, '%', 'high', null, 'none'],
    ],
  ])('%s', (_, [code, values, sex, age], expected) => {
    expect(judge(resultFor(code, values, sex, age), sex)).toEqual(expected);
  });

  test.each([
    [
      'LDL is not reported when triglycerides are 4.6',
      ['ldl', { total_cholesterol: 6.2, hdl: 1.1, triglycerides: 4.6 }, 'male', 45],
      'formula_invalid',
    ],
    [
      'transferrin saturation is not reported when iron was rejected',
      ['transferrin_saturation', { iron: 'haemolysed', tibc: 60 }, 'female', 35],
      'missing_input',
    ],
    [
      'globulin is not reported when albumin exceeds total protein',
      ['globulin', { total_protein: 44, albumin: 46 }, 'male', 50],
      'formula_invalid',
    ],
  ])('%s', (_, [code, values, sex, age], rejectReason) => {
    expect(resultFor(code, values, sex, age)).toMatchObject({
      value: null,
      flag: 'not_reported',
      rejectReason,
    });
  });
});

describe('advice', () => {
  test.each([
    [
      'folic acid is withheld when B12 was not tested',
      {
        values: { folate: 3.4 },
        person: { sex: 'female', age: 34 },
        rules: ['R18', 'R59'],
        actions: ['folate_food'],
        removed: ['folic_supp'],
        referral: 'none',
      },
    ],
    [
      'folic acid is offered when B12 is clearly enough',
      {
        values: { folate: 3.4, active_b12: 95 },
        person: { sex: 'female', age: 34 },
        rules: ['R18', 'R59'],
        actions: ['folate_food', 'folic_supp'],
        removed: [],
        referral: 'none',
      },
    ],
    [
      'iron foods are withheld when ferritin is high',
      {
        values: { ferritin: 480, iron: 7, tibc: 55 },
        person: { sex: 'male', age: 44 },
        rules: ['R43', 'R45', 'R59'],
        actions: [],
        removed: ['iron_food', 'tea_gap'],
        referral: 'routine',
      },
    ],
    [
      'winter vitamin D is withheld above 125',
      {
        values: { vitamin_d: 126 },
        person: { sex: 'female', age: 40, sampledAt: '2027-01-15T08:00:00.000Z' },
        rules: ['R13', 'R14', 'R61'],
        actions: ['five_a_day', 'walk'],
        removed: ['vitd_supp'],
        referral: 'none',
      },
    ],
    [
      'a man with low ferritin is sent to his GP with no iron actions',
      {
        values: { ferritin: 22, iron: 8, tibc: 74 },
        person: { sex: 'male', age: 31 },
        rules: ['R42', 'R43', 'R59'],
        actions: [],
        removed: ['iron_food', 'tea_gap'],
        referral: 'soon',
      },
    ],
    [
      'a woman of 49 with low ferritin gets the iron actions',
      {
        values: { ferritin: 22 },
        person: { sex: 'female', age: 49 },
        rules: ['R41', 'R59'],
        actions: ['iron_food', 'iron_supp', 'tea_gap'],
        removed: [],
        referral: 'routine',
      },
    ],
    [
      'a woman on 35 units is offered alcohol targets',
      {
        values: { ggt: 80 },
        person: { sex: 'female', age: 42, alcoholUnitsWeek: 35 },
        rules: ['R01', 'R02', 'R53', 'R59'],
        actions: ['drink_diary', 'drink_free', 'units_14', 'walk'],
        removed: ['portions'],
        referral: 'routine',
      },
    ],
    [
      'a woman on 36 units is offered no alcohol target',
      {
        values: { ggt: 80 },
        person: { sex: 'female', age: 42, alcoholUnitsWeek: 36 },
        rules: ['R01', 'R02', 'R54', 'R59'],
        actions: ['drink_diary', 'walk'],
        removed: ['drink_free', 'portions', 'units_14'],
        referral: 'soon',
      },
    ],
    [
      'weight loss is withheld at a BMI of 24.9',
      {
        values: { hba1c: 44 },
        person: { sex: 'male', age: 52, weightKg: 72 },
        rules: ['R08', 'R59'],
        actions: ['no_sugary_drinks', 'walk', 'wholegrain'],
        removed: ['portions', 'weigh_in'],
        referral: 'routine',
      },
    ],
    [
      'pregnancy removes weight, alcohol and iron tablet actions',
      {
        values: { alt: 48, ferritin: 20 },
        person: {
          sex: 'female',
          age: 32,
          answers: { pregnant: true },
          weightKg: 85,
          alcoholUnitsWeek: 0,
        },
        rules: ['R01', 'R03', 'R41', 'R58', 'R59'],
        actions: ['iron_food', 'tea_gap', 'walk'],
        removed: ['drink_free', 'iron_supp', 'portions', 'weigh_in'],
        referral: 'soon',
      },
    ],
    [
      'weak kidneys remove fluids and supplements',
      {
        values: { creatinine: 148, urate: 480, vitamin_d: 40 },
        person: { sex: 'male', age: 70 },
        rules: ['R12', 'R47', 'R49', 'R59'],
        actions: ['drink_free', 'less_salt', 'no_sugary_drinks', 'outdoors', 'vitd_food'],
        removed: ['fluids', 'portions', 'vitd_supp'],
        referral: 'soon',
      },
    ],
    [
      'a fast thyroid with inflammation leaves only walking',
      {
        values: { tsh: 0.02, ft4: 29, hs_crp: 14 },
        person: { sex: 'female', age: 38, weightKg: 80, activity: 'low' },
        rules: ['R31', 'R51', 'R55', 'R56', 'R59'],
        actions: ['walk'],
        removed: ['portions', 'strength', 'weigh_in'],
        referral: 'soon',
      },
    ],
    [
      'a same-day value leaves no action',
      {
        values: { triglycerides: 24, vitamin_d: 35 },
        person: { sex: 'male', age: 47, weightKg: 95 },
        rules: ['R12', 'R25', 'R56', 'R59', 'T01-triglycerides'],
        actions: [],
        removed: ['outdoors', 'portions', 'vitd_food', 'vitd_supp', 'walk', 'weigh_in'],
        referral: 'same_day',
      },
    ],
  ])('%s', (_, { values, person, ...expected }) => {
    const { advice, actions, blockedActions, referral } = guidanceFor(values, person);

    const rules = idsOf(advice).sort();
    const pooled = RULES.filter(({ id }) => rules.includes(id)).flatMap((rule) => rule.actions);
    const removed = blockedActions.filter((code) => pooled.includes(code)).sort();
    expect({ rules, actions: codesOf(actions).sort(), removed, referral }).toEqual(expected);
  });
});
