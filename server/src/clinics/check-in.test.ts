import { checkIn } from '@rowan/dev/harness/clinics';
import { receiveKit } from '@rowan/dev/harness/kits';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { bookedVisitor, FRIDAY_NINE, MONDAY_NOON } from '../../test/clinics';
import { testServer } from '../../test/test-server';
import { auditEvents } from '../audit/audit.tables';

const { world, db } = await testServer();
await world.setClock(MONDAY_NOON);
const desk = await world.as('operations');
const lookUp = (code) => desk.send('POST', '/staff/bookings/look-up', { code });

test('a code in any case or spacing shows whom to expect and the tubes, and no marker', async () => {
  const { booking } = await bookedVisitor(world);
  const typed = ` ${booking.code.slice(0, 4).toLowerCase()} - ${booking.code.slice(4)}\r\n`;
  expect((await lookUp(typed)).body).toEqual({
    booking,
    customer: { name: 'Sample Customer', dob: '1988-04-12' },
    tubes: [{ kind: 'serum', cap: 'yellow' }],
    isToday: false,
  });
});

test('checking in marks the booking attended and the kit collected', async () => {
  const { booking, kitNow } = await bookedVisitor(world);
  await checkIn(world, booking);
  expect(await kitNow()).toMatchObject({
    status: 'collected',
    collectedAt: expect.any(String),
    booking: { status: 'attended' },
  });
});

test('a look-up is audited, and so is a check-in, once however often it is sent', async () => {
  const { booking, customer } = await bookedVisitor(world);
  await lookUp(booking.code);
  await Promise.all([checkIn(world, booking), checkIn(world, booking)]);
  const { userId } = await customer.get('/profile');
  const trail = await db
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.userId, userId))
    .orderBy(auditEvents.id);
  expect(trail.map(({ action }) => action)).toEqual(['booking_viewed', 'booking_checked_in']);
});

test('a check-in after the lab has the sample gives it no false collection time', async () => {
  const { booking, kit, kitNow } = await bookedVisitor(world);
  await receiveKit(world, kit);
  await checkIn(world, booking);
  expect(await kitNow()).toMatchObject({ status: 'received', collectedAt: null });
});

test('a cancelled booking cannot be checked in', async () => {
  const { booking, cancel } = await bookedVisitor(world);
  await cancel();
  await expect(checkIn(world, booking)).rejects.toThrow('This booking was cancelled');
});

test('an attended booking can be neither moved nor cancelled', async () => {
  const { booking, move, cancel } = await bookedVisitor(world);
  await checkIn(world, booking);
  expect([await move(FRIDAY_NINE), await cancel()]).toMatchObject([
    { status: 409 },
    { status: 409 },
  ]);
});

test("a kit's ID typed in place of the code is explained", async () => {
  const { kit } = await bookedVisitor(world);
  expect((await lookUp(kit.id)).body.fields.code).toContain('eight characters under the QR code');
});

test('a code that names no booking is not found', async () => {
  expect((await lookUp('2222 2222')).status).toBe(404);
});
