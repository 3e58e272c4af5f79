import type { Role } from '../roles';

/** A kit's journey in order, and who may set each step. */
export const KIT_STEPS = {
  ordered: { setBy: [], at: 'orderedAt' },
  dispatched: { setBy: ['shipper'], at: 'dispatchedAt' },
  delivered: { setBy: ['shipper'], at: 'deliveredAt' },
  collected: { setBy: ['customer', 'operations'], at: 'collectedAt' },
  posted: { setBy: ['customer'], at: 'postedAt' },
  received: { setBy: ['lab'], at: 'receivedAt' },
  validating: { setBy: ['lab'], at: 'validatingAt' },
  rejected: { setBy: ['lab'], at: 'rejectedAt' },
  awaiting_gp: { setBy: ['lab'], at: 'awaitingGpAt' },
  released: { setBy: ['gp'], at: 'releasedAt' },
} as const;

export type KitStep = keyof typeof KIT_STEPS;

/** A `cancelled` kit was refunded before dispatch and takes no further step. */
export type KitStatus = KitStep | 'cancelled';

const JOURNEY = Object.keys(KIT_STEPS);

export function maySet(role: Role, step: KitStep): boolean {
  const roles: readonly Role[] = KIT_STEPS[step].setBy;
  return roles.includes(role);
}

export function hasReached(status: KitStatus, step: KitStep): boolean {
  return JOURNEY.indexOf(status) >= JOURNEY.indexOf(step);
}
