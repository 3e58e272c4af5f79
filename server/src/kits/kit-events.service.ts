import { Injectable } from '@nestjs/common';
import { londonDate } from '@rowan/core/calendar';
import type { LabEvent, ShipperEvent } from '@rowan/core/kits/inputs';
import type { KitStatus } from '@rowan/core/kits/status';
import { whenOrdered } from '@rowan/core/kits/step-time';
import { measuredCodes } from '@rowan/core/markers/selection';
import { ageOn } from '@rowan/core/profile/age';
import type { RejectReason } from '@rowan/core/results/marker-result';
import { buildKitResults } from '../clinical/kit-results';
import { Database, type Transaction } from '../database/database';
import { conflict } from '../http/api-error';
import { Clock } from '../platform/clock';
import { ProfileService } from '../profile/profile.service';
import { RevisionsService } from '../reviews/revisions.service';
import { checkedTime } from './checked-time';
import { KitsService } from './kits.service';
import type { KitRow } from './kits.tables';

const SEND_VALUES = 'Send the values to /lab/results. That is what passes a kit to a GP.';
const SEND_CORRECTION = 'This kit has values. To withdraw them, send a correction to /lab/results.';

export interface EventReceipt {
  kitId: string;
  /** Where the kit now stands, which is further on than a late event says. */
  status: KitStatus;
}

const receiptFor = ({ id, status }: KitRow): EventReceipt => ({ kitId: id, status });

@Injectable()
export class KitEventsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly kits: KitsService,
    private readonly profiles: ProfileService,
    private readonly revisions: RevisionsService,
  ) {}

  fromShipper(event: ShipperEvent): Promise<EventReceipt> {
    return this.db.transaction(async (tx) => {
      const kit = await this.kits.lock(tx, event.kitId);
      const at = this.timeOf(event, kit);
      return receiptFor(await this.kits.advance(tx, kit, 'shipper', event.status, at));
    });
  }

  fromLab(event: LabEvent): Promise<EventReceipt> {
    return this.db.transaction(async (tx) => {
      const kit = await this.kits.lock(tx, event.kitId);
      return receiptFor(await this.applyLabEvent(tx, kit, event));
    });
  }

  /** The last two statuses are set only along with a result set, so that no kit is left without. */
  private async applyLabEvent(tx: Transaction, kit: KitRow, event: LabEvent): Promise<KitRow> {
    const at = this.timeOf(event, kit);
    switch (event.status) {
      case 'received':
      case 'validating':
        return this.kits.advance(tx, kit, 'lab', event.status, at);
      case 'rejected':
        if (kit.rejectedAt) return kit;
        if (kit.awaitingGpAt) throw conflict('has_results', SEND_CORRECTION);
        return this.reject(tx, kit, event.rejectReason ?? 'unsuitable', at);
      case 'awaiting_gp':
        if (!kit.awaitingGpAt) throw conflict('results_needed', SEND_VALUES);
        return kit;
    }
  }

  private timeOf({ at }: ShipperEvent | LabEvent, kit: KitRow): Date {
    const now = this.clock.now();
    return at ? checkedTime('at', at, whenOrdered(kit), now) : now;
  }

  private async reject(
    tx: Transaction,
    kit: KitRow,
    rejectReason: RejectReason,
    at: Date,
  ): Promise<KitRow> {
    const { sexAtBirth, dob } = await this.profiles.get(kit.userId, tx);
    const markerCodes = this.kits.markerCodesOf(kit);
    const markers = buildKitResults({
      markerCodes,
      measurements: measuredCodes(markerCodes).map((markerCode) => ({ markerCode, rejectReason })),
      sex: sexAtBirth,
      age: ageOn(dob, londonDate(at)),
      answers: this.kits.answersOf(kit),
    });
    const received = await this.kits.advance(tx, kit, 'lab', 'received', at);
    await this.revisions.submit(tx, received, markers);
    return this.kits.lock(tx, kit.id);
  }
}
