import { randomUUID } from 'node:crypto';
import { actionOf, newPlan, tick, undoTick } from '@rowan/dev/harness/plans';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';

/** Started on Monday with two daily actions and a weekly one. It is now noon on Wednesday. */
async function midweekPlan() {
  await world.setClock(`${MONDAY}T09:00:00Z`);
  const { customer, plan } = await newPlan(world, { actionCodes: ['walk', 'sleep', 'vitd_food'] });
  await world.setClock(`${WEDNESDAY}T12:00:00Z`);
  const saved = async () => (await customer.get('/plans'))[0];
  const walk = actionOf(plan, 'walk');
  return {
    customer,
    plan,
    saved,
    walk,
    shop: actionOf(plan, 'vitd_food'),
    daysOf: async (code: string) => actionOf(await saved(), code).completions,
    sendTick: (changes: object) =>
      customer.send('POST', `/plans/${plan.id}/completions`, {
        id: randomUUID(),
        actionId: walk.id,
        date: WEDNESDAY,
        ...changes,
      }),
  };
}

test('two daily actions and one weekly action with 6 ticks, sent at once, is 40%', async () => {
  const { customer, plan, walk, shop, saved } = await midweekPlan();
  await Promise.all([
    ...[MONDAY, TUESDAY, WEDNESDAY].map((day) => tick(customer, walk, day)),
    ...[MONDAY, TUESDAY].map((day) => tick(customer, actionOf(plan, 'sleep'), day)),
    tick(customer, shop, MONDAY),
  ]);
  expect((await saved()).progress).toBe(40);
});

test('a daily action counts once a day, whatever the ids of its ticks', async () => {
  const { customer, walk, daysOf } = await midweekPlan();
  await Promise.all([tick(customer, walk, MONDAY), tick(customer, walk, MONDAY)]);
  expect(await daysOf('walk')).toEqual([MONDAY]);
});

test('a weekly action counts once a week', async () => {
  const { customer, shop, daysOf } = await midweekPlan();
  await world.advanceClock({ days: 5 });
  for (const day of [MONDAY, '2027-01-10', '2027-01-11']) await tick(customer, shop, day);
  expect(await daysOf('vitd_food')).toEqual([MONDAY, '2027-01-11']);
});

test("an undo removes that day's tick alone", async () => {
  const { customer, walk, daysOf } = await midweekPlan();
  await tick(customer, walk, MONDAY);
  await tick(customer, walk, TUESDAY);
  await undoTick(customer, walk, TUESDAY);
  expect(await daysOf('walk')).toEqual([MONDAY]);
});

test('a weekly tick can be undone later in its week', async () => {
  const { customer, shop, daysOf } = await midweekPlan();
  await tick(customer, shop, MONDAY);
  await undoTick(customer, shop, WEDNESDAY);
  expect(await daysOf('vitd_food')).toEqual([]);
});

test('a replayed tick does not revive an undone one', async () => {
  const { customer, walk, daysOf } = await midweekPlan();
  const id = randomUUID();
  await tick(customer, walk, MONDAY, id);
  await undoTick(customer, walk, MONDAY);
  await tick(customer, walk, MONDAY, id);
  expect(await daysOf('walk')).toEqual([]);
});

test('a replayed undo does not remove a later tick', async () => {
  const { customer, walk, daysOf } = await midweekPlan();
  const id = randomUUID();
  await undoTick(customer, walk, MONDAY, id);
  await tick(customer, walk, MONDAY);
  await undoTick(customer, walk, MONDAY, id);
  expect(await daysOf('walk')).toEqual([MONDAY]);
});

test.each(['pause', 'end'])('a tick that syncs weeks after the %s keeps its day', async (step) => {
  const { customer, plan, walk, daysOf } = await midweekPlan();
  await customer.post(`/plans/${plan.id}/${step}`);
  await world.advanceClock({ days: 20 });
  await tick(customer, walk, TUESDAY);
  expect(await daysOf('walk')).toEqual([TUESDAY]);
});

test('a phone in New Zealand can tick a day that has not reached London', async () => {
  const { customer, walk, daysOf } = await midweekPlan();
  await tick(customer, walk, '2027-01-07');
  expect(await daysOf('walk')).toEqual(['2027-01-07']);
});

test.each([
  ['a day that has come nowhere', { date: '2027-01-08' }],
  ['a day before the plan', { date: '2027-01-02' }],
  ['a day that does not exist', { date: '2027-02-30' }],
  ['an action of no plan', { actionId: randomUUID() }],
  ['an id that is no UUID', { id: '1' }],
])('a tick with %s is refused, naming the field', async (_, changes) => {
  const { sendTick } = await midweekPlan();
  const { body } = await sendTick(changes);
  expect(Object.keys(body.fields)).toEqual(Object.keys(changes));
});

test('a tick for a day well after the plan ended is refused', async () => {
  const { customer, plan, sendTick } = await midweekPlan();
  await customer.post(`/plans/${plan.id}/end`);
  await world.advanceClock({ days: 5 });
  const { body } = await sendTick({ date: '2027-01-08' });
  expect(body.message).toBe('That day is after your plan ended.');
});

test('a tick changes the sync version of plans and of nothing else', async () => {
  const { customer, walk } = await midweekPlan();
  const before = await customer.get('/sync');
  await tick(customer, walk, MONDAY);
  const after = await customer.get('/sync');
  expect(Object.keys(after).filter((area) => after[area] !== before[area])).toEqual(['plans']);
});
