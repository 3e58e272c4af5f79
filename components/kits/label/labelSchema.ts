import { preTestAnswersSchema } from '@rowan/core/kits/answers';
import type { Kit } from '@rowan/core/kits/kit';
import { kitIdSchema } from '@rowan/core/kits/kit-id';
import { timeFault, whenOrdered } from '@rowan/core/kits/step-time';
import { z } from 'zod';
import { now } from '@/services/clock';

const ANOTHER_KIT =
  "That ID doesn't match this kit. Check that you have the right box before you post it.";

const fields = z.object({
  collectedAt: z.date(),
  kitId: kitIdSchema,
  answers: preTestAnswersSchema,
});
export type LabelInput = z.input<typeof fields>;
export type Label = z.output<typeof fields>;

/** The ID is compared on the phone, so it works offline and says nothing of anyone else's kit. */
export function labelSchema(kit: Kit): z.ZodType<Label, LabelInput> {
  return fields.extend({
    kitId: z
      .string()
      .trim()
      .min(1, 'Scan or type the kit ID.')
      .pipe(kitIdSchema)
      .refine((id) => id === kit.id, ANOTHER_KIT),
    collectedAt: z.date().superRefine((time, context) => {
      const fault = timeFault(time, whenOrdered(kit), now());
      if (fault) context.addIssue(fault);
    }),
  });
}
