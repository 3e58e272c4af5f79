import { Injectable } from '@nestjs/common';
import { type CalendarDate, londonDate } from '@rowan/core/calendar';
import { actionsLeft } from '@rowan/core/plans/ticks';
import { and, eq, isNull, lte, notExists } from 'drizzle-orm';
import { users } from '../account/account.tables';
import { Database, type Transaction } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { PLAN_MESSAGES } from './messages';
import { PlanRecordsService } from './plan-records.service';
import { plans } from './plans.tables';
import { isPastReminderTime, nextReminder } from './reminder-times';

@Injectable()
export class RemindersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly records: PlanRecordsService,
    private readonly notifications: NotificationsService,
    jobs: Jobs,
  ) {
    const job = jobs.define('remind_about_plan', (userId) =>
      db.transaction((tx) => this.remind(tx, userId)),
    );
    jobs.everyMinute('find_plan_reminders', async () => job.add(db, await this.dueUserIds()));
  }

  private async dueUserIds(): Promise<string[]> {
    const due = await this.db
      .select({ userId: plans.userId })
      .from(plans)
      .where(lte(plans.remindAt, this.clock.now()));
    return due.map(({ userId }) => userId);
  }

  private async remind(tx: Transaction, userId: string): Promise<void> {
    const plan = await this.records.lockCurrent(tx, userId);
    if (!plan) return;
    const now = this.clock.now();
    const today = londonDate(now);
    // After an outage, yesterday's reminder is dropped so that it cannot arrive in the night.
    const isWanted =
      isPastReminderTime(plan, now) &&
      actionsLeft(plan, today).length > 0 &&
      (await this.canBeReminded(tx, userId, today));

    const { rowCount } = await tx
      .update(plans)
      .set({ remindAt: nextReminder(plan, now), ...(isWanted && { remindedOn: today }) })
      .where(and(eq(plans.id, plan.id), lte(plans.remindAt, now)));
    if (isWanted && rowCount) await this.notifications.notify(tx, userId, PLAN_MESSAGES.reminder);
  }

  private async canBeReminded(
    tx: Transaction,
    userId: string,
    day: CalendarDate,
  ): Promise<boolean> {
    const remindedThatDay = tx
      .select({ id: plans.id })
      .from(plans)
      .where(and(eq(plans.userId, userId), eq(plans.remindedOn, day)));
    const isStaying = and(eq(users.id, userId), isNull(users.deletionRequestedAt));
    return (await tx.$count(users, and(isStaying, notExists(remindedThatDay)))) > 0;
  }
}
