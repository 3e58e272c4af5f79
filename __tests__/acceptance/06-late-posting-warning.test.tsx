import { hoursBetween } from '@rowan/core/calendar';
import { screen } from '@testing-library/react-native';
import { collectKit, deliverKit, newKit } from '@/dev/harness/kits';
import { openApp, settle } from '../support/app';
import { press } from '../support/gestures';
import { world } from '../support/world';

const WARNING = 'Posted more than 24 hours after collection';

async function tapPostedAfter(hours) {
  const { customer, kit } = await newKit(world);
  await deliverKit(world, kit);
  await collectKit(customer, kit, {});
  await world.advanceClock({ hours });
  await openApp(customer, `/kits/${kit.id}`);
  await press('Posted');
  await screen.findByText('On its way to the lab');
  await settle();
  return customer.get(`/kits/${kit.id}`);
}

test('tapping Posted 30 hours after collection shows the late-sample warning', async () => {
  await tapPostedAfter(30);
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('the late posting time is saved all the same', async () => {
  const { collectedAt, postedAt } = await tapPostedAfter(30);
  expect(hoursBetween(collectedAt, postedAt)).toBeCloseTo(30, 0);
});

test('tapping Posted after 23 hours shows no warning', async () => {
  await tapPostedAfter(23);
  expect(screen.queryByText(WARNING)).toBeNull();
});
