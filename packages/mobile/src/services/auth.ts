import type { LoginRequest, LoginResponse } from '@voiela/shared';
import { getDevice } from '../context/deviceServices';
import { useDataOwnerStore } from '../stores/dataOwnerStore';
import { USER_STORES } from '../stores/persistedStores';
import { getCurrentUserId, useSessionStore } from '../stores/sessionStore';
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
  const ownerId = getCurrentUserId() ?? useDataOwnerStore.getState().userId;
  if (ownerId !== null && ownerId !== user.id) await clearUserData();
  // A session that cannot be stored is still valid until the app is closed.
  await Promise.all([
    useDataOwnerStore.resetState({ userId: user.id }),
    useSessionStore.resetState({
      user: { id: user.id, email: user.email },
      tokens: { accessToken, refreshToken },
      tokensToRevoke: useSessionStore.getState().tokensToRevoke,
    }),
  ]).catch(getDevice().reportError);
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
    useSessionStore.resetState({
      tokensToRevoke: tokens
        ? [...tokensToRevoke, tokens.refreshToken]
        : tokensToRevoke,
    }),
    clearUserData(),
  ]).finally(() => void revokePendingTokens());
}
