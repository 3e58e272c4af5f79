import { type Customer, newCustomer } from '../../harness/customers';
import { addHistory } from '../../harness/history';
import { labAnswers, type LabValues } from '../../harness/lab';
import { orderKit } from '../../harness/orders';
import { followPlan, startPlan } from '../../harness/plans';
import { awaitingResult, releasedResult, releaseResult } from '../../harness/reviews';
import type { Scenes, Stage } from '../scene';

const FIRST_TEST: LabValues = { vitamin_d: 34, ggt: 92, hba1c: 35, hs_crp: '<0.3' };

/** Arranges a customer's results, then opens a route or, with none given, their newest result. */
function scene(
  arrange: (customer: Customer) => Promise<unknown>,
  route?: string,
  control?: string,
) {
  return async ({ world, signIn, open, tap }: Stage): Promise<void> => {
    const customer = await newCustomer(world, { alcoholUnitsWeek: 20 });
    await arrange(customer);
    const [newest] = await customer.get('/results');
    await signIn(customer);
    await open(route ?? `/results/${newest.id}`);
    if (control) await tap(control);
  };
}

const firstTest = (customer: Customer) => releasedResult(customer, FIRST_TEST);
const tenYears = (customer: Customer) => addHistory(customer, { count: 120 });

async function rejectedTest(customer: Customer): Promise<void> {
  const { kit } = await orderKit(customer, { markerCodes: ['vitamin_d'] });
  await labAnswers(customer.world, kit, { vitamin_d: { rejectReason: 'insufficient' } });
}

async function everyStatus(customer: Customer): Promise<void> {
  await addHistory(customer, { count: 3, monthsApart: 3 });
  await rejectedTest(customer);
  await customer.world.advanceClock({ days: 6 });
  await awaitingResult(customer);
  await customer.world.advanceClock({ hours: 49 });
}

async function correctedTest(customer: Customer): Promise<void> {
  const alt = { rejectReason: 'haemolysed' } as const;
  const { kit } = await releasedResult(customer, { vitamin_d: 26, alt });
  await labAnswers(customer.world, kit, { vitamin_d: 62, alt });
  await releaseResult(customer.world, kit);
}

async function testsWithBounds(customer: Customer): Promise<void> {
  for (const [value, days] of [
    [5.6, 31],
    ['<0.3', 200],
    [1.2, 130],
    [2.1, 1],
  ] as const) {
    await releasedResult(customer, { hs_crp: value });
    await customer.patch('/subscription', { action: 'cancel' });
    await customer.world.advanceClock({ days });
  }
}

async function testsAroundPlan(customer: Customer): Promise<void> {
  await addHistory(customer, { count: 2, markerCodes: ['vitamin_d'] });
  const plan = await startPlan(customer);
  await customer.world.advanceClock({ days: 14 });
  await followPlan(customer, plan);
  await customer.post(`/plans/${plan.id}/end`);
  await customer.world.advanceClock({ days: 10 });
  await releasedResult(customer, { vitamin_d: 74 });
}

export const scenes: Scenes = {
  empty: scene(async () => undefined, '/results'),
  list: scene(everyStatus, '/results'),
  'list-ten-years': scene(tenYears, '/results'),
  'by-marker': scene(tenYears, '/results', 'By marker'),
  first: scene(firstTest),
  'newest-of-ten-years': scene(tenYears),
  'same-day': scene((customer) => releasedResult(customer, { vitamin_d: 420, hba1c: 35 })),
  corrected: scene(correctedTest),
  awaiting: scene(awaitingResult),
  retest: scene(rejectedTest),
  'trend-one-point': scene(firstTest, '/trends/vitamin_d'),
  'trend-bounds': scene(testsWithBounds, '/trends/hs_crp'),
  'trend-plan': scene(testsAroundPlan, '/trends/vitamin_d'),
  'trend-two-years': scene(tenYears, '/trends/vitamin_d'),
  'trend-ten-years': scene(tenYears, '/trends/ferritin', 'All results'),
};
