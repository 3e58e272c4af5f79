import { screen, within } from '@testing-library/react-native';
import { openNewestResult } from '../support/results';

test('vitamin D of 20 against a lower limit of 50 is flagged low, with the low bar', async () => {
  await openNewestResult({ vitamin_d: 20 });

  const marker = within(screen.getByRole('button', { name: /^Vitamin D/ }));
  expect(marker.getByText('Low')).toBeOnTheScreen();
  expect(
    marker.getByLabelText('20 nmol/L is below the normal range of 50 to 175'),
  ).toBeOnTheScreen();
  // The low part is the bar's first quarter, and 20 is two fifths of the way along it.
  expect(marker.getByTestId('range-pointer')).toHaveStyle({ left: '10%' });
});
