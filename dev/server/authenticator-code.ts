import type { Database } from '@rowan/server/database/database';
import { staff, staffSignIns } from '@rowan/server/database/schema';
import type { Vault } from '@rowan/server/encryption/vault';
import { conflict } from '@rowan/server/http/api-error';
import { eq } from 'drizzle-orm';
import { HOTP, TOTP } from 'otpauth';

/** Plays the authenticator app of a member of staff who has entered their emailed code. */
export async function authenticatorCode(
  db: Database,
  vault: Vault,
  email: string,
): Promise<string> {
  const [signIn] = await db
    .select({ id: staff.id, lastCodeStep: staff.lastCodeStep, sealedKey: staffSignIns.sealedKey })
    .from(staffSignIns)
    .innerJoin(staff, eq(staff.id, staffSignIns.staffId))
    .where(eq(staff.email, email));
  if (!signIn) throw conflict('no_sign_in', 'Enter the emailed code in the console first.');

  // A code works once, so a second sign-in within 30 seconds takes the next one.
  const counter = Math.max(TOTP.counter(), (signIn.lastCodeStep ?? 0) + 1);
  const secret = vault.open(staffSignIns.sealedKey, signIn.id, signIn.sealedKey);
  return HOTP.generate({ secret, counter });
}
