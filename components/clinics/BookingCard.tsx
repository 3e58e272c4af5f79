import { missedFrom, needsClinicVisit } from '@rowan/core/clinics/booking';
import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { useNow } from '@/services/clock';
import { VisitSummary } from './VisitSummary';

/** The visit that a kit is waiting on, if one is booked. */
export function BookingCard({ kit }: { kit: Kit }): ReactNode {
  const now = useNow();
  if (!kit.booking || !needsClinicVisit(kit)) return null;
  return (
    <FeatureCard
      label="Your clinic visit"
      onPress={() => router.navigate(`/kits/${kit.id}/booking`)}
    >
      <VisitSummary visit={kit.booking} />
      {now >= missedFrom(kit.booking.slotStart) && (
        <Badge tone="caution" label="Missed: choose a new time" />
      )}
    </FeatureCard>
  );
}
