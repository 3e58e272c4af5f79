import type { PreTestAnswers } from '@rowan/core/kits/answers';
import type { Kit } from '@rowan/core/kits/kit';
import type { ReleaseInput } from '@rowan/core/reviews/decisions';
import type { QueuedReview, Released, Review } from '@rowan/core/reviews/review';
import type { Customer } from './customers';
import { deliverKit, postKit, receiveKit } from './kits';
import { labAnswers, type LabValues } from './lab';
import { orderKit, SAMPLE_ORDER } from './orders';
import type { World } from './world';

export const SAMPLE_COMMENT = 'I have read your results. Please see the advice below.';

export interface TestedKit {
  kit: Kit;
  resultSetId: string;
}

async function queuedSetId(world: World, kit: Pick<Kit, 'id'>): Promise<string> {
  const gp = await world.as('gp');
  const queue = await gp.get<QueuedReview[]>('/staff/reviews');
  const waiting = queue.find(({ kitId }) => kitId === kit.id);
  if (!waiting) throw new Error(`Kit ${kit.id} is not waiting for a GP`);
  return waiting.resultSetId;
}

/** The sample GP claims a kit's result, records a call if it is same-day, and releases it. */
export async function releaseResult(
  world: World,
  kit: Pick<Kit, 'id'>,
  decisions: Partial<ReleaseInput> = {},
): Promise<Released> {
  const gp = await world.as('gp');
  const path = `/staff/reviews/${await queuedSetId(world, kit)}`;
  const { revision, needsContact } = await gp.post<Review>(`${path}/claim`, decisions);
  if (needsContact) await gp.post(`${path}/contact`, { revision, note: 'A sample call.' });
  return gp.post(`${path}/release`, { revision, gpComment: SAMPLE_COMMENT, ...decisions });
}

/**
 * Takes a kit for the markers in `values` from its order to the GP's queue. Any subscription that
 * the customer has is cancelled first, so that this can be called again for them.
 */
export async function awaitingResult(
  customer: Customer,
  values?: LabValues,
  answers?: Partial<PreTestAnswers>,
): Promise<TestedKit> {
  const { world } = customer;
  await customer.send('PATCH', '/subscription', { action: 'cancel' });
  const markerCodes = values ? Object.keys(values) : SAMPLE_ORDER.markerCodes;
  const { kit } = await orderKit(customer, { markerCodes });
  await deliverKit(world, kit);
  await postKit(customer, kit, answers);
  await receiveKit(world, kit);
  await labAnswers(world, kit, values);
  return { kit, resultSetId: await queuedSetId(world, kit) };
}

/** The whole journey, from an order to a released result. */
export async function releasedResult(
  customer: Customer,
  values?: LabValues,
  answers?: Partial<PreTestAnswers>,
): Promise<TestedKit> {
  const tested = await awaitingResult(customer, values, answers);
  await releaseResult(customer.world, tested.kit);
  return tested;
}
