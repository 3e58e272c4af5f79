import type { Frequency } from './order';

/** Completes a sentence: "£48 every 3 months". */
export function howOften(months: Frequency): string {
  if (months === 1) return 'every month';
  return months === 12 ? 'every year' : `every ${months} months`;
}
