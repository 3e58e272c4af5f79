import { Injectable } from '@nestjs/common';
import { REMINDER_DAYS } from '@rowan/core/billing/schedule';
import { type CalendarDate, londonDate, plusDays } from '@rowan/core/calendar';
import {
  and,
  between,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lte,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables';
import { Database } from '../database/database';
import { type Job, Jobs } from '../jobs/jobs';
import { Clock } from '../platform/clock';
import { isNotReminded, subscriptions } from './billing.tables';
import { isPending, quietSince } from './ledger.service';
import { OrdersService } from './orders.service';
import { payments } from './payments.tables';
import { isRefundDue, RefundsService } from './refunds.service';
import { RenewalsService } from './renewals.service';
import { SubscriptionService } from './subscription.service';

const PAGE_SIZE = 1000;

type Condition = SQL | undefined;

const { status, nextDispatch, nextRetry, pausedUntil } = subscriptions;

const isStaying = sql`not exists (select from ${users}
  where ${eq(users.id, subscriptions.userId)} and ${isNotNull(users.deletionRequestedAt)})`;

const needsCharge = (today: CalendarDate): Condition =>
  or(and(eq(status, 'active'), lte(nextDispatch, today)), lte(nextRetry, today));

const needsReminder = (today: CalendarDate): Condition =>
  and(
    inArray(status, ['active', 'paused']),
    between(nextDispatch, plusDays(today, 1), plusDays(today, REMINDER_DAYS)),
    isNotReminded,
  );

/** Queues a job for each record that has fallen due. The job checks again, under its lock. */
@Injectable()
export class BillingSweep {
  private readonly jobs: Record<'endPause' | 'renew' | 'remind' | 'unfinished' | 'refund', Job>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
    orders: OrdersService,
    refunds: RefundsService,
    renewals: RenewalsService,
    subscription: SubscriptionService,
  ) {
    this.jobs = {
      endPause: jobs.define('end_pause', async (id) => {
        await subscription.endPause(id);
        await renewals.renewIfDue(id);
      }),
      renew: jobs.define('renew_subscription', (id) => renewals.renewIfDue(id)),
      remind: jobs.define('remind_of_charge', (id) => subscription.remind(id)),
      unfinished: jobs.define('refund_unfinished_order', (id) => orders.refundUnfinished(id)),
      refund: refunds.job,
    };
    jobs.everyMinute('sweep_billing', () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const now = this.clock.now();
    const today = londonDate(now);
    const { endPause, renew, remind, unfinished, refund } = this.jobs;
    const isAbandoned = and(
      isNull(payments.subscriptionId),
      lte(payments.attemptedAt, quietSince(now)),
    );

    await this.queue(renew, payments.subscriptionId, isPending, isNotNull(payments.subscriptionId));
    await this.queue(unfinished, payments.id, isPending, isAbandoned);
    await this.queue(refund, payments.id, isRefundDue);
    await this.queue(endPause, subscriptions.id, isStaying, lte(pausedUntil, today));
    await this.queue(renew, subscriptions.id, isStaying, needsCharge(today));
    await this.queue(remind, subscriptions.id, isStaying, needsReminder(today));
  }

  /** A page at a time, so that memory stays flat however much is due. */
  private async queue(job: Job, id: PgColumn, ...conditions: Condition[]): Promise<void> {
    let ids: string[] = [];
    do {
      const last = ids.at(-1);
      const isDue = and(...conditions, last ? gt(id, last) : undefined);
      // Found first and sorted after, or PostgreSQL walks the whole table in the order of its ids.
      const page = await this.db.execute<{ id: string }>(sql`
        with due as materialized (select ${id} as id from ${id.table} where ${isDue})
        select id from due order by id limit ${PAGE_SIZE}`);
      ids = page.rows.map((row) => row.id);
      if (ids.length > 0) await job.add(this.db, ids);
    } while (ids.length === PAGE_SIZE);
  }
}
