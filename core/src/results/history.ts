import type { Instant } from '../calendar';
import type { MarkerResult } from './marker-result';
import type { ResultSet } from './result-set';

/** A marker for which the lab gave a value. */
export interface Reported extends MarkerResult {
  value: number;
  flag: 'low' | 'normal' | 'high';
}

export function isReported(result: MarkerResult): result is Reported {
  return result.value !== null;
}

/** A value, with the test that it came from. */
export interface HistoryPoint extends Reported {
  resultSetId: string;
  sampledAt: Instant;
}

/** Every value of each marker, by its code, in the order of the sets: newest first. */
export function historyOf(sets: readonly ResultSet[]): Map<string, HistoryPoint[]> {
  const history = new Map<string, HistoryPoint[]>();
  for (const { id: resultSetId, sampledAt, markers } of sets) {
    for (const result of markers.filter(isReported)) {
      const points = history.get(result.markerCode) ?? [];
      points.push({ ...result, resultSetId, sampledAt });
      history.set(result.markerCode, points);
    }
  }
  return history;
}

export function lastKnownValues(sets: readonly ResultSet[]): HistoryPoint[] {
  return [...historyOf(sets).values()].flatMap((points) => points.slice(0, 1));
}

/** The history that lay behind one of the sets. */
export function historyBefore(
  sets: readonly ResultSet[],
  resultSetId: string,
): Map<string, HistoryPoint[]> {
  return historyOf(sets.slice(sets.findIndex(({ id }) => id === resultSetId) + 1));
}
