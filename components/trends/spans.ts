import { londonDate, plusMonths } from '@rowan/core/calendar';
import type { HistoryPoint } from '@rowan/core/results/history';

/** Two or more values of one marker. */
export interface Span {
  /** Its length in months, counted back from the newest value. */
  value: number;
  label: string;
  spoken: string;
  /** Oldest first. */
  points: HistoryPoint[];
  first: HistoryPoint;
  last: HistoryPoint;
}

const PARTS = [
  { value: 6, label: '6M', spoken: '6 months' },
  { value: 12, label: '1Y', spoken: '1 year' },
  { value: 24, label: '2Y', spoken: '2 years' },
  { value: 60, label: '5Y', spoken: '5 years' },
];
const WHOLE = { value: Infinity, label: 'All', spoken: 'All results' };

/** Past this many, full-sized points run into each other on a small phone. */
export const MOST_ROOMY_POINTS = 26;

/** The spans worth offering, shortest first. There are none for a single value. */
export function spansOf(newestFirst: HistoryPoint[]): Span[] {
  const [last] = newestFirst;
  if (!last) return [];
  const all = [...newestFirst].reverse();
  const parts = PARTS.map((part) => {
    const start = plusMonths(londonDate(last.sampledAt), -part.value);
    return { ...part, points: all.filter(({ sampledAt }) => sampledAt >= start) };
  }).filter(({ points }) => points.length < all.length);

  return [...parts, { ...WHOLE, points: all }].flatMap((span) => {
    const [first, second] = span.points;
    return first && second ? { ...span, first, last } : [];
  });
}
