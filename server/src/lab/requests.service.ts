import { Injectable } from '@nestjs/common';
import type { Instant } from '@rowan/core/calendar';
import { getMarker } from '@rowan/core/markers/catalogue';
import { measuredCodes } from '@rowan/core/markers/selection';
import { eq } from 'drizzle-orm';
import { LAB_FACTS } from '../clinical/lab-facts';
import { Database } from '../database/database';
import { notFound } from '../http/api-error';
import { kitCancelled, KitsService } from '../kits/kits.service';
import { type KitRow, kits } from '../kits/kits.tables';

/** What a lab is asked to measure. It names no customer. */
export interface TestRequest {
  kitId: string;
  collection: KitRow['collection'];
  collectedAt: Instant | null;
  markers: { code: string; name: string; loinc?: string; unit: string }[];
}

@Injectable()
export class RequestsService {
  constructor(
    private readonly db: Database,
    private readonly kits: KitsService,
  ) {}

  async get(kitId: string): Promise<TestRequest> {
    const [kit] = await this.db.select().from(kits).where(eq(kits.id, kitId));
    if (!kit) throw notFound('kit');
    if (kit.status === 'cancelled') throw kitCancelled();

    const markers = measuredCodes(this.kits.markerCodesOf(kit))
      .map(getMarker)
      .map(({ code, name, unit }) => ({ code, name, loinc: LAB_FACTS[code].loinc[0], unit }));
    const collectedAt = kit.collectedAt?.toISOString() ?? null;
    return { kitId, collection: kit.collection, collectedAt, markers };
  }
}
