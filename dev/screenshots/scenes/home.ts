import { type Customer, newCustomer } from '../../harness/customers';
import { addHistory } from '../../harness/history';
import { deliverKit } from '../../harness/kits';
import { orderKit, setPayments } from '../../harness/orders';
import { planUnderWay } from '../../harness/plans';
import { releasedResult } from '../../harness/reviews';
import type { Scenes, Stage } from '../scene';

function homeAfter(arrange?: (customer: Customer) => Promise<unknown>) {
  return async ({ world, signIn, open }: Stage): Promise<void> => {
    const customer = await newCustomer(world);
    await arrange?.(customer);
    await signIn(customer);
    await open('/');
  };
}

export const scenes: Scenes = {
  empty: homeAfter(),
  'kit-arrived': homeAfter(async (customer) => {
    const { kit } = await orderKit(customer);
    await deliverKit(customer.world, kit);
  }),
  'clinic-to-book': homeAfter((customer) => orderKit(customer, { collection: 'clinic' })),
  'new-result': homeAfter((customer) =>
    releasedResult(customer, { vitamin_d: 34, hba1c: 35, total_cholesterol: 4.4 }),
  ),
  'same-day': homeAfter((customer) => releasedResult(customer, { vitamin_d: 420 })),
  'earlier-same-day': homeAfter(async (customer) => {
    await releasedResult(customer, { vitamin_d: 420 });
    await releasedResult(customer, { hba1c: 35 });
  }),
  'payment-failed': homeAfter(async (customer) => {
    await orderKit(customer, { frequencyMonths: 1 });
    await setPayments(customer.world, { renewals: 'decline' });
    await customer.world.advanceClock({ days: 31 });
  }),
  'ten-years': homeAfter((customer) => addHistory(customer, { count: 120 })),
  async today({ world, signIn, open }) {
    await signIn((await planUnderWay(world)).customer);
    await open('/');
  },
};
