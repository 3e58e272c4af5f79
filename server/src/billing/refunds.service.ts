import { Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database';
import { type Job, Jobs } from '../jobs/jobs';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { isPending, Ledger } from './ledger.service';
import * as messages from './messages';
import { type Approved, PaymentGateway } from './payment-gateway';
import { type PaymentRow, payments } from './payments.tables';

export const isRefundDue = eq(payments.status, 'refund_due');

/** A refund is promised in the transaction of its cause, and paid by a job that does not give up. */
@Injectable()
export class RefundsService {
  readonly job: Job;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly gateway: PaymentGateway,
    private readonly ledger: Ledger,
    private readonly notifications: NotificationsService,
    jobs: Jobs,
  ) {
    this.job = jobs.define('refund_payment', (id) => this.pay(id));
  }

  forKits(tx: Transaction, kitIds: string[], reason: string): Promise<void> {
    const arePaid = and(inArray(payments.kitId, kitIds), eq(payments.status, 'paid'));
    return this.promise(tx, arePaid, { reason });
  }

  /** For a pending payment that turns out to have taken money, and will buy nothing. */
  forUnused(tx: Transaction, { id }: PaymentRow, taken: Approved, reason: string): Promise<void> {
    const { paymentRef, amountPence } = taken;
    return this.promise(tx, and(eq(payments.id, id), isPending), {
      paymentRef,
      amountPence,
      reason,
    });
  }

  private async promise(
    tx: Transaction,
    where: SQL | undefined,
    details: Partial<PaymentRow>,
  ): Promise<void> {
    const due = await tx
      .update(payments)
      .set({ ...details, status: 'refund_due', refundRequestedAt: this.clock.now() })
      .where(where)
      .returning({ id: payments.id });
    const ids = due.map(({ id }) => id);
    await this.job.add(tx, ids);
  }

  private async pay(id: string): Promise<void> {
    const payment = await this.ledger.find(this.db, eq(payments.id, id), isRefundDue);
    if (!payment?.paymentRef) return;

    const { paymentRef, amountPence, userId } = payment;
    await this.gateway.refund({ key: id, paymentRef, amountPence });
    await this.db.transaction(async (tx) => {
      const { rowCount } = await tx
        .update(payments)
        .set({ status: 'refunded' })
        .where(and(eq(payments.id, id), isRefundDue));
      if (rowCount === 1) await this.notifications.notify(tx, userId, messages.refunded(payment));
    });
  }
}
