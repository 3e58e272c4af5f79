import { Injectable } from '@nestjs/common';
import { londonDate } from '@rowan/core/calendar';
import { isOldEnough, TOO_YOUNG } from '@rowan/core/profile/age';
import { type Profile, profileDetailsSchema, type ProfileInput } from '@rowan/core/profile/profile';
import { eq } from 'drizzle-orm';
import { Database, type Executor, onlyRow, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { invalidField, notFound } from '../http/api-error';
import { Clock } from '../platform/clock';
import { profiles } from './profile.tables';

type SaveListener = (tx: Transaction, userId: string) => Promise<void>;

@Injectable()
export class ProfileService {
  private readonly saveListeners: SaveListener[] = [];

  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  async find(userId: string, db: Executor = this.db): Promise<Profile | null> {
    const [row] = await db.select().from(profiles).where(eq(profiles.userId, userId));
    return row ? this.open(row) : null;
  }

  async get(userId: string, db: Executor = this.db): Promise<Profile> {
    const profile = await this.find(userId, db);
    if (!profile) throw notFound('profile');
    return profile;
  }

  /** For areas that depend on the profile. The listener's work commits with the save. */
  onSave(listener: SaveListener): void {
    this.saveListeners.push(listener);
  }

  async save(userId: string, input: ProfileInput): Promise<Profile> {
    const now = this.clock.now();
    if (!isOldEnough(input.dob, londonDate(now))) throw invalidField('dob', TOO_YOUNG);

    const sealedDetails = this.vault.seal(
      profiles.sealedDetails,
      userId,
      profileDetailsSchema.parse(input),
    );
    return this.db.transaction(async (tx) => {
      const row = await tx
        .insert(profiles)
        .values({ userId, sealedDetails, consentAt: now })
        .onConflictDoUpdate({ target: profiles.userId, set: { sealedDetails } })
        .returning()
        .then(onlyRow);
      for (const listener of this.saveListeners) await listener(tx, userId);
      return this.open(row);
    });
  }

  private open({ userId, sealedDetails, consentAt }: typeof profiles.$inferSelect): Profile {
    const details = this.vault.open(profiles.sealedDetails, userId, sealedDetails);
    return { userId, ...details, consentAt: consentAt.toISOString() };
  }
}
