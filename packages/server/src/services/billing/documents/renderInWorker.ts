// Renders documents off the main thread, so that they stall no other request.

import { MINUTE_MS } from '@voiela/shared';
import type { Piscina } from 'piscina';
import type { DocumentData } from './types';

type WorkerPool = Piscina<DocumentData, Uint8Array>;

export const MAX_RENDER_THREAD_COUNT = 2;

let poolPromise: Promise<WorkerPool> | undefined;

async function createWorkerPool(): Promise<WorkerPool> {
  const { Piscina } = await import('piscina');
  return new Piscina({
    // build.ts emits an entry point of the same name beside the bundled server.
    filename: new URL('./documentWorker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: MAX_RENDER_THREAD_COUNT,
    idleTimeout: MINUTE_MS,
  });
}

/** The first call starts a thread, which loads PDFKit and the fonts. */
export function startDocumentWorkers(): Promise<WorkerPool> {
  poolPromise ??= createWorkerPool();
  return poolPromise;
}

export async function renderInWorker(data: DocumentData): Promise<Buffer> {
  const pool = await startDocumentWorkers();
  return Buffer.from(await pool.run(data));
}
