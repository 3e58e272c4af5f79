import { screen } from '@testing-library/react-native';
import { releasedResult } from '@/dev/harness/reviews';
import { press, pullDown } from '../support/gestures';
import { findGraph, openNewestResult, pointsAgainstBand } from '../support/results';
import { world } from '../support/world';

test('the trend of a marker with one value says to test again', async () => {
  await openNewestResult({ vitamin_d: 20 });
  await press(/^Vitamin D/);

  expect(await screen.findByText('Test again to see a trend')).toBeOnTheScreen();
});

test('a second release gives a two-point graph with the reference band', async () => {
  const { customer } = await openNewestResult({ vitamin_d: 20 });
  await press(/^Vitamin D/);

  await world.advanceClock({ days: 60 });
  await releasedResult(customer, { vitamin_d: 80 });
  await pullDown();

  await findGraph();
  expect(pointsAgainstBand()).toEqual(['below', 'inside']);
  expect(screen.queryByText('Test again to see a trend')).toBeNull();
});
