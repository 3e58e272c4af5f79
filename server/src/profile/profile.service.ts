import { Injectable } from '@nestjs/common';
import { londonDate } from '@rowan/core/calendar';
import { isOldEnough, TOO_YOUNG } from '@rowan/core/profile/age';
import { type Profile, profileDetailsSchema, type ProfileInput } from '@rowan/core/profile/profile';
import { eq } from 'drizzle-orm';
import { Database, type Executor, onlyRow } from '../database/database';
import { Vault } from '../encryption/vault';
import { invalidField, notFound } from '../http/api-error';
import { Clock } from '../platform/clock';
import { profiles } from './profile.tables';

@Injectable()
export class ProfileService {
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

  async save(userId: string, input: ProfileInput): Promise<Profile> {
    const now = this.clock.now();
    if (!isOldEnough(input.dob, londonDate(now))) throw invalidField('dob', TOO_YOUNG);

    const sealedDetails = this.vault.seal(
      profiles.sealedDetails,
      userId,
      profileDetailsSchema.parse(input),
    );
    const row = await this.db
      .insert(profiles)
      .values({ userId, sealedDetails, consentAt: now })
      .onConflictDoUpdate({ target: profiles.userId, set: { sealedDetails } })
      .returning()
      .then(onlyRow);
    return this.open(row);
  }

  private open({ userId, sealedDetails, consentAt }: typeof profiles.$inferSelect): Profile {
    const details = this.vault.open(profiles.sealedDetails, userId, sealedDetails);
    return { userId, ...details, consentAt: consentAt.toISOString() };
  }
}
