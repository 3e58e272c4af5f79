import { SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { collectKit } from '@rowan/dev/harness/kits';
import { labAnswers } from '@rowan/dev/harness/lab';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { waitingReview } from '../../test/review-factory';
import { testServer } from '../../test/test-server';
import { Vault } from '../encryption/vault';
import { releasedGuidance } from './reviews.tables';

const server = await testServer();
const { world, db, app } = server;

test('nothing is published while a GP reads the draft', async () => {
  const { claim, published } = await waitingReview(server);
  await claim();
  expect(await published()).toMatchObject({ status: 'awaiting_gp', report: null });
});

test('a release publishes the values and advice that the GP saw, under their name', async () => {
  const { claim, release, published } = await waitingReview(server, { vitamin_d: 20 });
  const { revision, advice } = await claim();
  await release({ revision, gpComment: ' Low.\r\nPlease read on. ' });
  expect(await published()).toMatchObject({
    status: 'ready',
    report: {
      markers: [{ markerCode: 'vitamin_d', value: 20, refLow: 50, flag: 'low' }],
      advice,
      gpComment: 'Low.\nPlease read on.',
      gpName: 'Dr Sample',
    },
  });
});

test('a release ends the journey: the kit moves, the queue empties, the customer hears', async () => {
  const { claim, release, kitStatus, queued, newestMessage } = await waitingReview(server);
  await release(await claim());
  expect([await kitStatus(), await queued(), await newestMessage()]).toEqual([
    'released',
    undefined,
    'Your results are ready',
  ]);
});

test('of several releases at once, one succeeds', async () => {
  const { claim, release } = await waitingReview(server);
  const { revision } = await claim();
  const replies = await Promise.all([1, 2, 3].map(() => release({ revision })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test.each([
  ['gpComment', { gpComment: ' \n' }],
  ['removed', { removed: ['R999'] }],
  ['editedAdvice', { editedAdvice: { R999: 'Other words.' } }],
])('a release with a bad %s is refused by name', async (field, fault) => {
  const { claim, release } = await waitingReview(server);
  const { revision } = await claim();
  expect((await release({ revision, ...fault })).body.fields).toHaveProperty([field]);
});

test('advice is published as the GP edited it, without what they removed', async () => {
  const { claim, release, published } = await waitingReview(server);
  const {
    revision,
    advice: [kept, ...others],
  } = await claim();
  await release({
    revision,
    editedAdvice: { [kept.id]: 'In my own words.' },
    removed: others.map(({ id }) => id),
  });
  expect((await published()).report.advice).toEqual([{ ...kept, text: 'In my own words.' }]);
});

test('an action that the GP removes is blocked for plans', async () => {
  const { claim, release, resultSetId } = await waitingReview(server);
  const {
    revision,
    actions: [struckOut, ...others],
  } = await claim();
  await release({ revision, removed: [struckOut.code] });
  const [row] = await db
    .select()
    .from(releasedGuidance)
    .where(eq(releasedGuidance.resultSetId, resultSetId));
  expect(
    app.get(Vault).open(releasedGuidance.sealedGuidance, resultSetId, row.sealedGuidance),
  ).toMatchObject({
    actions: others,
    blockedActions: expect.arrayContaining([struckOut.code]),
  });
});

test.each([0, 1])(
  'after a correction, the revision seen plus %i cannot be released unread',
  async (step) => {
    const { claim, release, kit } = await waitingReview(server);
    const { revision } = await claim();
    await labAnswers(world, kit, { vitamin_d: 35 });
    expect((await release({ revision: revision + step })).body.code).toBe('review_changed');
  },
);

test('a change of profile that alters a range forces a fresh look, under a new revision', async () => {
  const { claim, release, customer } = await waitingReview(server, { testosterone: 1.1 });
  const { revision } = await claim();
  await customer.put('/profile', { ...SAMPLE_PROFILE, sexAtBirth: 'male' });
  expect((await release({ revision })).body.code).toBe('review_changed');
  expect(await claim()).toMatchObject({ revision: revision + 1, markers: [{ flag: 'low' }] });
  expect((await release({ revision })).body.code).toBe('review_changed');
});

test('late answers that alter the advice force a fresh look', async () => {
  const { claim, release, customer, kit } = await waitingReview(server);
  const { revision } = await claim();
  await collectKit(customer, kit, { pregnant: true });
  expect((await release({ revision })).body.code).toBe('review_changed');
});

test('a new phone number does not hold a release up', async () => {
  const { claim, release, customer } = await waitingReview(server);
  const { revision } = await claim();
  await customer.put('/profile', { ...SAMPLE_PROFILE, phone: '07700900456' });
  expect((await release({ revision })).status).toBe(200);
});

test.each([{}, { tsh: 'high' }])('TSH <1 is not released with the flags %j', async (flags) => {
  const { claim, release } = await waitingReview(server, { tsh: '<1' });
  const { revision } = await claim({ flags });
  expect((await release({ revision, flags })).body.fields['flags.tsh']).toMatch(/low or normal/);
});

test("the GP's flag is published with the bound", async () => {
  const { claim, release, published } = await waitingReview(server, { tsh: '<1' });
  const flags = { tsh: 'low' };
  await release({ ...(await claim({ flags })), flags });
  expect((await published()).report.markers).toMatchObject([
    { comparator: '<', value: 1, flag: 'low' },
  ]);
});

test('advice that follows from a decided flag must be seen before it is released', async () => {
  const { claim, release } = await waitingReview(server, { tsh: '<1' });
  const { revision } = await claim();
  expect((await release({ revision, flags: { tsh: 'low' } })).body.code).toBe('review_changed');
});

test('a flag that the value decides cannot be overridden', async () => {
  const { claim, release, published } = await waitingReview(server, { vitamin_d: 20 });
  await release({ ...(await claim()), flags: { vitamin_d: 'normal' } });
  expect((await published()).report.markers[0].flag).toBe('low');
});
