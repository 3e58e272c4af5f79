import { formatKitId } from '@rowan/core/kits/kit-id';
import { newCustomer } from '@rowan/dev/harness/customers';
import { collectKit, newKit, postKit, receiveKit } from '@rowan/dev/harness/kits';
import { labAnswers } from '@rowan/dev/harness/lab';
import { SAMPLE_ORDER } from '@rowan/dev/harness/orders';
import { releaseResult, SAMPLE_COMMENT } from '@rowan/dev/harness/reviews';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { resultSets } from '../results/results.tables';

const { world, db } = await testServer();
beforeEach(() => world.setClock('2027-01-11T09:00:00Z'));

const COLLECTED_AT = '2027-01-12T08:00:00.000Z';

/** Ordered on Monday morning, and it is now Thursday morning. */
async function kitInHand() {
  const { customer, kit } = await newKit(world);
  await world.setClock('2027-01-14T09:00:00Z');
  return { customer, kit, update: (body) => customer.send('PATCH', `/kits/${kit.id}`, body) };
}

async function sampledAt(kit) {
  const [set] = await db.select().from(resultSets).where(eq(resultSets.kitId, kit.id));
  return set?.sampledAt.toISOString();
}

test('collecting saves the time and the answers', async () => {
  const { update } = await kitInHand();
  const { body } = await update({
    status: 'collected',
    collectedAt: COLLECTED_AT,
    answers: { fasted: true },
  });
  expect(body).toMatchObject({
    status: 'collected',
    collectedAt: COLLECTED_AT,
    answers: { fasted: true, biotin: null },
  });
});

test.each([
  ['collectedAt', { status: 'collected', collectedAt: '2027-01-14T10:00:00Z' }, /future/],
  [
    'collectedAt',
    { status: 'collected', collectedAt: '2027-01-11T08:00:00Z' },
    /before the kit was ordered/,
  ],
  ['collectedAt', { status: 'collected', collectedAt: '2027-01-12 08:00' }, /offset/],
  ['postedAt', { status: 'posted', postedAt: '2027-01-15T09:00:00Z' }, /future/],
  ['status', { status: 'released' }, /collected or posted/],
])('a wrong %s is refused by name: %j', async (field, change, cause) => {
  const { update } = await kitInHand();
  expect(await update(change)).toMatchObject({
    status: 400,
    body: { fields: { [field]: expect.stringMatching(cause) } },
  });
});

test('a phone whose clock runs two minutes fast records the present time', async () => {
  const { update } = await kitInHand();
  const { body } = await update({
    status: 'collected',
    collectedAt: addMinutes(await world.now(), 2),
  });
  expect(Date.parse(body.collectedAt)).toBeLessThanOrEqual(Number(await world.now()));
});

test('a sample cannot be posted before it was collected', async () => {
  const { update } = await kitInHand();
  await update({ status: 'collected' });
  const { body } = await update({ status: 'posted', postedAt: COLLECTED_AT });
  expect(body.fields.postedAt).toMatch(/before the sample was collected/);
});

test('posting 30 hours after collection is still saved', async () => {
  const { update } = await kitInHand();
  await update({ status: 'collected', collectedAt: COLLECTED_AT });
  const change = { status: 'posted', postedAt: '2027-01-13T14:00:00.000Z' };
  expect((await update(change)).body).toMatchObject(change);
});

test('sending both steps again changes nothing', async () => {
  const { customer, kit } = await kitInHand();
  const first = await postKit(customer, kit, { fasted: true });
  await world.advanceClock({ days: 2 });
  expect(await postKit(customer, kit, { fasted: false })).toEqual(first);
});

test('a late step fills in its time and moves nothing back', async () => {
  const { kit, update } = await kitInHand();
  await receiveKit(world, kit);
  const { body } = await update({ status: 'posted', postedAt: COLLECTED_AT });
  expect(body).toMatchObject({ status: 'received', postedAt: COLLECTED_AT });
});

test('answers can follow a collection that had none', async () => {
  const { customer, kit } = await kitInHand();
  const { collectedAt } = await collectKit(customer, kit);
  expect(await collectKit(customer, kit, { biotin: true })).toMatchObject({
    collectedAt,
    answers: { biotin: true },
  });
});

test('a collection that syncs after the lab has answered dates the result', async () => {
  const { kit, update } = await kitInHand();
  await labAnswers(world, kit);
  await update({ status: 'collected', collectedAt: COLLECTED_AT });
  expect(await sampledAt(kit)).toBe(COLLECTED_AT);
});

test('late answers can move a result up the queue before any GP opens it', async () => {
  const { customer, kit } = await kitInHand();
  await labAnswers(world, kit);
  await collectKit(customer, kit, { pregnant: true });
  const queue = await (await world.as('gp')).get('/staff/reviews');
  expect(queue.find(({ kitId }) => kitId === kit.id).urgency).toBe('soon');
});

test('late answers that change the advice stop a release made without them', async () => {
  const { customer, kit } = await kitInHand();
  await labAnswers(world, kit);
  const gp = await world.as('gp');
  const review = `/staff/reviews/${(await customer.get(`/kits/${kit.id}`)).resultSetId}`;
  const { revision } = await gp.post(`${review}/claim`);
  await collectKit(customer, kit, { pregnant: true });
  const reply = await gp.send('POST', `${review}/release`, { revision, gpComment: SAMPLE_COMMENT });
  expect(reply.status).toBe(409);
});

test('a collection that syncs after release leaves the result as it was released', async () => {
  const { kit, update } = await kitInHand();
  await labAnswers(world, kit);
  await releaseResult(world, kit);
  const released = await sampledAt(kit);
  await update({ status: 'collected', collectedAt: COLLECTED_AT });
  expect(await sampledAt(kit)).toBe(released);
});

test('a kit is found by its ID as printed, in any case', async () => {
  const { customer, kit } = await newKit(world);
  expect((await customer.get(`/kits/${formatKitId(kit.id).toLowerCase()}`)).id).toBe(kit.id);
});

test.each([
  ['GET', '', undefined],
  ['PATCH', '', { status: 'collected' }],
  ['POST', '/lost', undefined],
  ['POST', '/replacement', undefined],
])("%s /kits/:id%s answers for another person's kit as for none", async (method, action, body) => {
  const { kit } = await newKit(world);
  const stranger = await newCustomer(world);
  const forNone = await stranger.send(method, `/kits/222222222${action}`, body);
  expect(await stranger.send(method, `/kits/${kit.id}${action}`, body)).toMatchObject({
    status: 404,
    body: forNone.body,
  });
});

test.each([
  ['N1C 4AG', ['2027-08-30']],
  ['GL1 1AA', ['2027-08-30']],
  ['G1 1AA', ['2027-08-02', '2027-08-30']],
  ['BT1 1AA', ['2027-07-12', '2027-08-30']],
])(
  "a kit sent to %s carries that nation's summer bank holidays and England's",
  async (postcode, days) => {
    const { kit } = await newKit(world, { address: { ...SAMPLE_ORDER.address, postcode } });
    expect(kit.bankHolidays.filter((day) => /^2027-0[78]/.test(day))).toEqual(days);
  },
);
