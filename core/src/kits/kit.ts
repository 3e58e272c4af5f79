import type { Address } from '../address';
import type { CalendarDate, Instant } from '../calendar';
import type { ClinicBooking } from '../clinics/booking';
import type { RejectReason } from '../results/marker-result';
import type { PreTestAnswers } from './answers';
import type { KitStatus } from './status';

export interface FailedMarker {
  markerCode: string;
  reason: RejectReason;
}

export interface Kit {
  id: string;
  subscriptionId: string;
  status: KitStatus;
  collection: 'home' | 'clinic';
  markerCodes: string[];
  priceGbp: number;
  address: Address;
  answers: PreTestAnswers | null;

  orderedAt: Instant;
  dispatchedAt: Instant | null;
  deliveredAt: Instant | null;
  collectedAt: Instant | null;
  postedAt: Instant | null;
  receivedAt: Instant | null;
  validatingAt: Instant | null;
  rejectedAt: Instant | null;
  awaitingGpAt: Instant | null;
  releasedAt: Instant | null;

  /** When the customer reported it lost. It is cleared if the kit turns up. */
  lostAt: Instant | null;
  /** What the lab could not test, once the customer may know. */
  failedMarkers: FailedMarker[];
  resultSetId: string | null;
  /** 0 for a paid kit, 1 for its free replacement, 2 for the replacement of that. */
  freeKitNumber: number;
  replacedByKitId: string | null;

  clinicBookingId: string | null;
  /** Carried by the kit so that its QR code shows offline. A cancelled booking is left out. */
  booking: ClinicBooking | null;

  /** Days without post, carried by a home kit until it is posted so that the guide works offline. */
  bankHolidays: CalendarDate[];
}
