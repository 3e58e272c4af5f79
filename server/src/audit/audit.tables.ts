import type { AuditAction } from '@rowan/core/audit';
import type { Role } from '@rowan/core/roles';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables';
import { moment } from '../database/columns';
import { staff } from '../staff/staff.tables';

export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: moment().notNull(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    role: text().$type<Role>().notNull(),
    action: text().$type<AuditAction>().notNull(),
    /** What staff did outlives the customer's account. Whose record it was does not. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Names what was acted on when that is not a customer: a lab, a clinic, a colleague. */
    subject: text(),
  },
  (table) => [
    index().on(table.at, table.id),
    index().on(table.userId, table.at, table.id),
    index().on(table.staffId, table.at, table.id),
    index().on(table.action, table.at, table.id),
  ],
);
