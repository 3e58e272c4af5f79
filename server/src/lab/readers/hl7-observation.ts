import type { Hl7Segment } from './hl7-segment';
import { type LabObservation, present } from './message';
import { readValue, type WrittenValue } from './value';

const CODED_TYPES = ['CE', 'CWE', 'CNE'];
const PROSE_TYPES = ['TX', 'FT'];
const LOINC = 'LN';

/** A coded field's main code and its alternate. */
export function codesOf(segment: Hl7Segment, field: number): string[] {
  const [code, , , alternate] = segment.components(field)[0] ?? [];
  return present([code, alternate]);
}

function identify(obx: Hl7Segment): Pick<LabObservation, 'code' | 'name' | 'system'> {
  const [components = []] = obx.components(3);
  const [main, alternate] = [components.slice(0, 3), components.slice(3, 6)];
  const isAlternateBetter = !main[0] || (main[2] !== LOINC && alternate[2] === LOINC);
  const [code = null, name = null, system = null] =
    alternate[0] && isAlternateBetter ? alternate : main;
  return { code, system, name };
}

function valueOf(obx: Hl7Segment, type: string): WrittenValue {
  const asText = { value: obx.text(5), comparator: null };
  const [components = [], ...repeats] = obx.components(5);
  const [first = null, second = null, ...rest] = components;
  if (repeats.length > 0) return asText;
  if (CODED_TYPES.includes(type) && second) return { value: second, comparator: null };
  // A range, a ratio or a grade such as 2+ fills the later components.
  if (rest.some(Boolean)) return asText;
  if (!second) return readValue(first);

  const structured = readValue(second, first?.trim());
  return typeof structured.value === 'number' ? structured : asText;
}

export function readObservation(obx: Hl7Segment): LabObservation {
  const type = obx.first(2)?.trim().toUpperCase() ?? '';
  const identity = identify(obx);
  const codes = codesOf(obx, 3);
  const [unit, unitText] = obx.components(6)[0] ?? [];
  return {
    ...identity,
    ...valueOf(obx, type),
    unit: unit ?? null,
    status: obx.first(11),
    codes: codes.length > 0 ? codes : present([identity.name]),
    otherUnit: unitText ?? null,
    isComment: PROSE_TYPES.includes(type),
    rejectReason: null,
    note: '',
  };
}
