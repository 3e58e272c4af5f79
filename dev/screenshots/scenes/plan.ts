import { newCustomer } from '../../harness/customers';
import { planUnderWay } from '../../harness/plans';
import { releasedResult } from '../../harness/reviews';
import type { Scenes, Stage } from '../scene';

/** Opens the new plan's steps, and moves on through so many of them. */
function newPlanAfter(steps: number) {
  return async ({ world, signIn, open, tap }: Stage): Promise<void> => {
    const customer = await newCustomer(world, { goals: ['fitness'] });
    await releasedResult(customer, { vitamin_d: 34, total_cholesterol: 6.1 }, { pregnant: null });
    await signIn(customer);
    await open('/plans/new');
    for (let step = 0; step < steps; step++) await tap('Continue');
  };
}

type Arrange = (made: Awaited<ReturnType<typeof planUnderWay>>) => Promise<unknown>;

function planTabAfter(arrange?: Arrange, control?: string) {
  return async ({ world, signIn, open, tap }: Stage): Promise<void> => {
    const made = await planUnderWay(world);
    await arrange?.(made);
    await signIn(made.customer);
    await open('/plan');
    if (control) await tap(control);
  };
}

const end: Arrange = ({ customer, plan }) => customer.post(`/plans/${plan.id}/end`);

export const scenes: Scenes = {
  async empty({ world, signIn, open }) {
    await signIn(await newCustomer(world));
    await open('/plan');
  },
  'new-goal': newPlanAfter(0),
  'new-actions': newPlanAfter(1),
  'new-reminder': newPlanAfter(2),
  active: planTabAfter(),
  paused: planTabAfter(({ customer, plan }) => customer.post(`/plans/${plan.id}/pause`)),
  changed: planTabAfter(({ customer }) => releasedResult(customer, { vitamin_d: 140 })),
  held: planTabAfter(({ customer }) => releasedResult(customer, { vitamin_d: 420 })),
  ended: planTabAfter(end),
  past: planTabAfter(end, 'More energy'),
};
