import { Injectable } from '@nestjs/common';
import type { AuditAction } from '@rowan/core/audit';
import type { NewPartner, Partner, PartnerWithKey } from '@rowan/core/lab/partners';
import { eq } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { createToken } from '../access/tokens';
import { AuditService } from '../audit/audit.service';
import { Database, onlyRow } from '../database/database';
import { invalidField, notFound } from '../http/api-error';
import { Clock } from '../platform/clock';
import { type PartnerRow, partners } from './partners.tables';

function toPartner({ id, name, role, createdAt, disabledAt }: PartnerRow): Partner {
  return { id, name, role, disabled: disabledAt !== null, createdAt: createdAt.toISOString() };
}

@Injectable()
export class PartnersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async list(): Promise<Partner[]> {
    const rows = await this.db.select().from(partners).orderBy(partners.role, partners.name);
    return rows.map(toPartner);
  }

  async add(member: Caller, partner: NewPartner): Promise<PartnerWithKey> {
    const isNamesake = ({ name, role }: Partner): boolean =>
      role === partner.role && name.toLowerCase() === partner.name.toLowerCase();
    if ((await this.list()).some(isNamesake)) {
      throw invalidField('name', `There is already a ${partner.role} with this name.`);
    }

    const { token: key, tokenHash: keyHash } = createToken('partner');
    return this.db.transaction(async (tx) => {
      const row = await tx
        .insert(partners)
        .values({ ...partner, keyHash, createdAt: this.clock.now() })
        .returning()
        .then(onlyRow);
      await this.audit.record(tx, member, 'partner_added', { subject: row.name });
      return { ...toPartner(row), key };
    });
  }

  /** Also how a disabled partner comes back, so a key that may have leaked never works again. */
  async replaceKey(member: Caller, id: string): Promise<PartnerWithKey> {
    const { token: key, tokenHash: keyHash } = createToken('partner');
    const changes = { keyHash, disabledAt: null };
    return { ...(await this.change(member, id, 'partner_key_replaced', changes)), key };
  }

  disableKey(member: Caller, id: string): Promise<Partner> {
    return this.change(member, id, 'partner_key_disabled', { disabledAt: this.clock.now() });
  }

  private change(
    member: Caller,
    id: string,
    action: AuditAction,
    changes: Partial<PartnerRow>,
  ): Promise<Partner> {
    return this.db.transaction(async (tx) => {
      const [row] = await tx.update(partners).set(changes).where(eq(partners.id, id)).returning();
      if (!row) throw notFound('lab or shipper');
      await this.audit.record(tx, member, action, { subject: row.name });
      return toPartner(row);
    });
  }
}
