import { Injectable } from '@nestjs/common';
import type { KitUpdate } from '@rowan/core/kits/inputs';
import type { Kit } from '@rowan/core/kits/kit';
import { whenOrdered } from '@rowan/core/kits/step-time';
import { Database, type Transaction } from '../database/database';
import { Clock } from '../platform/clock';
import { RevisionsService } from '../reviews/revisions.service';
import { checkedTime } from './checked-time';
import { KitReader } from './kit-reader.service';
import { KitsService } from './kits.service';
import type { KitRow } from './kits.tables';

type Update<Status> = Extract<KitUpdate, { status: Status }>;

/** The customer's two steps. The phone may send either twice, or days late. */
@Injectable()
export class SamplesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly kits: KitsService,
    private readonly reader: KitReader,
    private readonly revisions: RevisionsService,
  ) {}

  record(userId: string, kitId: string, update: KitUpdate): Promise<Kit> {
    return this.db.transaction(async (tx) => {
      const kit = await this.kits.lockOwn(tx, userId, kitId);
      if (update.status === 'collected') await this.collect(tx, kit, update);
      else await this.post(tx, kit, update);
      return this.reader.get(userId, kitId, tx);
    });
  }

  private async collect(tx: Transaction, kit: KitRow, update: Update<'collected'>): Promise<void> {
    const now = this.clock.now();
    const at = update.collectedAt
      ? checkedTime('collectedAt', update.collectedAt, whenOrdered(kit), now)
      : (kit.postedAt ?? kit.receivedAt ?? now);
    const collected = await this.kits.advance(tx, kit, 'customer', 'collected', at);
    const answered = await this.kits.fillInAnswers(tx, collected, update.answers);
    await this.revisions.reassess(tx, answered);
  }

  private async post(tx: Transaction, kit: KitRow, update: Update<'posted'>): Promise<void> {
    const now = this.clock.now();
    const earliest = kit.collectedAt
      ? { at: kit.collectedAt, event: 'the sample was collected' }
      : whenOrdered(kit);
    const at = update.postedAt
      ? checkedTime('postedAt', update.postedAt, earliest, now)
      : (kit.receivedAt ?? now);
    await this.kits.advance(tx, kit, 'customer', 'posted', at);
  }
}
