import { londonDate } from '@rowan/core/calendar';
import { randomUUID } from 'node:crypto';
import { freeSlots, SAMPLE_CLINIC } from '../../../dev/harness/clinics';
import { newEmail, SAMPLE_PROFILE } from '../../../dev/harness/customers';
import type { Journey } from '../../../dev/harness/journey';
import { labMessage } from '../../../dev/harness/lab';
import { SAMPLE_ORDER } from '../../../dev/harness/orders';
import { addStaff } from '../../../dev/harness/staff';
import { randomSecret } from '../../src/access/tokens';
import { newLab } from '../lab';

export interface Samples {
  /** Real ids for a path's parameter, by the word before it. A word not listed gets them all. */
  ids: Record<string, string[]>;
  /** By name, or by route and name: values for the fields that a schema alone cannot supply. */
  fields: Record<string, unknown>;
  /** For routes that read their own body. */
  bodies: Record<string, object>;
}

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

/** What makes a request name this journey's real records. */
export async function samplesFrom(journey: Journey): Promise<Samples> {
  const { customer, released, awaiting, plan, booking, contentId } = journey;
  const { world } = customer;
  const operations = await world.as('operations');
  const subscription = await customer.get('/subscription');
  const { imageUrl } = await customer.get(`/content/${contentId}`);
  const resultSetIds = [released.resultSetId, awaiting.resultSetId];
  const today = londonDate(await world.now());
  const message = labMessage(awaiting.kit);

  return {
    ids: {
      bookings: [booking.id],
      clinics: [booking.clinicId],
      content: [contentId],
      devices: idsOf(await customer.get('/account/devices')),
      kits: [booking.kitId, awaiting.kit.id, released.kit.id],
      'lab-messages': idsOf(await operations.get('/staff/lab-messages')),
      members: [(await addStaff(world, 'editor')).id],
      partners: [(await newLab(world)).id],
      plans: [plan.id],
      results: resultSetIds,
      reviews: resultSetIds,
    },
    fields: {
      ...SAMPLE_CLINIC,
      ...SAMPLE_PROFILE,
      ...SAMPLE_ORDER,
      actionCodes: plan.actions.map(({ code }) => code),
      actionId: plan.actions[0]?.id,
      actions: ['sleep'],
      address: { ...SAMPLE_ORDER.address, line2: 'Sample Court' },
      after: released.kit.id,
      audioUrl: null,
      clinicId: booking.clinicId,
      closedDates: ['2100-12-25'],
      code: '123456',
      customerEmail: customer.email,
      date: today,
      email: newEmail(),
      flags: { tsh: 'high' },
      id: randomUUID(),
      ids: idsOf(await customer.get('/notifications')),
      imageUrl,
      kitId: booking.kitId,
      markerCode: 'alt',
      paymentRef: subscription.paymentRef,
      reminderTime: '18:30',
      resultSetId: released.resultSetId,
      slotStart: (await freeSlots(customer, { id: booking.clinicId })).at(-1),
      sourceResultSetId: released.resultSetId,
      subscriptionId: subscription.id,
      token: randomSecret(),
      url: 'https://example.com/',
      whenHigh: ['alt'],
      whenLow: ['alt'],
      'POST /staff/bookings/check-in code': booking.code,
      'POST /staff/bookings/look-up code': booking.code,
      'PUT /notifications/preferences email': true,
    },
    bodies: { 'POST /lab/results': message, 'POST /lab/results/check': message },
  };
}
