import { screen } from '@testing-library/react-native';
import { deliverKit, newKit } from '@/dev/harness/kits';
import { goOffline, openApp, setAppState } from '../support/app';
import { fill, press } from '../support/gestures';
import { world } from '../support/world';

/** Every test here runs with no connection. */
async function openGuide(markerCodes = ['vitamin_d']) {
  const { customer, kit } = await newKit(world, { markerCodes });
  await deliverKit(world, kit);
  await openApp(customer, `/kits/${kit.id}`);
  await goOffline();
  await press('How to collect');
  await screen.findByText('Before you start');
  return kit;
}

/** Gives the titles of the pages on the way. */
async function turnTo(title) {
  const titles: string[] = [];
  while (titles.at(-1) !== title) {
    await press('Next');
    titles.push(screen.getByRole('heading').props.children);
  }
  return titles;
}

test('the purple tube is filled and mixed before the yellow one is begun', async () => {
  await openGuide(['vitamin_d', 'hba1c']);
  const titles = await turnTo('Post it the same day');
  expect(titles.filter((title) => title.includes('tube'))).toEqual([
    'Fill the purple tube',
    'Mix the purple tube',
    'Fill the yellow tube',
    'Mix the yellow tube',
  ]);
});

test('a kit with one tube is told of no other', async () => {
  await openGuide();
  const titles = await turnTo('Post it the same day');
  expect(titles.filter((title) => title.includes('Fill'))).toEqual(['Fill the yellow tube']);
});

test.each([
  ['triglycerides', 1],
  ['hba1c', 0],
])('a test of %s is told to fast %i times', async (code, times) => {
  await openGuide([code]);
  expect(screen.queryAllByText('Only water for 8 hours')).toHaveLength(times);
});

test('the warming timer counts time spent in the background', async () => {
  await openGuide();
  await turnTo('Warm your hands');
  await press('Start a 2-minute timer');
  setAppState('background');
  await world.advanceClock({ minutes: 2 });
  setAppState('active');
  expect(await screen.findByText("Time's up. Dry your hands.")).toBeOnTheScreen();
});

test('the warming timer keeps running while another page is read', async () => {
  await openGuide();
  await turnTo('Warm your hands');
  await press('Start a 2-minute timer');
  await press('Next');
  await world.advanceClock({ minutes: 1.1 });
  await press('Previous step');
  expect(await screen.findByText(/^0:\d\d$/)).toBeOnTheScreen();
});

test.each([
  ['Blood has stopped', /use a new lancet/],
  ['I feel faint', /Lie down with your legs raised/],
])('"%s" gives help beside the tube', async (button, advice) => {
  await openGuide();
  await turnTo('Fill the yellow tube');
  await press(button);
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('recording the sample leads on to posting it', async () => {
  const kit = await openGuide();
  await turnTo('Label your sample');
  await press('Record my sample');
  await fill('Kit ID', kit.id);
  await press('Save');
  await press('Finish');
  expect(await screen.findByRole('button', { name: 'Posted' })).toBeOnTheScreen();
});
