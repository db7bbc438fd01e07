// Renders documents off the main thread, so that they stall no other request.

import { ApiError, MINUTE_MS } from '@voiela/shared';
import type { Piscina } from 'piscina';
import type { DocumentData } from './types';

type WorkerPool = Piscina<DocumentData, Uint8Array>;

const MAX_THREAD_COUNT = 2;
const MAX_QUEUED_DOCUMENTS = 200;

let poolPromise: Promise<WorkerPool> | undefined;

async function createWorkerPool(): Promise<WorkerPool> {
  const { Piscina } = await import('piscina');
  return new Piscina({
    // build.ts emits an entry point of the same name beside the bundled server.
    filename: new URL('./documentWorker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: MINUTE_MS,
  });
}

export async function renderInWorker(data: DocumentData): Promise<Buffer> {
  poolPromise ??= createWorkerPool();
  const pool = await poolPromise;
  if (pool.queueSize >= MAX_QUEUED_DOCUMENTS) {
    throw new ApiError(
      'service_unavailable',
      `${MAX_QUEUED_DOCUMENTS} documents are already waiting to be rendered.`
    );
  }
  return Buffer.from(await pool.run(data));
}
