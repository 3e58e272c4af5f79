import { addClinic } from '@rowan/dev/harness/clinics';
import { expect, test } from 'vitest';
import { bookedVisitor, MONDAY_NOON } from '../../../server/test/clinics';
import { axeFaults, testConsole, textOf } from '../../test/test-console';

const { world, open } = await testConsole();
await world.setClock(MONDAY_NOON);

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function fill(page, values) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(value);
}

async function closeOnThursday() {
  const person = await bookedVisitor(world);
  const page = await open('operations', `/clinics/${person.clinic.id}`);
  await press(page, 'Add a date');
  await fill(page, { 'Closed date 1': '2027-01-14' });
  await press(page, 'Save');
  return { ...person, page };
}

/** As a scanner does it: keys and Enter, with no click first. */
async function scan(page, code) {
  await page.keyboard.type(`${code}\n`);
}

test('operations add a clinic with a lunch break', async () => {
  const page = await open('operations', '/clinics/new');
  await fill(page, {
    Name: 'Bath Sample Clinic',
    'Address line 1': '3 Sample Road',
    'Town or city': 'Bath',
    Postcode: 'ba11aa',
  });
  await press(page, 'Add hours on Monday');
  await fill(page, {
    'Monday closes': '12:00',
    'Monday opens again': '13:00',
    'Monday closes again': '16:00',
  });
  expect(await axeFaults(page)).toEqual([]);
  await press(page, 'Save');
  await page.getByRole('row', { name: 'BA1 1AA' }).waitFor();
  expect(await axeFaults(page)).toEqual([]);

  const [bath] = await (await world.as('operations')).get('/staff/clinics');
  expect(bath.hours).toMatchObject({
    monday: [
      { opens: '08:00', closes: '12:00' },
      { opens: '13:00', closes: '16:00' },
    ],
    tuesday: [{ opens: '08:00', closes: '17:00' }],
  });
});

test('hours that end before they begin are refused beside the field', async () => {
  const page = await open('operations', `/clinics/${(await addClinic(world)).id}`);
  await fill(page, { 'Friday closes': '05:00' });
  await press(page, 'Save');
  await page.getByText('Close later than you open.').waitFor();
  expect(await page.getByLabel('Friday closes').getAttribute('aria-invalid')).toBe('true');
});

test('closing a day that has a booking asks first', async () => {
  const { page, kitNow, booking } = await closeOnThursday();
  expect(await textOf(page.getByRole('dialog'))).toContain('leaves 1 booking without a place');
  expect((await kitNow()).booking).toEqual(booking);
});

test('agreeing to close it cancels the booking', async () => {
  const { page, kitNow } = await closeOnThursday();
  await press(page, 'Save and tell customers');
  await page.getByText('The customers have been told').waitFor();
  expect((await kitNow()).booking).toBeNull();
});

test('a scan shows whom to expect and the tubes, and warns of another day', async () => {
  const { booking } = await bookedVisitor(world);
  const page = await open('operations', '/check-in');
  await scan(page, booking.code.toLowerCase());
  expect(await textOf(page.getByRole('region', { name: 'Sample Customer' }))).toMatch(
    /12 Apr 1988.*Yellow \(serum\).*not for today/s,
  );
  expect(await axeFaults(page)).toEqual([]);
});

test('one customer after another is scanned and checked in', async () => {
  const people = [await bookedVisitor(world), await bookedVisitor(world)];
  const page = await open('operations', '/check-in');
  for (const { booking } of people) {
    await scan(page, booking.code);
    await press(page, 'Check in');
    await page.getByText('Checked in').waitFor();
  }
  expect(await Promise.all(people.map(({ kitNow }) => kitNow()))).toMatchObject([
    { status: 'collected' },
    { status: 'collected' },
  ]);
});

test('a code that finds nothing takes the last customer off the screen', async () => {
  const { booking } = await bookedVisitor(world);
  const page = await open('operations', '/check-in');
  await scan(page, booking.code);
  await page.getByText('Expected').waitFor();
  await scan(page, '2222 2222');
  await page.getByText("We couldn't find that booking.").waitFor();
  expect(await page.getByText('Sample Customer').count()).toBe(0);
});
