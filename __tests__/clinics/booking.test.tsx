import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  addClinic,
  addSampleClinics,
  bookVisit,
  checkIn,
  orderClinicKit,
} from '@/dev/harness/clinics';
import { newCustomer } from '@/dev/harness/customers';
import { goOffline, goOnline, openApp, relaunchApp, returnToApp } from '../support/app';
import { fill, press } from '../support/gestures';
import { loseNextReply } from '../support/network';
import { world } from '../support/world';

// In summer, so that a London clock differs from UTC. A kit ordered now is expected by Friday.
const MONDAY_NOON = '2027-06-07T11:00:00.000Z';
const FRIDAY_NINE = '2027-06-11T08:00:00.000Z';

beforeAll(() => addSampleClinics(world));
beforeEach(() => world.setClock(MONDAY_NOON));

async function visitor(markerCodes?) {
  const customer = await newCustomer(world);
  const [kit, clinic] = [await orderClinicKit(customer, markerCodes), await addClinic(world)];
  const path = `/kits/${kit.id}/booking`;
  const savedBooking = async () => (await customer.get('/kits'))[0].booking;
  return { customer, kit, clinic, path, savedBooking };
}

async function openTimes(markerCodes?) {
  const person = await visitor(markerCodes);
  await openApp(person.customer, `${person.path}/${person.clinic.id}`);
  return person;
}

async function openBooking() {
  const person = await visitor();
  const booking = await bookVisit(person.customer, person.kit, person.clinic, FRIDAY_NINE);
  await openApp(person.customer, person.path);
  return { ...person, booking };
}

async function choose(time) {
  await press(time, 'radio');
  await press('Continue');
}

const findQrCode = () => screen.findByRole('img', { name: 'QR code for your booking' });

describe('booking a visit', () => {
  test('goes from the tracker, through a search and a time, to the QR code', async () => {
    const { customer, kit, savedBooking } = await visitor();
    await openApp(customer, `/kits/${kit.id}`);

    await press('Book a clinic visit');
    await fill('Town or postcode', ' m11ae');
    await waitFor(() => expect(screen.getAllByText(/Sample Clinic$/).length).toBe(1));
    await press(/Manchester Sample Clinic/);
    await press('Sat 12 Jun', 'radio');
    await choose('8:30am');
    await press('Book visit');
    await findQrCode();

    expect(await savedBooking()).toMatchObject({
      clinicName: 'Manchester Sample Clinic',
      slotStart: '2027-06-12T07:30:00.000Z',
      code: screen.UNSAFE_getByType(QRCode).props.value,
    });
  });

  test('offers every clinic when a search finds none', async () => {
    const { customer, path } = await visitor();
    await openApp(customer, path);

    await fill('Town or postcode', 'Truro & Falmouth');
    await press('Show all clinics');

    expect(await screen.findByText('Cardiff Sample Clinic')).toBeOnTheScreen();
  });

  test('offers days before the kit is expected only to someone who has it', async () => {
    await openTimes();
    expect(screen.queryByRole('radio', { name: 'Thu 10 Jun' })).not.toBeOnTheScreen();

    await press('I already have my kit');

    expect(screen.getByRole('radio', { name: 'Thu 10 Jun' })).toBeOnTheScreen();
  });

  test('warns of an afternoon when the markers want a morning', async () => {
    await openTimes(['testosterone']);

    await choose('2:00pm');

    expect(await screen.findByText('A morning would be better')).toBeOnTheScreen();
  });

  test('never asks for a fast without saying who should not', async () => {
    await openTimes(['testosterone']);

    expect(screen.getByText(/Only water for 8 hours/)).toHaveTextContent(/pregnant.*insulin/);
  });

  test('says nothing of mornings when any time will do', async () => {
    await openTimes(['hba1c']);

    await choose('2:00pm');

    expect(screen.queryByText(/Morning is best|A morning would be better/)).not.toBeOnTheScreen();
  });

  test('says so and drops the time when someone else has just taken it', async () => {
    const { clinic } = await openTimes();
    await choose('9:00am');
    const rival = await visitor();
    await bookVisit(rival.customer, rival.kit, clinic, FRIDAY_NINE);

    await press('Book visit');

    expect(await screen.findByText(/That time is no longer free/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: '9:00am' })).not.toBeOnTheScreen(),
    );
  });

  test('offline says so, and keeps the time for when the signal returns', async () => {
    const { savedBooking } = await openTimes();
    await choose('9:00am');
    await goOffline();

    await press('Book visit');
    await screen.findByText(/You're offline/);
    await goOnline();
    await press('Book visit');
    await findQrCode();

    expect((await savedBooking()).slotStart).toBe(FRIDAY_NINE);
  });

  test('succeeds on the second try when the first reply is lost', async () => {
    await openTimes();
    await choose('9:00am');
    loseNextReply('POST /bookings');

    await press('Book visit');
    await screen.findByRole('alert');
    await press('Book visit');

    expect(await findQrCode()).toBeOnTheScreen();
  });
});

describe('a booked visit', () => {
  test('shows its QR code from a cold start with no network', async () => {
    const { path } = await openBooking();
    await goOffline();

    await relaunchApp(path);

    expect(await findQrCode()).toBeOnTheScreen();
  });

  test('can be moved to another clinic', async () => {
    const { booking, savedBooking } = await openBooking();

    await press('Change the clinic');
    await press(/Cardiff Sample Clinic/);
    await choose('1:00pm');
    await press('Move visit');
    await screen.findByText('Your visit has moved.');

    expect(await savedBooking()).toMatchObject({
      id: booking.id,
      clinicName: 'Cardiff Sample Clinic',
    });
  });

  test('can be cancelled', async () => {
    const { savedBooking } = await openBooking();

    await press('Cancel this visit');
    await press('Cancel visit');
    await screen.findByRole('heading', { name: 'Choose a clinic' });

    expect(await savedBooking()).toBeNull();
  });

  test('that was missed can be booked again', async () => {
    await openBooking();
    await world.setClock('2027-06-14T11:00:00Z');
    await returnToApp();

    await press('Choose a new time');
    await choose('9:00am');
    await press('Move visit');
    await findQrCode();

    expect(screen.getByText('Fri 18 Jun at 9:00am')).toBeOnTheScreen();
  });

  test('gives way to a confirmation once the clinic checks it in', async () => {
    const { booking } = await openBooking();

    await checkIn(world, booking);
    await returnToApp();

    expect(screen.getByText("You've been checked in")).toBeOnTheScreen();
  });
});
