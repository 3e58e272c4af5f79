import { randomUUID } from 'node:crypto';
import { type CalendarDate, londonDate, plusDays } from '@rowan/core/calendar';
import type { NewPlan } from '@rowan/core/plans/inputs';
import type { Plan, PlanAction, PlanWithProgress } from '@rowan/core/plans/plan';
import type { ResultSet } from '@rowan/core/results/result-set';
import { type Customer, newCustomer } from './customers';
import { releasedResult, type TestedKit } from './reviews';
import type { World } from './world';

/** By default a plan for more energy, from the customer's newest result. */
export async function startPlan(
  customer: Customer,
  choices: Partial<NewPlan> = {},
): Promise<PlanWithProgress> {
  const { id } = await customer.get<ResultSet>('/results/latest');
  return customer.post('/plans', { sourceResultSetId: id, goal: 'energy', ...choices });
}

/** A new customer with a low vitamin D result, and a plan made from it. */
export async function newPlan(
  world: World,
  choices?: Partial<NewPlan>,
): Promise<TestedKit & { customer: Customer; plan: PlanWithProgress }> {
  const customer = await newCustomer(world);
  const tested = await releasedResult(customer, { vitamin_d: 34 });
  return { ...tested, customer, plan: await startPlan(customer, choices) };
}

export function actionOf(plan: Plan, code: string): PlanAction {
  const action = plan.actions.find((candidate) => candidate.code === code);
  if (!action) throw new Error(`The plan has no ${code} action`);
  return action;
}

export function tick(
  customer: Customer,
  action: PlanAction,
  date: CalendarDate,
  id = randomUUID(),
): Promise<PlanWithProgress> {
  return customer.post(`/plans/${action.planId}/completions`, { id, actionId: action.id, date });
}

export function undoTick(
  customer: Customer,
  action: PlanAction,
  date: CalendarDate,
  id = randomUUID(),
): Promise<PlanWithProgress> {
  return customer.post(`/plans/${action.planId}/completions/undo`, {
    id,
    actionId: action.id,
    date,
  });
}

/** Ticks about three actions in four, on each day from the plan's start until yesterday. */
export async function followPlan(customer: Customer, plan: Plan): Promise<void> {
  const today = londonDate(await customer.world.now());
  for (let days = 0; plusDays(plan.startedAt, days) < today; days++) {
    const done = plan.actions.filter((_, index) => days % 3 === 0 || (days + index) % 3 !== 0);
    for (const action of done) await tick(customer, action, plusDays(plan.startedAt, days));
  }
}

/** Moves the clock on ten days, in which a new customer has been following their plan. */
export async function planUnderWay(world: World): ReturnType<typeof newPlan> {
  const made = await newPlan(world);
  await world.advanceClock({ days: 10 });
  await followPlan(made.customer, made.plan);
  await tick(made.customer, actionOf(made.plan, 'vitd_supp'), londonDate(await world.now()));
  return made;
}
