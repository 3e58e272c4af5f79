import { screen } from '@testing-library/react-native';
import { signIn } from '@/dev/harness/customers';
import { openApp } from '../support/app';
import { pickDate, press } from '../support/gestures';
import { answerSteps } from '../support/onboarding';
import { findHeading } from '../support/screens';
import { world } from '../support/world';

async function continueWithBirthday(dateOfBirth: Date, now: string) {
  await world.setClock(now);
  await openApp(await signIn(world));
  await answerSteps('contact', 'contact');
  await pickDate('Date of birth', dateOfBirth);
  await press('Female', 'radio');
  await press('Continue');
}

test.each([
  ['who turns 18 tomorrow', new Date(2012, 5, 16), '2030-06-15T12:00:00Z'],
  ['born on 29 February, on 28 February', new Date(2012, 1, 29), '2030-02-28T12:00:00Z'],
])('Continue is blocked with an age message for a 17-year-old %s', async (_who, born, now) => {
  await continueWithBirthday(born, now);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'You need to be 18 or older to use Rowan.',
  );
  expect(await findHeading('Your age and sex')).toBeOnTheScreen();
});

test('someone may continue from the first minutes of their 18th birthday in London', async () => {
  await continueWithBirthday(new Date(2012, 5, 16), '2030-06-15T23:05:00Z');

  expect(await findHeading('Height and weight')).toBeOnTheScreen();
});
