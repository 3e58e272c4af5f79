import { Injectable } from '@nestjs/common';
import { londonDate } from '@rowan/core/calendar';
import type { Plan, PlanOption } from '@rowan/core/plans/plan';
import type { Profile } from '@rowan/core/profile/profile';
import type { Referral } from '@rowan/core/results/guidance';
import { needsDoctorToday, outstandingResults } from '@rowan/core/results/outstanding';
import { blockedActionsForProfile } from '../clinical/advice/advise';
import { planOptions } from '../clinical/advice/plan-goals';
import type { Executor, Transaction } from '../database/database';
import { notFound } from '../http/api-error';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { ProfileService } from '../profile/profile.service';
import { type GuidedResult, ResultsService } from '../results/results.service';
import { paused, withoutActions } from './lifecycle';
import { PLAN_MESSAGES } from './messages';
import { PlanRecordsService } from './plan-records.service';

interface Limits {
  isHeld: boolean;
  blockedActions: string[];
}

/** Keeps new and running plans within what the customer's results and profile allow today. */
@Injectable()
export class PlanSafetyService {
  constructor(
    private readonly clock: Clock,
    private readonly records: PlanRecordsService,
    private readonly results: ResultsService,
    private readonly profiles: ProfileService,
    private readonly notifications: NotificationsService,
  ) {
    profiles.onSave((tx, userId) => this.recheck(tx, userId));
  }

  /** There are none while a same-day value holds plans back. */
  async options(db: Executor, userId: string, resultSetId: string): Promise<PlanOption[]> {
    const source = await this.results.findGuided(userId, resultSetId, db);
    if (!source) throw notFound('result');
    const profile = await this.profiles.get(userId, db);
    const { isHeld, blockedActions } = await this.limits(db, profile, source);
    return isHeld ? [] : planOptions({ ...source, blockedActions }, profile.goals);
  }

  /** Call it in the transaction that changes the profile, or that releases a result. */
  async recheck(tx: Transaction, userId: string, released?: Referral): Promise<void> {
    const plan = await this.records.lockCurrent(tx, userId);
    if (!plan) return;
    const source = await this.results.findGuided(userId, plan.sourceResultSetId, tx);
    const limits = await this.limits(tx, await this.profiles.get(userId, tx), source);

    const checked = this.within(limits, plan, released);
    await this.records.update(tx, plan, checked);
    if (checked.actions.length < plan.actions.length) {
      await this.notifications.notify(tx, userId, PLAN_MESSAGES.changed);
    } else if (checked.status !== plan.status) {
      await this.notifications.notify(tx, userId, PLAN_MESSAGES.paused);
    }
  }

  private within({ isHeld, blockedActions }: Limits, plan: Plan, released?: Referral): Plan {
    const today = londonDate(this.clock.now());
    // A same-day value blocks every action, so they are kept for a later result to judge.
    // Only a release lifts a hold: an edit to the profile is no news of that value.
    if (isHeld || (released ? released === 'same_day' : plan.isHeld)) {
      return { ...paused(plan, today), isHeld: true };
    }
    return withoutActions({ ...plan, isHeld: false }, blockedActions, today);
  }

  /** `source` is null once a correction has withdrawn all its values. */
  private async limits(
    db: Executor,
    profile: Profile,
    source: GuidedResult | null,
  ): Promise<Limits> {
    const newest = await this.results.findLatestGuided(profile.userId, db);
    const history = await this.results.list(profile.userId, db);
    const deciding = [source, newest].filter((result) => result !== null);
    return {
      isHeld: [...deciding, ...outstandingResults(history)].some(needsDoctorToday),
      blockedActions: [
        ...deciding.flatMap(({ blockedActions }) => blockedActions),
        ...blockedActionsForProfile(profile, this.clock.now(), newest?.markers, history),
      ],
    };
  }
}
