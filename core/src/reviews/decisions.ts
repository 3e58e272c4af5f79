import { z } from 'zod';
import { paragraph } from '../fields';

const MOST_ITEMS = 200;

const revision = z.int('Name the revision that you reviewed.').min(1);
const itemId = z.string().max(100);

/** By marker code, for the flags that a bound such as TSH <1 left undecided. */
const flags = z
  .record(itemId, z.enum(['low', 'normal', 'high'], 'Choose low, normal or high.'))
  .default({});
export type FlagDecisions = z.infer<typeof flags>;

/** The advice depends on the flags, so a GP claims again to read it with their decisions. */
export const claimSchema = z.object({ flags }).prefault({});
export type ClaimInput = z.infer<typeof claimSchema>;

export const contactSchema = z.object({
  revision,
  reached: z.boolean('Say whether you spoke to the customer.').default(true),
  note: paragraph(2000, 'Note what was said or tried.'),
});
export type ContactInput = z.infer<typeof contactSchema>;

export const releaseSchema = z.object({
  revision,
  gpComment: paragraph(4000, 'Write a comment for the customer.'),
  flags,
  /** New wording, by the advice item's id. */
  editedAdvice: z.record(itemId, paragraph(2000, 'Write the advice, or remove it.')).default({}),
  /** The ids of advice items and insights, and the codes of plan actions, to leave out. */
  removed: z.array(itemId).max(MOST_ITEMS).default([]),
});
export type ReleaseInput = z.infer<typeof releaseSchema>;
