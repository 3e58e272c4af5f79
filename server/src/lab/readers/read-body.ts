import { MIMEType } from 'node:util';
import { ApiError } from '../../http/api-error';
import { parseJson } from '../../http/bodies';
import { readFhir } from './fhir';
import { readHl7 } from './hl7';
import { type Hl7Text, splitHl7 } from './hl7-text';
import { readJson } from './json';
import type { LabMessage } from './message';

export const HL7_TYPE = 'x-application/hl7-v2+er7';

export interface LabBody {
  bytes: Buffer;
  type: MIMEType;
}

const UNSUPPORTED = new ApiError(415, {
  code: 'unsupported_type',
  message: `Send the body as application/json, ${HL7_TYPE} or application/fhir+json.`,
});

export function toLabBody(bytes: Buffer = Buffer.alloc(0), contentType = ''): LabBody {
  try {
    return { bytes, type: new MIMEType(contentType) };
  } catch {
    throw UNSUPPORTED;
  }
}

export function isHl7({ type }: LabBody): boolean {
  return type.subtype.includes('hl7') || type.essence === 'text/plain';
}

export function hl7TextsOf({ bytes, type }: LabBody): Hl7Text[] {
  return splitHl7(bytes, type.params.get('charset') ?? undefined);
}

export function readBody(body: LabBody): LabMessage[] {
  if (isHl7(body)) return hl7TextsOf(body).map(readHl7);
  if (!body.type.subtype.includes('json')) throw UNSUPPORTED;

  const json = parseJson(body.bytes);
  const isFhir = body.type.subtype.includes('fhir') || Object.hasOwn(json ?? {}, 'resourceType');
  return [isFhir ? readFhir(json) : readJson(json)];
}
