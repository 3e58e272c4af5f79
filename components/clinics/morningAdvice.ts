import type { Kit } from '@rowan/core/kits/kit';
import { preparationFor } from '@rowan/core/markers/preparation';

const REASONS = {
  morning: 'Some of your markers drift through the day, so they are best tested before 11am.',
  fast: 'Most people should have only water for 8 hours first, which is easiest overnight.',
} as const;

/** Why this kit is best sampled in the morning. It is empty if any time will do. */
export function morningAdvice(kit: Kit): string {
  const needed: string[] = preparationFor(kit.markerCodes).map(({ code }) => code);
  return Object.entries(REASONS)
    .filter(([code]) => needed.includes(code))
    .map(([, reason]) => reason)
    .join(' ');
}
