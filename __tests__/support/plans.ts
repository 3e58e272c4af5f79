import { screen } from '@testing-library/react-native';
import { actionOf, newPlan } from '@/dev/harness/plans';
import { openApp } from './app';
import { press } from './gestures';
import { world } from './world';

const WALK = /brisk walk/;

/** On the phone it is 5 January 2027. With two daily actions and a weekly one, a tick is 7%. */
export async function openWithPlan(route = '/plan') {
  await world.setClock(new Date(2027, 0, 5, 12, 30));
  const made = await newPlan(world, { actionCodes: ['walk', 'vitd_supp', 'vitd_food'] });
  await openApp(made.customer, route);
  return made;
}

export const pressWalk = () => press(WALK, 'checkbox');

export const findWalk = (checked: boolean) =>
  screen.findByRole('checkbox', { name: WALK, checked });

export const findProgress = (percent: number) =>
  screen.findByRole('progressbar', { value: { now: percent, max: 100 } });

export async function savedWalks(customer) {
  const [plan] = await customer.get('/plans');
  return actionOf(plan, 'walk').completions;
}
