import { act, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { newCustomer } from '@/dev/harness/customers';
import { addHistory } from '@/dev/harness/history';
import { releasedResult } from '@/dev/harness/reviews';
import { openApp } from '../support/app';
import { press } from '../support/gestures';
import { drawnPoints, findGraph, pointsAgainstBand } from '../support/results';
import { world } from '../support/world';

const DAYS = [new Date(2030, 0, 1, 12), new Date(2030, 1, 1, 12), new Date(2030, 11, 31, 12)];

/** The values are released on 1 January, 1 February and 31 December. */
async function openTrend(code, values) {
  const customer = await newCustomer(world);
  for (const [index, value] of values.entries()) {
    await world.setClock(DAYS[index]);
    await releasedResult(customer, { [code]: value });
    await customer.patch('/subscription', { action: 'cancel' });
  }
  await openApp(customer, `/trends/${code}`);
  return findGraph();
}

test('1 February lies near the left edge of an axis from 1 January to 31 December', async () => {
  await openTrend('vitamin_d', [30, 60, 90]);

  const [january, february, december] = drawnPoints().map(({ x }) => x);
  expect((february - january) / (december - january)).toBeCloseTo(31 / 364);
});

test('the time axis is labelled in even steps, wherever the points lie', async () => {
  await openTrend('vitamin_d', [30, 60, 90]);

  const labels = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
  expect(labels.join()).toContain('Mar 2030,May 2030,Jul 2030');
});

test('touching a point gives its value and date', async () => {
  await openTrend('vitamin_d', [30, 61, 90]);

  const { x, y } = drawnPoints()[1];
  const touch = { nativeEvent: { locationX: x, locationY: y }, preventDefault() {} };
  const plot = (await findGraph()).find(({ props }) => props.onResponderGrant);
  await act(() => plot.props.onResponderGrant(touch));

  expect(screen.getByText('61')).toBeOnTheScreen();
  // Once above the graph, and once in the list of every result.
  expect(screen.getAllByText('1 February 2030')).toHaveLength(2);
});

test.each([
  ['an upper limit', 'total_cholesterol', [6.3, 2.5], ['above', 'inside']],
  ['a lower limit', 'folate', [3, 19], ['below', 'inside']],
])(
  'a range with only %s has a band that runs to the edge',
  async (_limit, code, values, places) => {
    await openTrend(code, values);

    expect(pointsAgainstBand()).toEqual(places);
  },
);

test('a "<" value has a shape of its own', async () => {
  await openTrend('hs_crp', [2.4, '<0.3', 1.1]);

  expect(screen.getAllByTestId('trend-bound')).toHaveLength(1);
  expect(drawnPoints()).toHaveLength(2);
});

test('nothing is said of a change to a "<" value', async () => {
  await openTrend('hs_crp', [2.9, '<0.3']);

  expect(screen.queryByText(/A real|normal variation/)).toBeNull();
});

test.each([
  [80, 'A real rise'],
  [79, 'Within normal variation'],
  [45, 'A real fall'],
])('vitamin D going from 60 to %i reads "%s"', async (value, words) => {
  await openTrend('vitamin_d', [60, value]);

  expect(screen.getByText(words)).toBeOnTheScreen();
});

test.each([
  ['6 months', 7],
  ['All results', 120],
])('choosing %s of ten years draws %i points', async (period, count) => {
  const customer = await newCustomer(world);
  await addHistory(customer, { count: 120, markerCodes: ['vitamin_d'] });
  await openApp(customer, '/trends/vitamin_d');

  await press(period, 'radio');

  expect(drawnPoints()).toHaveLength(count);
});
