import type { InboxItem } from '@rowan/core/notifications/notification';
import { actionOf, newPlan, startPlan, tick } from '@rowan/dev/harness/plans';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { users } from '../account/account.tables';

const { world, db } = await testServer();

async function planWithReminder(day = '2027-01-04') {
  await world.setClock(`${day}T09:00:00Z`);
  const { customer, plan } = await newPlan(world, { actionCodes: ['walk'], reminderTime: '19:30' });
  async function remindersBy(...times: string[]) {
    for (const time of times) await world.setClock(`${time}:00Z`);
    const inbox = await customer.get<InboxItem[]>('/notifications');
    return inbox.filter(({ kind }) => kind === 'plan');
  }
  const setTime = (reminderTime: string | null) =>
    customer.put(`/plans/${plan.id}/reminder`, { reminderTime });
  return { customer, plan, remindersBy, setTime };
}

test('no reminder comes before the chosen time', async () => {
  const { remindersBy } = await planWithReminder();
  expect(await remindersBy('2027-01-04T19:25')).toEqual([]);
});

test('the reminder comes at the chosen time, and says nothing of health', async () => {
  const { remindersBy } = await planWithReminder();
  expect(await remindersBy('2027-01-04T19:30')).toMatchObject([
    {
      title: 'A moment for your plan',
      body: "There's still something to tick off.",
      route: '/plan',
    },
  ]);
});

test('it comes once each day', async () => {
  const { remindersBy } = await planWithReminder();
  const times = ['2027-01-04T19:30', '2027-01-04T22:00', '2027-01-05T19:30'];
  expect(await remindersBy(...times)).toHaveLength(2);
});

test('it follows the clocks when they go forward', async () => {
  const { remindersBy } = await planWithReminder('2027-03-27');
  expect(await remindersBy('2027-03-27T19:30', '2027-03-28T18:30')).toHaveLength(2);
});

test('a new time takes effect the same day', async () => {
  const { remindersBy, setTime } = await planWithReminder();
  await setTime('12:00');
  expect(await remindersBy('2027-01-04T12:00')).toHaveLength(1);
});

test('a new plan with a later time brings no second reminder that day', async () => {
  const { customer, remindersBy } = await planWithReminder();
  await world.setClock('2027-01-04T19:30:00Z');
  await startPlan(customer, { goal: 'heart', reminderTime: '21:00' });
  expect(await remindersBy('2027-01-04T21:00')).toHaveLength(1);
});

test('none comes when nothing is left to do', async () => {
  const { customer, plan, remindersBy } = await planWithReminder();
  await tick(customer, actionOf(plan, 'walk'), '2027-01-04');
  expect(await remindersBy('2027-01-04T19:30')).toEqual([]);
});

test('none comes once it is turned off', async () => {
  const { remindersBy, setTime } = await planWithReminder();
  await setTime(null);
  expect(await remindersBy('2027-01-04T19:30')).toEqual([]);
});

test.each([
  [['pause'], 0],
  [['end'], 0],
  [['pause', 'resume'], 1],
])('after %s, the day brings %i', async (steps, count) => {
  const { customer, plan, remindersBy } = await planWithReminder();
  for (const step of steps) await customer.post(`/plans/${plan.id}/${step}`);
  expect(await remindersBy('2027-01-04T19:30')).toHaveLength(count);
});

test('one missed in an outage does not arrive in the night', async () => {
  const { remindersBy } = await planWithReminder();
  expect(await remindersBy('2027-01-06T03:00')).toEqual([]);
});

test('none comes while the customer is waiting to be deleted', async () => {
  const { plan, remindersBy } = await planWithReminder();
  const setRequest = (deletionRequestedAt: Date | null) =>
    db.update(users).set({ deletionRequestedAt }).where(eq(users.id, plan.userId));
  await setRequest(await world.now());
  await world.setClock('2027-01-04T19:30:00Z');
  await setRequest(null);
  expect(await remindersBy()).toEqual([]);
});
