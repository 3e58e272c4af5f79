import { newCustomer } from '@/dev/harness/customers';
import { orderKit } from '@/dev/harness/orders';
import { openApp } from './app';
import { fill, press } from './gestures';
import { world } from './world';

export async function chooseVitaminDAndCholesterol() {
  await press('Vitamin D', 'checkbox');
  await press('Cholesterol', 'checkbox');
}

/** A new customer at Checkout, with a £48 order. */
export async function reachCheckout() {
  const customer = await newCustomer(world);
  await openApp(customer, '/builder');
  await chooseVitaminDAndCholesterol();
  await press('Continue');
  await press('Continue to checkout');
  return customer;
}

export async function fillAddress() {
  await fill('Address line 1', '1 Sample Street');
  await fill('Town or city', 'London');
  await fill('Postcode', 'n1c4ag');
}

/** Ordered on 15 January 2027, at £48 a month. */
export async function newSubscriber(order = {}) {
  await world.setClock('2027-01-15T12:00:00Z');
  const customer = await newCustomer(world);
  await orderKit(customer, { frequencyMonths: 1, ...order });
  return customer;
}
