import { Injectable } from '@nestjs/common';
import { PURGE_AFTER_HOURS } from '@rowan/core/account/deletion';
import { hoursBetween } from '@rowan/core/calendar';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import { SubscriptionService } from '../billing/subscription.service';
import { Database, type Transaction } from '../database/database';
import { type Job, Jobs } from '../jobs/jobs';
import { StaffAlertsService } from '../notifications/staff-alerts.service';
import { Clock } from '../platform/clock';
import { Log } from '../platform/log';
import { type Email, Mailer } from '../platform/mailer';
import { SignInCodesService } from '../sign-in/sign-in-codes.service';
import { users } from './account.tables';
import { lockLooseEnds, type LooseEnds } from './loose-ends';
import * as messages from './messages';

// Deletion is promised within 30 days, and the purge begins on day 28.
const LONGEST_HOLD_HOURS = 46;

/** Two steps, so that a refund or a GP's call can finish between them: wind up, then erase. */
@Injectable()
export class PurgeService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly log: Log,
    private readonly subscriptions: SubscriptionService,
    private readonly codes: SignInCodesService,
    private readonly alerts: StaffAlertsService,
    jobs: Jobs,
  ) {
    const windUp = jobs.define('wind_up_account', (id) =>
      db.transaction((tx) => this.windUp(tx, id)),
    );
    const purge = jobs.define('purge_account', (id) => this.purge(id));
    jobs.everyMinute('find_accounts_to_wind_up', () => this.queue(windUp, this.needsWindingUp()));
    jobs.everyMinute('find_accounts_to_purge', () =>
      this.queue(purge, and(this.isDue(), isNotNull(users.woundUpAt))),
    );
  }

  private isDue(): SQL {
    return lte(users.deletionRequestedAt, subHours(this.clock.now(), PURGE_AFTER_HOURS));
  }

  private needsWindingUp(): SQL | undefined {
    return and(this.isDue(), isNull(users.woundUpAt));
  }

  private async queue(job: Job, where: SQL | undefined): Promise<void> {
    const due = await this.db.select({ id: users.id }).from(users).where(where);
    const ids = due.map(({ id }) => id);
    await job.add(this.db, ids);
  }

  private async windUp(tx: Transaction, id: string): Promise<void> {
    const { rowCount } = await tx
      .update(users)
      .set({ woundUpAt: this.clock.now() })
      .where(and(eq(users.id, id), this.needsWindingUp()));
    if (!rowCount) return;

    await this.subscriptions.close(tx, id);
    const { isCallOwed } = await lockLooseEnds(tx, id);
    if (isCallOwed) await this.alerts.alert(tx, 'gp', messages.LAST_CHANCE_TO_CALL);
  }

  private async purge(id: string): Promise<void> {
    const farewell = await this.db.transaction((tx) => this.erase(tx, id));
    if (!farewell) return;
    // Tried once: to queue it would be to keep the address.
    await this.mailer.send(farewell).catch((err: unknown) => {
      this.log.error({ err }, 'The email that confirms a deletion could not be sent');
    });
  }

  /** Gives the customer's last email, or null if the account stays for now. */
  private async erase(tx: Transaction, id: string): Promise<Email | null> {
    const [user] = await tx.select().from(users).where(eq(users.id, id)).for('no key update');
    if (!user?.woundUpAt) return null;

    const looseEnds = await lockLooseEnds(tx, id);
    const canWait = hoursBetween(user.woundUpAt, this.clock.now()) < LONGEST_HOLD_HOURS;
    if (canWait && (looseEnds.isCallOwed || looseEnds.unsettled.length > 0)) return null;

    await this.handToStaff(tx, looseEnds);
    await this.codes.forget(tx, 'customer', user.email);
    await tx.delete(users).where(eq(users.id, id));
    return { to: user.email, ...messages.purged(looseEnds) };
  }

  private async handToStaff(tx: Transaction, { isCallOwed, unsettled }: LooseEnds): Promise<void> {
    if (isCallOwed) await this.alerts.alert(tx, 'gp', messages.DELETED_BEFORE_CALL);
    for (const payment of unsettled) {
      await this.alerts.alert(tx, 'operations', messages.refundByHand(payment));
    }
  }
}
