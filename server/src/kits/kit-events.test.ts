import { deliverKit, newKit, receiveKit } from '@rowan/dev/harness/kits';
import { labAnswers, labMessage } from '@rowan/dev/harness/lab';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { resultSets } from '../results/results.tables';

const { world, db } = await testServer();

async function report(role, kit, status, more = {}) {
  const partner = await world.as(role);
  return partner.send('POST', `/${role}/events`, { kitId: kit.id, status, ...more });
}

async function kitNews(customer) {
  const inbox = await customer.get('/notifications');
  return inbox.filter(({ kind }) => kind === 'kit').map(({ title }) => title);
}

test.each([
  ['shipper', 'received'],
  ['shipper', 'collected'],
  ['lab', 'delivered'],
  ['lab', 'released'],
])('a %s may not set %s', async (role, status) => {
  const { kit } = await newKit(world);
  expect((await report(role, kit, status)).body.fields).toHaveProperty('status');
});

test.each(['/shipper/events', '/lab/events'])('a customer may not call %s', async (path) => {
  const { customer, kit } = await newKit(world);
  expect((await customer.send('POST', path, { kitId: kit.id, status: 'received' })).status).toBe(
    403,
  );
});

test('a lab can receive a kit that nobody marked posted', async () => {
  const { customer, kit } = await newKit(world);
  await receiveKit(world, kit);
  expect(await customer.get('/kits')).toMatchObject([{ status: 'received', postedAt: null }]);
});

test('a late event fills in its time and moves nothing back', async () => {
  const { customer, kit } = await newKit(world);
  await receiveKit(world, kit);
  await report('shipper', kit, 'dispatched', { at: kit.orderedAt });
  expect(await customer.get('/kits')).toMatchObject([
    { status: 'received', dispatchedAt: kit.orderedAt },
  ]);
});

test('an event in the future is refused', async () => {
  const { kit } = await newKit(world);
  const { body } = await report('shipper', kit, 'dispatched', { at: '2199-01-01T00:00:00Z' });
  expect(body.fields.at).toMatch(/future/);
});

test('a shipper is told not to send a cancelled kit', async () => {
  const { customer, kit } = await newKit(world);
  await customer.patch('/subscription', { action: 'cancel' });
  expect((await report('shipper', kit, 'dispatched')).body.code).toBe('kit_cancelled');
});

test('the customer hears once of dispatch, delivery and arrival, however often each is sent', async () => {
  const { customer, kit } = await newKit(world);
  await Promise.all([deliverKit(world, kit), deliverKit(world, kit)]);
  await Promise.all([receiveKit(world, kit), receiveKit(world, kit)]);
  expect(await kitNews(customer)).toEqual([
    'Your sample has reached the lab',
    'Your kit has arrived',
    'Your kit is on its way',
  ]);
});

test('a late event sends no stale news', async () => {
  const { customer, kit } = await newKit(world);
  await receiveKit(world, kit);
  await deliverKit(world, kit);
  expect(await kitNews(customer)).toEqual(['Your sample has reached the lab']);
});

test('a rejection sent twice gives one result set, which asks for a retest', async () => {
  const { kit } = await newKit(world);
  await Promise.all([report('lab', kit, 'rejected'), report('lab', kit, 'rejected')]);
  expect(await db.select().from(resultSets).where(eq(resultSets.kitId, kit.id))).toMatchObject([
    { status: 'retest' },
  ]);
});

test.each([
  ['leaked', 'leaked'],
  [undefined, 'unsuitable'],
])('a kit rejected as %s tells its customer %s', async (rejectReason, reason) => {
  const { customer, kit } = await newKit(world, { markerCodes: ['tsh'] });
  await report('lab', kit, 'rejected', { rejectReason });
  expect(await customer.get('/kits')).toMatchObject([
    { status: 'rejected', failedMarkers: [{ markerCode: 'tsh', reason }] },
  ]);
});

test('a kit cannot await a GP without values, and the lab is told where to send them', async () => {
  const { kit } = await newKit(world);
  expect(await report('lab', kit, 'awaiting_gp')).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('/lab/results') },
  });
});

test('awaiting_gp is accepted once the values are in', async () => {
  const { kit } = await newKit(world);
  await labAnswers(world, kit);
  expect((await report('lab', kit, 'awaiting_gp')).body).toEqual({
    kitId: kit.id,
    status: 'awaiting_gp',
  });
});

test('a bare rejection cannot withdraw values', async () => {
  const { kit } = await newKit(world);
  await labAnswers(world, kit);
  expect((await report('lab', kit, 'rejected')).body.code).toBe('has_results');
});

test('a value sent before a rejection stays rejected when the lab tests the rest after all', async () => {
  const { customer, kit } = await newKit(world, { markerCodes: ['hba1c', 'vitamin_d'] });
  const [lab, gp] = await Promise.all([world.as('lab'), world.as('gp')]);
  await lab.post('/lab/results', labMessage({ ...kit, markerCodes: ['hba1c'] }));
  await report('lab', kit, 'rejected', { rejectReason: 'mislabelled' });
  await lab.post('/lab/results', labMessage({ ...kit, markerCodes: ['vitamin_d'] }));
  const { resultSetId } = await customer.get(`/kits/${kit.id}`);
  expect((await gp.post(`/staff/reviews/${resultSetId}/claim`)).markers).toMatchObject([
    { markerCode: 'vitamin_d', flag: 'normal' },
    { markerCode: 'hba1c', rejectReason: 'mislabelled' },
  ]);
});

test('values do not restart the 48 hours of a kit that was only marked as validating', async () => {
  const { customer, kit } = await newKit(world);
  await report('lab', kit, 'validating');
  await world.advanceClock({ hours: 30 });
  await labAnswers(world, kit);
  const { receivedAt, validatingAt } = await customer.get(`/kits/${kit.id}`);
  expect(receivedAt).toBe(validatingAt);
});
