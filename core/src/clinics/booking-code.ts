import { z } from 'zod';
import { ALPHABET, tidyCode } from '../kits/kit-id';

// One shorter than a kit ID, so that neither can be taken for the other.
const LENGTH = 8;
const MISTYPED = "That code doesn't look right. Check the eight characters under the QR code.";

export function createBookingCode(randomBelow: (limit: number) => number): string {
  return Array.from({ length: LENGTH }, () => ALPHABET[randomBelow(ALPHABET.length)]).join('');
}

/** Case, spaces and hyphens don't matter. */
export const checkInSchema = z.object({
  code: z
    .string(MISTYPED)
    .overwrite(tidyCode)
    .regex(new RegExp(`^[${ALPHABET}]{${LENGTH}}$`), MISTYPED),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export function formatBookingCode(code: string): string {
  return `${code.slice(0, LENGTH / 2)} ${code.slice(LENGTH / 2)}`;
}
