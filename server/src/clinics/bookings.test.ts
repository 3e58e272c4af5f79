import { Client } from '@rowan/dev/harness/client';
import { addClinic, checkIn } from '@rowan/dev/harness/clinics';
import { newCustomer } from '@rowan/dev/harness/customers';
import { dispatchKit, receiveKit } from '@rowan/dev/harness/kits';
import { orderKit } from '@rowan/dev/harness/orders';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookedVisitor,
  FRIDAY_NINE,
  MONDAY_NOON,
  THURSDAY_NINE,
  visitor,
} from '../../test/clinics';
import { testServer } from '../../test/test-server';

const { world, addInstance } = await testServer();
beforeEach(() => world.setClock(MONDAY_NOON));

const titlesOf = (messages) => messages.map(({ title }) => title);

describe('booking', () => {
  test('puts the booking on its kit', async () => {
    const { booking, clinic, kitNow } = await bookedVisitor(world);
    expect(await kitNow()).toMatchObject({
      clinicBookingId: booking.id,
      booking: { clinicName: clinic.name, slotStart: THURSDAY_NINE, status: 'booked' },
    });
  });

  test('keeps a slot on offer until its last place goes', async () => {
    const clinic = await addClinic(world, { capacity: 2 });
    const { slots } = await bookedVisitor(world, clinic);
    expect(await slots()).toContain(THURSDAY_NINE);
    await bookedVisitor(world, clinic);
    expect(await slots()).not.toContain(THURSDAY_NINE);
  });

  test('by fifty customers racing through two servers for the last place gives one booking', async () => {
    const clinic = await addClinic(world, { capacity: 2 });
    await bookedVisitor(world, clinic);
    const urls = [world.url, (await addInstance()).world.url];
    const racers = [];
    while (racers.length < 50) racers.push(await visitor(world, clinic));
    const replies = await Promise.all(
      racers.map(({ customer, kit }, index) => {
        const booking = { kitId: kit.id, clinicId: clinic.id, slotStart: THURSDAY_NINE };
        return new Client(urls[index % 2], customer.token).send('POST', '/bookings', booking);
      }),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
  }, 120_000);

  test('twice at once gives one booking and one confirmation', async () => {
    const { book, messages } = await visitor(world);
    const [first, second] = await Promise.all([book(), book()]);
    expect(second.body).toEqual(first.body);
    expect(await messages()).toHaveLength(1);
  });

  test('is confirmed with the time on a London clock', async () => {
    await world.setClock('2027-03-20T12:00:00Z');
    const { book, kit, messages } = await visitor(world);
    await book('2027-04-01T08:00:00Z');
    expect(await messages()).toMatchObject([
      { body: expect.stringContaining('Thu 1 Apr at 9:00am'), route: `/kits/${kit.id}/booking` },
    ]);
  });

  test('a second time for the same kit is refused', async () => {
    const { book } = await bookedVisitor(world);
    expect((await book(FRIDAY_NINE)).body.code).toBe('already_booked');
  });

  test.each([
    ['has passed', '2027-01-11T09:00:00Z'],
    ['starts within the hour', '2027-01-11T12:30:00Z'],
    ['falls between two slots', '2027-01-14T09:10:00Z'],
    ['is outside opening hours', '2027-01-14T22:00:00Z'],
    ['is over four weeks away', '2027-02-09T09:00:00Z'],
  ])('a time that %s is refused', async (_why, slotStart) => {
    const { book } = await visitor(world);
    expect((await book(slotStart)).body.code).toBe('slot_unavailable');
  });

  test('for a home kit is refused', async () => {
    const [clinic, customer] = [await addClinic(world), await newCustomer(world)];
    const { kit } = await orderKit(customer);
    const booking = { kitId: kit.id, clinicId: clinic.id, slotStart: THURSDAY_NINE };
    expect((await customer.send('POST', '/bookings', booking)).body.code).toBe('no_visit_needed');
  });

  test("cannot touch another customer's kit or booking", async () => {
    const { booking } = await bookedVisitor(world);
    const stranger = await newCustomer(world);
    const replies = await Promise.all([
      stranger.send('POST', '/bookings', booking),
      stranger.send('PATCH', `/bookings/${booking.id}`, booking),
      stranger.send('DELETE', `/bookings/${booking.id}`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});

describe('moving', () => {
  test('keeps the code, even at another clinic', async () => {
    const { booking, move } = await bookedVisitor(world);
    const { id: clinicId } = await addClinic(world);
    expect((await move(FRIDAY_NINE, clinicId)).body).toMatchObject({
      code: booking.code,
      clinicId,
      slotStart: FRIDAY_NINE,
    });
  });

  test('frees the old slot', async () => {
    const { move, slots } = await bookedVisitor(world);
    await move(FRIDAY_NINE);
    expect(await slots()).toContain(THURSDAY_NINE);
  });

  test('to a full slot fails and keeps the old one', async () => {
    const { booking, clinic, move, kitNow } = await bookedVisitor(world);
    await (await visitor(world, clinic)).book(FRIDAY_NINE);
    expect((await move(FRIDAY_NINE)).status).toBe(409);
    expect((await kitNow()).booking).toEqual(booking);
  });

  test('twice at once succeeds both times', async () => {
    const { move } = await bookedVisitor(world);
    expect(await Promise.all([move(FRIDAY_NINE), move(FRIDAY_NINE)])).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
  });

  test('gives the kits a new sync version', async () => {
    const { customer, move } = await bookedVisitor(world);
    const before = await customer.get('/sync');
    await move(FRIDAY_NINE);
    expect((await customer.get('/sync')).kits).not.toBe(before.kits);
  });
});

describe('a place is freed', () => {
  test('when the customer cancels, and they can take it again', async () => {
    const { cancel, book, booking } = await bookedVisitor(world);
    await cancel();
    expect((await book()).body).toMatchObject({
      status: 'booked',
      id: expect.not.stringContaining(booking.id),
    });
  });

  test('when its kit is cancelled with the subscription', async () => {
    const { customer, slots } = await bookedVisitor(world);
    await customer.patch('/subscription', { action: 'cancel' });
    expect(await slots()).toContain(THURSDAY_NINE);
  });

  test('when its kit is lost in the post', async () => {
    const { customer, kit, book, slots } = await visitor(world);
    const { body: booking } = await book('2027-01-25T09:00:00Z');
    await dispatchKit(world, kit);
    await world.advanceClock({ days: 7 });
    await customer.post(`/kits/${kit.id}/lost`);
    expect(await slots()).toContain(booking.slotStart);
  });
});

describe('as the visit nears', () => {
  test.each([
    ['2027-01-13T08:00:00Z', []],
    ['2027-01-13T09:00:00Z', ['Your clinic visit is coming up']],
    ['2027-01-14T11:00:00Z', ['Did you miss your clinic visit?']],
  ])('a server that wakes at %s sends %j, once', async (now, titles) => {
    const { messages } = await bookedVisitor(world);
    await world.setClock(now);
    await world.runJobs();
    expect(titlesOf(await messages())).toEqual([...titles, 'Your clinic visit is booked']);
  });

  test('a booking that moves after its reminder gets another', async () => {
    const { move, messages } = await bookedVisitor(world);
    await world.setClock('2027-01-13T09:00:00Z');
    await move(FRIDAY_NINE);
    await world.setClock('2027-01-14T12:00:00Z');
    expect((await messages())[0]).toMatchObject({
      title: 'Your clinic visit is coming up',
      body: expect.stringContaining('Fri 15 Jan'),
    });
  });

  test.each([
    ['was checked in', ({ booking }) => checkIn(world, booking)],
    ['has a sample at the lab', ({ kit }) => receiveKit(world, kit)],
  ])('a customer who %s is not told that they missed it', async (_state, arrange) => {
    const person = await bookedVisitor(world);
    await arrange(person);
    await world.setClock(FRIDAY_NINE);
    expect(titlesOf(await person.messages())).toEqual(['Your clinic visit is booked']);
  });

  test.each(['book', 'move'])('a customer who missed it can %s again', async (request) => {
    const person = await bookedVisitor(world);
    await world.setClock('2027-01-14T12:00:00Z');
    await person[request](FRIDAY_NINE);
    expect((await person.kitNow()).booking).toMatchObject({
      status: 'booked',
      slotStart: FRIDAY_NINE,
    });
  });
});
