import type { Database } from '../../db/database';

export async function revokeLinks(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('passwordLinks').where('userId', '=', userId).execute();
  await db.deleteFrom('emailChanges').where('userId', '=', userId).execute();
}

/** Revokes the user's links, and every session except `keptSessionId`. */
export async function revokeCredentials(
  db: Database,
  userId: string,
  keptSessionId: string | null = null
): Promise<void> {
  await revokeLinks(db, userId);
  await db
    .deleteFrom('authSessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

/** Also deletes the password, so that only a new link or invitation gives access. */
export function resetCredentials(db: Database, userId: string): Promise<void> {
  return db.transaction().execute(async trx => {
    await trx
      .updateTable('users')
      .set({ passwordHash: null, invitedAt: null })
      .where('id', '=', userId)
      .execute();
    await revokeCredentials(trx, userId);
  });
}
