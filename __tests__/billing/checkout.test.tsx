import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { SAMPLE_ORDER, setPayments } from '@/dev/harness/orders';
import { fakeBilling } from '@/dev/phone/fakeBilling';
import { billingWithoutWallet } from '@/services/billing';
import { startCheckout } from '@/stores/checkout';
import { goOffline, openApp, openLink, relaunchApp } from '../support/app';
import { fill, press } from '../support/gestures';
import { failNext, loseNextReply } from '../support/network';
import { fillAddress, reachCheckout } from '../support/ordering';
import { world } from '../support/world';

const PAY = 'Pay £48 today';

async function openCheckout(ownServices = {}) {
  await world.setClock('2027-01-15T12:00:00Z');
  const customer = await newCustomer(world);
  startCheckout(SAMPLE_ORDER);
  await openApp(customer, '/checkout', ownServices);
  return customer;
}

/** `payments` holds each separate payment that the wallet was asked for. */
async function readyToPay(billing = fakeBilling) {
  const payments = new Set();
  const pay = (order) => {
    payments.add(order.attemptId);
    return billing.pay(order);
  };
  const customer = await openCheckout({ billing: { ...billing, pay } });
  await fillAddress();
  const tally = async () => ({
    payments: payments.size,
    kits: (await customer.get('/kits')).length,
  });
  return { payments, tally };
}

const confirmation = () => screen.findByText('Your kit is ordered');

afterEach(() => setPayments(world, { wallet: 'approve' }));

test('Checkout says what is charged next, and when', async () => {
  await openCheckout();
  expect(screen.getByText(/^Then £48 every 3 months, from Thu 15 Apr\./)).toBeVisible();
});

test('a bad postcode is named beside its field, before any payment', async () => {
  const { payments } = await readyToPay();
  await fill('Postcode', 'LS 4AP');
  await press(PAY);
  expect(await screen.findByText('Enter a UK postcode like N1C 4AG.')).toBeVisible();
  expect(payments.size).toBe(0);
});

test('a build with no wallet says that payments are not set up, and offers no way to pay', async () => {
  await openCheckout({ billing: billingWithoutWallet });
  expect(screen.getByText(/^Payments are not set up/)).toBeVisible();
  expect(screen.queryByRole('button', { name: PAY })).toBeNull();
});

test('offline, paying says so and keeps the address', async () => {
  await readyToPay();
  await goOffline();
  await press(PAY);
  expect(await screen.findByText(/^You.re offline/)).toBeVisible();
  expect(screen.getByLabelText('Address line 1')).toHaveDisplayValue('1 Sample Street');
});

test('the address is still there after leaving Checkout and coming back', async () => {
  await readyToPay();
  await press('Back');
  await openLink('/checkout');
  expect(await screen.findByLabelText('Town or city')).toHaveDisplayValue('London');
});

test('a price that the server has changed is shown before anything is paid', async () => {
  const { payments } = await readyToPay({ ...fakeBilling, quote: async () => ({ priceGbp: 52 }) });
  await press(PAY);
  expect(await screen.findByRole('button', { name: 'Pay £52 today' })).toBeVisible();
  expect(payments.size).toBe(0);
});

test('leaving the confirmation leads Home, not back into the builder', async () => {
  await reachCheckout();
  await fillAddress();
  await press(PAY);
  await press('Done');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

describe('one payment and one kit are left by', () => {
  const ONE_OF_EACH = { payments: 1, kits: 1 };

  test('a double tap', async () => {
    const { tally } = await readyToPay();
    const button = screen.getByRole('button', { name: PAY });
    await act(async () => [button, button].forEach((each) => fireEvent.press(each)));
    await confirmation();
    expect(await tally()).toEqual(ONE_OF_EACH);
  });

  test('a lost reply', async () => {
    const { tally } = await readyToPay();
    loseNextReply('POST /orders');
    await press(PAY);
    await press('Finish my order');
    await confirmation();
    expect(await tally()).toEqual(ONE_OF_EACH);
  });

  test('a wallet that takes the money and then times out', async () => {
    const { tally } = await readyToPay();
    await setPayments(world, { wallet: 'timeout' });
    await press(PAY);
    await screen.findByText(/^We didn't hear back from your wallet/);
    await setPayments(world, { wallet: 'approve' });
    await press(PAY);
    await confirmation();
    expect(await tally()).toEqual(ONE_OF_EACH);
  });

  test('an app killed while the wallet is open', async () => {
    const pay = jest.fn(fakeBilling.pay).mockReturnValueOnce(new Promise(() => {}));
    const { payments, tally } = await readyToPay({ ...fakeBilling, pay });
    await press(PAY);
    await waitFor(() => expect(payments.size).toBe(1));
    await relaunchApp('/checkout');
    await press(PAY);
    await confirmation();
    expect(await tally()).toEqual(ONE_OF_EACH);
  });

  test('an app killed after paying, which finishes the order by itself', async () => {
    const { tally } = await readyToPay();
    failNext('POST /orders');
    await press(PAY);
    await screen.findByText("You've already paid");
    await relaunchApp();
    await screen.findByText('Your order went through.');
    expect(await tally()).toEqual(ONE_OF_EACH);
  });
});
