import { randomUUID } from 'node:crypto';
import type { Bundle, DiagnosticReport, Observation, Resource } from '@medplum/fhirtypes';

export const HL7 = 'x-application/hl7-v2+er7';
export const FHIR = 'application/fhir+json';

/** A segment from its fields, by number. */
export function segment(name: string, fields: Record<number, string | number>) {
  return Array.from(Object.assign([name], fields)).join('|');
}

export function msh(id: string = randomUUID(), charset = '') {
  return `MSH|^~\\&|LIMS|Sample Lab|ROWAN||20270105091500||ORU^R01|${id}|P|2.5.1||||||${charset}`;
}

export function obr(kitId: string, { status = 'F', code = 'PANEL', issued = '' } = {}) {
  return segment('OBR', { 1: 1, 2: kitId, 3: 'LAB-1', 4: code, 22: issued, 25: status });
}

export function obx(code: string, value: string | number, unit = '', status = 'F', type = 'NM') {
  return segment('OBX', { 1: 1, 2: type, 3: code, 5: value, 6: unit, 11: status });
}

export const vitaminD = (value: string | number, status = 'F') =>
  obx('vitamin_d', value, 'nmol/L', status);

export const cholesterol = (value: string | number, status = 'F') =>
  obx('14647-2^Cholesterol^LN', value, 'mmol/L', status);

export const hl7 = (...segments: string[]) => [msh(), ...segments].join('\r');

export function observation(id: string, fields: Partial<Observation> = {}): Observation {
  return {
    resourceType: 'Observation',
    id,
    status: 'final',
    code: { coding: [{ system: 'http://loinc.org', code: '14647-2', display: 'Cholesterol' }] },
    valueQuantity: { value: 4.4, unit: 'mmol/L' },
    ...fields,
  };
}

export function report(kitId: string, fields: Partial<DiagnosticReport> = {}): DiagnosticReport {
  return {
    resourceType: 'DiagnosticReport',
    status: 'final',
    code: { text: 'Blood tests' },
    basedOn: [{ identifier: { value: kitId } }],
    ...fields,
  };
}

export function reportContaining(kitId: string, ...contained: Observation[]) {
  return report(kitId, { contained, result: contained.map(({ id }) => ({ reference: `#${id}` })) });
}

export function bundle(...resources: Resource[]): Bundle {
  const entry = resources.map((resource) => ({
    fullUrl: resource.id && `urn:uuid:${resource.id}`,
    resource,
  }));
  return { resourceType: 'Bundle', type: 'collection', entry };
}
