import { eq, getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashOf } from '../access/tokens';
import type { Database, Executor } from '../database/database';
import { ApiError } from '../http/api-error';
import { rateLimits } from './sign-in.tables';

const disguised = (key: string): string => hashOf(key).toString('base64url');

/** Counted in the database, so that the limit holds across instances. */
export class HourlyLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(db: Database, name: string, perHour: number) {
    this.limiter = new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: name,
      points: perHour,
      duration: 3600,
    });
  }

  async forget(db: Executor, key: string): Promise<void> {
    await db.delete(rateLimits).where(eq(rateLimits.key, this.limiter.getKey(disguised(key))));
  }

  async count(key: string): Promise<void> {
    try {
      await this.limiter.consume(disguised(key));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const minutes = Math.max(2, Math.ceil(refusal.msBeforeNext / 60_000));
      throw new ApiError(429, {
        code: 'rate_limited',
        message: `That's too many tries for now. Try again in ${minutes} minutes.`,
      });
    }
  }
}
