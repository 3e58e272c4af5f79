import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { addHistory } from '@/dev/harness/history';
import { receiveKit } from '@/dev/harness/kits';
import { labAnswers, rejectedValues } from '@/dev/harness/lab';
import { orderKit } from '@/dev/harness/orders';
import { releasedResult } from '@/dev/harness/reviews';
import { goOffline, openApp, openLink, relaunchApp } from '../support/app';
import { press } from '../support/gestures';
import { customerWithResults, findGraph, findMarker } from '../support/results';
import { world } from '../support/world';

test('a cold start offline shows a result and a trend that were never opened', async () => {
  const customer = await newCustomer(world);
  const ids = await addHistory(customer, { count: 3, markerCodes: ['vitamin_d'] });
  await openApp(customer);
  await goOffline();

  await relaunchApp(`/results/${ids[1]}`);
  await press(/^Vitamin D/);

  expect(await findGraph()).toHaveAccessibleName(/Vitamin D graph of 3 results/);
});

test('a link to a result that is newer than the cache fetches it', async () => {
  const customer = await newCustomer(world);
  await openApp(customer);
  const { resultSetId } = await releasedResult(customer, { vitamin_d: 80 });

  await openLink(`/results/${resultSetId}`);

  expect(await findMarker('Vitamin D')).toBeOnTheScreen();
});

test.each([
  [47, 0],
  [49, 1],
])(
  '%i hours after the lab received a sample, the list has %i late banners',
  async (hours, count) => {
    const customer = await newCustomer(world);
    await receiveKit(world, (await orderKit(customer)).kit);
    await world.advanceClock({ hours });

    await openApp(customer, '/results');

    await screen.findByText('No results yet');
    expect(screen.queryAllByText('Your results are taking longer than usual')).toHaveLength(count);
  },
);

test('a result that needs a retest offers a free replacement', async () => {
  const customer = await newCustomer(world);
  const { kit } = await orderKit(customer);
  await labAnswers(world, kit, rejectedValues(kit));

  await openApp(customer, '/results');
  await press(/Needs retest/);

  expect(await screen.findByRole('button', { name: 'Get a free replacement' })).toBeOnTheScreen();
});

test('browsing by marker gives its newest value, though the last test left it out', async () => {
  const { customer } = await customerWithResults({ vitamin_d: 20 }, { vitamin_d: 80 }, { alt: 22 });

  await openApp(customer, '/results');
  await press('By marker', 'radio');

  expect(await findMarker('Vitamin D')).toHaveTextContent(/80 nmol\/L.*Normal/);
});
