import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { openApp } from '../support/app';
import { press } from '../support/gestures';
import { chooseVitaminDAndCholesterol } from '../support/ordering';
import { world } from '../support/world';

beforeEach(async () => openApp(await newCustomer(world), '/builder'));

test('vitamin D and cholesterol with clinic collection come to £83', async () => {
  await chooseVitaminDAndCholesterol();
  await press('Continue');
  await press(/Nurse at a clinic/, 'radio');
  expect(screen.getByText('£83')).toBeVisible();
});

test('with no markers selected, Continue is disabled', () => {
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
