import type { Instant } from '@rowan/core/calendar';
import type { ClinicBooking } from '@rowan/core/clinics/booking';
import {
  type Clinic,
  type ClinicChange,
  type ClinicDetails,
  type ManagedClinic,
  type Period,
  WEEKDAYS,
} from '@rowan/core/clinics/clinic';
import type { Kit } from '@rowan/core/kits/kit';
import type { Customer } from './customers';
import { orderKit, SAMPLE_ORDER } from './orders';
import type { World } from './world';

export function everyDay(...periods: Period[]): ClinicDetails['hours'] {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, periods])) as ClinicDetails['hours'];
}

function sampleIn(
  place: string,
  town: string,
  postcode: string,
): Pick<ClinicDetails, 'name' | 'address'> {
  return {
    name: `${place} Sample Clinic`,
    address: { line1: '2 Sample Road', line2: null, town, postcode },
  };
}

/** It has one place every half hour, from eight until five, every day. */
export const SAMPLE_CLINIC: ClinicDetails = {
  ...sampleIn('Leeds', 'Leeds', 'LS1 4AP'),
  slotMinutes: 30,
  capacity: 1,
  hours: everyDay({ opens: '08:00', closes: '17:00' }),
  closedDates: [],
  isOpen: true,
};

const WORKING_WEEK: ClinicDetails['hours'] = {
  ...everyDay({ opens: '07:30', closes: '12:00' }, { opens: '13:00', closes: '16:00' }),
  saturday: [{ opens: '08:00', closes: '11:00' }],
  sunday: [],
};

export async function addClinic(
  world: World,
  details: Partial<ClinicDetails> = {},
): Promise<ManagedClinic> {
  const operations = await world.as('operations');
  return operations.post('/staff/clinics', { ...SAMPLE_CLINIC, ...details });
}

/** Five more around the country, none of them in Leeds. */
export function addSampleClinics(world: World): Promise<ManagedClinic[]> {
  const places = [
    sampleIn("King's Cross", 'London', 'N1C 4AG'),
    sampleIn('Soho', 'London', 'W1D 3QU'),
    sampleIn('Manchester', 'Manchester', 'M1 1AE'),
    sampleIn('Cardiff', 'Cardiff', 'CF10 1EP'),
    sampleIn('Edinburgh', 'Edinburgh', 'EH1 1YZ'),
  ];
  return Promise.all(
    places.map((place) => addClinic(world, { ...place, hours: WORKING_WEEK, capacity: 2 })),
  );
}

export async function changeClinic(
  world: World,
  clinic: ManagedClinic,
  change: Partial<ClinicChange>,
): Promise<ManagedClinic> {
  const operations = await world.as('operations');
  return operations.put(`/staff/clinics/${clinic.id}`, { ...clinic, ...change });
}

export async function orderClinicKit(
  customer: Customer,
  markerCodes = SAMPLE_ORDER.markerCodes,
): Promise<Kit> {
  const { kit } = await orderKit(customer, { collection: 'clinic', markerCodes });
  return kit;
}

export async function freeSlots(customer: Customer, clinic: { id: string }): Promise<Instant[]> {
  const { slots } = await customer.get<Clinic>(`/clinics/${clinic.id}`);
  return slots;
}

/** Without a time, it takes a slot a day or two away, which cannot slip into the past meanwhile. */
export async function bookVisit(
  customer: Customer,
  kit: { id: string },
  clinic: { id: string },
  slotStart?: Instant,
): Promise<ClinicBooking> {
  slotStart ??= (await freeSlots(customer, clinic))[20];
  return customer.post('/bookings', { kitId: kit.id, clinicId: clinic.id, slotStart });
}

export async function checkIn(world: World, { code }: { code: string }): Promise<ClinicBooking> {
  const operations = await world.as('operations');
  return operations.post('/staff/bookings/check-in', { code });
}
