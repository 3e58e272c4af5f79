import { Injectable } from '@nestjs/common';
import { londonDate } from '@rowan/core/calendar';
import { hasReached } from '@rowan/core/kits/status';
import { measuredCodes } from '@rowan/core/markers/selection';
import { ageOn } from '@rowan/core/profile/age';
import { eq, sql } from 'drizzle-orm';
import { Database, type Executor } from '../database/database';
import { Vault } from '../encryption/vault';
import { invalidField } from '../http/api-error';
import { KitsService } from '../kits/kits.service';
import { type KitRow, kits } from '../kits/kits.tables';
import { Clock } from '../platform/clock';
import { ProfileService } from '../profile/profile.service';
import { labAnswers, labCodes } from './lab.tables';
import { type LabMessage, MOST_MESSAGES } from './readers/message';
import { anonymousIfUnmatched, type KitMessage, possibleKitIds, splitByKit } from './rules/by-kit';
import type { Donor } from './rules/for-gp';
import type { KitState, Lab } from './rules/judge';

/** Loads what a message is judged against. */
@Injectable()
export class LabRecordsService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly kits: KitsService,
    private readonly profiles: ProfileService,
  ) {}

  async byKit(messages: LabMessage[]): Promise<KitMessage[][]> {
    const possible = possibleKitIds(messages);
    const rows = await this.db
      .select({ id: kits.id })
      .from(kits)
      .where(sql`${kits.id} = any(${sql.param([...possible.values()])})`);
    const existing = new Set(rows.map(({ id }) => id));
    const kitIds = new Map([...possible].filter(([, id]) => existing.has(id)));

    const receivedAt = this.clock.now().toISOString();
    const parts = messages.map((message) =>
      splitByKit({ ...message, receivedAt }, kitIds).map(anonymousIfUnmatched),
    );
    if (parts.flat().length > MOST_MESSAGES) {
      throw invalidField('body', `Send results for no more than ${MOST_MESSAGES} kits at a time.`);
    }
    return parts;
  }

  async lab(db: Executor, id: string): Promise<Lab> {
    const rows = await db.select().from(labCodes).where(eq(labCodes.labId, id));
    return { id, codeMap: new Map(rows.map((row) => [row.labCode, row.markerCode])) };
  }

  async stateOf(db: Executor, kit: KitRow): Promise<KitState> {
    const [row] = await db.select().from(labAnswers).where(eq(labAnswers.kitId, kit.id));
    const answers = row ? this.vault.open(labAnswers.sealedAnswers, kit.id, row.sealedAnswers) : {};
    const ordered = measuredCodes(this.kits.markerCodesOf(kit));
    return {
      ordered,
      answers,
      isCancelled: kit.status === 'cancelled',
      isAnswered: hasReached(kit.status, 'rejected') && ordered.every((code) => code in answers),
    };
  }

  async donorOf(db: Executor, kit: KitRow): Promise<Donor> {
    const { sexAtBirth, dob } = await this.profiles.get(kit.userId, db);
    const sampledOn = londonDate(kit.collectedAt ?? kit.receivedAt ?? this.clock.now());
    return { sex: sexAtBirth, age: ageOn(dob, sampledOn), answers: this.kits.answersOf(kit) };
  }
}
