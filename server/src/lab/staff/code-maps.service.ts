import { Injectable } from '@nestjs/common';
import type { CodeMapping } from '@rowan/core/lab/partners';
import { getMarker } from '@rowan/core/markers/catalogue';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../access/allow';
import { AuditService } from '../../audit/audit.service';
import { Database } from '../../database/database';
import { notFound } from '../../http/api-error';
import { partners } from '../../partners/partners.tables';
import { labCodes } from '../lab.tables';

@Injectable()
export class CodeMapsService {
  constructor(
    private readonly db: Database,
    private readonly audit: AuditService,
  ) {}

  async list(labId: string): Promise<CodeMapping[]> {
    await this.nameOf(labId);
    return this.db
      .select({ labCode: labCodes.labCode, markerCode: labCodes.markerCode })
      .from(labCodes)
      .where(eq(labCodes.labId, labId))
      .orderBy(labCodes.labCode);
  }

  async map(member: Caller, labId: string, { labCode, markerCode }: CodeMapping): Promise<void> {
    const target = markerCode ? getMarker(markerCode).name : 'a note for the GP';
    const subject = `${await this.nameOf(labId)}: ${labCode} to ${target}`;
    await this.db.transaction(async (tx) => {
      await tx
        .insert(labCodes)
        .values({ labId, labCode, markerCode })
        .onConflictDoUpdate({ target: [labCodes.labId, labCodes.labCode], set: { markerCode } });
      await this.audit.record(tx, member, 'lab_code_mapped', { subject });
    });
  }

  async remove(member: Caller, labId: string, labCode: string): Promise<void> {
    const subject = `${await this.nameOf(labId)}: ${labCode}`;
    await this.db.transaction(async (tx) => {
      const { rowCount } = await tx
        .delete(labCodes)
        .where(and(eq(labCodes.labId, labId), eq(labCodes.labCode, labCode)));
      if (rowCount === 0) throw notFound('code');
      await this.audit.record(tx, member, 'lab_code_removed', { subject });
    });
  }

  private async nameOf(labId: string): Promise<string> {
    const [lab] = await this.db
      .select({ name: partners.name })
      .from(partners)
      .where(and(eq(partners.id, labId), eq(partners.role, 'lab')));
    if (!lab) throw notFound('lab');
    return lab.name;
  }
}
