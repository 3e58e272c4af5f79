import { addSampleClinics } from './harness/clinics';
import { publishSamplePodcast } from './harness/content';
import { newCustomer } from './harness/customers';
import { addHistory } from './harness/history';
import { deliverKit } from './harness/kits';
import { orderKit } from './harness/orders';
import { startPlan } from './harness/plans';
import { awaitingResult } from './harness/reviews';
import type { World } from './harness/world';

export const SAMPLE_CUSTOMER_EMAIL = 'sample@example.com';

const markerCodes = ['vitamin_d', 'active_b12', 'ferritin', 'total_cholesterol', 'hdl', 'hba1c'];

async function addCustomerWithHistory(world: World): Promise<void> {
  const customer = await newCustomer(world, {
    email: SAMPLE_CUSTOMER_EMAIL,
    goals: ['energy', 'heart'],
  });
  await addHistory(customer, { count: 8, monthsApart: 3, markerCodes });
  await startPlan(customer, { goal: 'heart' });
  const { kit } = await orderKit(customer, { markerCodes });
  await deliverKit(world, kit);
}

/** Fills a new dev database. One that has clinics is taken to be in use, and is left alone. */
export async function addSamples(world: World): Promise<void> {
  const operations = await world.as('operations');
  if ((await operations.get<unknown[]>('/staff/clinics')).length > 0) return;

  await addSampleClinics(world);
  await publishSamplePodcast(world);
  await addCustomerWithHistory(world);
  const waiting = await newCustomer(world, {
    email: 'waiting@example.com',
    name: 'Waiting Sample',
  });
  await awaitingResult(waiting, { vitamin_d: 34, ferritin: 86, tsh: 1.84 });
}
