// Creates and drops databases on the server that DATABASE_URL names.

import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { loadEnvironment } from '../../config/loadEnvironment';

// Debian's default configuration requires a password on TCP but not on this socket.
const SOCKET_DIRECTORY = '/var/run/postgresql';

function getLocalServerUrl(): string {
  const { PGHOST, PGUSER } = process.env;
  const hasSocket = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  const host = PGHOST ?? (hasSocket ? SOCKET_DIRECTORY : 'localhost');
  const user = encodeURIComponent(PGUSER ?? userInfo().username);
  return `postgres://${user}@localhost/postgres?host=${host}`;
}

/** Returns the URL of `databaseName` on DATABASE_URL's server, else the local one. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(loadEnvironment().DATABASE_URL || getLocalServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function generateDatabaseName(prefix: string): string {
  return `voiela_${prefix}_${randomBytes(6).toString('hex')}`;
}

export async function runAdminQuery(text: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  name: string,
  template = 'template0'
): Promise<void> {
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`
  );
}
