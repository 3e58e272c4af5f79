import { Injectable } from '@nestjs/common';
import type { Address } from '@rowan/core/address';
import type { Instant } from '@rowan/core/calendar';
import type { ShipmentQuery } from '@rowan/core/kits/inputs';
import { type Tube, tubesFor } from '@rowan/core/markers/tubes';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { users } from '../account/account.tables';
import { Database } from '../database/database';
import { Vault } from '../encryption/vault';
import { invalidField } from '../http/api-error';
import { profiles } from '../profile/profile.tables';
import { KitsService } from './kits.service';
import { type KitRow, kits } from './kits.tables';

/** All that a shipper learns of a customer. */
export interface Shipment {
  kitId: string;
  orderedAt: Instant;
  collection: KitRow['collection'];
  name: string;
  address: Address;
  tubes: Tube[];
}

@Injectable()
export class ShipmentsService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly kits: KitsService,
  ) {}

  /** Oldest first, so that kits ordered while a shipper is paging come at the end. */
  async toSend({ after, limit }: ShipmentQuery): Promise<Shipment[]> {
    const onThisPage = after ? await this.orderedAfter(after) : undefined;
    const rows = await this.db
      .select({ kit: kits, sealedDetails: profiles.sealedDetails })
      .from(kits)
      .innerJoin(users, eq(users.id, kits.userId))
      .innerJoin(profiles, eq(profiles.userId, kits.userId))
      .where(and(eq(kits.status, 'ordered'), isNull(users.deletionRequestedAt), onThisPage))
      .orderBy(kits.orderedAt, kits.id)
      .limit(limit);
    return rows.map(({ kit, sealedDetails }) => ({
      kitId: kit.id,
      orderedAt: kit.orderedAt.toISOString(),
      collection: kit.collection,
      name: this.vault.open(profiles.sealedDetails, kit.userId, sealedDetails).name,
      address: this.kits.addressOf(kit),
      tubes: tubesFor(this.kits.markerCodesOf(kit), kit.collection),
    }));
  }

  private async orderedAfter(kitId: string): Promise<SQL> {
    const [last] = await this.db
      .select({ at: kits.orderedAt })
      .from(kits)
      .where(eq(kits.id, kitId));
    if (!last) throw invalidField('after', 'No kit has that ID. Start again from the first page.');
    return sql`(${kits.orderedAt}, ${kits.id}) > (${last.at.toISOString()}, ${kitId})`;
  }
}
