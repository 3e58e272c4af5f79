import { flagFor, nearestValue } from '../markers/flag';
import type { DraftMarkerResult } from '../results/marker-result';
import type { FlagDecisions } from './decisions';

const IN_ORDER = ['low', 'normal', 'high'] as const;

/** The flags that an undecided bound allows: TSH <1 may be low or normal, but never high. */
export function possibleFlags(result: DraftMarkerResult): FlagDecisions[string][] {
  const nearest = flagFor({ ...result, value: nearestValue(result), comparator: null }, result);
  const place = IN_ORDER.findIndex((flag) => flag === nearest);
  return result.comparator?.startsWith('<') ? IN_ORDER.slice(0, place + 1) : IN_ORDER.slice(place);
}

/** A decision counts only where the flag is open and the bound allows it. */
export function withFlags(markers: DraftMarkerResult[], flags: FlagDecisions): DraftMarkerResult[] {
  return markers.map((marker) => {
    const flag = flags[marker.markerCode];
    const counts = flag && marker.flag === 'undecided' && possibleFlags(marker).includes(flag);
    return counts ? { ...marker, flag } : marker;
  });
}
