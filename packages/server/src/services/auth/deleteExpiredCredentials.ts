import type { ServerContext } from '../../context';
import { SECURITY_NOTICE_TTL_MS } from './securityNotices';
import { REFRESH_TOKEN_TTL_MS } from './sessions';

export async function deleteExpiredCredentials({
  db,
  getCurrentTime,
}: ServerContext): Promise<void> {
  const now = getCurrentTime();
  const cutoff = new Date(now.getTime() - REFRESH_TOKEN_TTL_MS);
  await db.deleteFrom('authSessions').where('rotatedAt', '<', cutoff).execute();
  await db.deleteFrom('authTokens').where('issuedAt', '<', cutoff).execute();
  await db.deleteFrom('passwordLinks').where('expiresAt', '<', now).execute();
  await db.deleteFrom('emailChanges').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('securityNotices')
    .where('createdAt', '<', new Date(now.getTime() - SECURITY_NOTICE_TTL_MS))
    .execute();
  await db.deleteFrom('loginAttempts').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('rateLimits')
    .where('expire', '<', now.getTime())
    .execute();
}
