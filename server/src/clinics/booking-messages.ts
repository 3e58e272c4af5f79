import { formatAddress } from '@rowan/core/address';
import { formatSlot } from '@rowan/core/clinics/booking';
import type { Message } from '@rowan/core/notifications/notification';
import type { BookingRow, ClinicRow } from './clinics.tables';

export type BookingNews =
  'booked' | 'moved' | 'reminder' | 'missed' | 'cancelled' | 'cancelled_by_clinic' | 'new_address';

const WHAT_TO_BRING = 'Bring your kit, and the QR code in the Rowan app.';

export function bookingMessage(news: BookingNews, booking: BookingRow, clinic: ClinicRow): Message {
  const when = formatSlot(booking.slotStart);
  const where = `${clinic.name}, ${formatAddress(clinic.address)}`;
  const details = `${when}, ${where}. ${WHAT_TO_BRING}`;
  const words: Record<BookingNews, Pick<Message, 'title' | 'body'>> = {
    booked: { title: 'Your clinic visit is booked', body: details },
    moved: { title: 'Your clinic visit has moved', body: details },
    reminder: {
      title: 'Your clinic visit is coming up',
      body: `${details} The app also says how to prepare.`,
    },
    missed: {
      title: 'Did you miss your clinic visit?',
      body: `You weren't checked in on ${when}. If you couldn't make it, choose a new time at no extra cost.`,
    },
    cancelled: {
      title: 'Your clinic visit is cancelled',
      body: `You are no longer expected on ${when}. Book another time whenever you are ready.`,
    },
    cancelled_by_clinic: {
      title: 'We have had to cancel your clinic visit',
      body: `We are sorry: ${clinic.name} can no longer see you on ${when}. Please choose a new time.`,
    },
    new_address: {
      title: 'Your clinic has a new address',
      body: `Your visit on ${when} is now at ${where}.`,
    },
  };
  return { kind: 'booking', route: `/kits/${booking.kitId}/booking`, ...words[news] };
}
