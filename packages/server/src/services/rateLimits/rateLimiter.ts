// Fixed-window counters in PostgreSQL, shared by all server processes.

import { ApiError } from '@voiela/shared';
import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/database';
import { hashSecret } from '../auth/secrets';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** The part of a pg Pool that rate-limiter-flexible calls. */
interface QueryClient {
  query: (query: { text: string; values: unknown[] }) => Promise<unknown>;
}

/** The caller of a route that is open to visitors. */
export interface Sender {
  /** Null for a visitor. */
  userId: string | null;
  rateLimitKey: string;
}

export interface RateLimiter {
  /** Counts one use by `key`. Throws RateLimitError past the limit. */
  consume: (key: string) => Promise<void>;
  /** Cancels one use that `consume` counted. */
  refund: (key: string) => Promise<void>;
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
  { pool }: { pool: QueryClient },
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
  const hashKey = (key: string) => hashSecret(key).toString('base64');
  return {
    async refund(key) {
      await limiter.reward(hashKey(key));
    },
    async consume(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new RateLimitError(limit, Math.ceil(error.msBeforeNext / 1000));
      }
    },
  };
}

/**
 * Counts one use on the connection of `trx`, so that it commits or rolls back
 * with the row that it is counted for.
 */
export function consumeInTransaction(
  trx: Database,
  limit: RateLimit,
  key: string
): Promise<void> {
  const pool: QueryClient = {
    query: ({ text, values }) =>
      trx.executeQuery(CompiledQuery.raw(text, values)),
  };
  return createRateLimiter({ pool }, limit).consume(key);
}
