import { describe, expect, test } from 'vitest';
import { newCustomer, signIn } from '../../../dev/harness/customers';
import {
  DRAFT_VALUES,
  foundIn,
  fullJourney,
  RELEASED_DETAILS,
  reviewDrafts,
  sendDrafts,
} from '../../../dev/harness/journey';
import { awaitingResult } from '../../../dev/harness/reviews';
import { testServer } from '../test-server';
import { type Outcome, pathOf, requestsFor, routeNames, walk } from './requests';
import { isOpenTo, routesOf } from './routes';
import { samplesFrom } from './samples';

const server = await testServer();
const { world } = server;
const routes = await routesOf(server);
const customerRoutes = routes
  .filter(({ allowed }) => allowed !== 'anyone')
  .filter(isOpenTo('customer'));

const showing = (outcomes: Outcome[], details: (string | number)[]) =>
  routeNames(outcomes.filter(({ text }) => foundIn(text, details).length > 0));

const inJson = ({ text }: { text: string }) => JSON.stringify(text);

test("before a customer's first release, no route shows them a value, a flag or advice", async () => {
  const samples = await samplesFrom(await fullJourney(world));
  const customer = await newCustomer(world);
  const { kit, resultSetId } = await awaitingResult(customer, { tsh: 9.47, triglycerides: 23.7 });
  const gp = await world.as('gp');
  const draft = await gp.post(`/staff/reviews/${resultSetId}/claim`);
  Object.assign(samples.ids, { kits: [kit.id], results: [resultSetId] });
  Object.assign(samples.fields, { kitId: kit.id, resultSetId, sourceResultSetId: resultSetId });
  const details = [9.47, 23.7, '"flag"', 'same_day', ...draft.advice.map(inJson)];

  const outcomes = await walk(
    () => signIn(world, customer.email),
    requestsFor(customerRoutes, samples),
  );

  expect(foundIn(JSON.stringify(draft), details)).toEqual(details);
  expect(showing(outcomes, details)).toEqual([]);
});

test('nothing that a customer can read changes when the lab changes a draft or corrects a result', async () => {
  const journey = await fullJourney(world);
  const reads = requestsFor(
    customerRoutes.filter(({ method }) => method === 'GET'),
    await samplesFrom(journey),
  );
  async function readEverything() {
    const outcomes = await walk(async () => journey.customer, reads);
    // The export and the PDF each say when they were made.
    const whenMade = /"exportedAt":"[^"]+"|\(D:\d+Z\)|\/ID \[[^\]]+\]/g;
    return new Map(
      outcomes.map(({ request, text }) => [pathOf(request), text.replace(whenMade, '')]),
    );
  }
  const before = await readEverything();

  await sendDrafts(journey);

  const after = await readEverything();
  expect([...after.keys()].filter((path) => after.get(path) !== before.get(path))).toEqual([]);
});

describe('with a released result, its unreleased correction, a same-day draft and a held message', () => {
  async function arrange() {
    const journey = await fullJourney(world);
    const released = JSON.stringify(await journey.customer.get('/account/export'));
    await sendDrafts(journey);
    const drafts = await reviewDrafts(journey);
    const advice = drafts.flatMap((draft) => draft.advice.map(inJson));
    const draftAdvice = advice.filter((text) => !released.includes(text));
    return { ...journey, draftAdvice, samples: await samplesFrom(journey) };
  }

  test('the customer is shown what was released and nothing newer', async () => {
    const { customer, draftAdvice, samples } = await arrange();

    const outcomes = await walk(
      () => signIn(world, customer.email),
      requestsFor(customerRoutes, samples),
    );

    expect(draftAdvice).not.toEqual([]);
    expect(showing(outcomes, RELEASED_DETAILS)).toContain('GET /results/:id');
    expect(showing(outcomes, [...DRAFT_VALUES, ...draftAdvice, 'same_day'])).toEqual([]);
  });

  test('of all the staff and partners, only a GP is shown a value, a comment or an answer', async () => {
    const { samples } = await arrange();
    const shownTo: Record<string, string[]> = {};

    for (const role of ['editor', 'admin', 'shipper', 'operations', 'lab', 'gp'] as const) {
      const outcomes = await walk(
        () => world.as(role),
        requestsFor(routes.filter(isOpenTo(role)), samples),
      );
      shownTo[role] = showing(outcomes, [...DRAFT_VALUES, ...RELEASED_DETAILS]);
    }

    expect(shownTo).toEqual({
      editor: [],
      admin: [],
      shipper: [],
      operations: [],
      lab: [],
      gp: expect.arrayContaining(['POST /staff/reviews/:resultSetId/claim']),
    });
  }, 180_000);
});
