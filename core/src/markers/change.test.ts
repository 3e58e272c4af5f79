import { expect, test } from 'vitest';
import { changeBetween, isRetestTooSoon } from './change';

const reading = (markerCode, value, comparator = null) => ({ markerCode, value, comparator });

test.each([
  [
    'LDL falling by a tenth is within variation',
    ['ldl', 3.8, 3.4, 95],
    ['within_variation', -10.5, false],
  ],
  ['HbA1c falling by a tenth is real', ['hba1c', 46, 41, 90], ['real_fall', -10.9, false]],
  [
    'TSH can leave its range without really changing',
    ['tsh', 3.4, 4.8, 60],
    ['within_variation', 41.2, false],
  ],
  [
    'triglycerides rising by half is within variation',
    ['triglycerides', 2.0, 3.0, 30],
    ['within_variation', 50.0, false],
  ],
  [
    'triglycerides falling by half is real',
    ['triglycerides', 2.0, 1.0, 30],
    ['real_fall', -50.0, false],
  ],
  [
    'vitamin D can really rise before a retest is due',
    ['vitamin_d', 32, 58, 30],
    ['real_rise', 81.3, true],
  ],
  [
    'a move of one reporting step is never real',
    ['testosterone', 0.2, 0.3, 60],
    ['within_variation', 50.0, false],
  ],
  [
    'there is nothing to say about a rise from zero',
    ['hs_crp', 0, 1.2, 30],
    [undefined, undefined, false],
  ],
])('%s', (_, [code, previous, current, daysApart], expected) => {
  const change = changeBetween(reading(code, previous), reading(code, current), 'male');

  expect([change?.kind, change?.percent, isRetestTooSoon(code, daysApart)]).toEqual(expected);
});

test('the difference is exact in decimal', () => {
  expect(changeBetween(reading('ldl', 3.8), reading('ldl', 3.4), 'male').difference).toBe(-0.4);
});

test("a figure from studies of men says nothing about a woman's testosterone", () => {
  expect(
    changeBetween(reading('testosterone', 0.8), reading('testosterone', 1.8), 'female'),
  ).toBeNull();
});

test('there is nothing to say when a value is only a bound', () => {
  expect(changeBetween(reading('tsh', 2), reading('tsh', 0.01, '<'), 'female')).toBeNull();
});

test('there is nothing to say when a value was not reported', () => {
  expect(changeBetween(reading('tsh', null), reading('tsh', 2), 'female')).toBeNull();
});
