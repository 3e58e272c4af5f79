import type { Instant } from '@rowan/core/calendar';
import type { LabFormat, Observation } from '@rowan/core/lab/intake';

export interface LabObservation extends Observation {
  /** Every code that the lab gave for it, `code` included. */
  codes: string[];
  /** The unit again, where a format has it both coded and in words. */
  otherUnit: string | null;
  /** The lab typed it as prose rather than as a measurement. */
  isComment: boolean;
  rejectReason: string | null;
  note: string;
}

/** Observations that share a request, a sample and a patient. */
export interface LabOrder {
  /** Its order and sample numbers, best first. One of them should be the kit ID. */
  ids: string[];
  /** A FHIR report's own identifiers, which can also carry the kit ID. */
  reportIds?: string[];
  /** Whatever tells one patient from another within the message. */
  patients: string[];
  /** What was requested. */
  codes: string[];
  status: string | null;
  isSampleRejected: boolean;
  issuedAt: Instant | null;
  note: string;
  observations: LabObservation[];
}

/** What every format is read into. */
export interface LabMessage {
  format: LabFormat;
  messageId: string | null;
  orders: LabOrder[];
  /** What could not be read. Any of it might have been a result, or have said whose the rest is. */
  damage: string[];
  original: string | null;
}

/** In one request, counting a message once for each kit that it is about. */
export const MOST_MESSAGES = 500;

const LONGEST_NOTE = 1000;

export function joinNotes(notes: (string | null | undefined)[]): string {
  const text = present(notes).join(' ');
  return text.length > LONGEST_NOTE ? `${text.slice(0, LONGEST_NOTE)}…` : text;
}

/** Trimmed, without blanks or repeats. */
export function present(texts: (string | null | undefined)[]): string[] {
  return [...new Set(texts.flatMap((text) => text?.trim() || []))];
}
