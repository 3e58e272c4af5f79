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

/** Every value of one marker, in the order of the sets: newest first. */
export function historyOf(sets: readonly ResultSet[], code: string): HistoryPoint[] {
  return sets.flatMap(({ id: resultSetId, sampledAt, markers }) => {
    const result = markers.find(({ markerCode }) => markerCode === code);
    return result && isReported(result) ? { ...result, resultSetId, sampledAt } : [];
  });
}

/** Up to `count` values of each marker, by its code, newest first. */
function newestValues(sets: readonly ResultSet[], count: number): Map<string, HistoryPoint[]> {
  const history = new Map<string, HistoryPoint[]>();
  for (const { id: resultSetId, sampledAt, markers } of sets) {
    for (const result of markers.filter(isReported)) {
      const points = history.get(result.markerCode) ?? [];
      if (points.length === count) continue;
      history.set(result.markerCode, [...points, { ...result, resultSetId, sampledAt }]);
    }
  }
  return history;
}

export function lastKnownValues(sets: readonly ResultSet[]): HistoryPoint[] {
  return [...newestValues(sets, 1).values()].flat();
}

/** Each marker's last two values before one of the sets. */
export function historyBefore(
  sets: readonly ResultSet[],
  resultSetId: string,
): Map<string, HistoryPoint[]> {
  return newestValues(sets.slice(sets.findIndex(({ id }) => id === resultSetId) + 1), 2);
}
