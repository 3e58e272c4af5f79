import { Injectable } from '@nestjs/common';
import { CODE_LIFETIME_MINUTES, type SignedIn, type SignInInput } from '@rowan/core/sign-in';
import { eq } from 'drizzle-orm';
import { createToken } from '../access/tokens';
import { users } from '../account/account.tables';
import { Database, onlyRow } from '../database/database';
import { Clock } from '../platform/clock';
import { Settings } from '../platform/settings';
import { SignInCodesService } from './sign-in-codes.service';
import { sessions } from './sign-in.tables';

@Injectable()
export class SignInService {
  constructor(
    private readonly db: Database,
    private readonly codes: SignInCodesService,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  async sendCode(email: string, callerIp: string): Promise<void> {
    const { code, linkToken } = await this.codes.issue('customer', email, callerIp);
    const text = [
      `Your Rowan sign-in code is ${code}`,
      `Or open this link on your phone:\n${this.settings.publicUrl}/auth/link?token=${linkToken}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.`,
    ].join('\n\n');
    await this.codes.deliver({ to: email, subject: 'Your Rowan sign-in code', text });
  }

  /** The first sign-in from an address creates its account. */
  async verify({ deviceName, ...proof }: SignInInput): Promise<SignedIn> {
    const email = await this.codes.redeem('customer', proof);
    const createdAt = this.clock.now();
    const { token, tokenHash } = createToken('customer');
    await this.db.transaction(async (tx) => {
      const user = await tx
        .insert(users)
        .values({ email, createdAt })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning({ id: users.id })
        .then(onlyRow);
      await tx.insert(sessions).values({ userId: user.id, tokenHash, deviceName, createdAt });
    });
    return { token };
  }

  async signOut(tokenHash: Buffer): Promise<void> {
    await this.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }
}
