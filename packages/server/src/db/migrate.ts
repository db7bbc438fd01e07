import { Migrator } from 'kysely';
import type { ServerContext } from '../context';
import { MIGRATIONS } from './migrations';

/** Applies pending migrations under a lock, and returns how many ran. */
export async function migrateDatabase({
  db,
  pool,
}: ServerContext): Promise<number> {
  const { runMigrations } = await import('graphile-worker');
  await runMigrations({ pgPool: pool });
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw error as Error;
  return results.length;
}
