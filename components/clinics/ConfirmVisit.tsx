import type { Instant } from '@rowan/core/calendar';
import { formatSlot } from '@rowan/core/clinics/booking';
import type { Clinic } from '@rowan/core/clinics/clinic';
import { isMorningSlot } from '@rowan/core/clinics/timing';
import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { isRefusal, messageOf } from '@/services/apiError';
import { takeSlot } from '@/stores/bookings';
import { morningAdvice } from './morningAdvice';
import { VisitSummary } from './VisitSummary';

interface Props {
  kit: Kit;
  clinic: Clinic;
  slotStart: Instant;
  onClose: () => void;
  onSlotGone: () => void;
}

export function ConfirmVisit({ kit, clinic, slotStart, onClose, onSlotGone }: Props): ReactNode {
  // Held from when the sheet opened, so that its words don't change as the new booking lands.
  const [replaced] = useState(kit.booking);
  const [error, setError] = useState<string | null>(null);
  const advice = isMorningSlot(slotStart) ? '' : morningAdvice(kit);

  async function confirm(): Promise<void> {
    try {
      await takeSlot(kit, { clinicId: clinic.id, slotStart });
      onClose();
      router.dismissTo(`/kits/${kit.id}/booking`);
      toast(replaced ? 'Your visit has moved.' : 'Your visit is booked.');
    } catch (failure) {
      const isGone = isRefusal(failure) && failure.code === 'slot_unavailable';
      if (!isGone) return setError(messageOf(failure));
      onSlotGone();
      toast(messageOf(failure), 'caution');
    }
  }

  return (
    <ConfirmSheet
      visible
      title={replaced ? 'Move your visit?' : 'Book this visit?'}
      message={
        replaced
          ? `This takes the place of ${formatSlot(replaced.slotStart)}.`
          : "There's nothing more to pay, and you can move or cancel it."
      }
      confirmLabel={replaced ? 'Move visit' : 'Book visit'}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Card>
        <VisitSummary
          visit={{ slotStart, clinicName: clinic.name, clinicAddress: clinic.address }}
        />
      </Card>
      {advice !== '' && !error && (
        <Notice tone="caution" title="A morning would be better" message={advice} />
      )}
    </ConfirmSheet>
  );
}
