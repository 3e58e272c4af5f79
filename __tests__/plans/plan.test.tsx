import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { releasedResult } from '@/dev/harness/reviews';
import { goOffline, openApp, returnToApp } from '../support/app';
import { pickDate, press } from '../support/gestures';
import { findWalk, openWithPlan, pressWalk } from '../support/plans';
import { findHeading } from '../support/screens';
import { world } from '../support/world';

async function openNewPlan(values = { vitamin_d: 34 }, answers = {}) {
  await world.setClock('2027-01-05T12:00:00Z');
  const customer = await newCustomer(world);
  const { resultSetId } = await releasedResult(customer, values, answers);
  await openApp(customer, `/plans/new?resultSetId=${resultSetId}`);
  return customer;
}

test('before any result, the tab says when a plan will appear', async () => {
  await openApp(await newCustomer(world), '/plan');
  expect(await findHeading('Your plan appears after your first results')).toBeVisible();
});

test('a plan starts with the chosen goal, actions and reminder', async () => {
  const customer = await openNewPlan();
  await press(/Your vitamin D was low/, 'radio');
  await press('Continue');
  for (const unwanted of [/Take vitamin D/, /daylight/, /sleep/, /five a day/]) {
    await press(unwanted, 'checkbox');
  }
  await press('Continue');
  await pickDate('Reminder time', new Date(2027, 0, 5, 7, 45));
  await press('Start plan');
  await findWalk(false);
  expect(await customer.get('/plans')).toMatchObject([
    { goal: 'energy', reminderTime: '07:45', actions: [{ code: 'vitd_food' }, { code: 'walk' }] },
  ]);
});

test('a proposed action shows its caution', async () => {
  await openNewPlan(undefined, { pregnant: null });
  await press('Continue');
  expect(await screen.findByText(/ask a midwife or GP/)).toBeVisible();
});

test('a same-day result offers no goals', async () => {
  await openNewPlan({ vitamin_d: 420 });
  expect(await findHeading('Speak to a doctor first')).toBeVisible();
});

test('an action ruled out while the customer was choosing is not offered again', async () => {
  const customer = await openNewPlan();
  await press('Continue');
  await press('Continue');
  await releasedResult(customer, { vitamin_d: 140 });
  await press('Start plan');
  await press('Continue');
  await findWalk(true);
  expect(screen.queryByText(/Take vitamin D/)).toBeNull();
});

test('a paused plan can be resumed', async () => {
  await openWithPlan();
  await press('Pause plan');
  await press('Resume plan');
  expect(await findWalk(false)).toBeVisible();
});

test('pausing needs a connection, and says so', async () => {
  await openWithPlan();
  await goOffline();
  await press('Pause plan');
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('an ended plan joins the past plans, with what was done', async () => {
  await openWithPlan();
  await pressWalk();
  await press('End plan');
  await press('End this plan');
  await press(/More energy/);
  expect(await screen.findByText('1 of 3 done')).toBeVisible();
});

test('the reminder can be turned off', async () => {
  const { customer } = await openWithPlan();
  await press(/Reminder/);
  await press(/Remind me each day/, 'switch');
  await press('Save');
  await screen.findByText('Off');
  expect(await customer.get('/plans')).toMatchObject([{ reminderTime: null }]);
});

test('an action that a newer result rules out is named, and cannot be ticked', async () => {
  const { customer } = await openWithPlan();
  await releasedResult(customer, { vitamin_d: 140 });
  await returnToApp();
  expect(await screen.findByLabelText(/No longer suggested: Take vitamin D/)).toBeVisible();
  expect(screen.queryByRole('checkbox', { name: /Take vitamin D/ })).toBeNull();
});

test('after a same-day result the plan urges nothing and cannot be resumed', async () => {
  const { customer } = await openWithPlan();
  await releasedResult(customer, { vitamin_d: 420 });
  await returnToApp();
  await screen.findByText("We've paused your plan");
  expect(screen.queryByText(/Take vitamin D|Resume plan/)).toBeNull();
});
