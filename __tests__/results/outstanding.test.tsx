import { screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { customerWithResults } from '../support/results';

const SAME_DAY = 'Please speak to a doctor today.';

describe('after a same-day result and then an all-clear for another marker', () => {
  const arrange = () => customerWithResults({ vitamin_d: 420 }, { hba1c: 35 });

  test.each([
    ['Home', '/', SAME_DAY],
    ['the list of results', '/results', SAME_DAY],
    ['the plan', '/plan', 'Speak to a doctor first'],
  ])('%s still asks for a doctor', async (_, route, words) => {
    const tested = await arrange();
    await openApp(tested.customer, route);
    expect(await screen.findByText(words)).toBeVisible();
  });

  test('the all-clear points to it, in place of offering a plan', async () => {
    const tested = await arrange();
    await openApp(tested.customer, `/results/${tested.resultSetId}`);
    await screen.findByRole('button', { name: 'See that result' });
    expect(screen.queryByRole('button', { name: 'Start a plan' })).toBeNull();
  });

  test('it is not worded as history', async () => {
    const tested = await arrange();
    await openApp(tested.customer, `/results/${tested.oldest.resultSetId}`);
    expect(await screen.findByText('In short')).toBeVisible();
  });
});
