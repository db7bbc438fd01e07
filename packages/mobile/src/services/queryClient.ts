import {
  onlineManager,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { QUERY_STALE_TIME_MS } from '../config/timeouts';
import { isTransientError } from '../helpers/errors';

// networkMode 'always' sends a request even when the phone reports no network,
// because that report is often wrong on a weak signal.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: QUERY_STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && onlineManager.isOnline() && isTransientError(error),
    },
    // A mutation's variables can hold a password, so they are not retained.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Starts the key of a query that is the same for every user. Sign-out keeps it. */
export const COMMON_QUERY_SCOPE = 'common';

/** Prefixes `key` with its owner, so that one user never reads another's cache. */
export function buildUserQueryKey(
  userId: string | null,
  key: QueryKey
): QueryKey {
  return ['user', userId, ...key];
}

export function isReadableByUser(
  queryKey: QueryKey,
  userId: string | null
): boolean {
  return queryKey[0] !== 'user' || queryKey[1] === userId;
}
