import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { addHistory } from '@/dev/harness/history';
import { startPlan } from '@/dev/harness/plans';
import { killApp, launchApp, openApp, openLink } from '../support/app';
import { interceptNext, requests } from '../support/network';
import { findGraph } from '../support/results';
import { world } from '../support/world';

const findActions = async () => (await screen.findAllByRole('checkbox'))[0];

let customer, newestId;

beforeAll(async () => {
  customer = await newCustomer(world);
  [newestId] = await addHistory(customer, { count: 2, markerCodes: ['vitamin_d'] });
  await startPlan(customer);
});

function leaveRequestsUnanswered() {
  interceptNext(/./, () => new Promise(leaveRequestsUnanswered));
}

describe.each([
  ['Home', () => '/', findActions],
  ['a result', () => `/results/${newestId}`, () => screen.findByText('About this test')],
  ['a trend', () => '/trends/vitamin_d', findGraph],
  ['the plan', () => '/plan', findActions],
])('once synced, %s', (_name, route, findContent) => {
  test('opens with no request', async () => {
    await openApp(customer, '/account');
    requests.length = 0;

    await openLink(route());

    await findContent();
    expect(requests).toEqual([]);
  });

  test('is painted at a cold start before any request is answered', async () => {
    await openApp(customer, '/account');
    await killApp();
    leaveRequestsUnanswered();

    await launchApp(route());

    expect(await findContent()).toBeOnTheScreen();
  });
});
