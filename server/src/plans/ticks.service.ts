import { TZDate } from '@date-fns/tz';
import { Injectable } from '@nestjs/common';
import { type CalendarDate, plusDays, toCalendarDate } from '@rowan/core/calendar';
import type { Tick } from '@rowan/core/plans/inputs';
import { everyActionOf, type Plan, type PlanWithProgress } from '@rowan/core/plans/plan';
import { withTick } from '@rowan/core/plans/ticks';
import { invalidField } from '../http/api-error';
import { Clock } from '../platform/clock';
import { PlanRecordsService } from './plan-records.service';
import { planTicks } from './plans.tables';

const FIRST_ZONE_TO_START_A_DAY = 'Pacific/Kiritimati';

/** The date is the phone's, which abroad can be a day either side of London's. */
function checkDate(date: CalendarDate, { startedAt, endedAt }: Plan, now: Date): void {
  if (date > toCalendarDate(new TZDate(now, FIRST_ZONE_TO_START_A_DAY))) {
    throw invalidField('date', "That day hasn't come yet. Check your phone's date.");
  }
  if (date < plusDays(startedAt, -1)) {
    throw invalidField('date', 'That day is before your plan started.');
  }
  if (endedAt && date > plusDays(endedAt, 1)) {
    throw invalidField('date', 'That day is after your plan ended.');
  }
}

@Injectable()
export class TicksService {
  constructor(
    private readonly clock: Clock,
    private readonly records: PlanRecordsService,
  ) {}

  /** The plan's status is no bar: a phone may have been offline since before it changed. */
  record(userId: string, planId: string, tick: Tick, done: boolean): Promise<PlanWithProgress> {
    return this.records.change(userId, planId, async (plan, tx) => {
      if (!everyActionOf(plan).some(({ id }) => id === tick.actionId)) {
        throw invalidField('actionId', "That action isn't part of this plan.");
      }
      checkDate(tick.date, plan, this.clock.now());

      const { rowCount } = await tx
        .insert(planTicks)
        .values({ userId, id: tick.id })
        .onConflictDoNothing();
      return rowCount === 0 ? plan : withTick(plan, tick, done);
    });
  }
}
