import { Injectable } from '@nestjs/common';
import type { LabEvent, ShipperEvent } from '@rowan/core/kits/inputs';
import type { KitStatus } from '@rowan/core/kits/status';
import { whenOrdered } from '@rowan/core/kits/step-time';
import { Database, type Transaction } from '../database/database';
import { conflict } from '../http/api-error';
import { IntakeService } from '../lab/intake.service';
import { Clock } from '../platform/clock';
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
    private readonly intake: IntakeService,
  ) {}

  fromShipper(event: ShipperEvent): Promise<EventReceipt> {
    return this.db.transaction(async (tx) => {
      const kit = await this.kits.lock(tx, event.kitId);
      const at = this.timeOf(event, kit);
      return receiptFor(await this.kits.advance(tx, kit, 'shipper', event.status, at));
    });
  }

  fromLab(labId: string, event: LabEvent): Promise<EventReceipt> {
    return this.db.transaction(async (tx) => {
      const kit = await this.kits.lock(tx, event.kitId);
      return receiptFor(await this.applyLabEvent(tx, labId, kit, event));
    });
  }

  /** The last two statuses are set only along with a result set, so that no kit is left without. */
  private async applyLabEvent(
    tx: Transaction,
    labId: string,
    kit: KitRow,
    event: LabEvent,
  ): Promise<KitRow> {
    const at = this.timeOf(event, kit);
    switch (event.status) {
      case 'received':
      case 'validating':
        return this.kits.advance(tx, kit, 'lab', event.status, at);
      case 'rejected':
        if (kit.rejectedAt) return kit;
        if (kit.awaitingGpAt) throw conflict('has_results', SEND_CORRECTION);
        return this.reject(tx, labId, await this.kits.receivedBy(tx, kit, at), event);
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
    labId: string,
    kit: KitRow,
    { rejectReason = 'unsuitable' }: LabEvent,
  ): Promise<KitRow> {
    const [cause] = (await this.intake.rejectKit(tx, labId, kit, rejectReason)).causes;
    if (cause) throw conflict(cause.kind, cause.message);
    return this.kits.lock(tx, kit.id);
  }
}
