import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  type ClinicBooking,
  missedFrom,
  needsClinicVisit,
  type NewBooking,
  type SlotChoice,
} from '@rowan/core/clinics/booking';
import { createBookingCode } from '@rowan/core/clinics/booking-code';
import { isEqual } from 'date-fns/isEqual';
import { and, eq, type SQL } from 'drizzle-orm';
import { Database, onlyRow, type Transaction } from '../database/database';
import { conflict, notFound } from '../http/api-error';
import { KitsService } from '../kits/kits.service';
import type { KitRow } from '../kits/kits.tables';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { bookingMessage, type BookingNews } from './booking-messages';
import { cancelBookingsOf, isBooked, toClinicBooking } from './booking-rows';
import { ClinicsService } from './clinics.service';
import { type BookingRow, clinicBookings } from './clinics.tables';
import { firstFollowUp } from './follow-ups.service';

type Place = Pick<BookingRow, 'clinicId' | 'slotStart' | 'bookedAt' | 'followUpAt'>;

const isAt = (booking: BookingRow, { clinicId, slotStart }: SlotChoice): boolean =>
  booking.clinicId === clinicId && isEqual(booking.slotStart, slotStart);

const own = (userId: string, id: string): SQL | undefined =>
  and(eq(clinicBookings.id, id), eq(clinicBookings.userId, userId));

function checkNeedsVisit(kit: KitRow): void {
  if (!needsClinicVisit(kit))
    throw conflict('no_visit_needed', "This kit doesn't need a clinic visit.");
}

export function checkNotCancelled({ status }: BookingRow): void {
  if (status === 'cancelled')
    throw conflict('booking_cancelled', 'This booking was cancelled, so a new one is needed.');
}

/** Sending any of these requests twice has the effect of sending it once. */
@Injectable()
export class BookingsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly kits: KitsService,
    private readonly clinics: ClinicsService,
    private readonly notifications: NotificationsService,
  ) {}

  book(userId: string, { kitId, ...choice }: NewBooking): Promise<ClinicBooking> {
    return this.db.transaction(async (tx) => {
      checkNeedsVisit(await this.kits.lockOwn(tx, userId, kitId));
      const [earlier] = await tx
        .select()
        .from(clinicBookings)
        .where(and(eq(clinicBookings.kitId, kitId), isBooked));
      if (earlier && isAt(earlier, choice)) return this.describe(tx, earlier);
      if (earlier) await this.dropIfMissed(tx, earlier);

      const place = await this.takePlace(tx, choice);
      return this.announce(tx, 'booked', await this.insert(tx, { userId, kitId, ...place }));
    });
  }

  move(userId: string, id: string, choice: SlotChoice): Promise<ClinicBooking> {
    return this.db.transaction(async (tx) => {
      const { booking, kit } = await this.findAndLockKit(tx, own(userId, id));
      checkNotCancelled(booking);
      checkNeedsVisit(kit);
      if (isAt(booking, choice)) return this.describe(tx, booking);

      const moved = await this.update(tx, booking, await this.takePlace(tx, choice));
      // Its old clinic may have cancelled it while we waited for the new one.
      checkNotCancelled(moved);
      return this.announce(tx, 'moved', moved);
    });
  }

  cancel(userId: string, id: string): Promise<ClinicBooking> {
    return this.db.transaction(async (tx) => {
      const { booking } = await this.findAndLockKit(tx, own(userId, id));
      if (booking.status === 'attended')
        throw conflict('booking_attended', 'You have already been to this visit.');
      if (booking.status === 'cancelled') return this.describe(tx, booking);
      return this.announce(
        tx,
        'cancelled',
        await this.update(tx, booking, { status: 'cancelled' }),
      );
    });
  }

  /** The booking is read again once its kit is locked, as it may have changed during the wait. */
  async findAndLockKit(
    tx: Transaction,
    where: SQL | undefined,
  ): Promise<{ booking: BookingRow; kit: KitRow }> {
    const [found] = await tx.select().from(clinicBookings).where(where);
    if (!found) throw notFound('booking');
    const kit = await this.kits.lock(tx, found.kitId);
    return { kit, booking: await tx.select().from(clinicBookings).where(where).then(onlyRow) };
  }

  update(tx: Transaction, { id }: BookingRow, changes: Partial<BookingRow>): Promise<BookingRow> {
    return tx
      .update(clinicBookings)
      .set(changes)
      .where(eq(clinicBookings.id, id))
      .returning()
      .then(onlyRow);
  }

  async describe(tx: Transaction, booking: BookingRow): Promise<ClinicBooking> {
    return toClinicBooking(booking, await this.clinics.get(booking.clinicId, tx));
  }

  private async dropIfMissed(tx: Transaction, booking: BookingRow): Promise<void> {
    if (this.clock.now() < missedFrom(booking.slotStart)) {
      throw conflict(
        'already_booked',
        'This kit already has a visit booked. You can move that one.',
      );
    }
    await cancelBookingsOf(tx, [booking.kitId]);
  }

  private async takePlace(tx: Transaction, choice: SlotChoice): Promise<Place> {
    const { clinicId } = choice;
    const slotStart = new Date(choice.slotStart);
    await this.clinics.holdPlace(tx, clinicId, slotStart);
    const bookedAt = this.clock.now();
    return { clinicId, slotStart, bookedAt, followUpAt: firstFollowUp(slotStart, bookedAt) };
  }

  private async insert(
    tx: Transaction,
    values: Place & Pick<BookingRow, 'userId' | 'kitId'>,
  ): Promise<BookingRow> {
    const [booking] = await tx
      .insert(clinicBookings)
      .values({ ...values, status: 'booked', code: createBookingCode(randomInt) })
      .onConflictDoNothing({ target: clinicBookings.code })
      .returning();
    return booking ?? this.insert(tx, values);
  }

  private async announce(
    tx: Transaction,
    news: BookingNews,
    booking: BookingRow,
  ): Promise<ClinicBooking> {
    const clinic = await this.clinics.get(booking.clinicId, tx);
    await this.notifications.notify(tx, booking.userId, bookingMessage(news, booking, clinic));
    return toClinicBooking(booking, clinic);
  }
}
