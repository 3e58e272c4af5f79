import { getMarker } from '../markers/catalogue';
import { formatValueWithUnit } from '../markers/format';
import { isReported } from './history';
import type { MarkerResult } from './marker-result';
import type { Correction } from './result-set';

const inWords = (result?: MarkerResult): string =>
  result && isReported(result) ? formatValueWithUnit(result) : 'not reported';

/** "Vitamin D is now 62 nmol/L. It was shown as 26 nmol/L." */
export function describeCorrection({ was }: Correction, markers: readonly MarkerResult[]): string {
  const current = markers.find(({ markerCode }) => markerCode === was.markerCode);
  const { shortName } = getMarker(was.markerCode);
  return `${shortName} is now ${inWords(current)}. It was shown as ${inWords(was)}.`;
}
