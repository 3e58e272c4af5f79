import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { awaitingResult, releaseResult } from '@/dev/harness/reviews';
import { openApp } from '../support/app';
import { press, pullDown } from '../support/gestures';
import { world } from '../support/world';

const A_VALUE_OR_FLAG = /\b187\b|nmol|\b(high|low|normal)\b/i;

async function openAwaitingResults() {
  const customer = await newCustomer(world);
  const { kit } = await awaitingResult(customer, { vitamin_d: 187 });
  await openApp(customer, '/results');
  return kit;
}

test('the list shows "Awaiting GP" and no values once the lab has posted them', async () => {
  await openAwaitingResults();

  expect(await screen.findByText('Awaiting GP')).toBeOnTheScreen();
  expect(screen.queryByText(A_VALUE_OR_FLAG)).toBeNull();
});

test('opening a result that awaits a GP shows no values', async () => {
  await openAwaitingResults();
  await press(/Awaiting GP/);

  expect(await screen.findByText(/when they're ready/)).toBeOnTheScreen();
  expect(screen.queryByText(A_VALUE_OR_FLAG)).toBeNull();
});

test("after the GP's release, the value, its flag and the comment appear", async () => {
  const kit = await openAwaitingResults();
  await press(/Awaiting GP/);

  await releaseResult(world, kit, { gpComment: 'Please stop your supplement.' });
  await pullDown();

  expect(await screen.findByRole('button', { name: /^Vitamin D/ })).toHaveTextContent(
    /187nmol\/L.*High/,
  );
  expect(screen.getByText('Please stop your supplement.')).toBeOnTheScreen();
});
