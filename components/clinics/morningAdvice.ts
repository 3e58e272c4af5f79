import type { Kit } from '@rowan/core/kits/kit';
import { MORNING, preparationFor } from '@rowan/core/markers/preparation';

const BOOK_EARLY = `Your test is most reliable before ${MORNING.before}am.`;

/** Why this kit is best sampled in the morning. It is empty if any time will do. */
export function morningAdvice(kit: Kit): string {
  const steps = preparationFor(kit.markerCodes);
  const fast = steps.find(({ code }) => code === 'fast');
  // The step's own words say who must not fast.
  if (fast) return `${BOOK_EARLY} ${fast.title} first. ${fast.text}`;
  return steps.some(({ code }) => code === 'morning') ? BOOK_EARLY : '';
}
