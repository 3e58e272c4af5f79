import type { PreTestAnswers } from '@rowan/core/kits/answers';
import { getMarker, isCalculated } from '@rowan/core/markers/catalogue';
import { flagFor } from '@rowan/core/markers/flag';
import type { MarkerCode } from '@rowan/core/markers/marker';
import { rangeFor } from '@rowan/core/markers/range';
import { roundHalfUp } from '@rowan/core/markers/rounding';
import { reportedCodes } from '@rowan/core/markers/selection';
import type { Sex } from '@rowan/core/profile/profile';
import type {
  Comparator,
  DraftMarkerResult,
  NotReportedReason,
  RejectReason,
} from '@rowan/core/results/marker-result';
import { FORMULAS, type Person } from './formulas';
import { isPossible } from './lab-value';
import { isPregnant } from './pregnancy';

type Value = { value: number; comparator: Comparator | null };
type Outcome = Value | { rejectReason: NotReportedReason };

/** A value from `convertLabValue`, or the lab's reason for giving none. */
export type Measurement = { markerCode: string } & (Value | { rejectReason: RejectReason });

export interface KitSample {
  /** What the kit was ordered with. */
  markerCodes: readonly string[];
  /** One for each of the kit's `measuredCodes`. */
  measurements: readonly Measurement[];
  sex: Sex;
  /** Completed years on the collection date. */
  age: number;
  answers: PreTestAnswers;
}

function measured(code: MarkerCode, measurements: readonly Measurement[]): Measurement {
  const measurement = measurements.find(({ markerCode }) => markerCode === code);
  if (!measurement) throw new Error('An ordered marker has neither a value nor a rejection.');
  return measurement;
}

function calculated(
  code: MarkerCode,
  measurements: readonly Measurement[],
  person: Person,
): Outcome {
  const { inputs, decimals } = getMarker(code);
  const values = inputs
    .map((input) => measured(input, measurements))
    .flatMap((input) => ('value' in input && input.comparator === null ? [input.value] : []));
  if (values.length < inputs.length) return { rejectReason: 'missing_input' };

  const exact = FORMULAS[code]?.work(person, ...values) ?? null;
  if (exact === null) return { rejectReason: 'formula_invalid' };
  const value = roundHalfUp(exact, decimals);
  return isPossible(code, value)
    ? { value, comparator: null }
    : { rejectReason: 'formula_invalid' };
}

function toResult(markerCode: MarkerCode, outcome: Outcome, sex: Sex): DraftMarkerResult {
  const range = rangeFor(markerCode, sex);
  const reading =
    'value' in outcome
      ? { markerCode, value: outcome.value, comparator: outcome.comparator, rejectReason: null }
      : { markerCode, value: null, comparator: null, rejectReason: outcome.rejectReason };
  return { ...reading, ...range, unit: getMarker(markerCode).unit, flag: flagFor(reading, range) };
}

/**
 * Every marker that the kit reports, in catalogue order. Calculated markers are always worked out
 * here, even if the lab sent its own, so that a trend never mixes two formulas.
 */
export function buildKitResults({
  markerCodes,
  measurements,
  sex,
  age,
  answers,
}: KitSample): DraftMarkerResult[] {
  const person = { sex, age, isPregnant: isPregnant(sex, answers) };
  return reportedCodes(markerCodes).map((code) => {
    const outcome = isCalculated(code)
      ? calculated(code, measurements, person)
      : measured(code, measurements);
    return toResult(code, outcome, sex);
  });
}
