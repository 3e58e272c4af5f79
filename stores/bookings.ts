import type { ClinicBooking, SlotChoice } from '@rowan/core/clinics/booking';
import type { Kit } from '@rowan/core/kits/kit';
import { api } from '@/services/api';
import { kitsStore } from './kits';

function withBooking(saved: ClinicBooking, kits: Kit[]): Kit[] {
  const booking = saved.status === 'cancelled' ? null : saved;
  return kits.map((kit) =>
    kit.id === saved.kitId ? { ...kit, booking, clinicBookingId: booking?.id ?? null } : kit,
  );
}

/** Books the kit's visit, or moves the one that it has. */
export function takeSlot(kit: Kit, choice: SlotChoice): Promise<ClinicBooking> {
  const call = kit.booking
    ? api.patch<ClinicBooking>(`/bookings/${kit.booking.id}`, choice)
    : api.post<ClinicBooking>('/bookings', { kitId: kit.id, ...choice });
  return kitsStore.write(call, withBooking);
}

export function cancelBooking({ id }: ClinicBooking): Promise<ClinicBooking> {
  return kitsStore.write(api.delete<ClinicBooking>(`/bookings/${id}`), withBooking);
}
