import { toNormalised } from 'postcode';
import { z } from 'zod';
import { line, optional } from './fields';

const POSTCODE = 'Enter a UK postcode like N1C 4AG.';

const postcode = z
  .string(POSTCODE)
  .overwrite((typed) => toNormalised(typed.replace(/[\s-]/g, '')) ?? '')
  .min(1, POSTCODE);

export const addressSchema = z.object({
  line1: line(100, 'Enter the first line of the address.'),
  line2: optional(line(100)),
  town: line(60, 'Enter the town or city.'),
  postcode,
});
export type Address = z.infer<typeof addressSchema>;

/** "1 Sample Street, London, N1C 4AG" */
export function formatAddress({ line1, line2, town, postcode }: Address): string {
  return [line1, line2, town, postcode].filter(Boolean).join(', ');
}
