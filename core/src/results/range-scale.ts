import type { Range } from '../markers/marker';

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
