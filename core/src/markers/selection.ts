import { getMarker, isCalculated, MARKERS } from './catalogue';
import type { MarkerCode } from './marker';

/** What the lab must measure to report this marker. */
function needs(code: string): MarkerCode[] {
  const marker = getMarker(code);
  return isCalculated(code) ? marker.inputs : [marker.code];
}

const ALL_CODES = MARKERS.map((marker) => marker.code);

/** What the lab measures and the customer pays for, in catalogue order. */
export function measuredCodes(chosen: readonly string[]): MarkerCode[] {
  const needed = new Set(chosen.flatMap(needs));
  return ALL_CODES.filter((code) => needed.has(code));
}

/** What the customer gets: all that is measured, and all that can be calculated from it. */
export function reportedCodes(chosen: readonly string[]): MarkerCode[] {
  const measured = new Set(measuredCodes(chosen));
  return ALL_CODES.filter((code) => needs(code).every((input) => measured.has(input)));
}

export function withMarkers(chosen: readonly string[], added: readonly string[]): MarkerCode[] {
  return reportedCodes([...chosen, ...added]);
}

/** A calculated marker leaves with any of its inputs, and stays for as long as they all do. */
export function withoutMarkers(
  chosen: readonly string[],
  removed: readonly string[],
): MarkerCode[] {
  return reportedCodes(measuredCodes(chosen).filter((code) => !removed.includes(code)));
}
