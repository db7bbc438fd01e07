// Bounds how many expensive requests one process runs at once, so that they
// exhaust neither its memory nor its connection pool.

import { ApiError } from '@voiela/shared';
import type { Request } from 'express';
import pLimit, { type LimitFunction } from 'p-limit';
import { getClientKey } from './rateLimiting';

const MAX_PENDING_COUNT = 1000;
export const MAX_PENDING_COUNT_PER_CLIENT = 200;

interface ConcurrencyLimit {
  name: string;
  maxRunning: number;
  maxRunningPerClient?: number;
}

interface ClientQueue {
  runInTurn: LimitFunction;
  /** Running and waiting tasks. */
  pendingCount: number;
}

/**
 * A task passes through its client's queue, then the shared one. A client's
 * backlog therefore delays others by at most `maxRunningPerClient` tasks.
 */
export function createConcurrencyLimiter({
  name,
  maxRunning,
  maxRunningPerClient = maxRunning,
}: ConcurrencyLimit) {
  const runInSharedTurn = pLimit(maxRunning);
  const queueByClient = new Map<string, ClientQueue>();
  let pendingCount = 0;

  async function runTask<Result>(
    request: Request,
    task: () => Promise<Result>
  ): Promise<Result> {
    const clientKey = getClientKey(request);
    const queue = queueByClient.get(clientKey) ?? {
      runInTurn: pLimit(maxRunningPerClient),
      pendingCount: 0,
    };
    if (
      pendingCount >= MAX_PENDING_COUNT ||
      queue.pendingCount >= MAX_PENDING_COUNT_PER_CLIENT
    ) {
      throw new ApiError('service_unavailable', `Queue "${name}" is full.`);
    }
    const runIfConnected = () => {
      if (!request.socket.destroyed) return task();
      throw new ApiError('invalid_request', 'The client disconnected.');
    };

    queueByClient.set(clientKey, queue);
    queue.pendingCount += 1;
    pendingCount += 1;
    try {
      return await queue.runInTurn(() => runInSharedTurn(runIfConnected));
    } finally {
      pendingCount -= 1;
      queue.pendingCount -= 1;
      if (queue.pendingCount === 0) queueByClient.delete(clientKey);
    }
  }

  return { runTask };
}
