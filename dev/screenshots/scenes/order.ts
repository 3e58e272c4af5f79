import { newCustomer } from '../../harness/customers';
import { setPayments } from '../../harness/orders';
import type { Scenes, Stage } from '../scene';

async function openBuilder({ world, signIn, open }: Stage): Promise<void> {
  await signIn(await newCustomer(world));
  await open('/builder');
}

async function choose(stage: Stage, markers: string[]): Promise<void> {
  await openBuilder(stage);
  for (const name of markers) {
    await stage.page.getByRole('checkbox').getByText(name, { exact: true }).click();
  }
}

async function reachCheckout(stage: Stage): Promise<void> {
  await choose(stage, ['Vitamin D', 'Cholesterol', 'HDL cholesterol']);
  await stage.tap('Continue');
  await stage.tap('Continue to checkout');
  await stage.fill('Address line 1', '1 Sample Street');
  await stage.fill('Town or city', 'London');
  await stage.fill('Postcode', 'N1C 4AG');
}

async function payUntil(stage: Stage, text: string): Promise<void> {
  await reachCheckout(stage);
  await stage.tap('Pay £53 today');
  await stage.page.getByText(text).waitFor();
}

export const scenes: Scenes = {
  builder: openBuilder,

  async 'builder-search'(stage) {
    await choose(stage, ['Cholesterol', 'HDL cholesterol']);
    await stage.fill('Search markers', 'hdl');
  },

  async 'builder-options'(stage) {
    await choose(stage, ['Vitamin D', 'Cholesterol', 'HbA1c', 'ALT', 'TSH', 'Ferritin']);
    await stage.tap('Continue');
  },

  checkout: reachCheckout,

  async 'checkout-declined'(stage) {
    await setPayments(stage.world, { wallet: 'decline' });
    await payUntil(stage, 'Your card was declined.');
  },

  async 'checkout-interrupted'(stage) {
    await stage.page.route('**/orders', (route) => route.abort());
    await payUntil(stage, "You've already paid");
  },

  confirmed: (stage) => payUntil(stage, 'Your kit is ordered'),
};
