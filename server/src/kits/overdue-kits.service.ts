import { Injectable } from '@nestjs/common';
import { hoursBetween } from '@rowan/core/calendar';
import {
  type Delay,
  DELAYS,
  DISPATCH_HOURS,
  IN_THE_POST_HOURS,
  MOST_OVERDUE_LISTED,
  type OverdueKit,
} from '@rowan/core/kits/delays';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { ALERT_AFTER_HOURS, RESULTS_TARGET_HOURS } from '@rowan/core/reviews/review';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { users } from '../account/account.tables';
import { Database, type Transaction } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { StaffAlertsService } from '../notifications/staff-alerts.service';
import { Clock } from '../platform/clock';
import { kits, WAITS } from './kits.tables';

const HOURS_ALLOWED: Record<Delay, number> = {
  not_dispatched: DISPATCH_HOURS,
  not_delivered: IN_THE_POST_HOURS,
  not_received: IN_THE_POST_HOURS,
  not_released: RESULTS_TARGET_HOURS,
};

@Injectable()
export class OverdueKitsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly alerts: StaffAlertsService,
    jobs: Jobs,
  ) {
    jobs.everyMinute('alert_late_labs', () => db.transaction((tx) => this.alertLateLabs(tx)));
  }

  async list(): Promise<OverdueKit[]> {
    const lists = await Promise.all(DELAYS.map((delay) => this.longestWaits(delay)));
    return lists.flat();
  }

  /** The review queue has its own alert, but a kit that the lab has not answered is not in it. */
  private async alertLateLabs(tx: Transaction): Promise<void> {
    const now = this.clock.now();
    const { applies, since } = WAITS.not_released;
    const isLate = lt(since, subHours(now, ALERT_AFTER_HOURS).toISOString());
    const late = tx
      .select({ id: kits.id })
      .from(kits)
      .where(and(applies, isLate, isNull(kits.awaitingGpAt), isNull(kits.lateAlertAt)))
      .for('no key update', { skipLocked: true });
    const alerted = await tx
      .update(kits)
      .set({ lateAlertAt: now })
      .where(inArray(kits.id, late))
      .returning({ id: kits.id });
    if (alerted.length === 0) return;

    const kitIds = alerted.map(({ id }) => formatKitId(id)).join('\n');
    await this.alerts.alert(tx, 'operations', {
      subject: `A lab has not answered in ${ALERT_AFTER_HOURS} hours`,
      text: `Results for these kits are missing, incomplete or held. Check Lab messages in the Rowan console, then call the lab.\n\n${kitIds}`,
    });
  }

  private async longestWaits(delay: Delay): Promise<OverdueKit[]> {
    const now = this.clock.now();
    const { applies, since } = WAITS[delay];
    const isNotHeld = delay === 'not_dispatched' ? isNull(users.deletionRequestedAt) : undefined;
    const rows = await this.db
      .select({
        id: kits.id,
        status: kits.status,
        collection: kits.collection,
        since: sql`${since}`.mapWith(kits.orderedAt),
      })
      .from(kits)
      .innerJoin(users, eq(users.id, kits.userId))
      .where(and(applies, lt(since, subHours(now, HOURS_ALLOWED[delay]).toISOString()), isNotHeld))
      .orderBy(since)
      .limit(MOST_OVERDUE_LISTED);
    return rows.map((row) => ({
      ...row,
      delay,
      since: row.since.toISOString(),
      hoursWaiting: Math.floor(hoursBetween(row.since, now)),
    }));
  }
}
