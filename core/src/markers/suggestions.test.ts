import { expect, test } from 'vitest';
import { GOALS } from '../profile/goals';
import { suggestedCodes } from './suggestions';
import { canFillByFingerPrick } from './tubes';

test('someone with no goals is offered the test for staying well', () => {
  expect(suggestedCodes([], 'male')).toEqual(suggestedCodes(['general'], 'male'));
});

test('two goals bring the markers of both', () => {
  expect(suggestedCodes(['energy', 'liver'], 'female')).toEqual(
    expect.arrayContaining(['ferritin', 'ggt']),
  );
});

test('free testosterone is suggested only to men', () => {
  const offeredTo = ['female', 'male'].filter((sex) =>
    suggestedCodes(['hormones'], sex).includes('free_testosterone'),
  );

  expect(offeredTo).toEqual(['male']);
});

test.each(GOALS)('the suggestion for %s can be collected at home', (goal) => {
  expect(canFillByFingerPrick(suggestedCodes([goal], 'male'))).toBe(true);
});
