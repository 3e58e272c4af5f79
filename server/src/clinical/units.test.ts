import { MARKERS } from '@rowan/core/markers/catalogue';
import { expect, test } from 'vitest';
import { LAB_FACTS } from './lab-facts';
import { isSameUnit } from './units';

test.each([
  ['µmol/L', ['umol/l', 'μmol/L', 'mcmol/L', ' UMOL / L ', 'UMOLL', 'micromol/litre']],
  ['mmol/L', ['MMOLL', 'mmol.L-1', 'millimole per liter']],
  ['µg/L', ['ug/L', 'mcg/l', 'micrograms per litre']],
  ['mIU/L', ['m[IU]/L', 'miu/L']],
  ['IU/L', ['[IU]/L', '[iU]/L']],
  ['mmol/mol', ['mmol/mol Hb', 'mmol/mol{HbA1c}']],
  ['mg/dL BUN', ['mg/dL{BUN}']],
  ['ratio', ['{ratio}', '1', 'Ratio', '1/1', '']],
  [
    'mL/min/1.73m2',
    [
      'mL/min/{1.73_m2}',
      'ml/min/1.73m^2',
      'mL/min/1.73 m²',
      'mL/min/1.73 sq.m.',
      'mL/min/((173/100).m2)',
    ],
  ],
])('%s is known by its usual spellings', (unit, spellings) => {
  expect(spellings.filter((spelling) => !isSameUnit(spelling, unit))).toEqual([]);
});

test.each([
  ['mL/min', 'mL/min/1.73m2'],
  ['mmol', 'mmol/L'],
  ['mg/mmol{creat}', 'mg/L'],
  ['1', '%'],
])('%s is not taken for %s', (one, other) => {
  expect(isSameUnit(one, other)).toBe(false);
});

test('no two units that Rowan knows are taken for each other', () => {
  const foreign = Object.values(LAB_FACTS).flatMap(({ conversions }) =>
    conversions.map(({ from }) => from),
  );
  const units = [...new Set([...MARKERS.map(({ unit }) => unit), ...foreign])];

  expect(
    units.filter((one) => units.some((other) => one !== other && isSameUnit(one, other))),
  ).toEqual([]);
});
