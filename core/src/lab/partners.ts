import { z } from 'zod';
import type { Instant } from '../calendar';
import { line } from '../fields';
import { markerCode } from '../markers/codes';
import { PARTNER_ROLES, type PartnerRole } from '../roles';

export interface Partner {
  id: string;
  name: string;
  role: PartnerRole;
  disabled: boolean;
  createdAt: Instant;
}

/** Only a hash of the key is kept, so this is the one time that it can be read. */
export interface PartnerWithKey extends Partner {
  key: string;
}

export const newPartnerSchema = z.object({
  name: line(100, 'Enter their name.'),
  role: z.enum(PARTNER_ROLES, 'Choose lab or shipper.'),
});
export type NewPartner = z.infer<typeof newPartnerSchema>;

export const labCodeSchema = z.object({
  labCode: line(100, 'Enter the code that the lab sends.').toUpperCase(),
});
export type LabCode = z.infer<typeof labCodeSchema>;

export const codeMappingSchema = labCodeSchema.extend({
  /** `null` for a test that Rowan does not report, which then reaches the GP as a note. */
  markerCode: markerCode.nullable(),
});
export type CodeMapping = z.infer<typeof codeMappingSchema>;
