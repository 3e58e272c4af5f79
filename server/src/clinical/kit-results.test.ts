import { NO_ANSWERS } from '@rowan/core/kits/answers';
import { isCalculated, MARKERS } from '@rowan/core/markers/catalogue';
import { expect, test } from 'vitest';
import { resultsOf } from '../../test/clinical';
import { FORMULAS } from './formulas';
import { buildKitResults } from './kit-results';

test("a rejected marker keeps its range and the lab's reason", () => {
  expect(resultsOf({ alt: 'haemolysed' })).toEqual([
    {
      markerCode: 'alt',
      value: null,
      comparator: null,
      unit: 'U/L',
      refLow: null,
      refHigh: 35,
      flag: 'not_reported',
      rejectReason: 'haemolysed',
    },
  ]);
});

test('a bound is never fed to a formula', () => {
  const [, egfr] = resultsOf({ creatinine: '<20' });

  expect(egfr.rejectReason).toBe('missing_input');
});

test('eGFR is not worked out in pregnancy', () => {
  const [, egfr] = resultsOf({ creatinine: 60 }, { answers: { pregnant: true } });

  expect(egfr.rejectReason).toBe('formula_invalid');
});

test('an HDL of zero leaves the ratio unreported', () => {
  expect(resultsOf({ total_cholesterol: 4, hdl: 0 }).at(-1)).toMatchObject({
    markerCode: 'chol_hdl_ratio',
    rejectReason: 'formula_invalid',
  });
});

test("our own eGFR stands in place of the lab's", () => {
  const [, egfr] = resultsOf({ creatinine: 70, egfr: '>90' }, { sex: 'male', age: 30 });

  expect(egfr).toMatchObject({ value: 120, comparator: null });
});

test('an ordered marker that the lab left out is never passed over', () => {
  const sample = {
    markerCodes: ['alt'],
    measurements: [],
    sex: 'male',
    age: 30,
    answers: NO_ANSWERS,
  };

  expect(() => buildKitResults(sample)).toThrow('neither a value nor a rejection');
});

test('every calculated marker has a formula', () => {
  const calculated = MARKERS.map(({ code }) => code).filter(isCalculated);

  expect(Object.keys(FORMULAS).sort()).toEqual(calculated.sort());
});
