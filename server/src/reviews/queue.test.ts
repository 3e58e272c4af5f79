import { awaitingResult, releaseResult } from '@rowan/dev/harness/reviews';
import { addStaff, signInStaff } from '@rowan/dev/harness/staff';
import { expect, test } from 'vitest';
import { waitingReview } from '../../test/review-factory';
import { testServer } from '../../test/test-server';

const server = await testServer();
const { world } = server;

async function claimedWithColleague() {
  const review = await waitingReview(server);
  const { revision } = await review.claim();
  const colleague = await signInStaff(world, (await addStaff(world, 'gp')).email);
  return {
    ...review,
    revision,
    colleague,
    colleagueClaims: () => colleague.send('POST', `${review.path}/claim`),
  };
}

test('the queue is ordered by urgency, then by time left', async () => {
  const kitIds = [];
  for (const alt of [22, 23, 640]) {
    kitIds.push((await waitingReview(server, { alt })).kit.id);
    await world.advanceClock({ hours: 1 });
  }
  const [older, newer, sameDay] = kitIds;
  const queue = await (await world.as('gp')).get('/staff/reviews');
  expect(queue.map(({ kitId }) => kitId).filter((id) => kitIds.includes(id))).toEqual([
    sameDay,
    older,
    newer,
  ]);
});

test('staff are alerted once, when a result has waited 36 hours', async () => {
  await world.advanceClock({ days: 2 });
  const { email } = await addStaff(world, 'gp');
  await waitingReview(server);
  const alertCounts = [];
  for (const hours of [35, 1, 5]) {
    await world.advanceClock({ hours });
    alertCounts.push((await world.mailTo(email)).length);
  }
  expect(alertCounts).toEqual([0, 1, 1]);
});

test('a review holds the phone number, the answers and released earlier values', async () => {
  const { customer, kit, gp } = await waitingReview(server, { vitamin_d: 34 });
  await releaseResult(world, kit);
  await awaitingResult(customer, { vitamin_d: 41 });
  const { resultSetId } = await awaitingResult(customer, { vitamin_d: 62 }, { biotin: true });
  expect(await gp.post(`/staff/reviews/${resultSetId}/claim`)).toMatchObject({
    customer: { phone: '07700900123' },
    answers: { biotin: true },
    markers: [{ value: 62, earlier: [{ value: 34 }] }],
  });
});

test.each(['editor', 'operations', 'admin', 'lab', 'shipper'])(
  '%s cannot read a draft',
  async (role) => {
    const { path } = await waitingReview(server);
    expect((await (await world.as(role)).send('POST', `${path}/claim`)).status).toBe(403);
  },
);

test('each read and the release are audited', async () => {
  const { customer, claim, release } = await waitingReview(server);
  await claim();
  await release(await claim());
  const { entries } = await (
    await world.as('admin')
  ).get(`/staff/audit?customerEmail=${customer.email}`);
  expect(entries.map(({ action }) => action)).toEqual([
    'result_released',
    'result_viewed',
    'result_viewed',
  ]);
});

test('a second GP can neither claim nor release a claimed result', async () => {
  const { colleagueClaims, colleague, release, revision } = await claimedWithColleague();
  expect((await colleagueClaims()).body.code).toBe('claimed');
  expect((await release({ revision }, colleague)).body.code).toBe('not_claimed');
});

test('a result that is handed back can be claimed by another GP', async () => {
  const { colleagueClaims, gp, path } = await claimedWithColleague();
  await gp.delete(`${path}/claim`);
  expect((await colleagueClaims()).status).toBe(200);
});

test("a GP cannot hand back another's claim", async () => {
  const { colleagueClaims, colleague, path } = await claimedWithColleague();
  await colleague.delete(`${path}/claim`);
  expect((await colleagueClaims()).status).toBe(409);
});

test('once a stale claim is taken over, the first GP cannot release', async () => {
  const { colleagueClaims, release, revision } = await claimedWithColleague();
  await world.advanceClock({ minutes: 15 });
  await colleagueClaims();
  expect((await release({ revision })).body.code).toBe('not_claimed');
});
