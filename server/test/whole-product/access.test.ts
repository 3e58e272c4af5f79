import { PARTNER_ROLES, STAFF_ROLES } from '@rowan/core/roles';
import { describe, expect, test } from 'vitest';
import { newCustomer, signIn } from '../../../dev/harness/customers';
import {
  foundIn,
  fullJourney,
  PERSONAL_DETAILS,
  RELEASED_DETAILS,
} from '../../../dev/harness/journey';
import { newPlan } from '../../../dev/harness/plans';
import { dumpDatabase } from '../dump';
import { testServer } from '../test-server';
import { type Outcome, pathOf, requestsFor, routeNames, walk } from './requests';
import { isOpenTo, routesOf } from './routes';
import { samplesFrom } from './samples';

const server = await testServer();
const { world, db } = server;
const routes = await routesOf(server);
const journey = await fullJourney(world);
const samples = await samplesFrom(journey);

describe("a customer who sends another customer's ids to every route", async () => {
  const { id: userId, email } = await journey.customer.get('/account');
  async function ownersRows() {
    const rows = Object.values(await dumpDatabase(db)).flat();
    return rows.filter((row) => row.includes(userId)).sort();
  }

  const { customer: other } = await newPlan(world);
  const before = await ownersRows();
  const outcomes = await walk(
    () => signIn(world, other.email),
    requestsFor(routes.filter(isOpenTo('customer')), samples),
  );
  const after = await ownersRows();
  const ownersIds = ['bookings', 'devices', 'kits', 'plans', 'results'].flatMap(
    (kind) => samples.ids[kind]!,
  );

  test('is shown nothing of theirs', () => {
    const theirs = [userId, email, ...ownersIds, ...PERSONAL_DETAILS, ...RELEASED_DETAILS];

    expect(routeNames(outcomes.filter(({ text }) => foundIn(text, theirs).length > 0))).toEqual([]);
  });

  test('is told that each record does not exist', () => {
    const naming = outcomes.filter(
      ({ request }) =>
        foundIn(pathOf(request) + JSON.stringify(request.body), ownersIds).length > 0 &&
        request.route.allowed !== 'anyone',
    );

    expect(routeNames(naming)).toEqual(expect.arrayContaining(['GET /results/:id', 'POST /plans']));
    expect(routeNames(naming.filter(({ status }) => status !== 404))).toEqual([]);
  });

  test('changes nothing of theirs', () => {
    expect(after).toEqual(before);
  });
});

test('each route admits the callers in who-may-call.txt and no others', async () => {
  const requests = routes.map((route) => requestsFor([route], samples)[0]!);
  const callers = {
    nobody: async () => world,
    customer: () => newCustomer(world),
    ...Object.fromEntries(
      [...STAFF_ROLES, ...PARTNER_ROLES].map((role) => [role, () => world.as(role)]),
    ),
  };
  const isAdmitted = ({ status }: Outcome) => status !== 401 && status !== 403;

  const admitted = new Map(routes.map((route) => [route, [] as string[]]));
  for (const [caller, signInAs] of Object.entries(callers)) {
    const outcomes = await walk(signInAs, requests);
    expect(routeNames(outcomes.filter(({ status }) => status === 500))).toEqual([]);
    for (const { request } of outcomes.filter(isAdmitted))
      admitted.get(request.route)!.push(caller);
  }

  const lines = [...admitted].map(([{ url, method }, names]) => {
    const who = names.length === Object.keys(callers).length ? 'anyone' : names.join(', ');
    return `${url.padEnd(42)}${method.padEnd(8)}${who}\n`;
  });
  await expect(lines.sort().join('')).toMatchFileSnapshot('who-may-call.txt');
}, 180_000);
