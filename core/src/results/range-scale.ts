import type { Range } from '../markers/marker';
import type { Reported } from './history';

/** Where the normal band lies along a range bar, from 0 to 1. An open side runs to the end. */
export function normalBand({ refLow, refHigh }: Range): { from: number; to: number } {
  return { from: refLow === null ? 0 : 0.25, to: refHigh === null ? 1 : 0.75 };
}

/** Any distance beyond a limit fits: it nears the end of the bar and never passes it. */
const squeeze = (distance: number): number => distance / (distance + 0.5);

/** Where a value lies along its range bar, from 0 to 1. */
export function placeOnBar(value: number, range: Range): number {
  const { from, to } = normalBand(range);
  const low = range.refLow ?? 0;
  const high = range.refHigh;
  if (value <= low) return low === 0 ? from : (from * value) / low;
  if (high === null) return from + (to - from) * squeeze((value - low) / (low || 1));
  if (value <= high) return from + ((to - from) * (value - low)) / (high - low);
  return to + (1 - to) * squeeze((value - high) / (high - low));
}

/** The part of a range bar that each flag takes. A side with no limit has an empty part. */
export function barZones(range: Range): Record<Reported['flag'], { from: number; to: number }> {
  const normal = normalBand(range);
  return { low: { from: 0, to: normal.from }, normal, high: { from: normal.to, to: 1 } };
}

const CLEAR_OF_LIMIT = 0.025;

/** Keeps a result's pointer inside its flag's part, which a bound such as <1 may lie outside. */
export function pointerPlace(result: Reported): number {
  const { from, to } = barZones(result)[result.flag];
  const place = placeOnBar(result.value, result);
  return Math.min(Math.max(place, from + CLEAR_OF_LIMIT), to - CLEAR_OF_LIMIT);
}

export function isSameRange(one: Range, other: Range): boolean {
  return one.refLow === other.refLow && one.refHigh === other.refHigh;
}
