import type { Kit } from '@rowan/core/kits/kit';
import type { ReactNode } from 'react';
import { BookingCard } from '@/components/clinics/BookingCard';
import { KitCard } from '@/components/kits/KitCard';
import { freeKitStep, nextSteps } from '@/components/kits/nextSteps';
import { needsCustomer } from '@/components/kits/progress';
import { type Action, Button } from '@/components/ui/Button';

/** A booking has its own card, and "Posted" stays on the tracker, beside its late-sample warning. */
function shortcutFor(kit: Kit): Action | null | undefined {
  if (!needsCustomer(kit)) return null;
  return kit.booking || kit.status === 'collected' ? freeKitStep(kit) : nextSteps(kit)[0];
}

export function KitCards({ kit, leads }: { kit: Kit; leads: boolean }): ReactNode {
  const shortcut = shortcutFor(kit);
  return (
    <>
      <KitCard kit={kit} tone={leads ? 'accent' : undefined} />
      <BookingCard kit={kit} />
      {shortcut && <Button variant={leads ? 'primary' : 'secondary'} {...shortcut} />}
    </>
  );
}
