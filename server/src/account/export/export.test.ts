import { expect, test } from 'vitest';
import { newCustomer, signIn } from '../../../../dev/harness/customers';
import { addHistory } from '../../../../dev/harness/history';
import {
  DRAFT_VALUES,
  foundIn,
  fullJourney,
  PERSONAL_DETAILS,
  PUSH_TOKEN,
  RELEASED_DETAILS,
  reviewDrafts,
  sendDrafts,
} from '../../../../dev/harness/journey';
import { customerTables } from '../../../test/dump';
import { queriesDuring } from '../../../test/queries';
import { testServer } from '../../../test/test-server';

const WITHHELD = {
  lab_answers: 'Drafts. What a GP releases of them is in `results`.',
  plan_ticks: 'Only the ids of requests. The ticks themselves are in `plans`.',
  result_revisions: 'Drafts, likewise.',
  reviews: "A draft's place in the GPs' queue.",
};

const { world, db } = await testServer();
const journey = await fullJourney(world);
const { customer } = journey;
await sendDrafts(journey);
await reviewDrafts(journey);

const exportOf = (someone) => someone.get('/account/export');

test("every table that holds a customer's data is exported, or withheld for a stated reason", async () => {
  const queries = (await queriesDuring(() => exportOf(customer))).join('\n');

  const tables = await customerTables(db);
  const unread = tables.filter((table) => !new RegExp(`(from|join) "${table}"`).test(queries));
  expect(unread).toEqual(Object.keys(WITHHELD));
});

test('after a full journey no part of the export is empty', async () => {
  const parts = Object.entries<object>(await exportOf(customer));

  expect(parts.filter(([, part]) => Object.keys(part).length === 0)).toEqual([]);
});

test('the export holds what the customer gave and what a GP released, decrypted', async () => {
  const { title } = await customer.get(`/content/${journey.contentId}`);
  const details = [
    customer.email,
    '1 Sample Street',
    title,
    ...PERSONAL_DETAILS,
    ...RELEASED_DETAILS,
  ];

  expect(foundIn(JSON.stringify(await exportOf(customer)), details)).toEqual(details);
});

test('the export holds no draft, token, check-in code or reference to a card', async () => {
  const { paymentRef } = await customer.get('/subscription');
  const secrets = [customer.token, PUSH_TOKEN, journey.booking.code, paymentRef, '"Buffer"'];

  expect(foundIn(JSON.stringify(await exportOf(customer)), [...DRAFT_VALUES, ...secrets])).toEqual(
    [],
  );
});

test('years of results take no more queries than an account with no profile', async () => {
  const [newcomer, regular] = [await signIn(world), await newCustomer(world)];
  await addHistory(regular, { count: 24, markerCodes: ['vitamin_d'] });

  const fewest = await queriesDuring(() => exportOf(newcomer));

  expect(await queriesDuring(() => exportOf(regular))).toHaveLength(fewest.length);
});
