import { screen } from '@testing-library/react-native';
import { emailedCode, emailedLinkToken, newCustomer, newEmail } from '@/dev/harness/customers';
import { goOffline, goOnline, openApp, openLink, settle } from '../support/app';
import { fill, press } from '../support/gestures';
import { failNext } from '../support/network';
import { findHeading, findOpenTab, findWelcome } from '../support/screens';
import { world } from '../support/world';

async function typeEmail(email) {
  await openApp(null);
  await press('Get started');
  await fill('Email address', email);
}

async function askForCode(email) {
  await typeEmail(email);
  await press('Send my code');
  await findHeading('Check your email');
  return emailedCode(world, email);
}

async function enterCode(code) {
  await fill('Six-digit code', code);
  await settle();
}

const wrong = (code, by = 1) => String((Number(code) + by) % 1_000_000).padStart(6, '0');

describe('the emailed code', () => {
  test('takes a new customer to onboarding', async () => {
    await enterCode(await askForCode(newEmail()));

    expect(await findHeading("Let's start with you")).toBeOnTheScreen();
  });

  test('takes a returning customer Home, however they type their address', async () => {
    const { email } = await newCustomer(world);

    await enterCode(await askForCode(` ${email.toUpperCase()} `));

    expect(await findOpenTab('Home')).toBeOnTheScreen();
  });

  test('can be pasted with spaces and the words around it', async () => {
    const code = await askForCode(newEmail());

    await enterCode(`code is ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(await findHeading("Let's start with you")).toBeOnTheScreen();
  });

  test('is refused with the reason when it is wrong', async () => {
    await enterCode(wrong(await askForCode(newEmail())));

    expect(screen.getByRole('alert')).toHaveTextContent(/That code isn't right/);
  });

  test('is refused with the reason after ten minutes', async () => {
    const code = await askForCode(newEmail());
    await world.advanceClock({ minutes: 11 });

    await enterCode(code);

    expect(screen.getByRole('alert')).toHaveTextContent(/has expired/);
  });

  test('can be replaced after too many wrong tries', async () => {
    const email = newEmail();
    const code = await askForCode(email);
    for (const by of [1, 2, 3, 4, 5]) await enterCode(wrong(code, by));
    await screen.findByText(/too many wrong tries/);

    await press('Send a new code');
    await screen.findByText("We've sent a new code.");
    await enterCode(await emailedCode(world, email));

    expect(await findHeading("Let's start with you")).toBeOnTheScreen();
  });
});

describe('the email address', () => {
  test('is checked before anything is sent', async () => {
    await typeEmail('sample@example');

    await press('Send my code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/like name@example.com/);
  });

  test.each([
    ['the phone is offline', goOffline, /You're offline/],
    ['the server fails', () => failNext('POST /auth/request'), /That failed/],
  ])('is kept when %s', async (_when, breakIt, message) => {
    await typeEmail('sample@example.com');
    await breakIt();

    await press('Send my code');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sample@example.com');
  });
});

describe('the emailed link', () => {
  const linkFor = async (email) => `/sign-in?token=${await emailedLinkToken(world, email)}`;

  test('signs in from a cold start', async () => {
    const { email } = await newCustomer(world);

    await openApp(null, await linkFor(email));

    expect(await findOpenTab('Home')).toBeOnTheScreen();
  });

  test('signs in while the app is waiting for the code', async () => {
    const { email } = await newCustomer(world);
    await askForCode(email);

    await openLink(await linkFor(email));

    expect(await findOpenTab('Home')).toBeOnTheScreen();
  });

  test('offers a new code when it has expired', async () => {
    const link = await linkFor(newEmail());
    await world.advanceClock({ minutes: 11 });
    await openApp(null, link);
    await screen.findByText(/has expired/);

    await press('Get a new code');

    expect(await findHeading("What's your email?")).toBeOnTheScreen();
  });

  test('says when it was cut short', async () => {
    await openApp(null, '/sign-in?token=abc');

    expect(await screen.findByText('That sign-in link is incomplete.')).toBeOnTheScreen();
  });

  test('can be tried again once the phone is online', async () => {
    const { email } = await newCustomer(world);
    await goOffline();
    await openApp(null, await linkFor(email));

    await goOnline();
    await press('Try again');

    expect(await findOpenTab('Home')).toBeOnTheScreen();
  });

  test('leaves a customer who is already signed in at Home', async () => {
    await openApp(await newCustomer(world), await linkFor(newEmail()));

    expect(await findOpenTab('Home')).toBeOnTheScreen();
  });
});

test('going back from a cold start at sign-in leads to the welcome screen', async () => {
  await openApp(null, '/sign-in');

  await press('Back');

  expect(await findWelcome()).toBeOnTheScreen();
});
