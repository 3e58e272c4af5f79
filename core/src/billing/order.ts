import { z } from 'zod';
import { addressSchema } from '../address';
import { line } from '../fields';
import { markerCodesSchema } from '../markers/codes';
import { pricePence } from '../markers/price';
import { measuredCodes } from '../markers/selection';
import { toPounds } from '../money';

export const FREQUENCIES = [1, 2, 3, 6, 12] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The choices that decide the price. */
export const testPackageSchema = z.object({
  markerCodes: markerCodesSchema,
  collection: z.enum(['home', 'clinic'], 'Choose home or clinic collection.'),
});
export type TestPackage = z.infer<typeof testPackageSchema>;

export const orderSchema = testPackageSchema.extend({
  frequencyMonths: z.literal(FREQUENCIES, 'Choose a test every 1, 2, 3, 6 or 12 months.'),
  address: addressSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const paidOrderSchema = orderSchema.extend({
  paymentRef: line(200, 'Give the reference of the payment.'),
});
export type PaidOrder = z.infer<typeof paidOrderSchema>;

export interface Quote {
  priceGbp: number;
}

export function quoteFor({ markerCodes, collection }: TestPackage): Quote {
  return { priceGbp: toPounds(pricePence(markerCodes, collection)) };
}

export function isSamePackage(one: TestPackage, other: TestPackage): boolean {
  const [these, those] = [one, other].map(({ markerCodes }) => measuredCodes(markerCodes).join());
  return these === those && one.collection === other.collection;
}

/** The order alone, from a subscription or anything else that holds one. */
export function orderOf({ markerCodes, collection, frequencyMonths, address }: Order): Order {
  return { markerCodes, collection, frequencyMonths, address };
}
