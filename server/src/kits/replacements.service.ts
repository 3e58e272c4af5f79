import { Injectable } from '@nestjs/common';
import { reportableFrom } from '@rowan/core/kits/delays';
import { freeKitOffer } from '@rowan/core/kits/free-kit';
import type { ReplacementInput } from '@rowan/core/kits/inputs';
import type { Kit } from '@rowan/core/kits/kit';
import type { Caller } from '../access/allow';
import { AuditService } from '../audit/audit.service';
import { Database, type Transaction } from '../database/database';
import { conflict } from '../http/api-error';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { lostMessage } from './kit-messages';
import { KitReader } from './kit-reader.service';
import { KitsService } from './kits.service';
import type { KitRow } from './kits.tables';

@Injectable()
export class ReplacementsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly kits: KitsService,
    private readonly reader: KitReader,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
  ) {}

  reportLost(userId: string, kitId: string): Promise<Kit> {
    return this.db.transaction(async (tx) => {
      const kit = await this.kits.lockOwn(tx, userId, kitId);
      if (!kit.lostAt) await this.markLost(tx, kit);
      return this.reader.get(userId, kitId, tx);
    });
  }

  declareLost(member: Caller, kitId: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const kit = await this.kits.lock(tx, kitId);
      if (kit.lostAt) return;
      await this.markLost(tx, kit);
      await this.notifications.notify(tx, kit.userId, lostMessage(kit));
      await this.audit.record(tx, member, 'kit_marked_lost', { userId: kit.userId });
    });
  }

  /** Asking again gives the same free kit. */
  replace(userId: string, kitId: string, { address }: ReplacementInput): Promise<Kit> {
    return this.db.transaction(async (tx) => {
      await this.kits.lockOwn(tx, userId, kitId);
      const kit = await this.reader.get(userId, kitId, tx);
      if (kit.replacedByKitId) return this.reader.get(userId, kit.replacedByKitId, tx);
      const offer = freeKitOffer(kit);
      if (!offer) throw conflict('no_free_kit', "This kit doesn't have a free replacement.");

      const replacement = await this.kits.create(tx, {
        userId,
        subscriptionId: kit.subscriptionId,
        collection: kit.collection,
        markerCodes: offer.markerCodes,
        address: address ?? kit.address,
        pricePence: 0,
        replacesKitId: kit.id,
        freeKitNumber: kit.freeKitNumber + 1,
      });
      return this.reader.get(userId, replacement.id, tx);
    });
  }

  private async markLost(tx: Transaction, kit: KitRow): Promise<void> {
    const from = reportableFrom(await this.reader.get(kit.userId, kit.id, tx));
    if (!from) throw conflict('not_in_the_post', "This kit isn't in the post.");
    if (this.clock.now() < from) {
      throw conflict(
        'too_soon',
        'It may still be on its way. Please allow five days for the post.',
      );
    }
    await this.kits.markLost(tx, kit);
  }
}
