// A change of email: requested with the password, confirmed from the new address.

import { ApiError, DAY_MS, type EmailChangeRequest } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { isUniqueViolation } from '../../db/errors';
import { addEditedFields } from '../accounts/updateProfile';
import { lockUserRow } from '../accounts/users';
import { enqueueJob } from '../queue/enqueueJob';
import { consumeInTransaction } from '../rateLimits/rateLimiter';
import { runWithCurrentPassword } from './credentials';
import { EMAIL_CHANGE_MAIL_JOB } from './emailChangeMail';
import { assertLinkMailConfigured } from './passwordMail';
import { revokeLinks } from './revokeCredentials';
import { hashSecret } from './secrets';
import { enqueueSecurityNotice } from './securityNotices';

const EMAIL_CHANGE_TTL_MS = DAY_MS;
const EMAIL_CHANGE_RATE_LIMIT = {
  name: 'email_changes',
  maxCount: 5,
  windowSeconds: 3600,
};

function createInvalidLinkError(): ApiError {
  return new ApiError('invalid_link', 'token is unknown, used or expired.');
}

/**
 * Replaces any pending change. It does not look `email` up, so that neither the
 * response nor its timing reveals another account.
 */
export async function requestEmailChange(
  context: ServerContext,
  userId: string,
  { email, currentPassword, language }: EmailChangeRequest
): Promise<void> {
  assertLinkMailConfigured(context);
  const credentials = { userId, currentPassword };
  await runWithCurrentPassword(context, credentials, async (trx, user) => {
    if (email === user.email) {
      throw new ApiError('invalid_request', 'email is the current address.', {
        email: 'email_unchanged',
      });
    }
    await consumeInTransaction(trx, EMAIL_CHANGE_RATE_LIMIT, userId);
    const expiresAt = new Date(
      context.getCurrentTime().getTime() + EMAIL_CHANGE_TTL_MS
    );
    await trx.deleteFrom('emailChanges').where('userId', '=', userId).execute();
    await trx
      .insertInto('emailChanges')
      .values({ userId, newEmail: email, language, expiresAt })
      .execute();
    await enqueueJob(trx, EMAIL_CHANGE_MAIL_JOB, { userId }, { key: userId });
  });
}

/** Returns the pending change of `token`, or throws `invalid_link`. */
export function getEmailChange(db: Database, token: string, now: Date) {
  return db
    .selectFrom('emailChanges')
    .select(['userId', 'newEmail', 'language'])
    .where('tokenHash', '=', hashSecret(token))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => createInvalidLinkError());
}

async function applyEmailChange(
  trx: Database,
  token: string,
  now: Date
): Promise<void> {
  const { userId } = await getEmailChange(trx, token, now);
  const user = await lockUserRow(trx, userId);
  // Read again, since the lock's previous holder may have revoked the link.
  const { newEmail, language } = await getEmailChange(trx, token, now);
  await trx
    .updateTable('users')
    .set({ email: newEmail, editedFields: addEditedFields(user, ['email']) })
    .where('id', '=', userId)
    .execute();
  await revokeLinks(trx, userId);
  await enqueueSecurityNotice(trx, {
    kind: 'email_changed',
    email: user.email,
    language,
    createdAt: now,
  });
}

/** Also throws `invalid_link` if another account has taken the address. */
export async function confirmEmailChange(
  { db, getCurrentTime }: ServerContext,
  token: string
): Promise<void> {
  try {
    await db
      .transaction()
      .execute(trx => applyEmailChange(trx, token, getCurrentTime()));
  } catch (error) {
    if (!isUniqueViolation(error, 'users_email_key')) throw error;
    throw createInvalidLinkError();
  }
}
