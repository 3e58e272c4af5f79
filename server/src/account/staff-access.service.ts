import { Injectable } from '@nestjs/common';
import type { StaffAccess } from '@rowan/core/account/account';
import { AUDIT_ACTIONS, type AuditAction } from '@rowan/core/audit';
import type { StaffRole } from '@rowan/core/roles';
import { desc, eq } from 'drizzle-orm';
import { auditEvents } from '../audit/audit.tables';
import { Database } from '../database/database';

// The staff's own wording would tell a customer that an unreleased value is urgent.
const FOR_CUSTOMERS: Record<AuditAction, string> = {
  ...AUDIT_ACTIONS,
  lab_values_viewed: AUDIT_ACTIONS.result_viewed,
  lab_values_followed_up: 'Made a note about a result',
  lab_message_rerun: 'Handled a message from the lab',
  lab_message_dismissed: 'Handled a message from the lab',
};

@Injectable()
export class StaffAccessService {
  constructor(private readonly db: Database) {}

  async list(userId: string): Promise<StaffAccess[]> {
    const events = await this.db
      .select()
      .from(auditEvents)
      .where(eq(auditEvents.userId, userId))
      .orderBy(desc(auditEvents.at), desc(auditEvents.id));
    return events.map(({ id, role, action, at }) => ({
      id,
      role: role as StaffRole,
      what: FOR_CUSTOMERS[action],
      at: at.toISOString(),
    }));
  }
}
