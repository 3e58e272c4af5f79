import { Injectable } from '@nestjs/common';
import { type CalendarDate, londonDate } from '@rowan/core/calendar';
import type { NewPlan } from '@rowan/core/plans/inputs';
import type { Plan, PlanOption, PlanWithProgress } from '@rowan/core/plans/plan';
import type { ProposedAction } from '@rowan/core/results/guidance';
import { Database } from '../database/database';
import { invalidField } from '../http/api-error';
import { Clock } from '../platform/clock';
import { doctorFirst, ended, paused, resumed, started, withReminder } from './lifecycle';
import { PlanRecordsService } from './plan-records.service';
import { PlanSafetyService } from './plan-safety.service';

function chosenActions(options: PlanOption[], { goal, actionCodes }: NewPlan): ProposedAction[] {
  if (options.length === 0) throw doctorFirst();
  const proposed = options.find((option) => option.goal === goal)?.actions;
  if (!proposed) throw invalidField('goal', "That goal doesn't suit your results and profile.");
  if (!actionCodes) return proposed;

  const chosen = proposed.filter(({ code }) => actionCodes.includes(code));
  if (chosen.length < new Set(actionCodes).size) {
    throw invalidField(
      'actionCodes',
      "One of those actions isn't suggested for you. Choose again.",
    );
  }
  return chosen;
}

function isRepeatOf(current: Plan, plan: Plan): boolean {
  const choicesOf = ({ status, sourceResultSetId, goal, actions }: Plan): string =>
    [status, sourceResultSetId, goal, ...actions.map(({ code }) => code)].join();
  return choicesOf(current) === choicesOf(plan);
}

@Injectable()
export class PlansService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly records: PlanRecordsService,
    private readonly safety: PlanSafetyService,
  ) {}

  options(userId: string, resultSetId: string): Promise<PlanOption[]> {
    return this.safety.options(this.db, userId, resultSetId);
  }

  /** Ends the current plan, unless it is the very one asked for, as after a double tap. */
  start(userId: string, input: NewPlan): Promise<PlanWithProgress> {
    return this.db.transaction(async (tx) => {
      const current = await this.records.lockCurrent(tx, userId);
      const options = await this.safety.options(tx, userId, input.sourceResultSetId);
      const plan = started(userId, input, chosenActions(options, input), this.today());

      if (current && isRepeatOf(current, plan)) {
        const kept = withReminder(current, input.reminderTime);
        await this.records.update(tx, current, kept);
        return this.records.withProgress(kept);
      }
      if (current) await this.records.update(tx, current, ended(current, this.today()));
      await this.records.insert(tx, plan);
      return this.records.withProgress(plan);
    });
  }

  pause(userId: string, id: string): Promise<PlanWithProgress> {
    return this.records.change(userId, id, (plan) => paused(plan, this.today()));
  }

  resume(userId: string, id: string): Promise<PlanWithProgress> {
    return this.records.change(userId, id, (plan) => resumed(plan, this.today()));
  }

  end(userId: string, id: string): Promise<PlanWithProgress> {
    return this.records.change(userId, id, (plan) => ended(plan, this.today()));
  }

  setReminder(userId: string, id: string, time: string | null): Promise<PlanWithProgress> {
    return this.records.change(userId, id, (plan) => withReminder(plan, time));
  }

  private today(): CalendarDate {
    return londonDate(this.clock.now());
  }
}
