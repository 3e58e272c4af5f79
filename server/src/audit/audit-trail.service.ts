import { Injectable } from '@nestjs/common';
import { londonTime, plusDays } from '@rowan/core/calendar';
import type { StaffRole } from '@rowan/core/roles';
import { AUDIT_PAGE_SIZE, type AuditFilter, type AuditPage } from '@rowan/core/staff/audit-trail';
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';
import { users } from '../account/account.tables';
import { Database } from '../database/database';
import { staff } from '../staff/staff.tables';
import { auditEvents } from './audit.tables';

@Injectable()
export class AuditTrailService {
  constructor(private readonly db: Database) {}

  /** Newest first. */
  async page(filter: AuditFilter): Promise<AuditPage> {
    const { id, at, role, action, subject } = auditEvents;
    const rows = await this.db
      .select({ id, at, role, action, subject, staffName: staff.name, customerEmail: users.email })
      .from(auditEvents)
      .innerJoin(staff, eq(staff.id, auditEvents.staffId))
      .leftJoin(users, eq(users.id, auditEvents.userId))
      .where(this.matches(filter))
      .orderBy(desc(at), desc(id))
      .limit(AUDIT_PAGE_SIZE + 1);
    const entries = rows
      .slice(0, AUDIT_PAGE_SIZE)
      .map((row) => ({ ...row, at: row.at.toISOString(), role: row.role as StaffRole }));
    const last = entries.at(-1);
    return { entries, next: last && rows.length > entries.length ? last.id : null };
  }

  private matches({ staffId, action, customerEmail, until, before }: AuditFilter): SQL | undefined {
    return and(
      staffId ? eq(auditEvents.staffId, staffId) : undefined,
      action ? eq(auditEvents.action, action) : undefined,
      customerEmail ? eq(users.email, customerEmail) : undefined,
      until ? lt(auditEvents.at, londonTime(plusDays(until, 1), 0)) : undefined,
      before ? this.isOlderThan(before) : undefined,
    );
  }

  private isOlderThan(entryId: number): SQL {
    const { at, id } = auditEvents;
    const entry = this.db.select({ at, id }).from(auditEvents).where(eq(id, entryId));
    return sql`(${at}, ${id}) < ${entry}`;
  }
}
