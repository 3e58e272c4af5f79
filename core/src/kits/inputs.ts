import { z } from 'zod';
import { addressSchema } from '../address';
import { instant } from '../fields';
import { REJECT_REASONS } from '../results/marker-result';
import { preTestAnswersSchema } from './answers';
import { kitIdSchema } from './kit-id';

export const kitUpdateSchema = z.discriminatedUnion(
  'status',
  [
    z.object({
      status: z.literal('collected'),
      collectedAt: instant.optional(),
      answers: preTestAnswersSchema.optional(),
    }),
    z.object({ status: z.literal('posted'), postedAt: instant.optional() }),
  ],
  'You can mark a kit as collected or posted.',
);
export type KitUpdate = z.infer<typeof kitUpdateSchema>;

/** With no address, the free kit goes where the first one went. */
export const replacementSchema = z.object({ address: addressSchema.optional() }).default({});
export type ReplacementInput = z.infer<typeof replacementSchema>;

const eventSchema = z.object({ kitId: kitIdSchema, at: instant.optional() });

export const shipperEventSchema = eventSchema.extend({
  status: z.enum(['dispatched', 'delivered'], 'A shipper sets dispatched or delivered.'),
});
export type ShipperEvent = z.infer<typeof shipperEventSchema>;

export const labEventSchema = eventSchema.extend({
  status: z.enum(
    ['received', 'validating', 'rejected', 'awaiting_gp'],
    'A lab sets received, validating, rejected or awaiting_gp.',
  ),
  rejectReason: z.enum(REJECT_REASONS, `Use one of: ${REJECT_REASONS.join(', ')}.`).optional(),
});
export type LabEvent = z.infer<typeof labEventSchema>;

const LIMIT = 'Ask for 1 to 500 kits.';

export const shipmentQuerySchema = z.object({
  after: kitIdSchema.optional(),
  limit: z.coerce.number(LIMIT).int(LIMIT).min(1, LIMIT).max(500, LIMIT).default(100),
});
export type ShipmentQuery = z.infer<typeof shipmentQuerySchema>;
