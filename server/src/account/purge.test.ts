import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { addClinic, bookVisit, freeSlots, orderClinicKit } from '../../../dev/harness/clinics';
import { newCustomer, requestCode, signIn } from '../../../dev/harness/customers';
import { foundIn, fullJourney } from '../../../dev/harness/journey';
import { dispatchKit } from '../../../dev/harness/kits';
import { labMessage } from '../../../dev/harness/lab';
import { orderKit, setPayments } from '../../../dev/harness/orders';
import { awaitingResult, releasedResult, releaseResult } from '../../../dev/harness/reviews';
import { customerTables, dumpDatabase } from '../../test/dump';
import { kitAtLab } from '../../test/lab';
import { hl7, obr, segment, vitaminD } from '../../test/lab-messages';
import { chargesTo, newSubscriber } from '../../test/subscribers';
import { testServer } from '../../test/test-server';
import { hashOf } from '../access/tokens';
import { Vault } from '../encryption/vault';
import { labMessages } from '../lab/lab.tables';
import { users } from './account.tables';

const server = await testServer();
const { world, db, fakes } = server;
await Promise.all([world.as('gp'), world.as('operations'), world.as('admin')]);

afterEach(() => db.delete(users));

const isKept = async ({ email }) => (await db.$count(users, eq(users.email, email))) === 1;
const subjectsTo = async (email) => (await world.mailTo(email)).map(({ subject }) => subject);

async function leave(customer) {
  await customer.delete('/account');
  await world.advanceClock({ days: 28 });
}

test('an account is kept until 28 days have passed, and no longer', async () => {
  const customer = await newCustomer(world);
  await customer.delete('/account');

  await world.advanceClock({ days: 27, hours: 23 });
  expect(await isKept(customer)).toBe(true);

  await world.advanceClock({ hours: 1 });
  expect(await isKept(customer)).toBe(false);
});

test("the purge empties every table that holds a customer's data, but for the audit trail", async () => {
  const { customer } = await fullJourney(world);
  const tables = await customerTables(db);
  async function tablesInUse() {
    const dump = await dumpDatabase(db);
    return tables.filter((table) => dump[table]?.length);
  }
  expect(await tablesInUse(), 'The full journey must put a row in each table').toEqual(tables);

  await leave(customer);

  expect(await tablesInUse()).toEqual(['audit_events']);
});

test('nothing left in any table or job points to the person, even if their email bounces', async () => {
  const { customer } = await fullJourney(world);
  const { id } = await customer.get('/account');
  const kitIds = (await customer.get('/kits')).map((kit) => kit.id);
  const { paymentRef } = await customer.get('/subscription');
  await customer.delete('/account');
  await world.advanceClock({ days: 27, hours: 23, minutes: 55 });
  await requestCode(world, customer.email);
  fakes.mailbox.refused.add(customer.email);
  const emailHash = hashOf(`customer:${customer.email}`).toString('base64url');
  const traces = [id, customer.email, emailHash, paymentRef, ...kitIds];
  const tracesLeft = async () => foundIn(Object.values(await dumpDatabase(db)).join(), traces);
  expect(await tracesLeft()).toEqual(traces);

  await world.advanceClock({ minutes: 5 });

  expect(await tracesLeft()).toEqual([]);
});

test('no stored lab message names the person, whether it came before the purge or after', async () => {
  const { customer, kit, lab } = await kitAtLab(world);
  const patient = segment('PID', { 5: 'Quillfeather^Sample', 7: '19791123' });
  const answer = () => lab.send(hl7(patient, obr(kit.id), vitaminD(60)));
  await answer();

  await leave(customer);
  await answer();

  const kept = (await db.select().from(labMessages)).map(({ id, sealedMessage }) =>
    server.app.get(Vault).open(labMessages.sealedMessage, id, sealedMessage),
  );
  expect(kept).toHaveLength(1);
  expect(JSON.stringify(kept)).not.toMatch(/Quillfeather|19791123/);
});

test('a cancelled request deletes nothing', async () => {
  const customer = await newCustomer(world);
  await releasedResult(customer);
  const results = await customer.get('/results');
  await customer.delete('/account');
  const back = await signIn(world, customer.email);

  await back.post('/account/delete/cancel');
  await leave(await newCustomer(world));

  expect(await back.get('/results')).toEqual(results);
});

