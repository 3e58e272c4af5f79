import { Injectable } from '@nestjs/common';
import type { LabMessageEntry, UrgentLabValues } from '@rowan/core/lab/held-messages';
import type { CauseKind } from '@rowan/core/lab/intake';
import { asc, eq } from 'drizzle-orm';
import type { Caller } from '../../access/allow';
import { AuditService } from '../../audit/audit.service';
import { Database, type Transaction } from '../../database/database';
import { Vault } from '../../encryption/vault';
import { conflict } from '../../http/api-error';
import { ProfileService } from '../../profile/profile.service';
import { type LabMessageRow, labMessages } from '../lab.tables';
import { aboutWhom, StoredMessagesService } from './stored-messages.service';

const DOUBTS_WHOSE: CauseKind[] = ['several_kits', 'several_patients'];

/** Same-day values that are not in the review queue: held, preliminary, early or not ordered. */
@Injectable()
export class UrgentValuesService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly audit: AuditService,
    private readonly profiles: ProfileService,
    private readonly stored: StoredMessagesService,
  ) {}

  list(): Promise<LabMessageEntry[]> {
    const { needsGp, receivedAt } = labMessages;
    return this.stored.entries(this.db, eq(needsGp, true), [asc(receivedAt)]);
  }

  open(gp: Caller, id: string): Promise<UrgentLabValues> {
    return this.db.transaction(async (tx) => {
      const row = await this.lockUnanswered(tx, id);
      const entry = await this.stored.entry(tx, id);
      const isInDoubt = entry.causes.some(({ kind }) => DOUBTS_WHOSE.includes(kind));
      const profile = row.userId && !isInDoubt ? await this.profiles.get(row.userId, tx) : null;
      await this.audit.record(tx, gp, 'lab_values_viewed', aboutWhom(row));
      return {
        ...entry,
        customer: profile && { name: profile.name, phone: profile.phone },
        values: this.vault.open(labMessages.sealedSummary, id, row.sealedSummary).sameDay,
      };
    });
  }

  recordOutcome(gp: Caller, id: string, note: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const row = await this.lockUnanswered(tx, id);
      await tx
        .update(labMessages)
        .set({ needsGp: false, sealedGpNote: this.vault.seal(labMessages.sealedGpNote, id, note) })
        .where(eq(labMessages.id, id));
      await this.audit.record(tx, gp, 'lab_values_followed_up', aboutWhom(row));
    });
  }

  private async lockUnanswered(tx: Transaction, id: string): Promise<LabMessageRow> {
    const row = await this.stored.lock(tx, id);
    if (!row.needsGp) {
      throw conflict(
        'already_followed_up',
        'These values have been followed up or are now in the review queue.',
      );
    }
    return row;
  }
}
