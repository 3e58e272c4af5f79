import type { Instant } from '@rowan/core/calendar';
import { isRejected } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import { hasReached, KIT_STEPS, type KitStep } from '@rowan/core/kits/status';

export interface Milestone {
  label: string;
  at: Instant | null;
  state: 'done' | 'next' | 'later' | 'stopped';
}

const JOURNEY: { step: KitStep; label: string }[] = [
  { step: 'ordered', label: 'Ordered' },
  { step: 'dispatched', label: 'Dispatched' },
  { step: 'delivered', label: 'Delivered' },
  { step: 'collected', label: 'Sample collected' },
  { step: 'posted', label: 'Sample posted' },
  { step: 'received', label: 'Received by the lab' },
  { step: 'awaiting_gp', label: 'Tested and sent to a GP' },
  { step: 'released', label: 'Results ready' },
];

function earlyEndOf(kit: Kit): Milestone | null {
  if (kit.status === 'cancelled') return { label: 'Cancelled', at: null, state: 'stopped' };
  if (kit.lostAt) return { label: 'Reported lost', at: kit.lostAt, state: 'stopped' };
  if (isRejected(kit)) return { label: 'Needs a retest', at: kit.rejectedAt, state: 'stopped' };
  return null;
}

export function milestonesOf(kit: Kit): Milestone[] {
  const journey = JOURNEY.filter(({ step }) => kit.collection === 'home' || step !== 'posted');
  const done = journey
    .filter(({ step }) => step === 'ordered' || hasReached(kit.status, step))
    .map(({ step, label }): Milestone => ({ label, at: kit[KIT_STEPS[step].at], state: 'done' }));
  const toCome = journey.slice(done.length).map(({ label }, index): Milestone => ({
    label,
    at: null,
    state: index === 0 ? 'next' : 'later',
  }));
  return done.concat(earlyEndOf(kit) ?? toCome);
}
