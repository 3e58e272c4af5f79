import { z } from 'zod';
import type { Instant } from '../calendar';
import { line, paragraph } from '../fields';
import type { Reading } from '../markers/flag';
import type { Cause, LabMessageStatus } from './intake';

/** A list answers with its top, so a backlog never slows it. */
export const LAB_MESSAGES_SHOWN = 200;

/** A message that names no known kit cannot go with its customer's purge, so it goes as fast. */
export const UNMATCHED_MESSAGE_DAYS = 28;

/** What any member of staff may know of a lab's message. It names no customer and no value. */
export interface LabMessageEntry {
  id: string;
  lab: { id: string; name: string };
  kitId: string | null;
  /** The lab's own references, for a call to the lab. */
  messageId: string | null;
  orderId: string | null;
  status: LabMessageStatus;
  isSameDay: boolean;
  causes: Cause[];
  receivedAt: Instant;
  dismissal: string | null;
}

/** For GPs only. */
export interface UrgentLabValues extends LabMessageEntry {
  customer: { name: string; phone: string } | null;
  values: Reading[];
}

/** What the lab said about a kit besides the ordered values. For GPs only. */
export interface LabNotes {
  notes: string[];
  /** Why other messages about the kit are held. One of them may be a correction. */
  heldCauses: string[];
}

export const labMessageFilterSchema = z.object({
  show: z.enum(['open', 'dismissed'], 'Show open or dismissed messages.').default('open'),
});
export type LabMessageFilter = z.infer<typeof labMessageFilterSchema>;

export const dismissalSchema = z.object({
  reason: line(300, 'Say why this message can be dismissed.'),
});
export type Dismissal = z.infer<typeof dismissalSchema>;

export const urgentOutcomeSchema = z.object({
  note: paragraph(1000, 'Say what you did about these values.'),
});
export type UrgentOutcome = z.infer<typeof urgentOutcomeSchema>;
