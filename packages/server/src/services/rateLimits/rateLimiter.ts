// Fixed-window counters in PostgreSQL, shared by all server processes.

import { ApiError } from '@voiela/shared';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../../context';
import { hashSecret } from '../auth/secrets';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `key`. Throws RateLimitError past the limit. */
  consume: (key: string) => Promise<void>;
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(limit: RateLimit, retryAfterSeconds: number) {
    super(
      'rate_limited',
      `Limit "${limit.name}" of ${limit.maxCount} per ${limit.windowSeconds} s exceeded.`
    );
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createRateLimiter(
  { pool }: ServerContext,
  limit: RateLimit
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
    inMemoryBlockOnConsumed: limit.maxCount + 1,
  });
  return {
    async consume(key) {
      try {
        await limiter.consume(hashSecret(key).toString('base64'));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new RateLimitError(limit, Math.ceil(error.msBeforeNext / 1000));
      }
    },
  };
}
