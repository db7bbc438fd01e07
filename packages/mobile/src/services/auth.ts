import type { LoginRequest, LoginResponse } from '@voiela/shared';
import { getDevice } from '../context/deviceServices';
import { USER_STORES } from '../stores/persistedStores';
import { useSessionStore } from '../stores/sessionStore';
import { clearQueryCache } from './queryPersistence';
import { executeRequest } from './transport';

async function clearUserData(): Promise<void> {
  await Promise.all([
    clearQueryCache(),
    getDevice().files.deleteAllFiles(),
    ...USER_STORES.map(store => store.resetState()),
  ]);
}

export async function signIn(
  credentials: LoginRequest
): Promise<LoginResponse['user']> {
  const { user, accessToken, refreshToken } =
    await executeRequest<LoginResponse>({
      method: 'POST',
      url: '/auth/login',
      data: credentials,
    });
  const previousUser = useSessionStore.getState().user;
  if (previousUser && previousUser.id !== user.id) await clearUserData();
  await useSessionStore.saveState({
    user: { id: user.id, email: user.email },
    tokens: { accessToken, refreshToken },
  });
  return user;
}

/** A token that cannot be revoked now stays stored for the next call. */
export async function revokePendingTokens(): Promise<void> {
  const revocations = useSessionStore
    .getState()
    .tokensToRevoke.map(async refreshToken => {
      await executeRequest({
        method: 'POST',
        url: '/auth/logout',
        data: { refreshToken },
      });
      const { tokensToRevoke } = useSessionStore.getState();
      await useSessionStore.saveState({
        tokensToRevoke: tokensToRevoke.filter(token => token !== refreshToken),
      });
    });
  await Promise.allSettled(revocations);
}

/** Signs out on the phone at once, also offline, and then on the server. */
export async function signOut(): Promise<void> {
  const { tokens, tokensToRevoke } = useSessionStore.getState();
  await Promise.all([
    useSessionStore.saveState({
      user: null,
      tokens: null,
      tokensToRevoke: tokens
        ? [...tokensToRevoke, tokens.refreshToken]
        : tokensToRevoke,
    }),
    clearUserData(),
  ]);
  void revokePendingTokens();
}
