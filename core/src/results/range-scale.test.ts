import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MARKERS } from '../markers/catalogue';
import { flagFor } from '../markers/flag';
import { rangeFor } from '../markers/range';
import { normalBand, placeOnBar, pointerPlace } from './range-scale';

test('every value is drawn on the bar, in the part that its flag names', () => {
  const values = fc.nat(200_000).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(fc.constantFrom(...MARKERS), values, ({ code }, value) => {
      const range = rangeFor(code, 'female');
      const { from, to } = normalBand(range);
      const flag = flagFor({ markerCode: code, value, comparator: null }, range);
      const [start, end] = { low: [0, from], normal: [from, to], high: [to, 1] }[flag];
      expect(placeOnBar(value, range)).toBeGreaterThanOrEqual(start);
      expect(placeOnBar(value, range)).toBeLessThanOrEqual(end);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a bound that the GP judged low points at the low part, though its figure is in range', () => {
  const result = { value: 1, comparator: '<', flag: 'low', ...rangeFor('tsh', 'female') };
  expect(pointerPlace(result)).toBeLessThan(normalBand(result).from);
});
