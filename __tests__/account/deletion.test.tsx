import { screen } from '@testing-library/react-native';
import { emailedLinkToken, newCustomer, signIn } from '@/dev/harness/customers';
import { newKit } from '@/dev/harness/kits';
import { goOffline, openApp } from '../support/app';
import { fill, press } from '../support/gestures';
import { loseNextReply } from '../support/network';
import { findOpenTab, findWelcome } from '../support/screens';
import { world } from '../support/world';

const accountOf = async ({ email }) => (await signIn(world, email)).get('/account');

async function typeToConfirm(word) {
  await openApp(await newCustomer(world), '/account/delete');
  await fill('Type DELETE to confirm', word);
}

async function signInAgain({ email }) {
  await openApp(null, `/sign-in?token=${await emailedLinkToken(world, email)}`);
}

beforeEach(() => world.setClock('2027-01-15T12:00:00Z'));

test('the button waits for the whole word, in any case', async () => {
  await typeToConfirm('DELET');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await fill('Type DELETE to confirm', 'Delete ');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('the screen gives the day of the purge and the refund that is due', async () => {
  const { customer } = await newKit(world);

  await openApp(customer, '/account/delete');

  expect(await screen.findByText('On Fri 12 Feb')).toBeOnTheScreen();
  expect(screen.getByText(/We refund the £48/)).toBeOnTheScreen();
});

test('offline, the customer is told and stays signed in', async () => {
  await typeToConfirm('DELETE');
  await goOffline();

  await press('Delete my account');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('a request whose reply is lost still signs the phone out', async () => {
  await typeToConfirm('DELETE');
  loseNextReply('DELETE /account');

  await press('Delete my account');

  expect(await findWelcome()).toBeOnTheScreen();
});

describe('signing in again', () => {
  test('offers to keep the account, which cancels the deletion', async () => {
    const customer = await newCustomer(world);
    await customer.delete('/account');
    await signInAgain(customer);

    await press('Keep my account');

    expect(await findOpenTab('Home')).toBeOnTheScreen();
    expect(await accountOf(customer)).toMatchObject({ deletionRequestedAt: null });
  });

  test('and declining leaves the deletion as it was', async () => {
    const customer = await newCustomer(world);
    const leaving = await customer.delete('/account');
    await signInAgain(customer);

    await press('No, sign me out');

    expect(await findWelcome()).toBeOnTheScreen();
    expect(await accountOf(customer)).toEqual(leaving);
  });

  test('warns of a charge that fell due during the hold', async () => {
    const { customer } = await newKit(world, { frequencyMonths: 1 });
    await world.setClock('2027-02-10T12:00:00Z');
    await customer.delete('/account');
    await world.setClock('2027-02-20T12:00:00Z');

    await signInAgain(customer);

    expect(await screen.findByText("We'd take £48 for your next kit today.")).toBeOnTheScreen();
  });
});
