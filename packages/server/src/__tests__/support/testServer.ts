// The real app on its own PostgreSQL database, with a settable clock.

import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, inject, onTestFinished, vi } from 'vitest';
import { createApp } from '../../app';
import { parseConfig, type Environment } from '../../config/config';
import { createContext } from '../../context';
import { createRunnerOptions } from '../../jobs/runnerOptions';
import { runOps } from '../../scripts/runOps';
import { listTags } from '../../services/accounts/tags';
import { hashPassword } from '../../services/auth/passwords';
import { createSession } from '../../services/auth/sessions';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from './databaseAdmin';
import { buildSubscriberRow, OPERATOR, PASSWORD } from './fixtures';
import { startSmtpInbox } from './smtpInbox';
import { formatCsv, withTempFile } from './tempFiles';

// A token issued at this time stays valid wherever a test sets the clock.
const FAR_FUTURE = new Date('2099-01-01');
const passwordHash = await hashPassword(PASSWORD);

async function startTestServer(environment: Environment) {
  const databaseName = generateDatabaseName('test');
  await createDatabase(databaseName, inject('templateDatabase'));
  const inbox = await startSmtpInbox();
  const config = parseConfig({
    DATABASE_URL: getDatabaseUrl(databaseName),
    PUBLIC_URL: 'https://api.example.org',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Voielà <no-reply@example.org>',
    TRUST_PROXY: 'loopback',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  let fixedTime: Date | null = null;
  const context = {
    ...createContext(config),
    getCurrentTime: () => fixedTime ?? new Date(),
  };
  const listener = createApp(context).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const server = {
    context,
    url,
    inbox,
    /** A supertest client without a token. */
    api: supertest(url),

    /** Freezes the server's clock. Null restores the real one. */
    setTime(time: Date | string | number | null) {
      fixedTime = time === null ? null : new Date(time);
    },

    async runOps(...args: string[]) {
      const lines: string[] = [];
      const printLine = (line: string) => lines.push(line);
      const exitCode = await runOps(args, () => context, {
        printLine,
        printErrorLine: printLine,
      });
      return { exitCode, output: lines.join('\n') };
    },

    /** Runs `ops import <kind>` on a file that holds `content`. */
    runImport(
      kind: string,
      content: string | Uint8Array,
      ...options: string[]
    ) {
      return withTempFile(content, file =>
        server.runOps('import', kind, file, ...options)
      );
    },

    /** Runs each queued job now, including delayed jobs and pending retries. */
    async runQueuedJobs() {
      await context.pool.query(`select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs), run_at => now())`);
      await runOnce({ ...createRunnerOptions(context), pgPool: context.pool });
      // runOnce resolves before it has recorded the last job's outcome.
      await vi.waitUntil(async () => {
        const { rowCount } = await context.pool.query(
          'select from graphile_worker.jobs where locked_at is not null'
        );
        return rowCount === 0;
      }, 20_000);
    },

    /** Imports a subscriber with PASSWORD. `api` sends their access token. */
    async createSubscriber(
      rowOverrides: Record<string, string> = {},
      tagCount = 1
    ) {
      const row = buildSubscriberRow(rowOverrides);
      const extraRows = Array.from({ length: tagCount - 1 }, () => ({
        ...row,
        tag_number: buildSubscriberRow().tag_number,
      }));
      const result = await server.runImport(
        'subscribers',
        formatCsv([row, ...extraRows])
      );
      if (result.exitCode !== 0) throw new Error(result.output);
      const user = await context.db
        .updateTable('users')
        .set({ passwordHash })
        .where('customerRef', '=', row.customer_ref)
        .returning(['id', 'email', 'customerRef'])
        .executeTakeFirstOrThrow();
      const { accessToken } = await createSession(
        context.db,
        user.id,
        FAR_FUTURE
      );
      return {
        ...user,
        row,
        accessToken,
        tags: await listTags(context.db, user.id),
        api: supertest.agent(url).auth(accessToken, { type: 'bearer' }),
      };
    },

    async stop() {
      listener.close().closeAllConnections();
      await inbox.stop();
      await context.pool.end();
      await dropDatabase(databaseName);
    },
  };
  await server.runImport('operator', JSON.stringify(OPERATOR));
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a server for a whole test file. Await it at the top level. */
export async function startSuiteServer(environment: Environment = {}) {
  const server = await startTestServer(environment);
  afterAll(() => server.stop());
  return server;
}

/** Starts a server for the current test, for one that needs an empty database. */
export async function startIsolatedServer(environment: Environment = {}) {
  const server = await startTestServer(environment);
  onTestFinished(() => server.stop());
  return server;
}
