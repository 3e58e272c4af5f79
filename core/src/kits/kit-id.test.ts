import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createKitId, formatKitId, kitIdSchema } from './kit-id';

const kitIds = fc
  .array(fc.nat(), { minLength: 8 })
  .map((draws) => createKitId((limit) => draws.pop() % limit));
const check = (property) => fc.assert(property, { seed: 1 });
const isValid = (characters) => kitIdSchema.safeParse(characters.join('')).success;

test('a kit ID reads the same in any case, with spaces or hyphens', () => {
  check(
    fc.property(kitIds, (id) => {
      expect(kitIdSchema.parse(` ${formatKitId(id).toLowerCase()}\n`)).toBe(id);
    }),
  );
});

test('one wrong character is always caught', () => {
  check(
    fc.property(kitIds, kitIds, fc.nat(8), (id, other, place) => {
      fc.pre(id[place] !== other[place]);
      expect(isValid([...id].with(place, other[place]))).toBe(false);
    }),
  );
});

test('two swapped characters are always caught', () => {
  check(
    fc.property(kitIds, fc.nat(8), fc.nat(8), (id, first, second) => {
      fc.pre(id[first] !== id[second]);
      expect(isValid([...id].with(first, id[second]).with(second, id[first]))).toBe(false);
    }),
  );
});
