import { Injectable } from '@nestjs/common';
import {
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPTS,
  type SignedIn,
  type TypedCode,
} from '@rowan/core/sign-in';
import {
  type AuthenticatorCode,
  type SecondStep,
  STAFF_SESSION_HOURS,
} from '@rowan/core/staff/sign-in';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, inArray, isNull, lt, lte, type SQL } from 'drizzle-orm';
import { createToken, hashOf, randomSecret } from '../access/tokens';
import { Database, type Executor, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { ApiError, invalidField } from '../http/api-error';
import { Clock } from '../platform/clock';
import { SignInCodesService } from '../sign-in/sign-in-codes.service';
import { enrolmentUri, newAuthenticatorKey, stepOf } from './authenticator';
import { staff, type StaffRow, staffSessions, staffSignIns } from './staff.tables';

const NO_ACCOUNT = {
  subject: 'Signing in to the Rowan console',
  text: "This address has no active staff account. If it should have one, ask a Rowan admin. If you didn't try to sign in, you can ignore this email.",
};

const startAgain = (cause: string): ApiError =>
  new ApiError(400, { code: 'sign_in_ended', message: `${cause} Please start again.` });

/** An emailed code, then a code from an authenticator app. */
@Injectable()
export class StaffSignInService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly codes: SignInCodesService,
  ) {}

  /** Every address is issued a code and sent an email, so the reply shows nothing of who is staff. */
  async sendCode(email: string, callerIp: string): Promise<void> {
    const { code } = await this.codes.issue('staff', email, callerIp);
    const member = await this.lockActive(this.db, eq(staff.email, email));
    const withCode = {
      subject: 'Your Rowan console sign-in code',
      text: `Your Rowan console sign-in code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, tell a Rowan admin.`,
    };
    await this.codes.deliver({ to: email, ...(member ? withCode : NO_ACCOUNT) });
  }

  async verifyEmail(proof: TypedCode): Promise<SecondStep> {
    const email = await this.codes.redeem('staff', proof);
    return this.db.transaction(async (tx) => {
      const member = await this.lockActive(tx, eq(staff.email, email));
      if (!member) throw startAgain('That sign-in has expired.');

      const { id: staffId, sealedAuthenticatorKey: enrolled } = member;
      const key = enrolled
        ? this.vault.open(staff.sealedAuthenticatorKey, staffId, enrolled)
        : newAuthenticatorKey();
      const ticket = randomSecret();
      const fresh = {
        ticketHash: hashOf(ticket),
        sealedKey: this.vault.seal(staffSignIns.sealedKey, staffId, key),
        wrongTries: 0,
        expiresAt: addMinutes(this.clock.now(), CODE_LIFETIME_MINUTES),
      };
      await tx
        .insert(staffSignIns)
        .values({ staffId, ...fresh })
        .onConflictDoUpdate({ target: staffSignIns.staffId, set: fresh });
      return { ticket, enrolment: enrolled ? null : { uri: enrolmentUri(key, email), key } };
    });
  }

  async verifyAuthenticator(proof: AuthenticatorCode): Promise<SignedIn> {
    // A refusal is thrown after the transaction, so that the wrong try is not rolled back.
    const outcome = await this.db.transaction((tx) => this.attempt(tx, proof));
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  async signOut(tokenHash: Buffer): Promise<void> {
    await this.db.delete(staffSessions).where(eq(staffSessions.tokenHash, tokenHash));
  }

  private async attempt(
    tx: Transaction,
    { ticket, code }: AuthenticatorCode,
  ): Promise<SignedIn | ApiError> {
    const isLive = and(
      eq(staffSignIns.ticketHash, hashOf(ticket)),
      gt(staffSignIns.expiresAt, this.clock.now()),
      lt(staffSignIns.wrongTries, MAX_CODE_ATTEMPTS),
    );
    const holder = tx.select({ id: staffSignIns.staffId }).from(staffSignIns).where(isLive);
    const member = await this.lockActive(tx, inArray(staff.id, holder));
    const [signIn] = await tx.select().from(staffSignIns).where(isLive);
    if (!member || !signIn) return startAgain('That sign-in has expired.');

    const key = this.vault.open(staffSignIns.sealedKey, member.id, signIn.sealedKey);
    const step = stepOf(code, key, member.lastCodeStep);
    if (step !== null) return this.openSession(tx, member.id, key, step);

    const wrongTries = signIn.wrongTries + 1;
    await tx.update(staffSignIns).set({ wrongTries }).where(isLive);
    return wrongTries < MAX_CODE_ATTEMPTS
      ? invalidField('code', "That code isn't right, or has been used. Try the next one.")
      : startAgain('That was too many wrong tries.');
  }

  private async openSession(
    tx: Transaction,
    staffId: string,
    key: string,
    lastCodeStep: number,
  ): Promise<SignedIn> {
    const now = this.clock.now();
    const sealedAuthenticatorKey = this.vault.seal(staff.sealedAuthenticatorKey, staffId, key);
    await tx
      .update(staff)
      .set({ sealedAuthenticatorKey, lastCodeStep })
      .where(eq(staff.id, staffId));
    await tx.delete(staffSignIns).where(eq(staffSignIns.staffId, staffId));
    await tx
      .delete(staffSessions)
      .where(and(eq(staffSessions.staffId, staffId), lte(staffSessions.expiresAt, now)));

    const { token, tokenHash } = createToken('staff');
    const expiresAt = addHours(now, STAFF_SESSION_HOURS);
    await tx.insert(staffSessions).values({ tokenHash, staffId, expiresAt });
    return { token };
  }

  /** The lock puts one member's tries in a line, with any change that an admin is making. */
  private async lockActive(db: Executor, isWanted: SQL): Promise<StaffRow | undefined> {
    const [member] = await db
      .select()
      .from(staff)
      .where(and(isWanted, isNull(staff.disabledAt)))
      .for('no key update');
    return member;
  }
}
