import { newCustomer, SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { addHistory } from '@rowan/dev/harness/history';
import { labAnswers, rejectedValues } from '@rowan/dev/harness/lab';
import {
  awaitingResult,
  releasedResult,
  releaseResult,
  SAMPLE_COMMENT,
} from '@rowan/dev/harness/reviews';
import { describe, expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { ResultsService } from './results.service';

const { world, app } = await testServer();

test('before release, a result is a shell with no values, flags or advice', async () => {
  const customer = await newCustomer(world);
  const { resultSetId } = await awaitingResult(customer, { vitamin_d: 420 });
  expect(await customer.get(`/results/${resultSetId}`)).toMatchObject({
    status: 'awaiting_gp',
    releasedAt: null,
    referral: null,
    markers: [],
    advice: [],
  });
});

test('after release, a result has its values, flags, ranges and comment', async () => {
  const customer = await newCustomer(world);
  const { resultSetId } = await releasedResult(customer, { vitamin_d: 20 });
  expect(await customer.get(`/results/${resultSetId}`)).toMatchObject({
    status: 'ready',
    gpComment: SAMPLE_COMMENT,
    markers: [{ markerCode: 'vitamin_d', value: 20, flag: 'low', refLow: 50 }],
  });
});

test('a correction stays hidden until a GP releases it', async () => {
  const customer = await newCustomer(world);
  const { kit } = await releasedResult(customer, { vitamin_d: 20 });
  const before = await customer.get('/results');
  await labAnswers(world, kit, { vitamin_d: 80 });
  expect(await customer.get('/results')).toEqual(before);
});

test('editing the profile does not rewrite a released result', async () => {
  const customer = await newCustomer(world);
  await releasedResult(customer, { testosterone: 1.1 });
  const before = await customer.get('/results');
  await customer.put('/profile', { ...SAMPLE_PROFILE, sexAtBirth: 'male' });
  expect(await customer.get('/results')).toEqual(before);
});

test('the list gives whole sets, newest first', async () => {
  const customer = await newCustomer(world);
  const ids = await addHistory(customer, { count: 3 });
  const sets = await Promise.all(ids.map((id) => customer.get(`/results/${id}`)));
  expect(await customer.get('/results')).toEqual(sets);
});

test('the latest result is the newest that is ready', async () => {
  const customer = await newCustomer(world);
  const [newestReady] = await addHistory(customer, { count: 2 });
  await awaitingResult(customer);
  expect(await customer.get('/results/latest')).toMatchObject({ id: newestReady });
});

test('a result whose every value was withdrawn guides no plan', async () => {
  const customer = await newCustomer(world);
  const { kit, resultSetId } = await releasedResult(customer);
  await labAnswers(world, kit, rejectedValues(kit, 'mislabelled'));
  await releaseResult(world, kit);
  const { userId } = await customer.get('/profile');
  expect(await app.get(ResultsService).findGuided(userId, resultSetId)).toBeNull();
});

test.each(['', '/pdf'])("another customer's result%s is not found", async (ending) => {
  const { resultSetId } = await releasedResult(await newCustomer(world));
  const stranger = await newCustomer(world);
  expect((await stranger.send('GET', `/results/${resultSetId}${ending}`)).status).toBe(404);
});

describe('an earlier result that needs a doctor', () => {
  async function afterSameDay(values = {}) {
    const customer = await newCustomer(world);
    return { customer, ...(await releasedResult(customer, { vitamin_d: 420, ...values })) };
  }

  test('is outstanding after a test of other markers', async () => {
    const { customer, resultSetId } = await afterSameDay();
    await releasedResult(customer, { hba1c: 35 });
    expect(await customer.get('/results/outstanding')).toMatchObject([{ id: resultSetId }]);
  });

  test('is outstanding when the lab could not repeat its marker', async () => {
    const { customer } = await afterSameDay();
    await releasedResult(customer, { hba1c: 35, vitamin_d: { rejectReason: 'insufficient' } });
    expect(await customer.get('/results/outstanding')).toHaveLength(1);
  });

  test('is settled by a repeat of the marker at fault alone', async () => {
    const { customer } = await afterSameDay({ alt: 20 });
    await releasedResult(customer, { vitamin_d: 140 });
    expect(await customer.get('/results/outstanding')).toEqual([]);
  });

  test('gives way to any test taken over 90 days later', async () => {
    await world.setClock('2027-01-06T09:00:00Z');
    const { customer } = await afterSameDay();
    await world.setClock('2027-04-08T09:00:00Z');
    await releasedResult(customer, { hba1c: 35 });
    expect(await customer.get('/results/outstanding')).toEqual([]);
  });
});
