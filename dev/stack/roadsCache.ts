import path from 'node:path';
import pg from 'pg';

/** Returns the ROADS_DIR of a development database. Each database has its own. */
export function getRoadsCacheDirectory(databaseUrl: string): string {
  const { database = '' } = new pg.Client(databaseUrl);
  return path.join(
    import.meta.dirname,
    '../../.cache/roads',
    encodeURIComponent(database)
  );
}
