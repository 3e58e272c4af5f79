import { Injectable } from '@nestjs/common';
import { toPounds } from '@rowan/core/money';
import { desc, eq } from 'drizzle-orm';
import { Ledger } from '../../billing/ledger.service';
import { SubscriptionRecords } from '../../billing/subscription-records.service';
import { Database } from '../../database/database';
import { clinicBookings, clinics, payments } from '../../database/schema';
import { KitReader } from '../../kits/kit-reader.service';

/** The file may be passed on, so it holds no reference to a card and no check-in code. */
@Injectable()
export class OrderRecords {
  constructor(
    private readonly db: Database,
    private readonly subscriptions: SubscriptionRecords,
    private readonly ledger: Ledger,
    private readonly kits: KitReader,
  ) {}

  async of(userId: string): Promise<object> {
    const subscriptions = await this.subscriptions.list(this.db, userId);
    const kits = await this.kits.list(userId);
    return {
      subscriptions: subscriptions.map((subscription) => ({
        ...subscription,
        paymentRef: undefined,
      })),
      payments: await this.payments(userId),
      kits: kits.map((kit) => ({ ...kit, booking: undefined })),
      clinicBookings: await this.bookings(userId),
    };
  }

  private async payments(userId: string): Promise<object[]> {
    const rows = await this.db
      .select()
      .from(payments)
      .where(eq(payments.userId, userId))
      .orderBy(desc(payments.attemptedAt));
    return rows.map((payment) => ({
      at: payment.attemptedAt,
      amountGbp: toPounds(payment.amountPence),
      status: payment.status,
      reason: payment.reason,
      refundRequestedAt: payment.refundRequestedAt,
      kitId: payment.kitId,
      order: this.ledger.orderOf(payment),
    }));
  }

  private bookings(userId: string): Promise<object[]> {
    const { id, kitId, slotStart, status, bookedAt } = clinicBookings;
    return this.db
      .select({ id, kitId, clinicName: clinics.name, slotStart, status, bookedAt })
      .from(clinicBookings)
      .innerJoin(clinics, eq(clinics.id, clinicBookings.clinicId))
      .where(eq(clinicBookings.userId, userId))
      .orderBy(desc(bookedAt));
  }
}
