import type { INestApplicationContext } from '@nestjs/common';
import { Database } from '@rowan/server/database/database';
import { kits, profiles, staff, staffSignIns, users } from '@rowan/server/database/schema';
import { Vault } from '@rowan/server/encryption/vault';
import { desc, eq } from 'drizzle-orm';
import type { Fakes } from '../fakes/fakes';
import type { Mail } from '../fakes/mailbox';
import type { PaymentSwitches } from '../fakes/payment-behaviour';
import { authenticatorCode } from '../server/authenticator-code';
import type { KitOutside } from './kit-moves';

const KITS_SHOWN = 6;
const MAIL_SHOWN = 30;

export interface WorldView {
  now: Date;
  kits: KitOutside[];
  mail: Mail[];
  authenticators: { email: string; code: string }[];
  payments: PaymentSwitches;
}

export async function newestKits(app: INestApplicationContext): Promise<KitOutside[]> {
  const vault = app.get(Vault);
  const rows = await app
    .get(Database)
    .select({ kit: kits, email: users.email, details: profiles.sealedDetails })
    .from(kits)
    .innerJoin(users, eq(users.id, kits.userId))
    .innerJoin(profiles, eq(profiles.userId, kits.userId))
    .orderBy(desc(kits.orderedAt))
    .limit(KITS_SHOWN);
  return rows.map(({ kit, email, details }) => ({
    ...kit,
    email,
    sex: vault.open(profiles.sealedDetails, kit.userId, details).sexAtBirth,
    markerCodes: vault.open(kits.sealedMarkerCodes, kit.id, kit.sealedMarkerCodes),
  }));
}

async function authenticators(app: INestApplicationContext): Promise<WorldView['authenticators']> {
  const db = app.get(Database);
  const signingIn = await db
    .select({ email: staff.email })
    .from(staffSignIns)
    .innerJoin(staff, eq(staff.id, staffSignIns.staffId));
  return Promise.all(
    signingIn.map(async ({ email }) => ({
      email,
      code: await authenticatorCode(db, app.get(Vault), email),
    })),
  );
}

export async function viewWorld(app: INestApplicationContext, fakes: Fakes): Promise<WorldView> {
  return {
    now: fakes.clock.now(),
    kits: await newestKits(app),
    mail: fakes.mailbox.read().slice(0, MAIL_SHOWN),
    authenticators: await authenticators(app),
    payments: fakes.paymentGateway.switches,
  };
}
