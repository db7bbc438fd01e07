// The temporary lock. It is keyed by email, so an unknown email behaves the same.

import { ApiError, MINUTE_MS } from '@voiela/shared';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { hashSecret } from './secrets';

export const MAX_LOGIN_ATTEMPTS = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

/**
 * Counts an attempt before its password is verified, which also bounds parallel
 * guesses. Attempts made during a lock do not extend it.
 */
export async function recordLoginAttempt(
  { db, getCurrentTime }: ServerContext,
  email: string
): Promise<void> {
  const now = getCurrentTime();
  const expiresAt = new Date(now.getTime() + LOCK_DURATION_MS);
  const { attemptCount } = await db
    .insertInto('loginAttempts')
    .values({ emailHash: hashSecret(email), attemptCount: 1, expiresAt })
    .onConflict(conflict =>
      conflict.column('emailHash').doUpdateSet({
        attemptCount: sql`case
          when login_attempts.expires_at <= ${now} then 1
          else login_attempts.attempt_count + 1 end`,
        expiresAt: sql`case
          when login_attempts.expires_at > ${now}
            and login_attempts.attempt_count >= ${MAX_LOGIN_ATTEMPTS}
          then login_attempts.expires_at else excluded.expires_at end`,
      })
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();

  if (attemptCount > MAX_LOGIN_ATTEMPTS) {
    throw new ApiError(
      'account_locked',
      `Sign-in is locked for 15 minutes after ${MAX_LOGIN_ATTEMPTS} failed attempts.`
    );
  }
}

/** Returns false if `email` had no recorded attempt. */
export async function clearLoginAttempts(
  db: Database,
  email: string
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('loginAttempts')
    .where('emailHash', '=', hashSecret(email))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
