import type { LabMessageEntry } from '@rowan/core/lab/held-messages';
import { checkIn } from './clinics';
import { newEmail, requestCode } from './customers';
import { fullJourney, type Journey, reviewDrafts, sendDrafts } from './journey';
import { deliverKit } from './kits';
import { orderKit } from './orders';
import { addStaff, passEmailStep, signInStaff } from './staff';
import type { World } from './world';

async function dealWithStrayMessage(world: World): Promise<void> {
  const [lab, gp, operations] = await Promise.all([
    world.as('lab'),
    world.as('gp'),
    world.as('operations'),
  ]);
  const observations = [{ code: 'vitamin_d', value: 420, unit: 'nmol/L' }];
  await lab.post('/lab/results', { messageId: 'stray', kitId: 'STRAY', observations });

  const [stray] = await gp.get<[LabMessageEntry]>('/staff/urgent-lab-values');
  await gp.get(`/staff/urgent-lab-values/${stray.id}`);
  await gp.post(`/staff/urgent-lab-values/${stray.id}/outcome`, { note: 'A sample outcome.' });
  await operations.post(`/staff/lab-messages/${stray.id}/dismiss`, { reason: 'A sample reason.' });
  await operations.put(`/staff/partners/${stray.lab.id}/codes`, {
    labCode: 'VD25',
    markerCode: 'vitamin_d',
  });
}

async function leaveSignInsUnfinished(world: World): Promise<void> {
  const { email } = await addStaff(world, 'editor');
  await signInStaff(world, email);
  await passEmailStep(world, email);
  await requestCode(world, newEmail());
}

/** Leaves a row in every table and a value in every sealed column, and a kit at the customer's home. */
export async function fillEveryTable(world: World): Promise<Journey> {
  await dealWithStrayMessage(world);
  await leaveSignInsUnfinished(world);

  const journey = await fullJourney(world);
  await sendDrafts(journey);
  await reviewDrafts(journey);
  await checkIn(world, journey.booking);
  await journey.customer.patch('/subscription', { action: 'cancel' });
  const { kit } = await orderKit(journey.customer);
  await deliverKit(world, kit);
  return journey;
}
