import { screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { press } from '../support/gestures';
import { newSubscriber } from '../support/ordering';

test('a two-month pause sets the status and moves the next dispatch past its end', async () => {
  const customer = await newSubscriber();
  await openApp(customer, '/subscription');
  await press(/^Pause/);
  await press('Increase: Length of pause');
  await press('Pause for 2 months');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  expect(await customer.get('/subscription')).toMatchObject({
    status: 'paused',
    pausedUntil: '2027-03-15',
    nextDispatch: '2027-04-15',
  });
});
