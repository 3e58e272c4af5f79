import { render, screen } from '@testing-library/react-native';
import { KitCard } from '@/components/kits/KitCard';
import { currentKit } from '@/components/kits/progress';
import {
  collectKit,
  deliverKit,
  dispatchKit,
  newKit,
  receiveKit,
  rejectKit,
} from '@/dev/harness/kits';
import { labAnswers } from '@/dev/harness/lab';
import { releaseResult } from '@/dev/harness/reviews';
import { goOffline, goOnline, openApp, openLink, relaunchApp } from '../support/app';
import { fill, press } from '../support/gestures';
import { world } from '../support/world';

async function openTracker(arrange, order?) {
  const { customer, kit } = await newKit(world, order);
  await arrange(world, kit, customer);
  await openApp(customer, `/kits/${kit.id}`);
  return { customer, kit };
}

const thenWait = (step, wait) => async (_world, kit) => {
  await step(world, kit);
  await world.advanceClock(wait);
};
const tooLittleBlood = (_world, kit) => rejectKit(world, kit, 'insufficient');
const collected = (_world, kit, customer) => collectKit(customer, kit, {});

test('the timeline says which step is next', async () => {
  await openTracker(dispatchKit);
  expect(screen.getByLabelText('Delivered, next')).toBeOnTheScreen();
});

test('the best time to collect avoids Easter with no connection', async () => {
  await world.setClock('2027-03-22T09:00:00Z');
  const { kit } = await openTracker(deliverKit, { markerCodes: ['tsh'] });
  await goOffline();
  await world.setClock('2027-03-25T08:00:00Z');
  await relaunchApp(`/kits/${kit.id}`);
  expect(await screen.findByText('Tue 30 Mar, 7am to 11am')).toBeOnTheScreen();
});

test.each([
  [47, 0],
  [49, 1],
])('after %i hours at the lab the slow-results banner shows %i times', async (hours, banners) => {
  await openTracker(thenWait(receiveKit, { hours }));
  expect(screen.queryAllByText('Your results are taking longer than usual')).toHaveLength(banners);
});

test('Posted shows at once offline, and survives a restart', async () => {
  const { kit } = await openTracker(collected);
  await goOffline();
  await press('Posted');
  await screen.findByText('On its way to the lab');
  await relaunchApp(`/kits/${kit.id}`);
  expect(await screen.findByText('On its way to the lab')).toBeOnTheScreen();
});

test('Posted keeps the time of the tap, however late it syncs', async () => {
  await world.setClock('2027-04-06T09:00:00Z');
  const { customer, kit } = await openTracker(collected);
  await goOffline();
  await press('Posted');
  await world.advanceClock({ days: 2 });
  await receiveKit(world, kit);
  await goOnline();
  expect(await customer.get('/kits')).toMatchObject([
    { status: 'received', postedAt: expect.stringContaining('2027-04-06T09') },
  ]);
});

test('a rejected kit says what happened', async () => {
  await openTracker(tooLittleBlood);
  expect(screen.getByText('Not enough blood')).toBeOnTheScreen();
});

test('the free replacement goes to the address that the customer confirms', async () => {
  const { customer } = await openTracker(tooLittleBlood);
  await press('Get a free replacement');
  await fill('Address line 1', '2 Sample Road');
  await press('Send my free kit');
  await screen.findByText("We're packing your kit");
  const [newest] = await customer.get('/kits');
  expect(newest).toMatchObject({ priceGbp: 0, address: { line1: '2 Sample Road' } });
});

test('offline, ordering a replacement says so and keeps what was typed', async () => {
  await openTracker(tooLittleBlood);
  await press('Get a free replacement');
  await fill('Address line 1', '2 Sample Road');
  await goOffline();
  await press('Send my free kit');
  await screen.findByText(/You're offline/);
  expect(screen.getByLabelText('Address line 1')).toHaveDisplayValue('2 Sample Road');
});

test('a partly rejected kit offers a repeat of just what failed', async () => {
  await openTracker(async (_world, kit) => {
    await labAnswers(world, kit, { vitamin_d: { rejectReason: 'insufficient' } });
    await releaseResult(world, kit);
  });
  await press('Get a free repeat');
  expect(await screen.findByText('Vitamin D')).toBeOnTheScreen();
});

test('a kit that is only two days out is given more time', async () => {
  await openTracker(thenWait(dispatchKit, { days: 2 }));
  await press("My kit hasn't arrived");
  expect(screen.getByText('It may still be on its way')).toBeOnTheScreen();
});

test('reporting a kit lost leads to its free replacement', async () => {
  await openTracker(thenWait(dispatchKit, { days: 6 }));
  await press("My kit hasn't arrived");
  await press('Report it lost');
  expect(await screen.findByRole('button', { name: 'Get a free replacement' })).toBeOnTheScreen();
});

test('a link to a kit that is newer than the cache opens it, with the earlier kit listed', async () => {
  const { customer, kit } = await openTracker(tooLittleBlood);
  const { id } = await customer.post(`/kits/${kit.id}/replacement`);
  await openLink(`/kits/${id}`);
  expect(await screen.findByRole('button', { name: /Needs a retest/ })).toBeOnTheScreen();
});

test("a link to someone else's kit finds nothing", async () => {
  const [mine, theirs] = [await newKit(world), await newKit(world)];
  await openApp(mine.customer, `/kits/${theirs.kit.id}`);
  expect(await screen.findByText("We couldn't find that kit")).toBeOnTheScreen();
});

test('the card for the current kit follows a replacement, not the kit that failed', async () => {
  const { customer, kit } = await newKit(world);
  await rejectKit(world, kit);
  await deliverKit(world, await customer.post(`/kits/${kit.id}/replacement`));
  render(<KitCard kit={currentKit(await customer.get('/kits'))!} />);
  expect(screen.getByText(/is the best time to collect your sample/)).toBeOnTheScreen();
});
