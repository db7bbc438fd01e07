// Sends API requests with the access token, refreshing it once on a 401.

import { ApiError, hasErrorCode, type TokenPair } from '@voiela/shared';
import type { AxiosRequestConfig } from 'axios';
import { v4 as createUuid } from 'uuid';
import { getDevice } from '../context/deviceServices';
import { selectUserId, useSessionStore } from '../stores/sessionStore';
import { executeRequest } from './transport';

const pendingRefreshByToken = new Map<string, Promise<void>>();

/** Compares by value, as the store is loaded again when Android recreates the activity. */
function isCurrentPair({ refreshToken }: TokenPair): boolean {
  return useSessionStore.getState().tokens?.refreshToken === refreshToken;
}

/** Does nothing if the session has changed, so a late response cannot revive it. */
async function replaceTokens(
  oldTokens: TokenPair,
  tokens: TokenPair | null
): Promise<void> {
  if (!isCurrentPair(oldTokens)) return;
  await useSessionStore
    .saveState({ tokens, refreshId: null })
    .catch(getDevice().reportError);
}

/** Only a refusal expires the session. A network or server error is rethrown. */
async function requestRefresh(tokens: TokenPair): Promise<void> {
  // Stored first, so that a retry after a lost response is not taken for token reuse.
  const refreshId = useSessionStore.getState().refreshId ?? createUuid();
  await useSessionStore.saveState({ refreshId }).catch(getDevice().reportError);
  try {
    const newTokens = await executeRequest<TokenPair>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken: tokens.refreshToken, id: refreshId },
    });
    await replaceTokens(tokens, newTokens);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    await replaceTokens(tokens, null);
  }
}

/** Concurrent callers share one request. */
function refreshTokens(tokens: TokenPair): Promise<void> {
  const { refreshToken } = tokens;
  const pendingRefresh =
    pendingRefreshByToken.get(refreshToken) ??
    requestRefresh(tokens).finally(() =>
      pendingRefreshByToken.delete(refreshToken)
    );
  pendingRefreshByToken.set(refreshToken, pendingRefresh);
  return pendingRefresh;
}

function executeWithTokens<Body>(
  config: AxiosRequestConfig,
  tokens: TokenPair
): Promise<Body> {
  return executeRequest({
    ...config,
    headers: {
      ...config.headers,
      Authorization: `Bearer ${tokens.accessToken}`,
    },
  });
}

/** Sends as the user who is signed in at the time of the call, or as a visitor. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig
): Promise<Body> {
  const session = useSessionStore.getState();
  if (!session.tokens) return executeRequest(config);

  try {
    return await executeWithTokens(config, session.tokens);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }

  if (isCurrentPair(session.tokens)) {
    await refreshTokens(session.tokens);
  }
  const newSession = useSessionStore.getState();
  if (
    !newSession.tokens ||
    selectUserId(newSession) !== selectUserId(session)
  ) {
    throw new ApiError('unauthorized', 'The session ended during the request.');
  }
  return executeWithTokens(config, newSession.tokens);
}
