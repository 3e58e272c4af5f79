import { screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { MEANINGS } from '@rowan/core/palette';
import { newCustomer } from '@/dev/harness/customers';
import { releasedResult } from '@/dev/harness/reviews';
import { openApp } from './app';
import { world } from './world';

/** A customer with one released test for each set of values, oldest first. */
export async function customerWithResults(...tests) {
  const customer = await newCustomer(world);
  const released = [];
  for (const values of tests) released.push(await releasedResult(customer, values));
  return { customer, oldest: released[0], ...released.at(-1) };
}

export async function openNewestResult(...tests) {
  const arranged = await customerWithResults(...tests);
  await openApp(arranged.customer, `/results/${arranged.resultSetId}`);
  await screen.findByText('About this test');
  return arranged;
}

export const findGraph = () => screen.findByLabelText(/graph of \d+ results/);

export const drawnPoints = () =>
  screen.getAllByTestId('trend-dot').map(({ props }) => ({ x: props.cx, y: props.cy }));

/** Where each point is drawn against the reference band, oldest first. */
export function pointsAgainstBand() {
  const { y: top, height } = screen
    .UNSAFE_getAllByType(Rect)
    .find(({ props }) => props.fill === MEANINGS.normal.light.ink).props;
  return drawnPoints().map(({ y }) => {
    if (y < top) return 'above';
    return y > top + height ? 'below' : 'inside';
  });
}

export const findMarker = (name) => screen.findByRole('button', { name: new RegExp(`^${name}`) });
