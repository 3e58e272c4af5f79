import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  isSamePackage,
  type Order,
  type PaidOrder,
  type Quote,
  quoteFor,
  type TestPackage,
} from '@rowan/core/billing/order';
import { isLive, type PlacedOrder } from '@rowan/core/billing/subscription';
import { pricePence } from '@rowan/core/markers/price';
import { and, eq, isNotNull } from 'drizzle-orm';
import { users } from '../account/account.tables';
import { Database, type Transaction } from '../database/database';
import { type ApiError, conflict } from '../http/api-error';
import { KitReader } from '../kits/kit-reader.service';
import { NotificationsService } from '../notifications/notifications.service';
import { Log } from '../platform/log';
import { ProfileService } from '../profile/profile.service';
import { isPending, Ledger } from './ledger.service';
import * as messages from './messages';
import { accountLeaving, answerOf, paymentDeclined } from './payment-errors';
import { type Approved, type Outcome, PaymentGateway } from './payment-gateway';
import { type PaymentRow, payments } from './payments.tables';
import { RefundsService } from './refunds.service';
import { type Payer, SubscriptionRecords } from './subscription-records.service';

const isSameOrder = (one: Order, other: Order): boolean =>
  isSamePackage(one, other) &&
  one.frequencyMonths === other.frequencyMonths &&
  isDeepStrictEqual(one.address, other.address);

const paymentUsed = (): ApiError =>
  conflict('payment_used', 'That payment belongs to a different order.');

@Injectable()
export class OrdersService {
  constructor(
    private readonly db: Database,
    private readonly log: Log,
    private readonly gateway: PaymentGateway,
    private readonly ledger: Ledger,
    private readonly refunds: RefundsService,
    private readonly subscriptions: SubscriptionRecords,
    private readonly kitReader: KitReader,
    private readonly profiles: ProfileService,
    private readonly notifications: NotificationsService,
  ) {}

  /** The phone asks this before it takes any money. */
  async quote(userId: string, testPackage: TestPackage): Promise<Quote> {
    const isLeaving = and(eq(users.id, userId), isNotNull(users.deletionRequestedAt));
    if (await this.db.$count(users, isLeaving)) throw accountLeaving();
    return quoteFor(testPackage);
  }

  /** The answer is read back from the ledger, so the same request always gets the same one. */
  async place(userId: string, order: PaidOrder): Promise<PlacedOrder> {
    const payment = await this.claimReference(userId, order);
    if (payment.status === 'pending') {
      const outcome = await this.confirm(payment, order.paymentRef);
      if ('declined' in outcome) throw paymentDeclined(outcome.reason);
      await this.db.transaction((tx) => this.fulfilOrRefund(tx, payment, order, outcome));
    }
    return this.resultOf(payment);
  }

  /** For a checkout that was cut short, and that the phone has not come back to. */
  async refundUnfinished(id: string): Promise<void> {
    const payment = await this.ledger.find(this.db, eq(payments.id, id), isPending);
    if (!payment?.paymentRef) return;

    const outcome = await this.confirm(payment, payment.paymentRef);
    if ('declined' in outcome) return;
    await this.db.transaction(async (tx) => {
      await this.subscriptions.lockCustomer(tx, payment.userId);
      await this.refunds.forUnused(tx, payment, outcome, "We couldn't finish your order.");
    });
  }

  private async claimReference(userId: string, order: PaidOrder): Promise<PaymentRow> {
    const { paymentRef, markerCodes, collection } = order;
    const attempt = { userId, paymentRef, amountPence: pricePence(markerCodes, collection) };
    const payment =
      (await this.ledger.addPending(this.db, attempt, order)) ??
      (await this.ledger.find(this.db, eq(payments.paymentRef, paymentRef)));

    const isOwnCheckout = payment?.userId === userId && payment.dispatchDate === null;
    if (!isOwnCheckout || !isSameOrder(this.ledger.orderOf(payment), order)) throw paymentUsed();
    return payment;
  }

  private async confirm(payment: PaymentRow, paymentRef: string): Promise<Outcome> {
    const { userId, amountPence: expectedPence } = payment;
    const call = this.gateway.confirm({ paymentRef, userId, expectedPence });
    const outcome = await answerOf(call, this.log);
    if ('declined' in outcome) await this.ledger.dropPending(this.db, payment);
    return outcome;
  }

  private async fulfilOrRefund(
    tx: Transaction,
    payment: PaymentRow,
    order: PaidOrder,
    taken: Approved,
  ): Promise<void> {
    const payer = await this.subscriptions.lockCustomer(tx, payment.userId);
    if (!(await this.ledger.find(tx, eq(payments.id, payment.id), isPending))) return;

    const obstacle = await this.obstacleTo(tx, payer, payment, taken);
    if (obstacle) await this.refunds.forUnused(tx, payment, taken, obstacle);
    else await this.fulfil(tx, payment, order);
  }

  private async obstacleTo(
    tx: Transaction,
    payer: Payer,
    { userId, amountPence }: PaymentRow,
    taken: Approved,
  ): Promise<string | null> {
    if (payer.isLeaving) return accountLeaving().message;
    if (taken.amountPence !== amountPence) return "The amount paid didn't match the price.";
    if (!(await this.profiles.find(userId, tx))) return 'We need your health profile first.';
    const latest = await this.subscriptions.latest(tx, userId);
    return isLive(latest) ? 'You already have a subscription.' : null;
  }

  private async fulfil(tx: Transaction, payment: PaymentRow, order: PaidOrder): Promise<void> {
    const { userId, amountPence } = payment;
    const subscription = await this.subscriptions.create(tx, userId, order, amountPence);
    await this.ledger.buyKit(tx, payment, subscription, order.paymentRef);
    await this.notifications.notify(tx, userId, messages.ordered(subscription));
  }

  private async resultOf({ id, userId }: PaymentRow): Promise<PlacedOrder> {
    const { subscriptionId, kitId, reason } = await this.ledger.get(id);
    if (!subscriptionId || !kitId) {
      throw conflict(
        'order_refunded',
        `${reason} Nothing was ordered, and you'll get a full refund.`,
      );
    }
    return {
      subscription: await this.subscriptions.get(this.db, subscriptionId),
      kit: await this.kitReader.get(userId, kitId),
    };
  }
}
