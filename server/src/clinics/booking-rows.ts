import type { ClinicBooking } from '@rowan/core/clinics/booking';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { type BookingRow, clinicBookings, type ClinicRow } from './clinics.tables';

/** Only such a booking takes up a place. */
export const isBooked = eq(clinicBookings.status, 'booked');

/** A kit has at most one such booking. */
export const isNotCancelled = ne(clinicBookings.status, 'cancelled');

export function toClinicBooking(booking: BookingRow, clinic: ClinicRow): ClinicBooking {
  return {
    id: booking.id,
    kitId: booking.kitId,
    clinicId: clinic.id,
    clinicName: clinic.name,
    clinicAddress: clinic.address,
    slotStart: booking.slotStart.toISOString(),
    status: booking.status,
    code: booking.code,
  };
}

/** Frees the places that these kits hold. */
export async function cancelBookingsOf(tx: Transaction, kitIds: string[]): Promise<void> {
  await tx
    .update(clinicBookings)
    .set({ status: 'cancelled' })
    .where(and(inArray(clinicBookings.kitId, kitIds), isBooked));
}
