import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { z } from 'zod';
import type { Address } from '../address';
import { type CalendarDate, inLondon, type Instant } from '../calendar';
import { instant } from '../fields';
import { kitIdSchema } from '../kits/kit-id';
import { hasReached, type KitStatus } from '../kits/status';
import type { Tube } from '../markers/tubes';

export type BookingStatus = 'booked' | 'attended' | 'cancelled';

export interface ClinicBooking {
  id: string;
  kitId: string;
  clinicId: string;
  clinicName: string;
  clinicAddress: Address;
  slotStart: Instant;
  status: BookingStatus;
  /** All that the QR code holds. It is random, and stays the same when the booking moves. */
  code: string;
}

/** What the clinic's desk sees of a booking. */
export interface Arrival {
  booking: ClinicBooking;
  customer: { name: string; dob: CalendarDate };
  tubes: Tube[];
  isToday: boolean;
}

export const slotChoiceSchema = z.object({
  clinicId: z.guid('Choose a clinic.').toLowerCase(),
  slotStart: instant,
});
export type SlotChoice = z.infer<typeof slotChoiceSchema>;

export const newBookingSchema = slotChoiceSchema.extend({ kitId: kitIdSchema });
export type NewBooking = z.infer<typeof newBookingSchema>;

const HOURS_UNTIL_MISSED = 2;

/** A booking that nobody has checked in by this time was missed. */
export function missedFrom(slotStart: Date | Instant): Date {
  return addHours(slotStart, HOURS_UNTIL_MISSED);
}

export function needsClinicVisit(kit: {
  collection: 'home' | 'clinic';
  status: KitStatus;
  lostAt: Date | Instant | null;
}): boolean {
  const isOver =
    kit.status === 'cancelled' || kit.lostAt !== null || hasReached(kit.status, 'collected');
  return kit.collection === 'clinic' && !isOver;
}

/** "Tue 12 Jan at 9:05am", by the clinic's clock wherever it is read. */
export function formatSlot(slotStart: Date | Instant): string {
  return format(inLondon(slotStart), "EEE d MMM 'at' h:mmaaa");
}
