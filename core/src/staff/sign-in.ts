import { z } from 'zod';
import { sixDigitCode } from '../fields';

export const STAFF_SESSION_HOURS = 12;

/** What the emailed code earns: the right to try an authenticator code, and nothing else. */
export interface SecondStep {
  ticket: string;
  /** For someone who has no authenticator yet: the QR code's text, and its key for typing. */
  enrolment: { uri: string; key: string } | null;
}

export const authenticatorCodeSchema = z.object({
  ticket: z.string().max(100),
  code: sixDigitCode,
});
export type AuthenticatorCode = z.infer<typeof authenticatorCodeSchema>;
