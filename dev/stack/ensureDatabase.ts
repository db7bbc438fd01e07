import pg from 'pg';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function runQuery(connectionString: string, text: string): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  await client.query(text).finally(() => client.end());
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_SQLSTATE)
      throw error;
    const url = new URL(databaseUrl);
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    url.pathname = '/postgres';
    await runQuery(
      url.href,
      `create database ${name} template template0 encoding 'UTF8'`
    );
  }
}

/** Creates the database if needed. A failure's message says what to do. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/voiela_dev for a role with CREATEDB.`,
      { cause: error }
    );
  }
}
