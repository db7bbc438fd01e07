import {
  ApiError,
  type LoginRequest,
  type LoginResponse,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import { findUserByEmail, toUser } from '../accounts/users';
import { clearLoginAttempts, recordLoginAttempt } from './loginLock';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect.');
}

export async function signIn(
  context: ServerContext,
  { email, password }: LoginRequest
): Promise<LoginResponse> {
  await recordLoginAttempt(context, email);
  const user = await findUserByEmail(context.db, email);
  const isMatch = await verifyPassword(password, user?.passwordHash ?? null);
  if (!user || !isMatch) throw createCredentialsError();

  return context.db.transaction().execute(async trx => {
    // A password change during verification must not leave this session open.
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => createCredentialsError());
    await clearLoginAttempts(trx, email);
    const tokens = await createSession(trx, user.id, context.getCurrentTime());
    return { ...tokens, user: toUser(user) };
  });
}
