// Runs an operation that a password authorizes. Every attempt counts towards
// the temporary lock.

import { ApiError, type LoginRequest } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import {
  findUserByEmail,
  getUserRow,
  selectUsers,
  type UserRow,
} from '../accounts/users';
import { clearLoginAttempts, recordLoginAttempt } from './loginLock';
import { verifyPassword } from './passwords';

/** Runs in a transaction that holds the lock on the row of `user`. */
type UserOperation<Result> = (trx: Database, user: UserRow) => Promise<Result>;

interface PasswordAttempt extends LoginRequest {
  user: UserRow | undefined;
  createError: () => ApiError;
}

async function runIfVerified<Result>(
  context: ServerContext,
  { email, password, user, createError }: PasswordAttempt,
  operation: UserOperation<Result>
): Promise<Result> {
  await recordLoginAttempt(context, email);
  const isMatch = await verifyPassword(password, user?.passwordHash ?? null);
  if (!user || !isMatch) throw createError();
  await clearLoginAttempts(context.db, email);

  return context.db.transaction().execute(async trx => {
    // A password that was replaced during verification authorizes nothing.
    const lockedUser = await selectUsers(trx)
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!lockedUser) throw createError();
    return operation(trx, lockedUser);
  });
}

/** Throws `invalid_credentials`, for an unknown email too. */
export async function runWithCredentials<Result>(
  context: ServerContext,
  credentials: LoginRequest,
  operation: UserOperation<Result>
): Promise<Result> {
  const attempt = {
    ...credentials,
    user: await findUserByEmail(context.db, credentials.email),
    createError: () =>
      new ApiError('invalid_credentials', 'email or password is incorrect.'),
  };
  return runIfVerified(context, attempt, operation);
}

/** For a signed-in user. Throws `wrong_password`. */
export async function runWithCurrentPassword<Result>(
  context: ServerContext,
  { userId, currentPassword }: { userId: string; currentPassword: string },
  operation: UserOperation<Result>
): Promise<Result> {
  const user = await getUserRow(context.db, userId);
  const attempt = {
    email: user.email,
    password: currentPassword,
    user,
    createError: () =>
      new ApiError('wrong_password', 'currentPassword is incorrect.', {
        currentPassword: 'wrong_password',
      }),
  };
  return runIfVerified(context, attempt, operation);
}
