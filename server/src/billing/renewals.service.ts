import { Injectable } from '@nestjs/common';
import { afterCharge, afterDecline, isChargeDue } from '@rowan/core/billing/schedule';
import type { Subscription } from '@rowan/core/billing/subscription';
import { type CalendarDate, londonDate } from '@rowan/core/calendar';
import { toPence } from '@rowan/core/money';
import { eq } from 'drizzle-orm';
import { Database, type Executor, type Transaction } from '../database/database';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { Log } from '../platform/log';
import { isPending, Ledger, quietSince } from './ledger.service';
import * as messages from './messages';
import { answerOf } from './payment-errors';
import { type Approved, type Outcome, PaymentGateway, type Transfer } from './payment-gateway';
import { type PaymentRow, payments } from './payments.tables';
import { RefundsService } from './refunds.service';
import { type LockedSubscription, SubscriptionRecords } from './subscription-records.service';

type IsDue = (subscription: Subscription, today: CalendarDate) => boolean;

const STOPPED = 'You stopped this kit just as the payment was being taken.';

/** False if the customer paused, cancelled or left while the gateway was answering. */
function isStillWanted(
  { subscription, isLeaving }: LockedSubscription,
  payment: PaymentRow,
): boolean {
  const { status, nextDispatch } = subscription;
  return !isLeaving && status !== 'cancelled' && nextDispatch === payment.dispatchDate;
}

/**
 * A renewal records its charge, asks the gateway, then settles the answer. No lock is held while
 * the gateway is asked, and any step can be repeated or cut short: see docs/billing.md.
 */
@Injectable()
export class RenewalsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly gateway: PaymentGateway,
    private readonly ledger: Ledger,
    private readonly refunds: RefundsService,
    private readonly subscriptions: SubscriptionRecords,
    private readonly notifications: NotificationsService,
  ) {}

  async renewIfDue(id: string): Promise<void> {
    await this.charge(id, isChargeDue);
  }

  retryNow(id: string): Promise<Outcome | null> {
    return this.charge(id, ({ status }) => status === 'payment_failed');
  }

  private async charge(id: string, isDue: IsDue): Promise<Outcome | null> {
    const unanswered = await this.pendingCharge(this.db, id);
    const found = unanswered && (await answerOf(this.gateway.lookUp(unanswered.id), this.log));
    if (found) return this.settle(id, unanswered.id, found);

    const charge = await this.db.transaction((tx) => this.record(tx, id, isDue));
    if (!charge) return null;
    return this.settle(id, charge.key, await answerOf(this.gateway.chargeAgain(charge), this.log));
  }

  /** Gives the charge to send, if there is one. An unanswered charge keeps its key. */
  private async record(tx: Transaction, id: string, isDue: IsDue): Promise<Transfer | null> {
    const locked = await this.subscriptions.lock(tx, id);
    if (!locked) return null;

    const { subscription, isLeaving } = locked;
    const { userId, paymentRef, nextDispatch: dispatchDate } = subscription;
    const amountPence = toPence(subscription.priceGbp);
    const shouldCharge = !isLeaving && isDue(subscription, this.today());

    const pending = await this.pendingCharge(tx, id);
    if (pending) {
      const isSame = pending.dispatchDate === dispatchDate && pending.amountPence === amountPence;
      if (shouldCharge && isSame) {
        await this.ledger.attemptAgain(tx, pending, subscription);
        return { key: pending.id, paymentRef, amountPence };
      }
      if (pending.attemptedAt > quietSince(this.clock.now())) return null;
      await this.ledger.dropPending(tx, pending);
    }
    if (!shouldCharge) return null;

    const attempt = { userId, subscriptionId: id, dispatchDate, amountPence };
    const payment = await this.ledger.addPending(tx, attempt, subscription);
    return payment ? { key: payment.id, paymentRef, amountPence } : null;
  }

  private async settle(id: string, paymentId: string, outcome: Outcome): Promise<Outcome> {
    await this.db.transaction(async (tx) => {
      const locked = await this.subscriptions.lock(tx, id);
      const payment = await this.ledger.find(tx, eq(payments.id, paymentId), isPending);
      if (!locked || !payment) return;

      if ('declined' in outcome) await this.settleDecline(tx, locked, payment, outcome.reason);
      else await this.settleApproval(tx, locked, payment, outcome);
    });
    return outcome;
  }

  private async settleApproval(
    tx: Transaction,
    locked: LockedSubscription,
    payment: PaymentRow,
    taken: Approved,
  ): Promise<void> {
    if (!isStillWanted(locked, payment)) return this.refunds.forUnused(tx, payment, taken, STOPPED);

    const renewed = afterCharge(locked.subscription, this.today());
    await this.subscriptions.save(tx, renewed);
    await this.ledger.buyKit(tx, payment, renewed, taken.paymentRef);
    await this.notifications.notify(tx, renewed.userId, messages.renewed(renewed, payment));
  }

  private async settleDecline(
    tx: Transaction,
    locked: LockedSubscription,
    payment: PaymentRow,
    reason: string,
  ): Promise<void> {
    await this.ledger.update(tx, payment, { status: 'declined', reason });
    if (!isStillWanted(locked, payment)) return;

    const failed = afterDecline(locked.subscription, reason, this.today());
    await this.subscriptions.save(tx, failed);
    // A customer who pressed "Retry now" is already looking at the answer.
    if (failed.declines === locked.subscription.declines) return;
    await this.notifications.notify(tx, failed.userId, messages.declined(failed, payment));
  }

  private pendingCharge(db: Executor, id: string): Promise<PaymentRow | undefined> {
    return this.ledger.find(db, eq(payments.subscriptionId, id), isPending);
  }

  private today(): CalendarDate {
    return londonDate(this.clock.now());
  }
}
