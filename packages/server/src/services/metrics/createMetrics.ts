// The Prometheus metrics of one server process.

import { SECOND_MS } from '@voiela/shared';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../../context';
import { isDatabaseUnavailable } from '../../db/errors';
import { countJobs } from '../queue/countJobs';

interface RequestLabels {
  method: string;
  /** A route pattern, so that the number of series is bounded. */
  route: string;
  status: number;
}

export interface Metrics {
  contentType: string;
  recordRequest: (labels: RequestLabels, durationMs: number) => void;
  /** Also succeeds while the database is unavailable. */
  renderText: () => Promise<string>;
}

export function createMetrics({ config, db, pool }: ServerContext): Metrics {
  const registry = new Registry();
  // These sample the event loop continuously, so they run only if readable.
  if (config.METRICS_TOKEN) collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'voiela_http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 25],
    registers: [registry],
  });
  const connectionGauge = new Gauge({
    name: 'voiela_database_connections',
    help: 'Connections of the request pool, and queries waiting for one.',
    labelNames: ['state'],
    registers: [registry],
  });
  const databaseUpGauge = new Gauge({
    name: 'voiela_database_up',
    help: '1 if the database answered during this scrape.',
    registers: [registry],
  });
  const jobGauge = new Gauge({
    name: 'voiela_jobs',
    help: 'Jobs in the queue, which all server processes share.',
    labelNames: ['task', 'state'],
    registers: [registry],
  });

  async function updateGauges(): Promise<void> {
    connectionGauge.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
    connectionGauge.set({ state: 'idle' }, pool.idleCount);
    connectionGauge.set({ state: 'waiting' }, pool.waitingCount);

    const jobCounts = await countJobs(db).catch((error: unknown) => {
      if (isDatabaseUnavailable(error)) return null;
      throw error;
    });
    databaseUpGauge.set(jobCounts ? 1 : 0);
    jobGauge.reset();
    for (const { jobCount, ...labels } of jobCounts ?? []) {
      jobGauge.set(labels, jobCount);
    }
  }

  return {
    contentType: registry.contentType,
    recordRequest: (labels, durationMs) =>
      requestDuration.observe(labels, durationMs / SECOND_MS),
    async renderText() {
      await updateGauges();
      return registry.metrics();
    },
  };
}
