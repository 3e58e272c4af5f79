import { type ClinicBooking, formatSlot } from '@rowan/core/clinics/booking';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/services/apiError';
import { cancelBooking } from '@/stores/bookings';

export function CancelVisit({ booking }: { booking: ClinicBooking }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function ask(): void {
    setError(null);
    setIsAsking(true);
  }

  async function cancel(): Promise<void> {
    try {
      await cancelBooking(booking);
      toast('Your visit is cancelled.');
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  return (
    <>
      <ListRow danger icon="close-circle-outline" title="Cancel this visit" onPress={ask} />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Cancel this visit?"
        message={`You'll give up ${formatSlot(booking.slotStart)}. You keep your kit, and can book again at no extra cost.`}
        confirmLabel="Cancel visit"
        cancelLabel="Keep it"
        error={error}
        onConfirm={cancel}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
