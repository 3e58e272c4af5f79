import { addClinic, freeSlots, orderClinicKit } from '@rowan/dev/harness/clinics';
import { newCustomer } from '@rowan/dev/harness/customers';

export const MONDAY_NOON = '2027-01-11T12:00:00.000Z';
export const THURSDAY_NINE = '2027-01-14T09:00:00.000Z';
export const FRIDAY_NINE = '2027-01-15T09:00:00.000Z';

/** A customer with a clinic kit, at this clinic or a new one. Requests give the whole reply. */
export async function visitor(world, at?) {
  const clinic = at ?? (await addClinic(world));
  const customer = await newCustomer(world);
  const kit = await orderClinicKit(customer);
  return {
    clinic,
    customer,
    kit,
    book: (slotStart = THURSDAY_NINE) =>
      customer.send('POST', '/bookings', { kitId: kit.id, clinicId: clinic.id, slotStart }),
    slots: () => freeSlots(customer, clinic),
    kitNow: async () => (await customer.get('/kits')).find(({ id }) => id === kit.id),
    messages: async () =>
      (await customer.get('/notifications')).filter(({ kind }) => kind === 'booking'),
  };
}

/** The same, booked in for Thursday at nine. */
export async function bookedVisitor(world, at?) {
  const person = await visitor(world, at);
  const { body: booking } = await person.book();
  const path = `/bookings/${booking.id}`;
  return {
    ...person,
    booking,
    move: (slotStart, clinicId = booking.clinicId) =>
      person.customer.send('PATCH', path, { clinicId, slotStart }),
    cancel: () => person.customer.send('DELETE', path),
  };
}
