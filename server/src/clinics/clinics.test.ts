import { addClinic, changeClinic, everyDay, SAMPLE_CLINIC } from '@rowan/dev/harness/clinics';
import { newCustomer } from '@rowan/dev/harness/customers';
import { describe, expect, test } from 'vitest';
import { bookedVisitor, MONDAY_NOON, visitor } from '../../test/clinics';
import { testServer } from '../../test/test-server';

const { world } = await testServer();
await world.setClock(MONDAY_NOON);
const operations = await world.as('operations');

const inTown = (town, postcode) => ({ address: { ...SAMPLE_CLINIC.address, town, postcode } });

test('a search gives the open clinics that match, with their next free slots', async () => {
  const open = await addClinic(world, inTown('Truro', 'TR1 2AA'));
  await addClinic(world, { ...inTown('Truro', 'TR1 3AA'), isOpen: false });
  await addClinic(world);
  const customer = await newCustomer(world);
  expect(await customer.get('/clinics?search=%20tr15ab')).toEqual([
    {
      id: open.id,
      name: open.name,
      address: open.address,
      slots: expect.arrayContaining(['2027-01-11T14:00:00.000Z']),
    },
  ]);
});

test('a search can start from a later day', async () => {
  await addClinic(world, inTown('Bath', 'BA1 1AA'));
  const customer = await newCustomer(world);
  const [{ slots }] = await customer.get('/clinics?search=bath&from=2027-01-20');
  expect(slots[0]).toBe('2027-01-20T08:00:00.000Z');
});

test.each([
  ['hours.monday.0.closes', { hours: everyDay({ opens: '17:00', closes: '09:00' }) }],
  ['hours.monday.0.opens', { hours: everyDay({ opens: '25:00', closes: '26:00' }) }],
  ['hours.monday.1.opens', { hours: everyDay({ opens: '08:00', closes: '09:00' }, { opens: 9 }) }],
  [
    'hours.monday',
    { hours: everyDay({ opens: '11:00', closes: '15:00' }, { opens: '08:00', closes: '12:00' }) },
  ],
  ['closedDates.0', { closedDates: ['2027-02-30'] }],
  ['slotMinutes', { slotMinutes: 0 }],
  ['address.postcode', inTown('Leeds', 'LS 4AP')],
])('a clinic with a fault in %s is refused by name', async (field, details) => {
  const reply = await operations.send('POST', '/staff/clinics', { ...SAMPLE_CLINIC, ...details });
  expect(Object.keys(reply.body.fields)).toContain(field);
});

describe.each([
  ['closing the clinic', { isOpen: false }],
  ['closing for the day', { closedDates: ['2027-01-14'] }],
  ['opening later', { hours: everyDay({ opens: '10:00', closes: '17:00' }) }],
  ['changing the length of a slot', { slotMinutes: 25 }],
])('%s under a booking', (_change, change) => {
  test('is refused until staff agree to cancel it', async () => {
    const { clinic } = await bookedVisitor(world);
    await expect(changeClinic(world, clinic, change)).rejects.toThrow(
      'leaves 1 booking without a place',
    );
  });

  test('then cancels it and tells the customer', async () => {
    const { clinic, kitNow, messages } = await bookedVisitor(world);
    await changeClinic(world, clinic, { ...change, cancelAffectedBookings: true });
    expect((await kitNow()).booking).toBeNull();
    expect((await messages())[0].title).toBe('We have had to cancel your clinic visit');
  });
});

test('longer hours leave a booking alone', async () => {
  const { clinic, booking, kitNow, messages } = await bookedVisitor(world);
  await changeClinic(world, clinic, { hours: everyDay({ opens: '07:00', closes: '19:00' }) });
  expect([(await kitNow()).booking, (await messages()).length]).toEqual([booking, 1]);
});

test('with fewer places, whoever booked first keeps theirs', async () => {
  const clinic = await addClinic(world, { capacity: 2 });
  const [first, second] = [await bookedVisitor(world, clinic), await bookedVisitor(world, clinic)];
  await changeClinic(world, clinic, { capacity: 1, cancelAffectedBookings: true });
  expect([await first.kitNow(), await second.kitNow()]).toMatchObject([
    { booking: first.booking },
    { booking: null },
  ]);
});

test('a booking that races a closure does not outlive it', async () => {
  const { clinic, book, kitNow } = await visitor(world);
  const closure = { ...clinic, isOpen: false, cancelAffectedBookings: true };
  await Promise.all([book(), operations.put(`/staff/clinics/${clinic.id}`, closure)]);
  expect((await kitNow()).booking).toBeNull();
});

test('a new address reaches booked customers, as a message and through sync', async () => {
  const { clinic, customer, messages } = await bookedVisitor(world);
  const before = await customer.get('/sync');
  await changeClinic(world, clinic, inTown('Leeds', 'LS6 2UE'));
  expect((await messages())[0].body).toContain('LS6 2UE');
  expect((await customer.get('/sync')).kits).not.toBe(before.kits);
});
