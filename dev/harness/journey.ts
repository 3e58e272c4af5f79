import { londonDate } from '@rowan/core/calendar';
import type { ClinicBooking } from '@rowan/core/clinics/booking';
import { DEFAULT_PREFERENCES } from '@rowan/core/notifications/preferences';
import type { Plan } from '@rowan/core/plans/plan';
import type { Review } from '@rowan/core/reviews/review';
import { addClinic, bookVisit, orderClinicKit } from './clinics';
import { type Customer, newCustomer } from './customers';
import { labAnswers, labMessage } from './lab';
import { startPlan, tick } from './plans';
import { awaitingResult, releaseResult, type TestedKit } from './reviews';
import type { World } from './world';

// Each of these is odd enough to be searched for: finding one anywhere means that it got there.
const PROFILE = {
  name: 'Sample Quillfeather',
  phone: '07700900871',
  dob: '1979-11-23',
  weightKg: 83.7,
};
const WORDS = {
  medicines: 'Samplamine tablets',
  comment: 'A sample comment, for one reader.',
  call: 'A sample call, about tiredness.',
};
const RELEASED = { first: 6.83, corrected: 7.29 };
const DRAFT = { correction: 9.47, sameDay: 23.7, held: 58.7 };

export const PUSH_TOKEN = 'sample-push-token';
export const PERSONAL_DETAILS = Object.values(PROFILE);
export const RELEASED_DETAILS = [...Object.values(RELEASED), ...Object.values(WORDS)];
export const DRAFT_VALUES = Object.values(DRAFT);
export const MARKER_CHOICES = ['vitamin_d', 'vitamin D', 'triglycerides'];

/** Those of `details` that `text` holds. A number does not count inside a longer one or a time. */
export function foundIn(text: string, details: (string | number)[]): (string | number)[] {
  const lowerCase = text.toLowerCase();
  const numbers = new Set(text.match(/\d+([.:]\d+)*/g));
  return details.filter((detail) =>
    typeof detail === 'number'
      ? numbers.has(String(detail))
      : lowerCase.includes(detail.toLowerCase()),
  );
}

export interface Journey {
  customer: Customer;
  released: TestedKit;
  awaiting: TestedKit;
  plan: Plan;
  contentId: string;
  booking: ClinicBooking;
}

async function recordCall(world: World, { resultSetId }: TestedKit, note: string): Promise<Review> {
  const gp = await world.as('gp');
  const review = await gp.post<Review>(`/staff/reviews/${resultSetId}/claim`);
  await gp.post(`/staff/reviews/${resultSetId}/contact`, { revision: review.revision, note });
  return review;
}

async function correctedResult(customer: Customer): Promise<TestedKit> {
  const { world } = customer;
  const values = { vitamin_d: 34, tsh: RELEASED.first };
  const tested = await awaitingResult(customer, values, { medicines: WORDS.medicines });
  await recordCall(world, tested, WORDS.call);
  await releaseResult(world, tested.kit);
  await labAnswers(world, tested.kit, { ...values, tsh: RELEASED.corrected });
  await releaseResult(world, tested.kit, { gpComment: WORDS.comment });
  return tested;
}

/** A customer who has used all of Rowan, and so has a row in every table that can hold one. */
export async function fullJourney(world: World): Promise<Journey> {
  const customer = await newCustomer(world, PROFILE);
  await customer.put('/notifications/device', { platform: 'ios', token: PUSH_TOKEN });
  await customer.put('/notifications/preferences', DEFAULT_PREFERENCES);

  const released = await correctedResult(customer);
  const plan = await startPlan(customer);
  const today = londonDate(await world.now());
  for (const action of plan.actions) await tick(customer, action, today);
  const [{ id: contentId }] = await customer.get('/content');
  await customer.put(`/content/${contentId}/saved`);

  const awaiting = await awaitingResult(customer, { triglycerides: 1.1 });
  await customer.patch('/subscription', { action: 'cancel' });
  const booking = await bookVisit(customer, await orderClinicKit(customer), await addClinic(world));
  return { customer, released, awaiting, plan, contentId, booking };
}

/** The lab corrects the released result, makes the waiting one same-day, and has a message held. */
export async function sendDrafts({
  customer: { world },
  released,
  awaiting,
}: Journey): Promise<void> {
  await labAnswers(world, released.kit, { vitamin_d: 90, tsh: DRAFT.correction });
  await labAnswers(world, awaiting.kit, { triglycerides: DRAFT.sameDay });

  const message = labMessage(awaiting.kit, { triglycerides: DRAFT.sameDay, ft4: DRAFT.held });
  message.observations.push({ code: 'UNMAPPED', value: DRAFT.held, unit: 'mmol/L' });
  const lab = await world.as('lab');
  await lab.post('/lab/results', message);
}

/** A GP opens both drafts and writes their values in a note, but releases neither. */
export async function reviewDrafts({
  customer: { world },
  released,
  awaiting,
}: Journey): Promise<Review[]> {
  const note = `We talked about ${DRAFT_VALUES.join(' and ')} today.`;
  return [await recordCall(world, released, note), await recordCall(world, awaiting, note)];
}
