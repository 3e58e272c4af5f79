import { Injectable } from '@nestjs/common';
import type { LabEvent, ShipperEvent } from '@rowan/core/kits/inputs';
import type { KitStatus } from '@rowan/core/kits/status';
import type { PartnerRole } from '@rowan/core/roles';
import { whenOrdered } from '@rowan/core/kits/step-time';
import { Database } from '../database/database';
import { conflict } from '../http/api-error';
import { Clock } from '../platform/clock';
import { checkedTime } from './checked-time';
import { KitsService } from './kits.service';

export interface EventReceipt {
  kitId: string;
  /** Where the kit now stands, which is further on than a late event says. */
  status: KitStatus;
}

@Injectable()
export class KitEventsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly kits: KitsService,
  ) {}

  record(role: PartnerRole, event: ShipperEvent | LabEvent): Promise<EventReceipt> {
    return this.db.transaction(async (tx) => {
      const kit = await this.kits.lock(tx, event.kitId);
      const now = this.clock.now();
      const at = event.at ? checkedTime('at', event.at, whenOrdered(kit), now) : now;
      if (event.status === 'rejected' || (event.status === 'awaiting_gp' && !kit.awaitingGpAt)) {
        throw conflict(
          'results_needed',
          'Send the values to /lab/results, which passes the kit to a GP.',
        );
      }
      const { status } = await this.kits.advance(tx, kit, role, event.status, at);
      return { kitId: kit.id, status };
    });
  }
}
