import { needsClinicVisit } from '@rowan/core/clinics/booking';
import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { WithKit } from '@/components/kits/WithKit';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** An old message can lead to a booking screen long after its kit has stopped needing a visit. */
export function WithClinicKit({ children }: { children: (kit: Kit) => ReactNode }): ReactNode {
  return (
    <WithKit>
      {(kit) => (needsClinicVisit(kit) ? children(kit) : <NoVisitNeeded kit={kit} />)}
    </WithKit>
  );
}

function NoVisitNeeded({ kit }: { kit: Kit }): ReactNode {
  const hasAttended = kit.booking?.status === 'attended';
  return (
    <Screen title="Clinic visit">
      <EmptyState
        drawing="tube"
        title={hasAttended ? "You've been checked in" : 'No visit to book'}
        message={
          hasAttended
            ? 'The clinic sends your sample to the lab for you.'
            : "This kit doesn't need a clinic visit."
        }
        action={{ label: 'Track your kit', onPress: () => router.dismissTo(`/kits/${kit.id}`) }}
      />
    </Screen>
  );
}
