// Migrates one template database, which each test server copies.

import type { TestProject } from 'vitest/node';
import { parseConfig } from '../../config/config';
import { createContext } from '../../context';
import { migrateDatabase } from '../../db/migrate';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from './databaseAdmin';

export default async function createTemplateDatabase(project: TestProject) {
  const name = generateDatabaseName('template');
  await createDatabase(name);
  const context = createContext(
    parseConfig({ DATABASE_URL: getDatabaseUrl(name) })
  );
  await migrateDatabase(context);
  await context.pool.end();
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
