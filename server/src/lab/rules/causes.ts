import type { Cause, CauseKind } from '@rowan/core/lab/intake';
import { labCodeSchema } from '@rowan/core/lab/partners';
import { getMarker } from '@rowan/core/markers/catalogue';
import type { LabObservation } from '../readers/message';

const MOST_CAUSES = 60;
const LONGEST_QUOTE = 100;

const WORDING: Record<CauseKind, (subject: string) => string> = {
  damaged_message: (damage) => `Part of the message cannot be read. ${damage}`,
  unknown_kit: () => 'None of its order or sample numbers is the ID of a Rowan kit.',
  cancelled_kit: () => 'The kit was cancelled before it was sent out.',
  several_kits: () => 'One order names more than one kit, so its results could belong to either.',
  several_patients: () => 'The same kit is named for more than one patient.',
  no_results: () => 'It has no results in it.',
  unknown_code: (code) => `The code ${code} is not mapped to a marker.`,
  ambiguous_code: (code) => `The code ${code} and its alternate are for different markers.`,
  unknown_status: (marker) => `${marker}: its status is missing or unknown.`,
  unsupported_unit: (markerAndUnit) => `${markerAndUnit} is not one that Rowan can convert.`,
  ambiguous_unit: (marker) => `${marker}: the written unit and the coded unit disagree.`,
  unreadable_value: (marker) => `${marker}: there is neither a number nor a reason for rejection.`,
  decimal_comma: (marker) => `${marker}: a comma in the value could mark decimals or thousands.`,
  impossible_value: (marker) => `${marker}: the value is not possible in that unit.`,
  unclear_rejection: (subject) => `${subject}: it is unclear what the lab rejected, or why.`,
  conflicting_values: (marker) => `${marker}: the message gives answers that disagree.`,
  unmarked_change: (marker) =>
    `${marker}: it differs from the lab's last answer, and is not marked as a later correction.`,
  other_lab: (marker) => `${marker}: another lab has already given a different answer.`,
  missing_marker: (marker) => `${marker}: it was ordered, and has no final result yet.`,
  preliminary_report: () => 'The lab has not yet marked its report as final.',
};

export function cause(kind: CauseKind, subject = ''): Cause {
  return { kind, message: WORDING[kind](subject) };
}

export function markerCause(kind: CauseKind, markerCode: string): Cause {
  return cause(kind, getMarker(markerCode).name);
}

/** A slipped delimiter can put a value in any field. Digits within a word, as in B12, are kept. */
function withoutNumbers(text: string): string {
  return text.slice(0, LONGEST_QUOTE).replace(/(?<![\p{L}\d])\d[\d.,]*(?![\d.,]*-\p{L})/gu, '…');
}

export function codeCause(kind: CauseKind, { codes, name }: LabObservation): Cause {
  const [labCode] = codes;
  if (!labCodeSchema.safeParse({ labCode }).success) {
    return cause('damaged_message', 'An observation has no usable code.');
  }
  const label = name && name !== labCode ? ` (${withoutNumbers(name.trim())})` : '';
  return { ...cause(kind, `“${labCode}”${label}`), labCode };
}

export function unitCause(markerCode: string, unit: string | null): Cause {
  if (unit?.includes('\uFFFD')) {
    return cause('damaged_message', 'A unit is not in the character set that the message names.');
  }
  const which = unit ? `the unit “${withoutNumbers(unit)}”` : 'a blank unit';
  return cause('unsupported_unit', `${getMarker(markerCode).name}: ${which}`);
}

export function distinctCauses(causes: Cause[]): Cause[] {
  return [...new Map(causes.map((each) => [each.message, each])).values()].slice(0, MOST_CAUSES);
}
