import { type Customer, newCustomer } from '../../harness/customers';
import { dispatchKit } from '../../harness/kits';
import { orderKit, setPayments } from '../../harness/orders';
import type { Scenes } from '../scene';

/** A subscriber who has been through `history`, and then taps each of `names` in the manager. */
function manager(
  names: string[],
  history?: (customer: Customer) => Promise<unknown>,
): Scenes[string] {
  return async ({ world, signIn, open, tap }) => {
    const customer = await newCustomer(world);
    const { kit } = await orderKit(customer);
    if (history) {
      await dispatchKit(world, kit);
      await history(customer);
    }
    await signIn(customer);
    await open('/subscription');
    for (const name of names) await tap(name);
  };
}

async function declineRenewal({ world }: Customer): Promise<void> {
  await setPayments(world, { renewals: 'decline' });
  await world.advanceClock({ days: 93 });
  await setPayments(world, { renewals: 'approve' });
}

export const scenes: Scenes = {
  active: manager([]),
  delay: manager(['Delay next kit']),
  pause: manager(['Pause']),
  cancel: manager(['Cancel subscription']),
  change: manager(['How and when', 'Nurse at a clinic', 'Every 6 months', 'Review changes']),
  address: manager(['Delivery address']),
  paused: manager([], (customer) =>
    customer.patch('/subscription', { action: 'pause', months: 2 }),
  ),
  cancelled: manager([], (customer) => customer.patch('/subscription', { action: 'cancel' })),
  'payment-failed': manager([], declineRenewal),

  payments: manager(['Payment history'], async (customer) => {
    await declineRenewal(customer);
    await customer.world.advanceClock({ days: 2 });
    await customer.patch('/subscription', { action: 'cancel' });
    await customer.world.runJobs();
  }),

  async none({ world, signIn, open }) {
    await signIn(await newCustomer(world));
    await open('/subscription');
  },
};
