// One-time links that set a user's first or forgotten password.

import { ApiError, DAY_MS, HOUR_MS } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { buildPageUrl } from './buildPageUrl';
import { clearLoginAttempts } from './loginLock';
import { hashPassword } from './passwords';
import { revokeCredentials } from './revokeCredentials';
import { generateToken, hashSecret } from './secrets';

export type PasswordLinkPurpose = 'invitation' | 'reset';

const LINK_TTL_MS: Record<PasswordLinkPurpose, number> = {
  invitation: 7 * DAY_MS,
  reset: HOUR_MS,
};

export async function createPasswordLink(
  { config, db, getCurrentTime }: ServerContext,
  user: { id: string; email: string },
  purpose: PasswordLinkPurpose
): Promise<string> {
  const token = generateToken();
  const url = buildPageUrl(config, `/password/set?token=${token}`);
  await db
    .insertInto('passwordLinks')
    .values({
      tokenHash: hashSecret(token),
      userId: user.id,
      email: user.email,
      expiresAt: new Date(getCurrentTime().getTime() + LINK_TTL_MS[purpose]),
    })
    .execute();
  return url;
}

/** Returns the link's user, or throws `invalid_link`. Locks both rows. */
export function getPasswordLinkUser(db: Database, token: string, now: Date) {
  return db
    .selectFrom('users')
    .innerJoin('passwordLinks as link', 'link.userId', 'users.id')
    .select(['users.id', 'users.email'])
    .where('link.tokenHash', '=', hashSecret(token))
    .where('link.expiresAt', '>', now)
    .whereRef('link.email', '=', 'users.email')
    .where('users.deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('invalid_link', 'token is unknown, used or expired.')
    );
}

/** Sets the password, then revokes the user's sessions, links and lock. */
export async function setPasswordFromLink(
  { db, getCurrentTime }: ServerContext,
  token: string,
  password: string
): Promise<void> {
  await db.transaction().execute(async trx => {
    const user = await getPasswordLinkUser(trx, token, getCurrentTime());
    await trx
      .updateTable('users')
      .set({ passwordHash: await hashPassword(password) })
      .where('id', '=', user.id)
      .execute();
    await revokeCredentials(trx, user.id);
    await clearLoginAttempts(trx, user.email);
  });
}
