import { Secret, TOTP } from 'otpauth';

export const newAuthenticatorKey = (): string => new Secret().base32;

export function enrolmentUri(key: string, email: string): string {
  return new TOTP({ issuer: 'Rowan', label: email, secret: key }).toString();
}

/**
 * The time step that a code belongs to, or null if it is wrong or no later than the last one used.
 * This reads real time and not the Clock, because real time is what the authenticator reads.
 */
export function stepOf(code: string, key: string, lastStep: number | null): number | null {
  const timestamp = Date.now();
  const drift = TOTP.validate({ token: code, secret: key, timestamp, afterCounter: lastStep });
  return drift === null ? null : TOTP.counter({ timestamp }) + drift;
}
