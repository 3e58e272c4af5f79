import { screen } from '@testing-library/react-native';
import { searchPanels } from '@/components/builder/searchPanels';
import { newCustomer } from '@/dev/harness/customers';
import { openApp } from '../support/app';
import { fill, press } from '../support/gestures';
import { chooseVitaminDAndCholesterol } from '../support/ordering';
import { world } from '../support/world';

const marker = (name) => screen.getByRole('checkbox', { name });

describe('the builder', () => {
  beforeEach(async () => openApp(await newCustomer(world, { goals: ['energy'] }), '/builder'));

  test("suggests markers for the customer's goals", async () => {
    await press(/^Add these/);
    expect(marker(/^Ferritin/)).toBeChecked();
  });

  test('ticks a calculated marker when its inputs are chosen, at no cost', async () => {
    await press('Cholesterol', 'checkbox');
    await press(/^HDL cholesterol/, 'checkbox');
    expect(marker(/^Non-HDL cholesterol/)).toBeChecked();
    expect(screen.getByLabelText(/^Total £24 /)).toBeVisible();
  });

  test('adds a whole panel at once', async () => {
    await press(/^Add all.*Liver function/);
    expect(screen.getByText('7 markers, 1 tube')).toBeVisible();
  });

  test('keeps what is chosen while a search hides it', async () => {
    await chooseVitaminDAndCholesterol();
    await fill('Search markers', 'zzz');
    expect(screen.getByText('No markers match')).toBeVisible();
    expect(screen.getByLabelText(/^Total £48 /)).toBeVisible();
  });

  test('steers to a clinic when a finger-prick cannot fill the tubes', async () => {
    for (const name of [/^Add these/, /^Add all.*Liver/, /^Add all.*Kidney/]) await press(name);
    await press(/^HbA1c/, 'checkbox');
    await press('Continue');
    await press('Switch to a clinic');
    expect(screen.getByRole('radio', { name: /Nurse at a clinic/ })).toBeChecked();
  });
});

test.each([
  [' VIT d ', 'vitamin_d'],
  ['b-12', 'active_b12'],
  ['apo b', 'apob'],
  ['diabetes', 'hba1c'],
  ['thyroid', 'tsh'],
])('a search for “%s” finds %s', (query, code) => {
  const found = searchPanels(query).flatMap((panel) => panel.markers);
  expect(found.map((each) => each.code)).toContain(code);
});
