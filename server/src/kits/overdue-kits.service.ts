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
import { RESULTS_TARGET_HOURS } from '@rowan/core/reviews/review';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { users } from '../account/account.tables';
import { Database } from '../database/database';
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
  ) {}

  async list(): Promise<OverdueKit[]> {
    const lists = await Promise.all(DELAYS.map((delay) => this.longestWaits(delay)));
    return lists.flat();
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
