import { expect, test } from 'vitest';
import { findMarkerCode } from './lab-codes';
import { LAB_FACTS } from './lab-facts';

test.each([
  ['our own code in any case', ' Vitamin_D ', 'vitamin_d'],
  ['its LOINC code', '14647-2', 'total_cholesterol'],
  ['the LOINC code for its mass unit', '2093-3', 'total_cholesterol'],
  ['the LOINC code for its percentage', '4548-4', 'hba1c'],
  ['its SNOMED CT code', '1107001000000108', 'creatinine'],
])('a marker is found by %s', (_, code, markerCode) => {
  expect(findMarkerCode(code)).toBe(markerCode);
});

test('direct bilirubin is not taken for total bilirubin', () => {
  expect(findMarkerCode('14629-0')).toBeNull();
});

test('no code stands for two markers', () => {
  const codes = Object.values(LAB_FACTS).flatMap(({ loinc, snomed }) => [...loinc, ...snomed]);

  expect(new Set(codes).size).toBe(codes.length);
});
