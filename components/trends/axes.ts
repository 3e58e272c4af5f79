import { getMarker } from '@rowan/core/markers/catalogue';
import { reportingStep } from '@rowan/core/markers/rounding';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { formatMonth } from '@/utils/dates';
import type { Span } from './spans';

const HEADROOM = 0.15;
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120];
const LABEL_WIDTHS = { month: 62, year: 38 };

/** The value axis holds every point and the range's limits, with room around them. */
export function valueDomain({ points, last }: Span): [number, number] {
  const limits = [last.refLow, last.refHigh].filter((limit) => limit !== null);
  const values = [...points.map(({ value }) => value), ...limits];
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  // Any less would set ticks closer together than the marker is reported, and repeat their labels.
  const leastRoom = 3 * reportingStep(getMarker(last.markerCode).decimals).toNumber();
  const room = Math.max((highest - lowest) * HEADROOM, leastRoom);
  return [Math.max(0, lowest - room), highest + room];
}

/** How far along the time axis a moment lies, from 0 to 1. One outside it rests on the nearer end. */
export function placeInTime(moment: Date, { first, last }: Span): number {
  const start = Date.parse(first.sampledAt);
  const length = Math.max(Date.parse(last.sampledAt) - start, 1);
  return Math.min(Math.max((moment.getTime() - start) / length, 0), 1);
}

/** Evenly spaced months or years. Chart-kit's own labels sit under the points, which bunch up. */
export function timeTicks({ first, last }: Span, width: number): { at: Date; label: string }[] {
  const start = new Date(first.sampledAt);
  const end = new Date(last.sampledAt);
  const months = eachMonthOfInterval({ start, end }).filter((month) => month >= start);

  for (const step of MONTH_STEPS) {
    const inYears = step >= 12;
    const fits = (width * step) / (months.length + 1) >= LABEL_WIDTHS[inYears ? 'year' : 'month'];
    const ticks = months.filter((at) => (at.getFullYear() * 12 + at.getMonth()) % step === 0);
    if (fits && ticks.length > 1) {
      return ticks.map((at) => ({ at, label: inYears ? format(at, 'yyyy') : formatMonth(at) }));
    }
  }
  return [start, end].map((at) => ({ at, label: format(at, 'd MMM') }));
}
