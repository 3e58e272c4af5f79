import type { Concept, Measurement, Resource } from './fhir-resources';
import { joinNotes, type LabObservation, present } from './message';
import { readValue, type WrittenValue } from './value';

export function wordsOf(concept: Concept | null | undefined): string | null {
  const [coding] = concept?.coding ?? [];
  return concept?.text ?? coding?.display ?? coding?.code ?? null;
}

export function codesOf(concept: Concept | null | undefined): string[] {
  const codes = present(concept?.coding.map(({ code }) => code) ?? []);
  return codes.length > 0 ? codes : present([concept?.text]);
}

function valueOf(measurement: Measurement): WrittenValue {
  const { valueQuantity, valueInteger, valueString, valueCodeableConcept } = measurement;
  if (valueQuantity)
    return readValue(valueQuantity.value ?? null, valueQuantity.comparator?.trim());
  if (valueCodeableConcept) return { value: wordsOf(valueCodeableConcept), comparator: null };
  return readValue(valueInteger ?? valueString ?? null);
}

function toObservation(
  measurement: Measurement,
  status: string | null,
  note: string,
): LabObservation {
  const { code, valueQuantity, dataAbsentReason } = measurement;
  const [coding] = code?.coding ?? [];
  return {
    code: coding?.code ?? null,
    system: coding?.system ?? null,
    name: coding?.display ?? code?.text ?? null,
    ...valueOf(measurement),
    unit: valueQuantity?.unit || null,
    status,
    codes: codesOf(code),
    otherUnit: valueQuantity?.code ?? null,
    isComment: false,
    rejectReason: null,
    note: joinNotes([wordsOf(dataAbsentReason), note]),
  };
}

/** The observation and its components, leaving out one that only groups others. */
export function readObservations(resource: Resource<'Observation'>): LabObservation[] {
  const { component, hasMember, status = null } = resource;
  const onlyGroups = valueOf(resource).value === null && component.length + hasMember.length > 0;
  const note = joinNotes(resource.note.map(({ text }) => text));
  const measurements = onlyGroups ? component : [resource, ...component];
  return measurements.map((measurement) => toObservation(measurement, status, note));
}
