import { Injectable } from '@nestjs/common';
import { londonDate } from '@rowan/core/calendar';
import type { Plan, PlanWithProgress } from '@rowan/core/plans/plan';
import { weekProgress } from '@rowan/core/plans/progress';
import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { notFound } from '../http/api-error';
import { Clock } from '../platform/clock';
import { plans } from './plans.tables';
import { nextReminder } from './reminder-times';

@Injectable()
export class PlanRecordsService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  async list(userId: string): Promise<PlanWithProgress[]> {
    const rows = await this.db
      .select()
      .from(plans)
      .where(eq(plans.userId, userId))
      .orderBy(desc(plans.position));
    return rows.map((row) => this.withProgress(this.open(row)));
  }

  /** Changes one of the customer's plans, in a transaction of its own. */
  change(
    userId: string,
    id: string,
    edit: (plan: Plan, tx: Transaction) => Plan | Promise<Plan>,
  ): Promise<PlanWithProgress> {
    return this.db.transaction(async (tx) => {
      const plan = await this.lock(tx, userId, eq(plans.id, id));
      if (!plan) throw notFound('plan');
      const edited = await edit(plan, tx);
      await this.update(tx, plan, edited);
      return this.withProgress(edited);
    });
  }

  lockCurrent(tx: Transaction, userId: string): Promise<Plan | null> {
    return this.lock(tx, userId, ne(plans.status, 'ended'));
  }

  async insert(tx: Transaction, plan: Plan): Promise<void> {
    const remindAt = nextReminder(plan, this.clock.now());
    await tx.insert(plans).values({ ...this.seal(plan), remindAt });
  }

  async update(tx: Transaction, before: Plan, after: Plan): Promise<void> {
    if (after === before) return;
    const { status, sealedDetails } = this.seal(after);
    const isRescheduled = status !== before.status || after.reminderTime !== before.reminderTime;
    const remindAt = isRescheduled ? nextReminder(after, this.clock.now()) : undefined;
    await tx.update(plans).set({ status, sealedDetails, remindAt }).where(eq(plans.id, after.id));
  }

  withProgress(plan: Plan): PlanWithProgress {
    return { ...plan, progress: weekProgress(plan, londonDate(this.clock.now())).percent };
  }

  /**
   * One lock covers all of a customer's plans, including one not yet made. Their user row would
   * not do: it must be locked before a kit, and a release already holds its kit.
   */
  private async lock(tx: Transaction, userId: string, filter: SQL): Promise<Plan | null> {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`plans:${userId}`}, 0))`);
    const [row] = await tx
      .select()
      .from(plans)
      .where(and(eq(plans.userId, userId), filter));
    return row ? this.open(row) : null;
  }

  private seal(plan: Plan): typeof plans.$inferInsert {
    const { id, userId, sourceResultSetId, status, ...details } = plan;
    const sealedDetails = this.vault.seal(plans.sealedDetails, id, details);
    return { id, userId, sourceResultSetId, status, sealedDetails };
  }

  private open(row: typeof plans.$inferSelect): Plan {
    const { id, userId, sourceResultSetId, status, sealedDetails } = row;
    const details = this.vault.open(plans.sealedDetails, id, sealedDetails);
    return { id, userId, sourceResultSetId, status, ...details };
  }
}
