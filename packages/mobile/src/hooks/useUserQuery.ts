// Queries for the signed-in user's data: cached on the phone, and removed at sign-out.

import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_STALE_TIME_MS } from '../config/timeouts';
import { buildUserQueryKey, queryClient } from '../services/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryPersistence';
import {
  getCurrentUserId,
  selectSessionStatus,
  selectUserId,
  useSessionStore,
} from '../stores/sessionStore';

function buildCurrentUserKey(key: QueryKey): QueryKey {
  return buildUserQueryKey(getCurrentUserId(), key);
}

export function useUserQuery<Data>({
  queryKey,
  enabled = true,
  ...options
}: UseQueryOptions<Data>): UseQueryResult<Data> {
  const userId = useSessionStore(selectUserId);
  const isSignedIn = useSessionStore(selectSessionStatus) === 'signed_in';
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...options,
    queryKey: buildUserQueryKey(userId, queryKey),
    enabled: isSignedIn && enabled,
  });
}

/** Refetches the current user's queries whose key starts with `keyPrefix`. */
export function invalidateUserQueries(keyPrefix: QueryKey): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: buildCurrentUserKey(keyPrefix),
  });
}

/** Refetches the current user's mounted queries that have no recent response. */
export function refetchStaleUserQueries(): Promise<void> {
  return queryClient.refetchQueries(
    {
      queryKey: buildCurrentUserKey([]),
      type: 'active',
      predicate: query => query.isStaleByTime(QUERY_STALE_TIME_MS),
    },
    { cancelRefetch: false }
  );
}

/** Caches a mutation's response, unless `userId` has signed out meanwhile. */
export function setUserQueryData(
  userId: string | null,
  key: QueryKey,
  data: unknown
): void {
  if (userId !== getCurrentUserId()) return;
  const queryKey = buildUserQueryKey(userId, key);
  queryClient
    .getQueryCache()
    .build(queryClient, { queryKey, ...PERSISTED_QUERY_OPTIONS });
  queryClient.setQueryData(queryKey, data);
}
