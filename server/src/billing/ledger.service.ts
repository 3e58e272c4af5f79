import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type Order, orderOf } from '@rowan/core/billing/order';
import type { Payment } from '@rowan/core/billing/payment';
import type { Subscription } from '@rowan/core/billing/subscription';
import { subHours } from 'date-fns/subHours';
import { and, eq, type SQL } from 'drizzle-orm';
import { Database, type Executor, onlyRow, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { KitsService } from '../kits/kits.service';
import { Clock } from '../platform/clock';
import { historyOf } from './history';
import { type PaymentRow, payments } from './payments.tables';

type Attempt = Pick<
  typeof payments.$inferInsert,
  'userId' | 'amountPence' | 'paymentRef' | 'subscriptionId' | 'dispatchDate'
>;

export const isPending = eq(payments.status, 'pending');

/** No request made before this moment can still be on its way to the gateway. */
export const quietSince = (now: Date): Date => subHours(now, 1);

/** Reads and writes the `payments` table. */
@Injectable()
export class Ledger {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly kits: KitsService,
  ) {}

  async history(userId: string): Promise<Payment[]> {
    return historyOf(await this.db.select().from(payments).where(eq(payments.userId, userId)));
  }

  get(id: string): Promise<PaymentRow> {
    return this.db.select().from(payments).where(eq(payments.id, id)).then(onlyRow);
  }

  async find(db: Executor, ...conditions: SQL[]): Promise<PaymentRow | undefined> {
    const [payment] = await db
      .select()
      .from(payments)
      .where(and(...conditions));
    return payment;
  }

  /** Gives nothing if the reference is already in the ledger. */
  async addPending(db: Executor, attempt: Attempt, order: Order): Promise<PaymentRow | undefined> {
    const id = randomUUID();
    const [payment] = await db
      .insert(payments)
      .values({ ...attempt, ...this.attemptNow(id, order), id, status: 'pending' })
      .onConflictDoNothing({ target: payments.paymentRef })
      .returning();
    return payment;
  }

  attemptAgain(db: Executor, payment: PaymentRow, order: Order): Promise<void> {
    return this.update(db, payment, this.attemptNow(payment.id, order));
  }

  /** The kit holds what was paid for, and goes to where the customer lives now. */
  async buyKit(
    tx: Transaction,
    payment: PaymentRow,
    { id: subscriptionId, userId, address }: Subscription,
    paymentRef: string,
  ): Promise<void> {
    const { markerCodes, collection } = this.orderOf(payment);
    const contents = { markerCodes, collection, pricePence: payment.amountPence };
    const kit = await this.kits.create(tx, { ...contents, userId, subscriptionId, address });
    await this.update(tx, payment, { status: 'paid', kitId: kit.id, subscriptionId, paymentRef });
  }

  async update(db: Executor, { id }: PaymentRow, changes: Partial<PaymentRow>): Promise<void> {
    await db.update(payments).set(changes).where(eq(payments.id, id));
  }

  /** For an attempt that is known to have moved no money. */
  async dropPending(db: Executor, { id }: PaymentRow): Promise<void> {
    await db.delete(payments).where(and(eq(payments.id, id), isPending));
  }

  orderOf(payment: PaymentRow): Order {
    return this.vault.open(payments.sealedOrder, payment.id, payment.sealedOrder);
  }

  private attemptNow(id: string, order: Order): Pick<PaymentRow, 'attemptedAt' | 'sealedOrder'> {
    const sealedOrder = this.vault.seal(payments.sealedOrder, id, orderOf(order));
    return { attemptedAt: this.clock.now(), sealedOrder };
  }
}
