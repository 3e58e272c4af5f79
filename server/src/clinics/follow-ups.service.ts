import { Injectable } from '@nestjs/common';
import { londonDate, londonTime, plusDays } from '@rowan/core/calendar';
import { missedFrom, needsClinicVisit } from '@rowan/core/clinics/booking';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { kits } from '../kits/kits.tables';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { bookingMessage } from './booking-messages';
import { isBooked } from './booking-rows';
import { clinicBookings, clinics } from './clinics.tables';

const REMINDER_HOUR = 9;

/** Someone who books after the reminder would have gone has only just had the confirmation. */
export function firstFollowUp(slotStart: Date, now: Date): Date {
  const reminder = londonTime(plusDays(londonDate(slotStart), -1), REMINDER_HOUR);
  return reminder > now ? reminder : missedFrom(slotStart);
}

/** Reminds customers the day before a visit, and tells them if they missed it. */
@Injectable()
export class FollowUpsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    jobs: Jobs,
  ) {
    const job = jobs.define('follow_up_booking', (id) =>
      db.transaction((tx) => this.followUp(tx, id)),
    );
    jobs.everyMinute('find_bookings_to_follow_up', async () => job.add(db, await this.dueIds()));
  }

  private isDue(): SQL | undefined {
    return and(isBooked, lte(clinicBookings.followUpAt, this.clock.now()));
  }

  private async dueIds(): Promise<string[]> {
    const due = await this.db
      .select({ id: clinicBookings.id })
      .from(clinicBookings)
      .where(this.isDue());
    return due.map(({ id }) => id);
  }

  private async followUp(tx: Transaction, id: string): Promise<void> {
    const [due] = await tx
      .select({ booking: clinicBookings, clinic: clinics, kit: kits })
      .from(clinicBookings)
      .innerJoin(clinics, eq(clinics.id, clinicBookings.clinicId))
      .innerJoin(kits, eq(kits.id, clinicBookings.kitId))
      .where(and(eq(clinicBookings.id, id), this.isDue()))
      .for('update', { of: clinicBookings });
    if (!due) return;

    const { booking, clinic, kit } = due;
    const missedAt = missedFrom(booking.slotStart);
    const news = this.clock.now() < missedAt ? 'reminder' : 'missed';
    const followUpAt = news === 'reminder' ? missedAt : null;
    await tx.update(clinicBookings).set({ followUpAt }).where(eq(clinicBookings.id, id));
    if (needsClinicVisit(kit)) {
      await this.notifications.notify(tx, booking.userId, bookingMessage(news, booking, clinic));
    }
  }
}
