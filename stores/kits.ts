import type { Address } from '@rowan/core/address';
import type { Instant } from '@rowan/core/calendar';
import type { PreTestAnswers } from '@rowan/core/kits/answers';
import type { Kit } from '@rowan/core/kits/kit';
import { hasReached, KIT_STEPS } from '@rowan/core/kits/status';
import { api } from '@/services/api';
import { now } from '@/services/clock';
import { createSyncedStore } from './createSyncedStore';

interface Step {
  kitId: string;
  status: 'collected' | 'posted';
  at: Instant;
  answers?: PreTestAnswers;
}

function withStep(kit: Kit, { kitId, status, at, answers }: Step): Kit {
  if (kit.id !== kitId || kit.status === 'cancelled') return kit;
  const time = KIT_STEPS[status].at;
  return {
    ...kit,
    ...(!hasReached(kit.status, status) && { status, lostAt: null }),
    [time]: kit[time] ?? at,
    answers: kit.answers ?? answers ?? null,
  };
}

export const kitsStore = createSyncedStore<Kit[], Step>({
  area: 'kits',
  load: () => api.get('/kits'),
  queued: {
    request: ({ kitId, status, at, answers }) => ({
      method: 'PATCH',
      path: `/kits/${kitId}`,
      body: { status, [KIT_STEPS[status].at]: at, answers },
    }),
    apply: (kits, step) => kits.map((kit) => withStep(kit, step)),
  },
});

export function markCollected(kitId: string, at: Date, answers: PreTestAnswers): Promise<void> {
  return kitsStore.queue({ kitId, status: 'collected', at: at.toISOString(), answers });
}

export function markPosted(kitId: string): Promise<void> {
  return kitsStore.queue({ kitId, status: 'posted', at: now().toISOString() });
}

export function reportLost(kitId: string): Promise<Kit> {
  return kitsStore.write(api.post<Kit>(`/kits/${kitId}/lost`));
}

export function orderFreeKit(kitId: string, address: Address): Promise<Kit> {
  return kitsStore.write(api.post<Kit>(`/kits/${kitId}/replacement`, { address }));
}
