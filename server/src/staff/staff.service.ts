import { Injectable } from '@nestjs/common';
import {
  type NewStaff,
  ROLE_NAMES,
  type StaffChange,
  type StaffMember,
} from '@rowan/core/staff/staff';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { AuditService } from '../audit/audit.service';
import { Database, type Executor, onlyRow, type Transaction } from '../database/database';
import { conflict, invalidField, notFound } from '../http/api-error';
import { Clock } from '../platform/clock';
import { staff, type StaffRow, staffSessions, staffSignIns } from './staff.tables';

const IS_ACTIVE_ADMIN = and(eq(staff.role, 'admin'), isNull(staff.disabledAt));

function toStaffMember(row: StaffRow): StaffMember {
  const { id, email, name, role } = row;
  const hasAuthenticator = row.sealedAuthenticatorKey !== null;
  return { id, email, name, role, disabled: row.disabledAt !== null, hasAuthenticator };
}

function asSubject({ name, role, disabledAt }: StaffRow): { subject: string } {
  return { subject: `${name} (${disabledAt ? 'disabled' : ROLE_NAMES[role]})` };
}

@Injectable()
export class StaffService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async list(): Promise<StaffMember[]> {
    const rows = await this.db.select().from(staff).orderBy(staff.name);
    return rows.map(toStaffMember);
  }

  async get(id: string): Promise<StaffMember> {
    return toStaffMember(await this.load(this.db, id));
  }

  /** For the server's own command. Once there is an admin, only an admin adds staff. */
  addFirstAdmin(admin: Omit<NewStaff, 'role'>): Promise<StaffMember> {
    return this.oneAtATime(async (tx) => {
      if (await tx.$count(staff, IS_ACTIVE_ADMIN)) {
        throw conflict(
          'admin_exists',
          'There is already an admin, who can add others in the console.',
        );
      }
      return this.insert(tx, { ...admin, role: 'admin' });
    });
  }

  add(admin: Caller, member: NewStaff): Promise<StaffMember> {
    return this.oneAtATime(async (tx) => {
      const row = await this.insert(tx, member);
      await this.audit.record(tx, admin, 'staff_added', asSubject(row));
      return row;
    });
  }

  change(admin: Caller, id: string, { disabled, ...details }: StaffChange): Promise<StaffMember> {
    return this.oneAtATime(async (tx) => {
      const before = await this.load(tx, id);
      const staysDisabled = disabled ?? before.disabledAt !== null;
      const disabledAt = staysDisabled ? (before.disabledAt ?? this.clock.now()) : null;
      const row = await this.update(tx, id, { ...details, disabledAt });
      if (!(await tx.$count(staff, IS_ACTIVE_ADMIN))) {
        throw conflict('last_admin', 'Rowan needs an admin. Make someone else an admin first.');
      }
      if (disabledAt || row.role !== before.role) await this.signOutEverywhere(tx, id);
      await this.audit.record(tx, admin, 'staff_changed', asSubject(row));
      return row;
    });
  }

  /** Always another admin's doing, so that a stolen session cannot remove its own second factor. */
  resetAuthenticator(admin: Caller, id: string): Promise<StaffMember> {
    return this.oneAtATime(async (tx) => {
      if (id === admin.id) {
        throw conflict('own_authenticator', 'Ask another admin to reset your authenticator.');
      }
      await this.load(tx, id);
      const row = await this.forgetAuthenticator(tx, id);
      await this.audit.record(tx, admin, 'authenticator_reset', asSubject(row));
      return row;
    });
  }

  /** For the server's own command, which is the way back for a sole admin. */
  resetAuthenticatorOf(email: string): Promise<StaffMember> {
    return this.oneAtATime(async (tx) => {
      const [member] = await tx.select().from(staff).where(eq(staff.email, email));
      if (!member) throw notFound('member of staff');
      await this.audit.record(tx, member, 'authenticator_reset_on_server', asSubject(member));
      return this.forgetAuthenticator(tx, member.id);
    });
  }

  /** Without the lock, two admins could each remove the other and leave none. */
  private oneAtATime(work: (tx: Transaction) => Promise<StaffRow>): Promise<StaffMember> {
    return this.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('staff'))`);
      return toStaffMember(await work(tx));
    });
  }

  private async load(db: Executor, id: string): Promise<StaffRow> {
    const [row] = await db.select().from(staff).where(eq(staff.id, id));
    if (!row) throw notFound('member of staff');
    return row;
  }

  private async insert(tx: Transaction, member: NewStaff): Promise<StaffRow> {
    const [row] = await tx
      .insert(staff)
      .values({ ...member, createdAt: this.clock.now() })
      .onConflictDoNothing({ target: staff.email })
      .returning();
    if (!row) throw invalidField('email', 'Someone on the staff already has this address.');
    return row;
  }

  private update(tx: Transaction, id: string, changes: Partial<StaffRow>): Promise<StaffRow> {
    return tx.update(staff).set(changes).where(eq(staff.id, id)).returning().then(onlyRow);
  }

  private async forgetAuthenticator(tx: Transaction, id: string): Promise<StaffRow> {
    const row = await this.update(tx, id, { sealedAuthenticatorKey: null, lastCodeStep: null });
    await this.signOutEverywhere(tx, id);
    return row;
  }

  private async signOutEverywhere(tx: Transaction, id: string): Promise<void> {
    await tx.delete(staffSignIns).where(eq(staffSignIns.staffId, id));
    await tx.delete(staffSessions).where(eq(staffSessions.staffId, id));
  }
}
