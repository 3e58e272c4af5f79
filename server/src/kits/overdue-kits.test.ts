import {
  collectKit,
  deliverKit,
  dispatchKit,
  newKit,
  postKit,
  receiveKit,
} from '@rowan/dev/harness/kits';
import { labAnswers } from '@rowan/dev/harness/lab';
import { addStaff } from '@rowan/dev/harness/staff';
import { describe, expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

async function entryAfter(hours, kit) {
  await world.advanceClock({ hours });
  const operations = await world.as('operations');
  return (await operations.get('/staff/kits/overdue')).find(({ id }) => id === kit.id);
}

async function declaredLost() {
  const { customer, kit } = await newKit(world);
  await dispatchKit(world, kit);
  await world.advanceClock({ days: 6 });
  await (await world.as('operations')).post(`/staff/kits/${kit.id}/lost`);
  return { customer, kit };
}

describe.each([
  ['not_dispatched', 72, () => undefined],
  ['not_delivered', 120, (_customer, kit) => dispatchKit(world, kit)],
  ['not_received', 120, postKit],
  ['not_released', 48, (_customer, kit) => labAnswers(world, kit)],
])('%s', (delay, hours, move) => {
  test(`a kit is not listed within ${hours} hours`, async () => {
    const { customer, kit } = await newKit(world);
    await move(customer, kit);
    expect(await entryAfter(hours - 1, kit)).toBeUndefined();
  });

  test(`a kit is listed after ${hours} hours, with nothing about its customer or tests`, async () => {
    const { customer, kit } = await newKit(world);
    await move(customer, kit);
    expect(await entryAfter(hours + 1, kit)).toEqual({
      id: kit.id,
      status: expect.any(String),
      collection: 'home',
      delay,
      since: expect.any(String),
      hoursWaiting: hours + 1,
    });
  });
});

test("a clinic's sample is timed from its collection", async () => {
  const { customer, kit } = await newKit(world, { collection: 'clinic' });
  await collectKit(customer, kit);
  expect((await entryAfter(121, kit)).delay).toBe('not_received');
});

test('a customer may take their time over a delivered kit', async () => {
  const { kit } = await newKit(world);
  await deliverKit(world, kit);
  expect(await entryAfter(500, kit)).toBeUndefined();
});

test('a kit marked lost leaves the list', async () => {
  const { kit } = await declaredLost();
  expect(await entryAfter(1, kit)).toBeUndefined();
});

test('the customer is told when their kit is marked lost', async () => {
  const { customer, kit } = await declaredLost();
  const [newest] = await customer.get('/notifications');
  expect(newest).toMatchObject({ title: expect.stringMatching(/lost/), route: `/kits/${kit.id}` });
});

test('the list is closed to other staff', async () => {
  const editor = await world.as('editor');
  expect((await editor.send('GET', '/staff/kits/overdue')).status).toBe(403);
});

test.each([
  [35, 0],
  [37, 1],
])('after %i hours with no answer from the lab, operations have %i email', async (hours, count) => {
  await world.advanceClock({ days: 2 });
  const { email } = await addStaff(world, 'operations');
  await receiveKit(world, (await newKit(world)).kit);
  await world.advanceClock({ hours });
  await world.runJobs();
  expect(await world.mailTo(email)).toHaveLength(count);
});
