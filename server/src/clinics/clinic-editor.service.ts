import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { ClinicChange, ClinicDetails, ManagedClinic } from '@rowan/core/clinics/clinic';
import { and, eq, gt } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { AuditService } from '../audit/audit.service';
import { Database, onlyRow, type Transaction } from '../database/database';
import { type ApiError, conflict } from '../http/api-error';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { bookingMessage, type BookingNews } from './booking-messages';
import { cancelBookingsOf, isBooked } from './booking-rows';
import { ClinicsService } from './clinics.service';
import { type BookingRow, clinicBookings, type ClinicRow, clinics } from './clinics.tables';
import { hasSlot } from './slots';

/** Where a slot now has fewer places, the bookings that come first keep them. */
function fitBookings(
  clinic: ClinicRow,
  bookings: BookingRow[],
): Record<'kept' | 'stranded', BookingRow[]> {
  const kept: BookingRow[] = [];
  const stranded: BookingRow[] = [];
  const placesLeft = new Map<number, number>();
  for (const booking of bookings) {
    const slot = booking.slotStart.getTime();
    const places =
      placesLeft.get(slot) ?? (hasSlot(clinic, booking.slotStart) ? clinic.capacity : 0);
    placesLeft.set(slot, places - 1);
    (places > 0 ? kept : stranded).push(booking);
  }
  return { kept, stranded };
}

function wouldStrand(count: number): ApiError {
  const bookings = count === 1 ? '1 booking' : `${count} bookings`;
  return conflict('bookings_affected', `This change leaves ${bookings} without a place.`);
}

@Injectable()
export class ClinicEditorService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly clinics: ClinicsService,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
  ) {}

  add(member: Caller, details: ClinicDetails): Promise<ManagedClinic> {
    return this.db.transaction(async (tx) => {
      await this.audit.record(tx, member, 'clinic_added', { subject: details.name });
      return tx.insert(clinics).values(details).returning().then(onlyRow);
    });
  }

  change(member: Caller, id: string, change: ClinicChange): Promise<ManagedClinic> {
    const { cancelAffectedBookings, ...details } = change;
    const clinic = { id, ...details };
    return this.db.transaction(async (tx) => {
      const before = await this.clinics.lock(tx, id);
      const { kept, stranded } = fitBookings(clinic, await this.lockBookingsToCome(tx, id));
      if (stranded.length > 0 && !cancelAffectedBookings) throw wouldStrand(stranded.length);

      await tx.update(clinics).set(details).where(eq(clinics.id, id));
      await cancelBookingsOf(
        tx,
        stranded.map(({ kitId }) => kitId),
      );
      await this.tell(tx, stranded, 'cancelled_by_clinic', before);
      if (!isDeepStrictEqual(before.address, clinic.address))
        await this.tell(tx, kept, 'new_address', clinic);
      await this.audit.record(tx, member, 'clinic_changed', { subject: clinic.name });
      return clinic;
    });
  }

  private lockBookingsToCome(tx: Transaction, clinicId: string): Promise<BookingRow[]> {
    const isToCome = gt(clinicBookings.slotStart, this.clock.now());
    return tx
      .select()
      .from(clinicBookings)
      .where(and(eq(clinicBookings.clinicId, clinicId), isToCome, isBooked))
      .orderBy(clinicBookings.bookedAt)
      .for('update');
  }

  private async tell(
    tx: Transaction,
    bookings: BookingRow[],
    news: BookingNews,
    clinic: ClinicRow,
  ): Promise<void> {
    for (const booking of bookings) {
      await this.notifications.notify(tx, booking.userId, bookingMessage(news, booking, clinic));
    }
  }
}
