import { labAnswers, rejectedValues } from '@rowan/dev/harness/lab';
import { releaseResult } from '@rowan/dev/harness/reviews';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { waitingReview } from '../../test/review-factory';
import { testServer } from '../../test/test-server';
import { Vault } from '../encryption/vault';
import { releases } from './reviews.tables';

const server = await testServer();
const { world, db, app } = server;

async function releasedThenCorrected(vitaminD) {
  const review = await waitingReview(server, { vitamin_d: 34, hba1c: 35 });
  await releaseResult(world, review.kit);
  const values = vitaminD === 'rejected' ? rejectedValues(review.kit) : { vitamin_d: vitaminD };
  await labAnswers(world, review.kit, values);
  return review;
}

async function rejectedBeforeRelease() {
  const review = await waitingReview(server);
  await labAnswers(world, review.kit, rejectedValues(review.kit, 'clotted'));
  return review;
}

test('a kit with every marker rejected asks for a retest, giving reasons only', async () => {
  const { published } = await rejectedBeforeRelease();
  expect(await published()).toMatchObject({
    status: 'retest',
    report: { markers: [{ value: null, rejectReason: 'clotted' }], advice: [], corrections: [] },
  });
});

test('a rejected kit leaves the queue, and the customer is told', async () => {
  const { kitStatus, queued, newestMessage } = await rejectedBeforeRelease();
  expect([await kitStatus(), await queued(), await newestMessage()]).toEqual([
    'rejected',
    undefined,
    'We need a new sample',
  ]);
});

test('values that follow a rejection go back behind the gate', async () => {
  const { kit, published, kitStatus } = await rejectedBeforeRelease();
  await labAnswers(world, kit, { vitamin_d: 60 });
  expect(await published()).toMatchObject({ status: 'awaiting_gp', report: null });
  expect(await kitStatus()).toBe('awaiting_gp');
});

test('with some markers rejected, the rest go to the GP', async () => {
  const { claim } = await waitingReview(server, {
    vitamin_d: 60,
    hba1c: { rejectReason: 'clotted' },
  });
  expect((await claim()).markers.map(({ flag }) => flag)).toEqual(['normal', 'not_reported']);
});

test('a draft that was corrected before release is never published', async () => {
  const { kit, published } = await waitingReview(server);
  await labAnswers(world, kit, { vitamin_d: 60 });
  await releaseResult(world, kit);
  expect((await published()).report).toMatchObject({ markers: [{ value: 60 }], corrections: [] });
});

test('the same values sent again do not reopen a released result', async () => {
  const { queued } = await releasedThenCorrected(34);
  expect(await queued()).toBeUndefined();
});

test('a correction leaves the released report showing until a GP releases it', async () => {
  const { published } = await releasedThenCorrected(60);
  expect(await published()).toMatchObject({
    status: 'ready',
    report: { markers: [{ value: 34 }, { value: 35 }], corrections: [] },
  });
});

test('the GP sees which released value a correction replaces', async () => {
  const { claim } = await releasedThenCorrected(60);
  expect(await claim()).toMatchObject({
    isCorrection: true,
    markers: [{ value: 60, replaces: { value: 34 } }, { replaces: null }],
  });
});

test('released corrections keep each old value, newest first', async () => {
  const { kit, published } = await releasedThenCorrected(60);
  await releaseResult(world, kit);
  await labAnswers(world, kit, { vitamin_d: 66 });
  await releaseResult(world, kit);
  expect((await published()).report.corrections.map(({ was }) => was.value)).toEqual([60, 34]);
});

test("a replaced report stays on record with the GP's comment", async () => {
  const { kit, resultSetId, published } = await releasedThenCorrected(60);
  const { report: first } = await published();
  await releaseResult(world, kit, { gpComment: 'The lab corrected this.' });
  const [{ id, sealedReport }] = await db
    .select()
    .from(releases)
    .where(eq(releases.resultSetId, resultSetId))
    .orderBy(releases.revision);
  expect(app.get(Vault).open(releases.sealedReport, id, sealedReport)).toEqual(first);
});

test('the customer hears of a correction only once it is released', async () => {
  const { kit, newestMessage } = await releasedThenCorrected(60);
  expect(await newestMessage()).toBe('Your results are ready');
  await releaseResult(world, kit);
  expect(await newestMessage()).toBe('Your results have been updated');
});

test('released values that the lab withdraws become a retest only by a GP', async () => {
  const { kit, published } = await releasedThenCorrected('rejected');
  expect((await published()).status).toBe('ready');
  await releaseResult(world, kit);
  expect(await published()).toMatchObject({
    status: 'retest',
    report: { corrections: [{ was: { value: 34 } }, { was: { value: 35 } }] },
  });
});

test('values that follow a released withdrawal wait for a GP too', async () => {
  const { kit, published } = await releasedThenCorrected('rejected');
  await releaseResult(world, kit);
  await labAnswers(world, kit, { vitamin_d: 60, hba1c: 36 });
  expect((await published()).report.markers).toMatchObject([{ value: null }, { value: null }]);
  await releaseResult(world, kit);
  expect((await published()).status).toBe('ready');
});

test('an action that a GP removed does not come back with a correction', async () => {
  const { customer, kit, resultSetId, claim, release } = await waitingReview(server, {
    vitamin_d: 34,
  });
  await release({ revision: (await claim()).revision, removed: ['vitd_supp'] });
  await labAnswers(world, kit, { vitamin_d: 36 });
  await release({ revision: (await claim()).revision });
  const plan = await customer.post('/plans', { sourceResultSetId: resultSetId, goal: 'energy' });
  expect(plan.actions.map(({ code }) => code)).not.toContain('vitd_supp');
});
