import { isDeepStrictEqual } from 'node:util';
import type { Cause, CheckedObservation, LabFormat, Outcome } from '@rowan/core/lab/intake';
import { labCodeSchema } from '@rowan/core/lab/partners';
import { isCalculated } from '@rowan/core/markers/catalogue';
import { findMarkerCode } from '../../clinical/lab-codes';
import { convertLabValue } from '../../clinical/lab-value';
import type { LabObservation, LabOrder } from '../readers/message';
import { codeCause, markerCause, unitCause } from './causes';
import { findRejectReason } from './reject-reason';
import { type Standing, standingOf } from './standing';

/** A lab's own codes, in capitals. `null` is a test that Rowan does not report. */
export type CodeMap = ReadonlyMap<string, string | null>;

export interface Setting {
  format: LabFormat;
  codeMap: CodeMap;
  /** What the lab was asked to measure, when the kit is known. */
  ordered: readonly string[] | null;
}

/** What one observation means to Rowan. */
export interface Finding {
  observation: LabObservation;
  order: LabOrder;
  standing: Standing | null;
  markerCode: string | null;
  use: CheckedObservation['use'];
  outcome: Outcome | null;
  cause: Cause | null;
}

const LONGEST_UNIT = 60;
const STILL_TO_COME = /pending|to follow|in progress|temp(orarily)?.unknown/i;
const POINTS_TO_NOTE = /^([-*.]*|n\/?a|no result|not available|(please )?see .*)$/i;
const DECIMAL_COMMA = /^[<>=≤≥\s]*[\d.]*,\d+\s*$/;

/** Spelt as the map stores it. */
function asMapped(labCode: string): string {
  return labCodeSchema.safeParse({ labCode }).data?.labCode ?? '';
}

function markersOf({ codes }: Pick<LabOrder, 'codes'>, codeMap: CodeMap): string[] {
  const markers = codes.flatMap((code) => {
    const mapped = codeMap.get(asMapped(code));
    return (mapped === undefined ? findMarkerCode(code) : mapped) ?? [];
  });
  return [...new Set(markers)];
}

/** The marker that an order asks for, when it asks for just one. */
export function requestedMarker(order: LabOrder, codeMap: CodeMap): string | null {
  const [markerCode = null, ...others] = markersOf(order, codeMap);
  return others.length === 0 ? markerCode : null;
}

function convert(markerCode: string, value: number, sent: LabObservation): Outcome | Cause {
  const inUnit = (unit: string | null): ReturnType<typeof convertLabValue> =>
    convertLabValue(markerCode, {
      value,
      comparator: sent.comparator,
      unit: unit?.trim().slice(0, LONGEST_UNIT) ?? null,
    });
  const unit = sent.unit ?? sent.otherUnit;
  const converted = inUnit(unit);
  if ('fault' in converted) {
    return converted.fault === 'unsupported_unit'
      ? unitCause(markerCode, unit)
      : markerCause(converted.fault, markerCode);
  }
  const other = sent.otherUnit ? inUnit(sent.otherUnit) : converted;
  const isUnknownWording = 'fault' in other && other.fault === 'unsupported_unit';
  return isUnknownWording || isDeepStrictEqual(other, converted)
    ? converted
    : markerCause('ambiguous_unit', markerCode);
}

/** The lab decides what haemolysis spoils, so a note beside a number never rejects it. */
function outcomeOf(
  markerCode: string,
  sent: LabObservation,
  order: LabOrder,
  standing: Standing | null,
): Outcome | Cause {
  const { value, note } = sent;
  if (sent.rejectReason) {
    const rejectReason = findRejectReason([sent.rejectReason]);
    return rejectReason ? { rejectReason } : markerCause('unclear_rejection', markerCode);
  }
  const isNumber = typeof value === 'number';
  if (isNumber && standing !== 'cancelled') return convert(markerCode, value, sent);

  const text = isNumber ? '' : (value ?? '');
  const rejectReason = findRejectReason([text, note, order.note]);
  if (standing === 'cancelled') {
    if (isNumber && !rejectReason) return markerCause('unclear_rejection', markerCode);
    return { rejectReason: rejectReason ?? 'unsuitable' };
  }
  const standsInForValue = POINTS_TO_NOTE.test(text.trim()) || findRejectReason([text]) !== null;
  if (rejectReason && standsInForValue && !/\d/.test(text)) return { rejectReason };
  return markerCause(DECIMAL_COMMA.test(text) ? 'decimal_comma' : 'unreadable_value', markerCode);
}

function isStillToCome({ value, note, rejectReason }: LabObservation): boolean {
  const text = String(value ?? note);
  return !rejectReason && !/\d/.test(text) && STILL_TO_COME.test(text);
}

export function isProse({ isComment, value }: LabObservation): boolean {
  return isComment && typeof value !== 'number';
}

export function interpret(observation: LabObservation, order: LabOrder, setting: Setting): Finding {
  const { format, codeMap, ordered } = setting;
  const standing = standingOf(format, order.status, observation.status);
  const [markerCode = null, ...others] = markersOf(observation, codeMap);
  const finding = { observation, order, standing, markerCode, outcome: null, cause: null };
  const held = (cause: Cause): Finding => ({ ...finding, use: 'held', cause });

  if (others.length > 0)
    return { ...held(codeCause('ambiguous_code', observation)), markerCode: null };
  if (markerCode === null) {
    const isKnown = observation.codes.some((code) => codeMap.has(asMapped(code)));
    return isKnown || isProse(observation)
      ? { ...finding, use: 'note_for_gp' }
      : held(codeCause('unknown_code', observation));
  }

  const read = outcomeOf(markerCode, observation, order, standing);
  const outcome = 'kind' in read ? null : read;
  const isWanted = ordered ? ordered.includes(markerCode) : !isCalculated(markerCode);
  if (!isWanted) return { ...finding, outcome, use: 'note_for_gp' };
  if (standing === null) return { ...held(markerCause('unknown_status', markerCode)), outcome };
  if (standing === 'withdrawn') {
    return { ...finding, outcome: { rejectReason: 'withdrawn' }, use: 'withdrawal' };
  }
  if (standing === 'preliminary' || (standing !== 'cancelled' && isStillToCome(observation))) {
    return { ...finding, outcome, use: 'preliminary' };
  }
  return 'kind' in read ? held(read) : { ...finding, outcome, use: 'result' };
}
