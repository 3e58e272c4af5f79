import { Injectable } from '@nestjs/common';
import { londonDate } from '@rowan/core/calendar';
import type { Arrival, ClinicBooking } from '@rowan/core/clinics/booking';
import { tubesFor } from '@rowan/core/markers/tubes';
import { eq } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { AuditService } from '../audit/audit.service';
import { Database } from '../database/database';
import { KitsService } from '../kits/kits.service';
import { Clock } from '../platform/clock';
import { ProfileService } from '../profile/profile.service';
import { BookingsService, checkNotCancelled } from './bookings.service';
import { clinicBookings } from './clinics.tables';

@Injectable()
export class CheckInService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly bookings: BookingsService,
    private readonly kits: KitsService,
    private readonly profiles: ProfileService,
    private readonly audit: AuditService,
  ) {}

  lookUp(member: Caller, code: string): Promise<Arrival> {
    return this.db.transaction(async (tx) => {
      const { booking, kit } = await this.bookings.findAndLockKit(
        tx,
        eq(clinicBookings.code, code),
      );
      checkNotCancelled(booking);

      const { name, dob } = await this.profiles.get(booking.userId, tx);
      await this.audit.record(tx, member, 'booking_viewed', { userId: booking.userId });
      return {
        booking: await this.bookings.describe(tx, booking),
        customer: { name, dob },
        tubes: tubesFor(this.kits.markerCodesOf(kit), 'clinic'),
        isToday: londonDate(booking.slotStart) === londonDate(this.clock.now()),
      };
    });
  }

  /** Whether to see someone who comes at the wrong time is for the clinic to decide. */
  checkIn(member: Caller, code: string): Promise<ClinicBooking> {
    return this.db.transaction(async (tx) => {
      const { booking, kit } = await this.bookings.findAndLockKit(
        tx,
        eq(clinicBookings.code, code),
      );
      checkNotCancelled(booking);
      if (booking.status === 'attended') return this.bookings.describe(tx, booking);

      const attended = await this.bookings.update(tx, booking, { status: 'attended' });
      // A check-in that was forgotten until the lab had the sample says nothing of when it was taken.
      if (!kit.receivedAt)
        await this.kits.advance(tx, kit, member.role, 'collected', this.clock.now());
      await this.audit.record(tx, member, 'booking_checked_in', { userId: booking.userId });
      return this.bookings.describe(tx, attended);
    });
  }
}
