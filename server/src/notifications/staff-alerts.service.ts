import { Injectable } from '@nestjs/common';
import type { StaffRole } from '@rowan/core/roles';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database, type Executor, onlyRow } from '../database/database';
import { type Job, Jobs } from '../jobs/jobs';
import { Mailer } from '../platform/mailer';
import { staff } from '../staff/staff.tables';
import { staffAlerts } from './notifications.tables';

/** It goes by email, so it names no customer, marker or value: it sends staff to the console. */
interface Alert {
  subject: string;
  text: string;
}

@Injectable()
export class StaffAlertsService {
  private readonly job: Job;

  constructor(
    private readonly db: Database,
    private readonly mailer: Mailer,
    jobs: Jobs,
  ) {
    this.job = jobs.define('send_staff_alert', (id) => this.send(id));
  }

  async alert(tx: Executor, role: StaffRole, alert: Alert): Promise<void> {
    const { id } = await tx
      .insert(staffAlerts)
      .values({ ...alert, role })
      .returning({ id: staffAlerts.id })
      .then(onlyRow);
    await this.job.add(tx, [id]);
  }

  private async send(id: string): Promise<void> {
    const [alert] = await this.db.select().from(staffAlerts).where(eq(staffAlerts.id, id));
    if (!alert) return;

    const holders = await this.db
      .select({ id: staff.id, email: staff.email })
      .from(staff)
      .where(and(eq(staff.role, alert.role), isNull(staff.disabledAt)));
    if (holders.length === 0) throw new Error(`An alert waits for staff in the ${alert.role} role`);

    // One address that bounces must not keep the alert from the rest.
    const waiting = holders.filter((member) => !alert.sentTo.includes(member.id));
    const attempts = await Promise.allSettled(waiting.map((member) => this.email(alert, member)));
    const failure = attempts.find((attempt) => attempt.status === 'rejected');
    if (failure) throw failure.reason;
    await this.db.delete(staffAlerts).where(eq(staffAlerts.id, id));
  }

  private async email(
    { id, subject, text }: typeof staffAlerts.$inferSelect,
    member: { id: string; email: string },
  ): Promise<void> {
    await this.mailer.send({ to: member.email, subject, text });
    await this.db
      .update(staffAlerts)
      .set({ sentTo: sql`array_append(${staffAlerts.sentTo}, ${member.id})` })
      .where(eq(staffAlerts.id, id));
  }
}
