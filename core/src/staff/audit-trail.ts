import { z } from 'zod';
import { AUDIT_ACTIONS, type AuditAction } from '../audit';
import type { Instant } from '../calendar';
import { calendarDate, email } from '../fields';
import type { StaffRole } from '../roles';

export const AUDIT_PAGE_SIZE = 50;

export const auditFilterSchema = z
  .object({
    staffId: z.guid('Choose a member of staff.'),
    action: z.enum(Object.keys(AUDIT_ACTIONS) as AuditAction[], 'Choose an action.'),
    customerEmail: email,
    /** The last London day to include. */
    until: calendarDate,
    /** The `next` of the page before. */
    before: z.coerce.number().int().min(1),
  })
  .partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export interface AuditEntry {
  id: number;
  at: Instant;
  staffName: string;
  /** The role that they held at the time. */
  role: StaffRole;
  action: AuditAction;
  customerEmail: string | null;
  subject: string | null;
}

export interface AuditPage {
  entries: AuditEntry[];
  next: number | null;
}
