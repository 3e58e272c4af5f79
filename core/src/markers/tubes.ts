import { getMarker } from './catalogue';
import type { TubeKind } from './marker';
import { measuredCodes } from './selection';

export interface Tube {
  kind: TubeKind;
  cap: 'purple' | 'yellow';
}

const PURPLE: Tube = { kind: 'edta', cap: 'purple' };
const YELLOW: Tube = { kind: 'serum', cap: 'yellow' };

const PANELS_PER_YELLOW_TUBE = 4;
const MOST_FINGER_PRICK_TUBES = 2;

/** One entry a tube, in order of draw: purple first from a finger, and last from a vein. */
export function tubesFor(markerCodes: readonly string[], collection: 'home' | 'clinic'): Tube[] {
  const markers = measuredCodes(markerCodes).map(getMarker);
  const serumPanels = new Set(
    markers.filter(({ tube }) => tube === 'serum').map(({ panel }) => panel),
  );
  const yellow = Array<Tube>(Math.ceil(serumPanels.size / PANELS_PER_YELLOW_TUBE)).fill(YELLOW);
  const purple = markers.some(({ tube }) => tube === 'edta') ? [PURPLE] : [];
  return collection === 'home' ? [...purple, ...yellow] : [...yellow, ...purple];
}

export function canFillByFingerPrick(markerCodes: readonly string[]): boolean {
  return tubesFor(markerCodes, 'home').length <= MOST_FINGER_PRICK_TUBES;
}