test('the same address starts afresh after the purge', async () => {
  const customer = await newCustomer(world);
  await leave(customer);

  const back = await signIn(world, customer.email);

  expect((await back.send('GET', '/profile')).status).toBe(404);
});

test('a clinic place is free again after the purge', async () => {
  const [customer, neighbour] = [await newCustomer(world), await newCustomer(world)];
  const [kit, clinic] = [await orderClinicKit(customer), await addClinic(world)];
  await customer.delete('/account');
  await world.advanceClock({ days: 27, hours: 23 });
  const { slotStart } = await bookVisit(await signIn(world, customer.email), kit, clinic);
  expect(await freeSlots(neighbour, clinic)).not.toContain(slotStart);

  await world.advanceClock({ hours: 1 });

  expect(await freeSlots(neighbour, clinic)).toContain(slotStart);
});

describe('money', () => {
  test('a paid kit that was held is refunded, and the customer is told before they go', async () => {
    const { customer, card } = await newSubscriber(server);

    await leave(customer);

    expect(chargesTo(server, card)).toMatchObject([{ amountPence: 4800, refundedPence: 4800 }]);
    expect((await subjectsTo(customer.email)).slice(0, 2)).toEqual([
      'Your Rowan account has been deleted',
      "We've refunded £48",
    ]);
  });

  test('a kit that was sent is not refunded', async () => {
    const { customer, card, firstKit } = await newSubscriber(server);
    await dispatchKit(world, firstKit);

    await leave(customer);

    expect(chargesTo(server, card)).toMatchObject([{ refundedPence: 0 }]);
  });

  test('the purge waits for a refund while the gateway is down', async () => {
    const { customer, card } = await newSubscriber(server);
    await setPayments(world, { renewals: 'unreachable' });
    await leave(customer);
    expect(await isKept(customer)).toBe(true);

    await setPayments(world, { renewals: 'approve' });
    await world.runJobs();

    expect(chargesTo(server, card)).toMatchObject([{ refundedPence: 4800 }]);
    expect(await isKept(customer)).toBe(false);
  });

  test('a refund still unpaid as day 30 nears is handed to operations, and the account goes', async () => {
    const { customer, card } = await newSubscriber(server);
    await setPayments(world, { renewals: 'unreachable' });
    await leave(customer);

    await world.advanceClock({ hours: 47 });

    const [alert] = await world.mailTo('operations@example.com');
    expect(alert?.text).toContain(`£48 with reference ${card}`);
    expect(await isKept(customer)).toBe(false);
  });
});

describe('a same-day value', () => {
  test('holds the purge and alerts the GPs, until one has called and released it', async () => {
    const customer = await newCustomer(world);
    const { kit } = await awaitingResult(customer, { vitamin_d: 420 });
    await leave(customer);
    expect(await subjectsTo('gp@example.com')).toContain(
      'Urgent: a same-day result is about to be deleted',
    );

    await releaseResult(world, kit);
    await world.runJobs();

    expect(await isKept(customer)).toBe(false);
  });

  test('holds the purge when it has not reached the review queue', async () => {
    const customer = await newCustomer(world);
    const { kit } = await orderKit(customer);
    await dispatchKit(world, kit);
    const lab = await world.as('lab');
    await lab.post(
      '/lab/results',
      labMessage(kit, { vitamin_d: { value: 420, status: 'preliminary' } }),
    );

    await leave(customer);

    expect(await isKept(customer)).toBe(true);
  });

  test('that no GP has dealt with as day 30 nears sends the customer to their own GP or 111', async () => {
    const customer = await newCustomer(world);
    await awaitingResult(customer, { vitamin_d: 420 });
    await leave(customer);

    await world.advanceClock({ hours: 47 });

    const [farewell] = await world.mailTo(customer.email);
    expect(farewell?.text).toContain('call your own GP or NHS 111 today');
    expect(await subjectsTo('gp@example.com')).toContain(
      'A same-day result was deleted before it was dealt with',
    );
  });
});
