import { expect, test } from 'vitest';
import { preparationFor } from './preparation';

test('each step shows once, with the one that needs most notice first', () => {
  expect(preparationFor(['tsh', 'ferritin']).map(({ code }) => code)).toEqual([
    'when_well',
    'no_biotin',
    'morning',
  ]);
});

test('cholesterol and HbA1c need no preparation', () => {
  expect(preparationFor(['total_cholesterol', 'hba1c'])).toEqual([]);
});
