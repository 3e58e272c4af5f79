import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Address } from '@rowan/core/address';
import { NO_ANSWERS, type PreTestAnswers } from '@rowan/core/kits/answers';
import { createKitId } from '@rowan/core/kits/kit-id';
import { hasReached, KIT_STEPS, type KitStep, maySet } from '@rowan/core/kits/status';
import type { Role } from '@rowan/core/roles';
import { and, eq, isNull } from 'drizzle-orm';
import { cancelBookingsOf } from '../clinics/booking-rows';
import { onlyRow, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { type ApiError, conflict, invalidField, notFound } from '../http/api-error';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { stepMessage } from './kit-messages';
import { type KitRow, kits } from './kits.tables';

interface NewKit extends Pick<
  typeof kits.$inferInsert,
  'userId' | 'subscriptionId' | 'collection' | 'pricePence' | 'replacesKitId' | 'freeKitNumber'
> {
  markerCodes: string[];
  address: Address;
}

export const kitCancelled = (): ApiError => conflict('kit_cancelled', 'This kit was cancelled.');

/** Every change to a kit goes through here, inside the caller's transaction. */
@Injectable()
export class KitsService {
  constructor(
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
  ) {}

  async create(tx: Transaction, kit: NewKit): Promise<KitRow> {
    const { markerCodes, address, ...plain } = kit;
    const id = createKitId(randomInt);
    const [row] = await tx
      .insert(kits)
      .values({
        ...plain,
        id,
        status: 'ordered',
        orderedAt: this.clock.now(),
        sealedMarkerCodes: this.vault.seal(kits.sealedMarkerCodes, id, markerCodes),
        sealedAddress: this.vault.seal(kits.sealedAddress, id, address),
      })
      .onConflictDoNothing({ target: kits.id })
      .returning();
    // IDs are short enough to collide now and then.
    return row ?? this.create(tx, kit);
  }

  async lock(tx: Transaction, id: string): Promise<KitRow> {
    const [kit] = await tx.select().from(kits).where(eq(kits.id, id)).for('no key update');
    if (!kit) throw notFound('kit');
    return kit;
  }

  /** Another person's kit gets the same answer as one that does not exist. */
  async lockOwn(tx: Transaction, userId: string, id: string): Promise<KitRow> {
    const kit = await this.lock(tx, id);
    if (kit.userId !== userId) throw notFound('kit');
    return kit;
  }

  /** Takes a locked kit. A late step only fills in its time, and a repeated one does nothing. */
  async advance(
    tx: Transaction,
    kit: KitRow,
    role: Role,
    step: KitStep,
    at: Date,
  ): Promise<KitRow> {
    if (!maySet(role, step)) throw invalidField('status', 'That status is not yours to set.');
    if (kit.status === 'cancelled') throw kitCancelled();
    const time = KIT_STEPS[step].at;
    if (kit[time]) return kit;
    if (hasReached(kit.status, step)) return this.update(tx, kit, { [time]: at });

    const message = stepMessage(kit, step);
    if (message) await this.notifications.notify(tx, kit.userId, message);
    return this.update(tx, kit, { [time]: at, status: step, lostAt: null });
  }

  /** For a lab that answers without having said when the sample came. */
  receivedBy(tx: Transaction, kit: KitRow, latest: Date): Promise<KitRow> {
    return this.advance(tx, kit, 'lab', 'received', kit.validatingAt ?? latest);
  }

  /** The first answers stand, as a GP may already have read them. */
  async fillInAnswers(tx: Transaction, kit: KitRow, answers?: PreTestAnswers): Promise<KitRow> {
    if (!answers || kit.sealedAnswers) return kit;
    const sealedAnswers = this.vault.seal(kits.sealedAnswers, kit.id, answers);
    return this.update(tx, kit, { sealedAnswers });
  }

  async markLost(tx: Transaction, kit: KitRow): Promise<KitRow> {
    await cancelBookingsOf(tx, [kit.id]);
    return this.update(tx, kit, { lostAt: this.clock.now() });
  }

  /** The lab's two verdicts share one place in the journey, so a correction can swap them. */
  async setVerdict(
    tx: Transaction,
    kit: KitRow,
    verdict: 'rejected' | 'awaiting_gp',
  ): Promise<void> {
    const withdrawn = KIT_STEPS[verdict === 'rejected' ? 'awaiting_gp' : 'rejected'].at;
    await this.advance(tx, kit, 'lab', verdict, this.clock.now());
    if (kit[withdrawn]) await this.update(tx, kit, { status: verdict, [withdrawn]: null });
  }

  /** Gives the kits to refund. A free replacement is still owed, so it is left alone. */
  async cancelUndispatched(tx: Transaction, subscriptionId: string): Promise<KitRow[]> {
    const cancelled = await tx
      .update(kits)
      .set({ status: 'cancelled' })
      .where(
        and(
          eq(kits.subscriptionId, subscriptionId),
          eq(kits.status, 'ordered'),
          isNull(kits.replacesKitId),
        ),
      )
      .returning();
    await cancelBookingsOf(
      tx,
      cancelled.map(({ id }) => id),
    );
    return cancelled;
  }

  markerCodesOf(kit: KitRow): string[] {
    return this.vault.open(kits.sealedMarkerCodes, kit.id, kit.sealedMarkerCodes);
  }

  addressOf(kit: KitRow): Address {
    return this.vault.open(kits.sealedAddress, kit.id, kit.sealedAddress);
  }

  answersOf({ id, sealedAnswers }: KitRow): PreTestAnswers {
    return sealedAnswers ? this.vault.open(kits.sealedAnswers, id, sealedAnswers) : NO_ANSWERS;
  }

  private update(tx: Transaction, kit: KitRow, changes: Partial<KitRow>): Promise<KitRow> {
    return tx.update(kits).set(changes).where(eq(kits.id, kit.id)).returning().then(onlyRow);
  }
}
