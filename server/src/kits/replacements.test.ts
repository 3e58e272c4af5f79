import {
  collectKit,
  deliverKit,
  dispatchKit,
  newKit,
  postKit,
  receiveKit,
  rejectKit,
} from '@rowan/dev/harness/kits';
import { labAnswers, rejectedValues } from '@rowan/dev/harness/lab';
import { releaseResult } from '@rowan/dev/harness/reviews';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

const replace = async (customer, kit, body?) =>
  (await customer.send('POST', `/kits/${kit.id}/replacement`, body)).body;
const reportLost = async (customer, kit) =>
  (await customer.send('POST', `/kits/${kit.id}/lost`)).body;

async function rejectedKit() {
  const { customer, kit } = await newKit(world);
  await rejectKit(world, kit);
  return { customer, kit };
}

async function partlyRejectedKit() {
  const { customer, kit } = await newKit(world);
  await labAnswers(world, kit, { vitamin_d: { rejectReason: 'insufficient' } });
  return { customer, kit };
}

async function lostSample() {
  const { customer, kit } = await newKit(world);
  await postKit(customer, kit);
  await world.advanceClock({ days: 5 });
  return { customer, kit: await reportLost(customer, kit) };
}

test('a rejected kit is replaced by the same kit at no charge', async () => {
  const { customer, kit } = await rejectedKit();
  expect(await replace(customer, kit)).toMatchObject({
    status: 'ordered',
    priceGbp: 0,
    markerCodes: kit.markerCodes,
    address: kit.address,
  });
});

test('five taps at once all give the one replacement', async () => {
  const { customer, kit } = await rejectedKit();
  const replies = await Promise.all(Array.from({ length: 5 }, () => replace(customer, kit)));
  const [newest] = await customer.get('/kits');
  expect(replies).toEqual(Array(5).fill(newest));
});

test('a replacement can go to another address', async () => {
  const { customer, kit } = await rejectedKit();
  const address = { line1: '2 Sample Road', town: 'Manchester', postcode: 'm11ae' };
  expect((await replace(customer, kit, { address })).address.postcode).toBe('M1 1AE');
});

test('a replacement can be ordered after cancelling', async () => {
  const { customer, kit } = await rejectedKit();
  await customer.patch('/subscription', { action: 'cancel' });
  expect((await replace(customer, kit)).status).toBe('ordered');
});

test('cancelling does not void a replacement that is owed', async () => {
  const { customer, kit } = await rejectedKit();
  const { id } = await replace(customer, kit);
  await customer.patch('/subscription', { action: 'cancel' });
  expect((await customer.get(`/kits/${id}`)).status).toBe('ordered');
});

test('a kit with nothing wrong has no replacement', async () => {
  const { customer, kit } = await newKit(world);
  expect((await replace(customer, kit)).code).toBe('no_free_kit');
});

async function afterFourRejections() {
  const { customer } = await newKit(world);
  for (let round = 0; round < 4; round++) {
    const [newest] = await customer.get('/kits');
    await rejectKit(world, newest);
    await replace(customer, newest);
  }
  return customer;
}

test('one payment gives at most three free kits', async () => {
  const customer = await afterFourRejections();
  expect((await customer.get('/kits')).map(({ priceGbp }) => priceGbp)).toEqual([0, 0, 0, 48]);
});

test('a partly rejected kit says nothing of it before release', async () => {
  const { customer } = await partlyRejectedKit();
  expect(await customer.get('/kits')).toMatchObject([{ status: 'awaiting_gp', failedMarkers: [] }]);
});

test('a partly rejected kit has no repeat before release', async () => {
  const { customer, kit } = await partlyRejectedKit();
  expect((await replace(customer, kit)).code).toBe('no_free_kit');
});

test('after release, only the failed markers are repeated', async () => {
  const { customer, kit } = await partlyRejectedKit();
  await releaseResult(world, kit);
  expect(await replace(customer, kit)).toMatchObject({ markerCodes: ['vitamin_d'], priceGbp: 0 });
});

test('a released kit whose every value is later withdrawn is replaced whole', async () => {
  const { customer, kit } = await partlyRejectedKit();
  await releaseResult(world, kit);
  await labAnswers(world, kit, rejectedValues(kit, 'mislabelled'));
  await releaseResult(world, kit);
  expect((await replace(customer, kit)).markerCodes).toEqual(kit.markerCodes);
});

test('a kit cannot be reported lost within five days of dispatch', async () => {
  const { customer, kit } = await newKit(world);
  await dispatchKit(world, kit);
  await world.advanceClock({ days: 4, hours: 23 });
  expect((await reportLost(customer, kit)).code).toBe('too_soon');
});

test('a kit marked delivered that never came can be reported and replaced', async () => {
  const { customer, kit } = await newKit(world);
  await deliverKit(world, kit);
  await world.advanceClock({ days: 5 });
  await reportLost(customer, kit);
  expect((await replace(customer, kit)).priceGbp).toBe(0);
});

test('a sample that was never posted cannot be reported lost', async () => {
  const { customer, kit } = await newKit(world);
  await collectKit(customer, kit);
  await world.advanceClock({ days: 6 });
  expect((await reportLost(customer, kit)).code).toBe('not_in_the_post');
});

test('a sample that never reached the lab is replaced', async () => {
  const { customer, kit } = await lostSample();
  expect((await replace(customer, kit)).priceGbp).toBe(0);
});

test('reporting a kit lost again changes nothing', async () => {
  const { customer, kit } = await lostSample();
  expect(await reportLost(customer, kit)).toEqual(kit);
});

test('a lost sample that turns up is no longer lost', async () => {
  const { customer, kit } = await lostSample();
  await receiveKit(world, kit);
  expect(await customer.get('/kits')).toMatchObject([{ status: 'received', lostAt: null }]);
});

test('a customer whose last free kit is rejected is not promised another', async () => {
  const customer = await afterFourRejections();
  expect((await customer.get('/notifications'))[0]).toMatchObject({
    kind: 'result',
    body: expect.not.stringContaining('free'),
  });
});
