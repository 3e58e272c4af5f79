import type { Comparator, RejectReason } from '../results/marker-result';

export type LabFormat = 'json' | 'hl7v2' | 'fhir';

/** One line of a lab's message, as the lab wrote it. */
export interface Observation {
  code: string | null;
  system: string | null;
  name: string | null;
  /** A number where the lab gave one, otherwise its text. */
  value: number | string | null;
  comparator: Comparator | null;
  unit: string | null;
  status: string | null;
}

export type CauseKind =
  | 'damaged_message'
  | 'unknown_kit'
  | 'cancelled_kit'
  | 'several_kits'
  | 'several_patients'
  | 'no_results'
  | 'unknown_code'
  | 'ambiguous_code'
  | 'unknown_status'
  | 'unsupported_unit'
  | 'ambiguous_unit'
  | 'unreadable_value'
  | 'decimal_comma'
  | 'impossible_value'
  | 'unclear_rejection'
  | 'conflicting_values'
  | 'unmarked_change'
  | 'other_lab'
  | 'missing_marker'
  | 'preliminary_report';

/** Why a message is held or waiting. Operations staff read these, so none holds a value. */
export interface Cause {
  kind: CauseKind;
  message: string;
  /** Set when mapping this code would clear the cause. */
  labCode?: string;
}

/** A marker's value in Rowan's unit, or why it has none. */
export type Outcome =
  { value: number; comparator: Comparator | null } | { rejectReason: RejectReason };

/** A `waiting` message has been applied, but its kit needs more before a GP can see it. */
export type LabMessageStatus = 'held' | 'dismissed' | 'waiting' | 'applied';

export interface Receipt {
  status: LabMessageStatus;
  isResend: boolean;
  causes: Cause[];
}

export interface CheckedObservation extends Observation {
  markerCode: string | null;
  use: 'result' | 'withdrawal' | 'preliminary' | 'note_for_gp' | 'held';
  result: (Outcome & { unit: string }) | null;
  cause: Cause | null;
}

export interface CheckedMessage {
  format: LabFormat;
  orderId: string | null;
  status: LabMessageStatus;
  causes: Cause[];
  observations: CheckedObservation[];
}
