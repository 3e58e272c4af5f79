import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock';
import { AccountService } from '../account.service';
import { StaffAccessService } from '../staff-access.service';
import { AppRecords } from './app-records.service';
import { HealthRecords } from './health-records.service';
import { OrderRecords } from './order-records.service';

const ABOUT =
  'The records that Rowan holds about you. Times are in UTC. A result, and any note about it, is included once a GP has released it.';

@Injectable()
export class ExportService {
  constructor(
    private readonly clock: Clock,
    private readonly accounts: AccountService,
    private readonly health: HealthRecords,
    private readonly orders: OrderRecords,
    private readonly app: AppRecords,
    private readonly staffAccess: StaffAccessService,
  ) {}

  /** Indented, because a person will open it. */
  async asJson(userId: string): Promise<string> {
    const records = {
      about: ABOUT,
      exportedAt: this.clock.now(),
      account: await this.accounts.get(userId),
      ...(await this.health.of(userId)),
      ...(await this.orders.of(userId)),
      ...(await this.app.of(userId)),
      staffAccess: await this.staffAccess.list(userId),
    };
    return JSON.stringify(records, null, 2);
  }
}
