import type { PasswordChangeRequest } from '@voiela/shared';
import type { ServerContext } from '../../context';
import { runWithCurrentPassword } from './credentials';
import { hashPassword } from './passwords';
import { revokeCredentials } from './revokeCredentials';
import { enqueueSecurityNotice } from './securityNotices';
import type { Caller } from './sessions';

/** Keeps the caller's session, and revokes every other session and link. */
export function changePassword(
  context: ServerContext,
  { userId, sessionId }: Caller,
  { currentPassword, newPassword, language }: PasswordChangeRequest
): Promise<void> {
  const credentials = { userId, currentPassword };
  return runWithCurrentPassword(context, credentials, async (trx, user) => {
    await trx
      .updateTable('users')
      .set({ passwordHash: await hashPassword(newPassword) })
      .where('id', '=', userId)
      .execute();
    await revokeCredentials(trx, userId, sessionId);
    await enqueueSecurityNotice(trx, {
      kind: 'password_changed',
      email: user.email,
      language,
      createdAt: context.getCurrentTime(),
    });
  });
}
