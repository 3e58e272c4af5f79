import { expect, test } from 'vitest';
import { questionsFor } from './questions';

const ask = (codes, sexAtBirth, dob = '1988-04-12') =>
  questionsFor(codes, { sexAtBirth, dob }, '2027-01-11');

test('a man testing only HbA1c has no yes-or-no questions', () => {
  expect(ask(['hba1c'], 'male')).toEqual([]);
});

test('a thyroid test asks about biotin and illness', () => {
  expect(ask(['tsh'], 'male')).toEqual(['biotin', 'recentIllness']);
});

test('a triglyceride test asks about fasting', () => {
  expect(ask(['triglycerides'], 'male')).toEqual(['fasted']);
});

test('a woman of 55 is asked about pregnancy, whatever the test', () => {
  expect(ask(['hba1c'], 'female', '1971-01-12')).toEqual(['pregnant']);
});

test('a woman of 56 is not asked about pregnancy', () => {
  expect(ask(['hba1c'], 'female', '1971-01-11')).toEqual([]);
});
