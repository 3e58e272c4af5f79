import { screen } from '@testing-library/react-native';
import { press } from '../support/gestures';
import { fillAddress, reachCheckout } from '../support/ordering';

test('an approved payment creates one active subscription and one ordered kit', async () => {
  const customer = await reachCheckout();
  await fillAddress();
  await press('Pay £48 today');

  expect(await screen.findByText('Your kit is ordered')).toBeVisible();
  expect(await customer.get('/subscription')).toMatchObject({ status: 'active' });
  expect(await customer.get('/kits')).toMatchObject([
    { status: 'ordered', address: { postcode: 'N1C 4AG' } },
  ]);
});
