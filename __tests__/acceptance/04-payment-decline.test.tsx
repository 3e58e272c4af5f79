import { screen } from '@testing-library/react-native';
import { fill, press } from '../support/gestures';
import { fillAddress, reachCheckout } from '../support/ordering';

test('a declined payment stays on Checkout with the reason and creates no subscription', async () => {
  const customer = await reachCheckout();
  await fillAddress();
  await fill('Address line 2 (optional)', 'Decline');
  await press('Pay £48 today');

  expect(await screen.findByText(/^Your card was declined/)).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  expect(await customer.send('GET', '/subscription')).toMatchObject({ status: 404 });
});
