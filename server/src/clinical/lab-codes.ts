import { MARKERS } from '@rowan/core/markers/catalogue';
import type { MarkerCode } from '@rowan/core/markers/marker';
import { LAB_FACTS } from './lab-facts';

const BY_ANY_CODE = new Map(
  MARKERS.flatMap(({ code }) => {
    const { loinc, snomed } = LAB_FACTS[code];
    return [code, ...loinc, ...snomed].map((known) => [known, code] as const);
  }),
);

/** Takes our own code, a LOINC code or a SNOMED CT code. Their shapes never overlap. */
export function findMarkerCode(code: string): MarkerCode | null {
  return BY_ANY_CODE.get(code.trim().toLowerCase()) ?? null;
}
