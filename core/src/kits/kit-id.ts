import { z } from 'zod';

// No 0, 1, I, L or O. With a prime number of characters, the check catches every single slip
// and every swapped pair.
export const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const RANDOM_LENGTH = 8;
const SHAPE = new RegExp(`^[${ALPHABET}]{${RANDOM_LENGTH + 1}}$`);
const MISTYPED = "That kit ID doesn't look right. Check the nine characters on the label.";

function withCheckCharacter(start: string): string {
  const sum = [...start].reduce(
    (total, character, place) => total + ALPHABET.indexOf(character) * (place + 1),
    0,
  );
  return start + ALPHABET.charAt(sum % ALPHABET.length);
}

export function createKitId(randomBelow: (limit: number) => number): string {
  const characters = Array.from({ length: RANDOM_LENGTH }, () =>
    ALPHABET.charAt(randomBelow(ALPHABET.length)),
  );
  return withCheckCharacter(characters.join(''));
}

/** Case, spaces and hyphens don't matter. */
export const tidyCode = (typed: string): string => typed.replace(/[\s\p{Pd}]/gu, '').toUpperCase();

export const kitIdSchema = z
  .string(MISTYPED)
  .overwrite(tidyCode)
  .refine((id) => SHAPE.test(id) && withCheckCharacter(id.slice(0, -1)) === id, MISTYPED);

/** As it is printed on the label: in threes. */
export function formatKitId(id: string): string {
  return `${id.slice(0, 3)}-${id.slice(3, 6)}-${id.slice(6)}`;
}
