import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS, type Verification } from '@rowan/core/sign-in';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte } from 'drizzle-orm';
import { hashOf, randomSecret } from '../access/tokens';
import { Database, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { ApiError, unavailable } from '../http/api-error';
import { Jobs } from '../jobs/jobs';
import { Clock } from '../platform/clock';
import { Log } from '../platform/log';
import { type Email, Mailer } from '../platform/mailer';
import { Settings } from '../platform/settings';
import { networkOf } from './caller-network';
import { HourlyLimit } from './hourly-limit';
import { type Audience, signInCodes } from './sign-in.tables';

const CODES_PER_ADDRESS_PER_HOUR = 10;

const REFUSALS = {
  wrong_code: "That code isn't right. Check the newest email and try again.",
  expired_code: 'That code or link has expired or been used. Ask for a new one.',
  too_many_attempts: 'That was too many wrong tries. Ask for a new code.',
};
type Refusal = keyof typeof REFUSALS;

const idOf = (audience: Audience, email: string): string => `${audience}:${email}`;
const codeHashOf = (code: string): string => hashOf(code).toString('hex');

/** The emailed one-time codes that both customers and staff sign in with. */
@Injectable()
export class SignInCodesService {
  private readonly byAddress: HourlyLimit;
  private readonly byCaller: HourlyLimit;

  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly log: Log,
    settings: Settings,
    jobs: Jobs,
  ) {
    this.byAddress = new HourlyLimit(db, 'address', CODES_PER_ADDRESS_PER_HOUR);
    this.byCaller = new HourlyLimit(db, 'caller', settings.codeRequestsPerCallerPerHour);
    jobs.everyMinute('forget_expired_codes', () => this.forgetExpired());
  }

  /** Replaces any code that this address already has. */
  async issue(
    audience: Audience,
    email: string,
    callerIp: string,
  ): Promise<{ code: string; linkToken: string }> {
    const id = idOf(audience, email);
    await this.byCaller.count(networkOf(callerIp));
    await this.byAddress.count(id);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const linkToken = randomSecret();
    const fresh = {
      sealedCodeHash: this.vault.seal(signInCodes.sealedCodeHash, id, codeHashOf(code)),
      linkHash: hashOf(linkToken),
      wrongTries: 0,
      expiresAt: addMinutes(this.clock.now(), CODE_LIFETIME_MINUTES),
    };
    await this.db
      .insert(signInCodes)
      .values({ id, audience, email, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.id, set: fresh });
    return { code, linkToken };
  }

  /** The email is sent here and not from the queue, where the code would have to be stored. */
  async deliver(email: Email): Promise<void> {
    try {
      await this.mailer.send(email);
    } catch (err) {
      this.log.error({ err }, 'A sign-in code could not be sent');
      throw unavailable(
        'mail_unavailable',
        "We couldn't send your code. Check the address and try again.",
      );
    }
  }

  /** Uses the code or link up, and gives the email address that it proves. */
  async redeem(audience: Audience, proof: Verification): Promise<string> {
    // A refusal is thrown after the transaction, so that the wrong try is not rolled back.
    const outcome = await this.db.transaction((tx) => this.attempt(tx, audience, proof));
    if (typeof outcome === 'object') return outcome.email;
    const message = REFUSALS[outcome];
    throw new ApiError(400, {
      code: outcome,
      message,
      fields: { ['token' in proof ? 'token' : 'code']: message },
    });
  }

  /** Removes the address's code, and its count of requests, whose hash a guess could match. */
  async forget(tx: Transaction, audience: Audience, email: string): Promise<void> {
    const id = idOf(audience, email);
    await tx.delete(signInCodes).where(eq(signInCodes.id, id));
    await this.byAddress.forget(tx, id);
  }

  private async attempt(
    tx: Transaction,
    audience: Audience,
    proof: Verification,
  ): Promise<{ email: string } | Refusal> {
    const isNamed =
      'token' in proof
        ? eq(signInCodes.linkHash, hashOf(proof.token))
        : eq(signInCodes.id, idOf(audience, proof.email));
    const [live] = await tx
      .select()
      .from(signInCodes)
      .where(
        and(
          isNamed,
          eq(signInCodes.audience, audience),
          gt(signInCodes.expiresAt, this.clock.now()),
        ),
      )
      .for('update');
    if (!live) return 'expired_code';
    if (live.wrongTries >= MAX_CODE_ATTEMPTS) return 'too_many_attempts';

    const codeHash = this.vault.open(signInCodes.sealedCodeHash, live.id, live.sealedCodeHash);
    if ('code' in proof && codeHashOf(proof.code) !== codeHash) {
      const wrongTries = live.wrongTries + 1;
      await tx.update(signInCodes).set({ wrongTries }).where(isNamed);
      return wrongTries < MAX_CODE_ATTEMPTS ? 'wrong_code' : 'too_many_attempts';
    }
    await tx.delete(signInCodes).where(isNamed);
    return { email: live.email };
  }

  private async forgetExpired(): Promise<void> {
    await this.db.delete(signInCodes).where(lte(signInCodes.expiresAt, this.clock.now()));
  }
}
