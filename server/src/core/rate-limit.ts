import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { poolOf } from './database/database';
import { TooOften } from './http/api-error';
import { hashSecret } from './secrets';

/** Counts attempts in the database, so that the limit holds across processes. */
export class RateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(db: DataSource, name: string, attempts: number, perMs: number) {
    this.limiter = new RateLimiterPostgres({
      storeClient: poolOf(db),
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: attempts,
      duration: perMs / 1000,
    });
  }

  /** Refuses with 429 once the key has used up its attempts. */
  async spend(key: string): Promise<void> {
    try {
      await this.limiter.consume(hashSecret(key));
    } catch (refusal) {
      throw refusal instanceof RateLimiterRes
        ? new TooOften(refusal.msBeforeNext)
        : refusal;
    }
  }

  async refund(key: string): Promise<void> {
    await this.limiter.reward(hashSecret(key));
  }

  async forget(key: string): Promise<void> {
    await this.limiter.delete(hashSecret(key));
  }
}

export async function pruneRateLimits(db: DataSource): Promise<void> {
  await db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
