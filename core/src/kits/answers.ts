import { z } from 'zod';
import { optional, paragraph } from '../fields';

/** `null` means that the customer did not say, which is not the same as no. */
const answer = z.boolean().nullable().default(null);

/** What the label step asks, because it changes how results are read. */
export const preTestAnswersSchema = z.object({
  fasted: answer,
  biotin: answer,
  pregnant: answer,
  recentIllness: answer,
  medicines: optional(paragraph(500)),
});
export type PreTestAnswers = z.infer<typeof preTestAnswersSchema>;

export const NO_ANSWERS: PreTestAnswers = {
  fasted: null,
  biotin: null,
  pregnant: null,
  recentIllness: null,
  medicines: null,
};
