import type { Order } from '@rowan/core/billing/order';
import type { PreTestAnswers } from '@rowan/core/kits/answers';
import type { Kit } from '@rowan/core/kits/kit';
import type { RejectReason } from '@rowan/core/results/marker-result';
import { type Customer, newCustomer } from './customers';
import { orderKit } from './orders';
import type { World } from './world';

type KitRef = Pick<Kit, 'id'>;

/** A new customer, and the kit that they have just ordered. */
export async function newKit(
  world: World,
  order?: Partial<Order>,
): Promise<{ customer: Customer; kit: Kit }> {
  const customer = await newCustomer(world);
  const { kit } = await orderKit(customer, order);
  return { customer, kit };
}

export async function dispatchKit(world: World, kit: KitRef): Promise<void> {
  const shipper = await world.as('shipper');
  await shipper.post('/shipper/events', { kitId: kit.id, status: 'dispatched' });
}

export async function deliverKit(world: World, kit: KitRef): Promise<void> {
  await dispatchKit(world, kit);
  const shipper = await world.as('shipper');
  await shipper.post('/shipper/events', { kitId: kit.id, status: 'delivered' });
}

export function collectKit(
  customer: Customer,
  kit: KitRef,
  answers?: Partial<PreTestAnswers>,
): Promise<Kit> {
  return customer.patch(`/kits/${kit.id}`, { status: 'collected', answers });
}

/** Collects the sample and posts it. */
export async function postKit(
  customer: Customer,
  kit: KitRef,
  answers?: Partial<PreTestAnswers>,
): Promise<Kit> {
  await collectKit(customer, kit, answers);
  return customer.patch(`/kits/${kit.id}`, { status: 'posted' });
}

export async function receiveKit(world: World, kit: KitRef): Promise<void> {
  const lab = await world.as('lab');
  await lab.post('/lab/events', { kitId: kit.id, status: 'received' });
}

export async function rejectKit(
  world: World,
  kit: KitRef,
  rejectReason?: RejectReason,
): Promise<void> {
  const lab = await world.as('lab');
  await lab.post('/lab/events', { kitId: kit.id, status: 'rejected', rejectReason });
}
