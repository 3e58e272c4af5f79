import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { labAnswers } from '@/dev/harness/lab';
import { releaseResult } from '@/dev/harness/reviews';
import { goOffline, openApp, returnToApp } from '../support/app';
import { press } from '../support/gestures';
import { customerWithResults, openNewestResult } from '../support/results';
import { sharedFiles } from '../support/services';
import { world } from '../support/world';

const PART_REJECTED = { vitamin_d: 80, alt: { rejectReason: 'haemolysed' } };

const markerCards = () => screen.getAllByRole('button', { name: /Normal range/ });
const startPlan = () => screen.queryByRole('button', { name: 'Start a plan' });

function watchLinks() {
  const opened = [];
  jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => void opened.push(url));
  return opened;
}

test('a result that is all in range says so, and offers a plan', async () => {
  await openNewestResult({ vitamin_d: 80 });

  expect(screen.getByText(/^Every result in this test is in range/)).toBeOnTheScreen();
  expect(startPlan()).toBeOnTheScreen();
});

test('a marker outside its range comes before those inside', async () => {
  await openNewestResult({ total_cholesterol: 4.4, ferritin: 21 });

  expect(markerCards()[0]).toHaveTextContent(/^Ferritin/);
});

test('a long run of normal markers unfolds in full', async () => {
  await openNewestResult({ alt: 22, alp: 74, ggt: 24, bilirubin: 9, hba1c: 35 });
  await press('Show 2 more in range');

  expect(markerCards()).toHaveLength(5);
});

test('a marker says how it has changed since it was last tested', async () => {
  await openNewestResult({ vitamin_d: 30 }, { hba1c: 35 }, { vitamin_d: 80 });

  expect(markerCards()[0]).toHaveTextContent(/A real riseWas 30 nmol\/L/);
});

test('there is no all-clear while a marker is not reported', async () => {
  await openNewestResult(PART_REJECTED);

  expect(screen.getByText(/isn't the full picture/)).toBeOnTheScreen();
  expect(screen.queryByText(/Every result in this test is in range/)).toBeNull();
});

test('a marker that is not reported gives its reason and a free repeat', async () => {
  await openNewestResult(PART_REJECTED);

  expect(screen.getByText('Blood cells damaged')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get a free repeat' })).toBeOnTheScreen();
});

test('a same-day result calls 111 or 999 at a touch', async () => {
  const opened = watchLinks();
  await openNewestResult({ vitamin_d: 420 });
  await press(/Call NHS 111/);
  await press(/Call 999/);

  expect(opened).toEqual(['tel:111', 'tel:999']);
});

test('a same-day result offers no plan', async () => {
  await openNewestResult({ vitamin_d: 420 });

  expect(screen.getByText('Please speak to a doctor today.')).toBeOnTheScreen();
  expect(startPlan()).toBeNull();
});

test('an earlier result leads on to the newest', async () => {
  const { customer, oldest } = await customerWithResults({ vitamin_d: 20 }, { vitamin_d: 420 });
  await openApp(customer, `/results/${oldest.resultSetId}`);
  await press('See your newest result');

  expect(await screen.findByText('420')).toBeOnTheScreen();
});

test("an advice item's source opens", async () => {
  const opened = watchLinks();
  const { customer } = await openNewestResult({ hba1c: 35 });
  const [{ source }] = (await customer.get('/results/latest')).advice;
  await press(`Source: ${source.title}`, 'link');

  expect(opened).toEqual([source.url]);
});

test('a corrected result says what it was and what it is now', async () => {
  const { kit } = await openNewestResult({ vitamin_d: 26 });
  await labAnswers(world, kit, { vitamin_d: 62 });
  await releaseResult(world, kit);
  await returnToApp();

  expect(
    await screen.findByText('Vitamin D is now 62 nmol/L. It was shown as 26 nmol/L.'),
  ).toBeOnTheScreen();
});

test('"Share with my GP" hands a whole PDF to the share sheet', async () => {
  await openNewestResult({ vitamin_d: 20 });
  await press('Share with my GP');
  await screen.findByRole('button', { name: 'Share with my GP', busy: false });

  expect(Buffer.from(sharedFiles[0].bytes).toString()).toMatch(/^%PDF-.*%%EOF\n$/s);
});

test('sharing with no connection says so', async () => {
  await openNewestResult({ vitamin_d: 20 });
  await goOffline();
  await press('Share with my GP');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});
