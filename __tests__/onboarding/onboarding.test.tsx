import { profileDetailsSchema } from '@rowan/core/profile/profile';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SAMPLE_PROFILE, signIn } from '@/dev/harness/customers';
import { goOffline, goOnline, openApp } from '../support/app';
import { fill, press, pressAndroidBack } from '../support/gestures';
import { interceptNext, requests } from '../support/network';
import { answerSteps } from '../support/onboarding';
import { findHeading, findOpenTab } from '../support/screens';
import { world } from '../support/world';

let customer;

beforeEach(async () => {
  await world.setClock('2030-06-15T12:00:00Z');
  customer = await signIn(world);
  await openApp(customer);
});

test('finishing saves the profile and leads to Home', async () => {
  await answerSteps('contact', 'consent');

  await findOpenTab('Home');
  expect(await customer.get('/profile')).toMatchObject(profileDetailsSchema.parse(SAMPLE_PROFILE));
});

test('feet and stone are saved as centimetres and kilograms', async () => {
  await answerSteps('contact', 'birth');

  await press('Use feet', 'radio');
  await fill('Feet', '5');
  await fill('Inches', '10');
  await press('Use stone', 'radio');
  await fill('Stone', '11');
  await fill('Pounds', '4');
  await press('Continue');
  await answerSteps('activity', 'consent');

  await findOpenTab('Home');
  expect(await customer.get('/profile')).toMatchObject({ heightCm: 177.8, weightKg: 71.7 });
});

test('switching units and back leaves a weight as it was typed', async () => {
  await answerSteps('contact', 'birth');
  await fill('Kilograms', '64.2');

  await press('Use stone', 'radio');
  await press('Use kilograms', 'radio');

  expect(screen.getByLabelText('Kilograms')).toHaveDisplayValue('64.2');
});

test('a height that could mean two things is queried', async () => {
  await answerSteps('contact', 'birth');
  await press('Use feet', 'radio');
  await fill('Feet', '5.6');

  await press('Continue');

  expect(await screen.findByText(/Enter whole feet/)).toBeOnTheScreen();
});

test('a blank answer about alcohol is not taken as none', async () => {
  await answerSteps('contact', 'smoking');

  await press('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/whole number of units/);
});

test('a fault clears as soon as it is put right', async () => {
  await press('Continue');
  await screen.findByText('Enter your name.');

  await fill('Full name', 'Sample Customer');

  expect(screen.queryByText('Enter your name.')).toBeNull();
});

test('nothing is sent without consent', async () => {
  await answerSteps('contact', 'goals');

  await press('Finish');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs your consent/);
  expect(requests).not.toContain('PUT /profile');
});

test('going back returns one step, with its answers', async () => {
  await answerSteps('contact', 'body');

  await (Platform.OS === 'android' ? pressAndroidBack() : press('Back'));

  expect(screen.getByLabelText('Centimetres')).toHaveDisplayValue('168');
});

test('finishing offline says so, and keeps the answers for another try', async () => {
  await goOffline();
  await answerSteps('contact', 'consent');
  await screen.findByText(/You're offline/);

  await goOnline();
  await press('Finish');

  expect(await findOpenTab('Home')).toBeOnTheScreen();
});

test("the server's refusal of an answer returns to that answer's step", async () => {
  interceptNext('PUT /profile', async (send) => {
    await world.setClock('2005-01-01T12:00:00Z');
    return send();
  });

  await answerSteps('contact', 'consent');

  await findHeading('Your age and sex');
  expect(screen.getByRole('alert')).toHaveTextContent(/18 or older/);
});
