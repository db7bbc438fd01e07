import { queryOptions, useQuery } from '@tanstack/react-query';
import {
  fetchOperatorContacts,
  fetchPlans,
  fetchProfile,
  fetchSubscription,
} from '../services/accounts';
import { COMMON_QUERY_SCOPE } from '../services/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryPersistence';
import { TAGS_QUERY_KEY } from './useTags';
import { invalidateUserQueries, useUserQuery } from './useUserQuery';

export const PROFILE_QUERY_KEY = ['profile'];
const SUBSCRIPTION_QUERY_KEY = ['subscription'];

export function useProfile() {
  return useUserQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: fetchProfile,
    // A change of email is confirmed in the browser, moments before the return.
    refetchOnWindowFocus: 'always',
  });
}

export function useSubscription() {
  return useUserQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: fetchSubscription,
  });
}

export async function refreshAccount(): Promise<void> {
  const keys = [PROFILE_QUERY_KEY, SUBSCRIPTION_QUERY_KEY, TAGS_QUERY_KEY];
  await Promise.all(keys.map(invalidateUserQueries));
}

export function usePlans() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['plans'],
    queryFn: fetchPlans,
  });
}

export const OPERATOR_QUERY_OPTIONS = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: [COMMON_QUERY_SCOPE, 'operator'],
  queryFn: fetchOperatorContacts,
});

export function useOperatorContacts() {
  return useQuery(OPERATOR_QUERY_OPTIONS);
}
