import { expect, test } from 'vitest';
import { historyBefore, historyOf, lastKnownValues } from './history';

/** Newest first. A null is a value that the lab could not give. */
const sets = [
  { vitamin_d: null, tsh: 2 },
  { vitamin_d: 60 },
  { tsh: 0 },
  { vitamin_d: 40 },
  { vitamin_d: 20 },
].map((values, index) => ({
  id: `set-${index}`,
  markers: Object.entries(values).map(([markerCode, value]) => ({ markerCode, value })),
}));

const valuesOf = (points) => points.map(({ value }) => value);

test("a marker's history skips tests that left it out or could not report it", () => {
  expect(valuesOf(historyOf(sets, 'vitamin_d'))).toEqual([60, 40, 20]);
});

test('a last known value comes from an earlier test when the newest has none', () => {
  expect(lastKnownValues(sets)).toMatchObject([
    { markerCode: 'tsh', value: 2, resultSetId: 'set-0' },
    { markerCode: 'vitamin_d', value: 60, resultSetId: 'set-1' },
  ]);
});

test('a result is compared with the two values before it', () => {
  expect(valuesOf(historyBefore(sets, 'set-0').get('vitamin_d'))).toEqual([60, 40]);
});
