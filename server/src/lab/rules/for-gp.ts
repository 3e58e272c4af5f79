import { isDeepStrictEqual } from 'node:util';
import type { Outcome } from '@rowan/core/lab/intake';
import { getMarker, isCalculated } from '@rowan/core/markers/catalogue';
import type { Reading } from '@rowan/core/markers/flag';
import { escalationOf } from '../../clinical/escalation';
import { buildKitResults, type KitSample, type Measurement } from '../../clinical/kit-results';
import { joinNotes, type LabMessage, present } from '../readers/message';
import type { Answers } from './answers';
import { type Finding, isProse } from './interpret';
import type { Verdict } from './judge';

export type Donor = Pick<KitSample, 'sex' | 'age' | 'answers'>;

function whyUnused({ markerCode, observation, use }: Finding): string {
  if (use === 'result') return 'unused as a later answer stands';
  if (isProse(observation)) return 'comment';
  return markerCode && isCalculated(markerCode) ? "the lab's own calculation" : 'not ordered';
}

function isStale({ use, markerCode, outcome }: Finding, answers: Answers): boolean {
  return use === 'result' && !isDeepStrictEqual(outcome, answers[markerCode ?? '']?.outcome);
}

function noteOn(finding: Finding, answers: Answers): string | null {
  const { markerCode, observation, standing, use } = finding;
  const { name, code, comparator, value, unit, rejectReason, note } = observation;
  const label = markerCode ? getMarker(markerCode).name : (name ?? code ?? 'Lab').trim();
  if (use === 'preliminary') return null;
  if (use !== 'note_for_gp' && !isStale(finding, answers)) return note && `${label}: ${note}`;

  const caveat = standing === 'preliminary' || standing === 'withdrawn' ? `, ${standing}` : '';
  const reading = `${comparator ?? ''}${value ?? 'no value'}`;
  return joinNotes([
    `${label}, ${whyUnused(finding)}${caveat}:`,
    reading,
    unit,
    rejectReason,
    note,
  ]);
}

/** All that the lab said besides the ordered values: comments, extra tests, its own calculations. */
export function notesForGp(
  { orders }: LabMessage,
  { status, findings, answers }: Verdict,
): string[] {
  if (status === 'held') return [];
  return present([
    ...orders.map(({ note }) => note),
    ...findings.map((finding) => noteOn(finding, answers)),
  ]);
}

/** Whether it adds to the `known` notes. A value that has already been replaced is no news. */
export function hasNewsForGp(message: LabMessage, verdict: Verdict, known: string[]): boolean {
  const findings = verdict.findings.filter((finding) => !isStale(finding, verdict.answers));
  return notesForGp(message, { ...verdict, findings }).some((note) => !known.includes(note));
}

export function toMeasurements(answers: Answers): Measurement[] {
  return Object.entries(answers).flatMap(([markerCode, answer]) =>
    answer ? [{ markerCode, ...answer.outcome }] : [],
  );
}

function valuesIn(findings: Finding[]): (Reading & Outcome)[] {
  return findings.flatMap(({ markerCode, outcome, standing }) =>
    markerCode && outcome && 'value' in outcome && standing !== 'withdrawn'
      ? [{ markerCode, ...outcome }]
      : [],
  );
}

function calculatedFrom(values: Measurement[], donor: Donor): Reading[] {
  const measurements = values.filter(({ markerCode }) => !isCalculated(markerCode));
  const markerCodes = measurements.map(({ markerCode }) => markerCode);
  return buildKitResults({ ...donor, markerCodes, measurements })
    .filter(({ markerCode }) => isCalculated(markerCode))
    .map(({ markerCode, value, comparator }) => ({ markerCode, value, comparator }));
}

/** Same-day values that the review queue will not show. `reviewed` names those that it will. */
export function sameDayOutsideReview(
  findings: Finding[],
  reviewed: readonly string[],
  donor: Donor | null,
): Reading[] {
  const unseen = findings.filter(
    ({ use, markerCode }) => use === 'preliminary' || !reviewed.includes(markerCode ?? ''),
  );
  const values = valuesIn(unseen);
  const sexes = donor ? [donor.sex] : (['female', 'male'] as const);
  const urgent = [...values, ...(donor ? calculatedFrom(values, donor) : [])].filter((reading) =>
    sexes.some((sex) => escalationOf(reading, sex) === 'same_day'),
  );
  return [...new Map(urgent.map((reading) => [JSON.stringify(reading), reading])).values()];
}
