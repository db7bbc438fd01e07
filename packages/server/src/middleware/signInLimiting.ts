import type { Request } from 'express';
import type { ServerContext } from '../context';
import { createRateLimiter } from '../services/rateLimits/rateLimiter';
import { getClientNetwork } from './rateLimiting';

export const SIGN_IN_FAILURE_LIMIT = {
  name: 'sign_in_failures',
  maxCount: 200,
  windowSeconds: 300,
};

/**
 * Limits password guesses per client network. An attempt is counted before it
 * runs, which bounds parallel guesses. A success is refunded, because many
 * phones share a carrier's address.
 */
export function createSignInLimiter(context: ServerContext) {
  const limiter = createRateLimiter(context, SIGN_IN_FAILURE_LIMIT);
  return {
    async runAttempt<Result>(
      request: Request,
      attempt: () => Promise<Result>
    ): Promise<Result> {
      const network = getClientNetwork(request);
      await limiter.consume(network);
      const result = await attempt();
      await limiter.refund(network);
      return result;
    },
  };
}
