import type { Database } from '../../db/database';

/** Returns the latest `limit` rows, oldest first. */
export async function listAuditRows(db: Database, limit: number) {
  const rows = await db
    .selectFrom('auditLog')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.reverse();
}
