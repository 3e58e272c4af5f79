import { describe, expect, test } from 'vitest';
import { newCustomer, newEmail, signIn } from '../../../dev/harness/customers';
import { newKit } from '../../../dev/harness/kits';
import { labMessage } from '../../../dev/harness/lab';
import { releasedResult } from '../../../dev/harness/reviews';
import { newSubscriber, NO_RENEWAL, noonOn, ONE_RENEWAL } from '../../test/subscribers';
import { testServer } from '../../test/test-server';

const server = await testServer();
const { world } = server;

const statusOf = async (device) => (await device.send('GET', '/account')).status;

async function threeDevices() {
  const email = newEmail();
  return {
    old: await signIn(world, email),
    tablet: await signIn(world, email, 'iPad Air'),
    phone: await signIn(world, email, ' Pixel  8 '),
  };
}

test('an account has no purge date until its deletion is asked for', async () => {
  const customer = await signIn(world);

  expect(await customer.get('/account')).toEqual({
    id: expect.any(String),
    email: customer.email,
    createdAt: expect.any(String),
    deletionRequestedAt: null,
    purgeDueAt: null,
  });
});

describe('devices', () => {
  test('are listed newest first, by the name given at sign-in', async () => {
    const { tablet } = await threeDevices();

    expect(await tablet.get('/account/devices')).toMatchObject([
      { name: 'Pixel 8', isCurrent: false },
      { name: 'iPad Air', isCurrent: true },
      { name: null, isCurrent: false },
    ]);
  });

  test('signing one out leaves the rest signed in', async () => {
    const { old, tablet, phone } = await threeDevices();
    const [, { id }] = await phone.get('/account/devices');

    await phone.delete(`/account/devices/${id}`);

    expect(await Promise.all([old, tablet, phone].map(statusOf))).toEqual([200, 401, 200]);
  });

  test('signing out the others spares this one, and other customers', async () => {
    const { old, tablet, phone } = await threeDevices();
    const neighbour = await signIn(world);

    await phone.post('/account/devices/sign-out-others');

    expect(await Promise.all([old, tablet, phone, neighbour].map(statusOf))).toEqual([
      401, 401, 200, 200,
    ]);
  });
});

describe('who has seen my data', () => {
  test("lists each access to this customer's records by role, and names nobody", async () => {
    const customer = await newCustomer(world);
    await releasedResult(customer);
    await releasedResult(await newCustomer(world));

    const entry = { id: expect.any(Number), role: 'gp', at: expect.any(String) };
    expect(await customer.get('/account/staff-access')).toEqual([
      { ...entry, what: 'Released a result' },
      { ...entry, what: 'Opened a result for review' },
    ]);
  });

  test('does not give away that an unreleased value is urgent', async () => {
    const { customer, kit } = await newKit(world);
    const [lab, gp] = [await world.as('lab'), await world.as('gp')];
    await lab.post(
      '/lab/results',
      labMessage(kit, { vitamin_d: { value: 420, status: 'preliminary' } }),
    );
    const [{ id }] = await gp.get('/staff/urgent-lab-values');

    await gp.get(`/staff/urgent-lab-values/${id}`);

    expect(await customer.get('/account/staff-access')).toMatchObject([
      { what: 'Opened a result for review' },
    ]);
  });
});

describe('a request for deletion', () => {
  test('ends every session', async () => {
    const { old, tablet, phone } = await threeDevices();

    await phone.delete('/account');

    expect(await Promise.all([old, tablet, phone].map(statusOf))).toEqual([401, 401, 401]);
  });

  test('is answered by an email that gives the London day of the purge', async () => {
    await world.setClock('2027-06-01T23:30:00Z');
    const customer = await signIn(world);

    await customer.delete('/account');
    await world.runJobs();

    const [email] = await world.mailTo(customer.email);
    expect(email?.text).toMatch(/On Wednesday 30 June 2027[^]*Keep my account/);
  });

  test('keeps its first date when it is made again', async () => {
    const customer = await signIn(world);
    const first = await customer.delete('/account');
    await world.advanceClock({ days: 3 });

    const again = await signIn(world, customer.email);

    expect(await again.delete('/account')).toEqual(first);
  });

  test('holds a paid kit back from the shipper', async () => {
    const { customer, kit } = await newKit(world);

    await customer.delete('/account');

    const shipper = await world.as('shipper');
    expect(JSON.stringify(await shipper.get('/shipper/kits'))).not.toContain(kit.id);
  });

  test('holds a renewal until it is cancelled, and then charges once', async () => {
    const { customer, renewals } = await newSubscriber(server);
    await world.setClock(noonOn('2027-02-10'));
    await customer.delete('/account');
    await world.setClock(noonOn('2027-02-20'));
    Object.assign(customer, await signIn(world, customer.email));
    expect(await renewals()).toEqual(NO_RENEWAL);

    await customer.post('/account/delete/cancel');
    await world.runJobs();

    expect(await renewals()).toEqual(ONE_RENEWAL);
  });
});
