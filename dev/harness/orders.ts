import { randomUUID } from 'node:crypto';
import type { Order, PaidOrder } from '@rowan/core/billing/order';
import type { PlacedOrder } from '@rowan/core/billing/subscription';
import type { PaymentSwitches } from '../fakes/payment-behaviour';
import type { Customer } from './customers';
import type { World } from './world';

/** It costs £48. */
export const SAMPLE_ORDER: Order = {
  markerCodes: ['vitamin_d', 'total_cholesterol'],
  frequencyMonths: 3,
  collection: 'home',
  address: { line1: '1 Sample Street', line2: null, town: 'London', postcode: 'N1C 4AG' },
};

export function paidOrder(order: Partial<PaidOrder> = {}): PaidOrder {
  return { ...SAMPLE_ORDER, paymentRef: `sample-${randomUUID()}`, ...order };
}

/** A customer has one live subscription, so cancel it before ordering again. */
export function orderKit(customer: Customer, order?: Partial<PaidOrder>): Promise<PlacedOrder> {
  return customer.post('/orders', paidOrder(order));
}

export async function setPayments(world: World, switches: Partial<PaymentSwitches>): Promise<void> {
  await world.post('/dev/payments', switches);
}
