import pg from 'pg';
import { onTestFinished } from 'vitest';
import { waitUntil } from './waitUntil';

/** Blocks queries on `tableName`, which holds a request or command in flight. */
export async function lockTable(server, tableName, mode = 'access exclusive') {
  const client = new pg.Client(server.context.config.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock ${tableName} in ${mode} mode`);

  async function countBlockedQueries() {
    const { rowCount } = await client.query(`select from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`);
    return rowCount;
  }
  return {
    countBlockedQueries,
    waitForBlockedQueries: (count = 1) =>
      waitUntil(async () => (await countBlockedQueries()) >= count),
    release: () => client.end(),
  };
}
