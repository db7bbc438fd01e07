import type { LoginRequest, LoginResponse } from '@voiela/shared';
import type { ServerContext } from '../../context';
import { toUser } from '../accounts/users';
import { runWithCredentials } from './credentials';
import { createSession } from './sessions';

export function signIn(
  context: ServerContext,
  credentials: LoginRequest
): Promise<LoginResponse> {
  return runWithCredentials(context, credentials, async (trx, user) => ({
    ...(await createSession(trx, user.id, context.getCurrentTime())),
    user: toUser(user),
  }));
}
