import { screen, within } from '@testing-library/react-native';
import { Shade } from '@/components/trends/PlanShading';
import { actionOf, startPlan, tick } from '@/dev/harness/plans';
import { releasedResult } from '@/dev/harness/reviews';
import { openApp } from '../support/app';
import { customerWithResults, drawnPoints, findGraph } from '../support/results';
import { world } from '../support/world';

const moveToJanuary = (day) => world.setClock(new Date(Date.UTC(2030, 0, day)));

/** Tests on 1 and 21 January. A daily walk is due from the 6th to the 10th, and is done twice. */
async function openTrendAroundPlan() {
  await moveToJanuary(1);
  const { customer } = await customerWithResults({ vitamin_d: 60 });
  await moveToJanuary(6);
  const plan = await startPlan(customer, { goal: 'fitness', actionCodes: ['walk'] });
  await moveToJanuary(10);
  for (const day of ['2030-01-06', '2030-01-08']) await tick(customer, actionOf(plan, 'walk'), day);
  await customer.post(`/plans/${plan.id}/pause`);
  await moveToJanuary(21);
  await releasedResult(customer, { vitamin_d: 90 });
  await customer.post(`/plans/${plan.id}/resume`);
  await moveToJanuary(25);
  await openApp(customer, '/trends/vitamin_d');
  return findGraph();
}

test('only the days between the tests when a plan was active are shaded', async () => {
  const graph = await openTrendAroundPlan();

  const [first, last] = drawnPoints();
  const toDays = (length) => Math.round((20 * length) / (last.x - first.x));
  const shades = within(graph)
    .UNSAFE_getAllByType(Shade)
    .map(({ props }) => ({ after: toDays(props.x - first.x), lasting: toDays(props.width) }));
  expect(shades).toEqual([{ after: 5, lasting: 5 }]);
});

test('the trend says how much of the plan was done on those days', async () => {
  await openTrendAroundPlan();

  expect(screen.getByText('40% done')).toBeOnTheScreen();
});
