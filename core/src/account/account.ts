import type { Instant } from '../calendar';
import type { StaffRole } from '../roles';

export interface Account {
  id: string;
  email: string;
  createdAt: Instant;
  deletionRequestedAt: Instant | null;
  purgeDueAt: Instant | null;
}

/** A phone that is signed in. */
export interface Device {
  id: string;
  name: string | null;
  signedInAt: Instant;
  isCurrent: boolean;
}

/** One time that a member of staff opened or changed the customer's records. */
export interface StaffAccess {
  id: number;
  role: StaffRole;
  what: string;
  at: Instant;
}
