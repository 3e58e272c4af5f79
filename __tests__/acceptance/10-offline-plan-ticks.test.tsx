import { goOffline, goOnline } from '../support/app';
import { findProgress, findWalk, openWithPlan, pressWalk, savedWalks } from '../support/plans';

async function tickOffline() {
  const { customer } = await openWithPlan();
  await findProgress(0);
  await goOffline();
  await pressWalk();
  return customer;
}

test('an action ticked offline shows as done before the server has it', async () => {
  const customer = await tickOffline();
  expect(await findWalk(true)).toBeVisible();
  expect(await savedWalks(customer)).toEqual([]);
});

test('on reconnecting, the completion syncs and progress updates', async () => {
  const customer = await tickOffline();
  await goOnline();
  expect(await savedWalks(customer)).toEqual(['2027-01-05']);
  expect(await customer.get('/plans')).toMatchObject([{ progress: 7 }]);
  expect(await findProgress(7)).toBeVisible();
});
