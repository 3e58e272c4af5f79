import { Injectable } from '@nestjs/common';
import { afterAction, refusalOf, type SubscriptionAction } from '@rowan/core/billing/actions';
import { afterPause, isChargeDue, isChargeNear, isPauseOver } from '@rowan/core/billing/schedule';
import { isLive, type Subscription } from '@rowan/core/billing/subscription';
import { type CalendarDate, londonDate } from '@rowan/core/calendar';
import type { Message } from '@rowan/core/notifications/notification';
import { Database, type Executor, type Transaction } from '../database/database';
import { conflict, notFound } from '../http/api-error';
import { KitsService } from '../kits/kits.service';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { HourlyLimit } from '../sign-in/hourly-limit';
import * as messages from './messages';
import { accountLeaving, paymentDeclined } from './payment-errors';
import { RefundsService } from './refunds.service';
import { RenewalsService } from './renewals.service';
import { SubscriptionRecords } from './subscription-records.service';

// Card issuers count repeated declines against a merchant.
const RETRIES_PER_HOUR = 10;

const CONFIRMATIONS: Partial<
  Record<SubscriptionAction['action'], (after: Subscription) => Message>
> = {
  delay: messages.delayed,
  pause: messages.paused,
  resume: messages.pauseEnded,
  cancel: messages.cancelled,
};

type Upkeep = (tx: Transaction, subscription: Subscription, today: CalendarDate) => Promise<void>;

@Injectable()
export class SubscriptionService {
  private readonly retryLimit: HourlyLimit;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly records: SubscriptionRecords,
    private readonly renewals: RenewalsService,
    private readonly refunds: RefundsService,
    private readonly kits: KitsService,
    private readonly notifications: NotificationsService,
  ) {
    this.retryLimit = new HourlyLimit(db, 'payment_retry', RETRIES_PER_HOUR);
  }

  async get(userId: string, db: Executor = this.db): Promise<Subscription> {
    const subscription = await this.records.latest(db, userId);
    if (!subscription) throw notFound('subscription');
    return subscription;
  }

  async act(userId: string, request: SubscriptionAction): Promise<Subscription> {
    const subscription = await this.db.transaction(async (tx) => {
      const { isLeaving } = await this.records.lockCustomer(tx, userId);
      if (isLeaving && request.action === 'retry') throw accountLeaving();
      const before = await this.get(userId, tx);
      const today = londonDate(this.clock.now());
      const refusal = refusalOf(before, request, today);
      if (refusal) throw conflict(refusal.code, refusal.message);

      const after = afterAction(before, request, today);
      await this.records.save(tx, after);
      if (request.action === 'cancel') {
        await this.refundUnsentKits(tx, after, 'You cancelled before the kit was sent.');
      }
      const confirmation = CONFIRMATIONS[request.action]?.(after);
      if (confirmation) await this.notifications.notify(tx, userId, confirmation);
      return after;
    });
    return request.action === 'retry' ? this.retry(subscription.id) : subscription;
  }

  /** For an account that is about to be purged. The caller holds the customer's lock. */
  async close(tx: Transaction, userId: string): Promise<void> {
    const subscription = await this.records.latest(tx, userId);
    if (!subscription || !isLive(subscription)) return;
    const today = londonDate(this.clock.now());
    await this.records.save(tx, afterAction(subscription, { action: 'cancel' }, today));
    await this.refundUnsentKits(tx, subscription, 'Your account closed before the kit was sent.');
  }

  endPause(id: string): Promise<void> {
    return this.keepUp(id, async (tx, subscription, today) => {
      if (!isPauseOver(subscription, today)) return;
      const active = afterPause(subscription);
      await this.records.save(tx, active);
      // When a charge follows at once, its receipt says all that this would.
      if (isChargeDue(active, today)) return;
      await this.notifications.notify(tx, active.userId, messages.pauseEnded(active));
    });
  }

  remind(id: string): Promise<void> {
    return this.keepUp(id, async (tx, subscription, today) => {
      if (!isChargeNear(subscription, today)) return;
      if (!(await this.records.markReminded(tx, subscription))) return;
      await this.notifications.notify(tx, subscription.userId, messages.reminder(subscription));
    });
  }

  private keepUp(id: string, work: Upkeep): Promise<void> {
    return this.db.transaction(async (tx) => {
      const locked = await this.records.lock(tx, id);
      if (!locked || locked.isLeaving) return;
      await work(tx, locked.subscription, londonDate(this.clock.now()));
    });
  }

  private async refundUnsentKits(
    tx: Transaction,
    { id }: Subscription,
    reason: string,
  ): Promise<void> {
    const voided = await this.kits.cancelUndispatched(tx, id);
    const kitIds = voided.map((kit) => kit.id);
    await this.refunds.forKits(tx, kitIds, reason);
  }

  private async retry(id: string): Promise<Subscription> {
    await this.retryLimit.count(id);
    const outcome = await this.renewals.retryNow(id);
    if (outcome && 'declined' in outcome) throw paymentDeclined(outcome.reason);

    const subscription = await this.records.get(this.db, id);
    if (subscription.status !== 'payment_failed') return subscription;
    throw conflict(
      'payment_unanswered',
      "We're still waiting to hear about the last try. Try again in an hour.",
    );
  }
}
