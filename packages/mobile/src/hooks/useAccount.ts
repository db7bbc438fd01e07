import { queryOptions, useQuery } from '@tanstack/react-query';
import {
  fetchOperatorContacts,
  fetchPlans,
  fetchProfile,
  fetchSubscription,
} from '../services/accounts';
import { COMMON_QUERY_SCOPE } from '../services/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryPersistence';
import { useUserQuery } from './useUserQuery';

export const PROFILE_QUERY_KEY = ['profile'];

export function useProfile() {
  return useUserQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: fetchProfile });
}

export function useSubscription() {
  return useUserQuery({
    queryKey: ['subscription'],
    queryFn: fetchSubscription,
  });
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
