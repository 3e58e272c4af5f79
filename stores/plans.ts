import { type CalendarDate, toCalendarDate } from '@rowan/core/calendar';
import type { NewPlan, Tick } from '@rowan/core/plans/inputs';
import type { Plan, PlanAction } from '@rowan/core/plans/plan';
import { withTick } from '@rowan/core/plans/ticks';
import { api } from '@/services/api';
import { now } from '@/services/clock';
import { newId } from '@/utils/newId';
import { createSyncedStore } from './createSyncedStore';

interface Change {
  planId: string;
  tick: Tick;
  done: boolean;
}

/** Newest first. */
export const plansStore = createSyncedStore<Plan[], Change>({
  area: 'plans',
  load: () => api.get('/plans'),
  queued: {
    request: ({ planId, tick, done }) => ({
      method: 'POST',
      path: `/plans/${planId}/completions${done ? '' : '/undo'}`,
      body: tick,
    }),
    apply: (plans, { planId, tick, done }) =>
      plans.map((plan) => (plan.id === planId ? withTick(plan, tick, done) : plan)),
  },
});

function queueTick({ id, planId }: PlanAction, date: CalendarDate, done: boolean): Promise<void> {
  return plansStore.queue({ planId, tick: { id: newId(), actionId: id, date }, done });
}

export function tickAction(action: PlanAction): Promise<void> {
  return queueTick(action, toCalendarDate(now()), true);
}

export function undoTick(action: PlanAction, date: CalendarDate): Promise<void> {
  return queueTick(action, date, false);
}

/** Any plan that was running is left out until the refresh brings it back, ended. */
export function startPlan(input: NewPlan): Promise<Plan> {
  return plansStore.write(api.post<Plan>('/plans', input), (started, plans) => [
    started,
    ...plans.filter(({ status }) => status === 'ended'),
  ]);
}

function replaceIn(changed: Plan, plans: Plan[]): Plan[] {
  return plans.map((plan) => (plan.id === changed.id ? changed : plan));
}

export function actOnPlan(id: string, step: 'pause' | 'resume' | 'end'): Promise<Plan> {
  return plansStore.write(api.post<Plan>(`/plans/${id}/${step}`), replaceIn);
}

export function setReminder(id: string, reminderTime: string | null): Promise<Plan> {
  return plansStore.write(api.put<Plan>(`/plans/${id}/reminder`, { reminderTime }), replaceIn);
}
