import { newCustomer, signIn as signInOn } from '../../harness/customers';
import { fullJourney } from '../../harness/journey';
import { newKit } from '../../harness/kits';
import type { Scenes } from '../scene';

const asNewCustomer =
  (route: string): Scenes[string] =>
  async ({ world, signIn, open }) => {
    await signIn(await newCustomer(world));
    await open(route);
  };

const afterJourney =
  (route: string): Scenes[string] =>
  async ({ world, signIn, open }) => {
    const { customer } = await fullJourney(world);
    await signIn(customer);
    await open(route);
  };

const devices: Scenes[string] = async ({ world, signIn, open }) => {
  const customer = await newCustomer(world);
  await signInOn(world, customer.email, 'Pixel 8');
  await world.advanceClock({ days: 9 });
  await signIn(customer);
  await open('/account/devices');
};

export const scenes: Scenes = {
  tab: afterJourney('/account'),
  profile: asNewCustomer('/account/profile'),
  appearance: asNewCustomer('/account/appearance'),
  privacy: asNewCustomer('/account/privacy'),
  kits: afterJourney('/account/kits'),
  seen: afterJourney('/account/staff-access'),
  unseen: asNewCustomer('/account/staff-access'),
  delete: afterJourney('/account/delete'),
  devices,
  async 'device-sheet'(stage) {
    await devices(stage);
    await stage.tap('Sign out all other devices');
  },
  async keep({ world, signIn, open }) {
    const { customer } = await newKit(world);
    await customer.delete('/account');
    await signIn(customer);
    await open('/');
  },
  async locked(stage) {
    await asNewCustomer('/account')(stage);
    stage.page.once('dialog', (prompt) => void prompt.accept());
    await stage.page.getByRole('switch', { name: 'App lock' }).click();
    await stage.open('/');
  },
};
